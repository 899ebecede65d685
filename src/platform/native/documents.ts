import type { Documents } from '../services';

import {
  CachesDirectoryPath,
  MainBundlePath,
  mkdir,
  readFile,
  readFileAssets,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';

import { getFileUri, removeIfPresent } from './paths';

/** On Android, other apps can be given a file only from the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const documents: Documents = {
  async readFont(fontFamily) {
    const assetPath = `fonts/${fontFamily}.ttf`;
    return toByteArray(
      Platform.OS === 'ios'
        ? await readFile(`${MainBundlePath}/${assetPath}`, 'base64')
        : await readFileAssets(assetPath, 'base64'),
    );
  },

  async sharePdf(fileName, bytes) {
    // The receiving app may read the file after `open` resolves, so the next export removes it.
    await removeIfPresent(EXPORT_DIRECTORY);
    await mkdir(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await writeFile(path, fromByteArray(bytes), 'base64');
    await Share.open({ url: getFileUri(path), type: 'application/pdf', failOnCancel: false });
  },

  removeSharedPdf: () => removeIfPresent(EXPORT_DIRECTORY),
};
