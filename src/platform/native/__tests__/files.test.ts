import { readdirSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

import { files } from '../files';
import { CachesDirectoryPath, DocumentDirectoryPath, writeFile } from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));
jest.mock('react-native-quick-base64', () => jest.requireActual('./base64Mock'));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

describe.each(['android', 'ios'] as const)('on %s', (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  it('creates missing directories for a write', async () => {
    await files.writeText('user/cache/roster.json', 'Nguyễn');

    expect(await files.readText('user/cache/roster.json')).toBe('Nguyễn');
  });

  it('replaces an existing file', async () => {
    await files.writeText('a', 'old');

    await files.writeText('a', 'new');

    expect(await files.readText('a')).toBe('new');
  });

  it('keeps the destination when the source of a move is missing', async () => {
    await files.writeText('a', 'evidence');

    await expect(files.moveFile('missing', 'a')).rejects.toThrow('No file at sourcePath');

    expect(await files.readText('a')).toBe('evidence');
  });

  it('keeps a file that is moved onto itself', async () => {
    await files.writeText('a', 'evidence');

    await files.moveFile('a', 'a');

    expect(await files.readText('a')).toBe('evidence');
  });
});

describe('a write that fills the disk', () => {
  async function writeUntilFull() {
    writeFile.mockImplementationOnce(async (path) => {
      writeFileSync(path as string, 'partial');
      throw new Error('ENOSPC');
    });
    await expect(files.writeText('a', 'new')).rejects.toThrow('ENOSPC');
  }

  it('keeps the earlier content', async () => {
    await files.writeText('a', 'old');

    await writeUntilFull();

    expect(await files.readText('a')).toBe('old');
  });

  it('leaves no temporary file', async () => {
    await writeUntilFull();

    expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  });
});

it.each([
  ['an encoded file URI', (path: string) => pathToFileURL(path).href],
  ['a plain path', (path: string) => path],
])('imports a temporary file from %s', async (_form, formatUri) => {
  const temporaryPath = `${CachesDirectoryPath}/photo.jpg`;
  writeFileSync(temporaryPath, 'photo');

  await files.importFile(formatUri(temporaryPath), 'evidence/photo');

  expect(await files.readText('evidence/photo')).toBe('photo');
});

it('reads only the leading bytes of a file', async () => {
  await files.writeBytes('a', Uint8Array.of(255, 216, 255, 0));

  expect(await files.readLeadingBytes('a', 3)).toEqual(Uint8Array.of(255, 216, 255));
});

it('lists files and not directories', async () => {
  await files.writeText('evidence/a', 'abc');
  await files.writeText('evidence/nested/b', '');

  expect(await files.listFiles('evidence')).toEqual([{ name: 'a', sizeBytes: 3 }]);
});

describe('a missing path', () => {
  it('has no size', async () => {
    expect(await files.getFileSize('missing')).toBeNull();
  });

  it('has no files', async () => {
    expect(await files.listFiles('missing')).toEqual([]);
  });

  it('is removed without an error', async () => {
    await expect(files.removePath('missing')).resolves.toBeUndefined();
  });
});

it('encodes the URI of a file', () => {
  expect(files.getUri('a.jpg')).toBe(
    pathToFileURL(`${DocumentDirectoryPath}/rangeseal/a.jpg`).href,
  );
});
