/** @dr.pogodin/react-native-fs on a real temporary directory, with the library's rejections. */

import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { Platform } from 'react-native';

// The space checks that URIs are encoded and paths are not.
const rootDirectory = fs.mkdtempSync(`${tmpdir()}/range seal-`);

export const DocumentDirectoryPath = `${rootDirectory}/documents`;
export const CachesDirectoryPath = `${rootDirectory}/caches`;
export const MainBundlePath = 'src/assets';

beforeEach(() => {
  fs.mkdirSync(CachesDirectoryPath, { recursive: true });
});

afterEach(() => {
  fs.rmSync(rootDirectory, { force: true, recursive: true });
  jest.restoreAllMocks();
});

export const exists = async (path: string) => fs.existsSync(path);
export const mkdir = (path: string) => fs.promises.mkdir(path, { recursive: true });
export const unlink = (path: string) => fs.promises.rm(path, { recursive: true });
export const { stat, readFile } = fs.promises;
export const writeFile = jest.fn(fs.promises.writeFile);

export async function readFileAssets(path: string, encoding: BufferEncoding) {
  if (Platform.OS !== 'android') throw new Error('readFileAssets is not available');
  return fs.readFileSync(`src/assets/${path}`, encoding);
}

export async function read(path: string, length: number, position: number, encoding: 'base64') {
  return fs.readFileSync(path).toString(encoding, position, position + length);
}

export async function readDir(path: string) {
  return fs.readdirSync(path).map((name) => {
    const stats = fs.statSync(`${path}/${name}`);
    return { name, size: stats.size, isFile: () => stats.isFile() };
  });
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  if (Platform.OS === 'ios' && fs.existsSync(destinationPath)) throw new Error('File exists');
  fs.renameSync(sourcePath, destinationPath);
}
