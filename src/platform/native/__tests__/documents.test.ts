import { readdirSync, readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { fontFamilies } from '@/assets/theme';

import { documents } from '../documents';
import { CachesDirectoryPath, writeFile } from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));
jest.mock('react-native-quick-base64', () => jest.requireActual('./base64Mock'));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PDF = Uint8Array.of(37, 80, 68, 70);

beforeEach(() => {
  jest.mocked(Share.open).mockReset();
});

it.each(['android', 'ios'] as const)('reads a bundled font on %s', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);

  const font = await documents.readFont(fontFamilies.bold);

  expect(readFileSync('src/assets/fonts/Montserrat-Bold.ttf').equals(font)).toBe(true);
});

it('shares a file that holds the PDF', async () => {
  let sharedText = '';
  jest.mocked(Share.open).mockImplementation(async ({ url = '' }) => {
    sharedText = readFileSync(new URL(url), 'utf8');
    return { success: true, message: '' };
  });

  await documents.sharePdf('record.pdf', PDF);

  expect(sharedText).toBe('%PDF');
});

it('resolves when the share sheet is dismissed', async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, message: '', dismissedAction: true };
  });

  await expect(documents.sharePdf('record.pdf', PDF)).resolves.toBeUndefined();
});

it('does not open the share sheet when the write fails', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(documents.sharePdf('record.pdf', PDF)).rejects.toThrow('ENOSPC');

  expect(Share.open).not.toHaveBeenCalled();
});

it('removes the previous export', async () => {
  await documents.sharePdf('first.pdf', PDF);

  await documents.sharePdf('second.pdf', PDF);

  expect(readdirSync(`${CachesDirectoryPath}/exports`)).toEqual(['second.pdf']);
});

it('removes the shared PDF', async () => {
  await documents.sharePdf('record.pdf', PDF);

  await documents.removeSharedPdf();

  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});
