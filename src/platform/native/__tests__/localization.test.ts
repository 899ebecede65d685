import type { Locale } from 'react-native-localize';

import { getLocales, getTimeZone } from 'react-native-localize';

import { localization } from '../localization';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn(), getTimeZone: jest.fn() }));

function setLanguages(languageTags: string[]) {
  jest
    .mocked(getLocales)
    .mockReturnValue(languageTags.map((languageTag) => ({ languageTag }) as Locale));
}

it('returns the preferred language of the device', () => {
  setLanguages(['en-GB', 'es-US']);

  expect(localization.getLocale()).toBe('en-GB');
});

it('returns en-US when the device lists no language', () => {
  setLanguages([]);

  expect(localization.getLocale()).toBe('en-US');
});

it('follows a change of the time zone while the app runs', () => {
  jest.mocked(getTimeZone).mockReturnValue('America/New_York');
  localization.getTimeZone();

  jest.mocked(getTimeZone).mockReturnValue('America/Chicago');

  expect(localization.getTimeZone()).toBe('America/Chicago');
});
