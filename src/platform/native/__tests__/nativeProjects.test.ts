import { readdirSync, readFileSync } from 'node:fs';

import { fontFamilies } from '@/assets/theme';

import { version } from '../../../../app.json';

const fontFileNames = Object.values(fontFamilies)
  .map((fontFamily) => `${fontFamily}.ttf`)
  .sort();

it('has one font file for each font family', () => {
  expect(readdirSync('src/assets/fonts').sort()).toEqual(fontFileNames);
});

it('registers each font on iOS', () => {
  const infoPlist = readFileSync('ios/RangeSeal/Info.plist', 'utf8');

  expect(infoPlist.match(/(?<=fonts\/)[^<]+/g)).toEqual(fontFileNames);
});

it('gives the iOS app the version of app.json', () => {
  const project = readFileSync('ios/RangeSeal.xcodeproj/project.pbxproj', 'utf8');

  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});
