import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { setStringAsync } from 'expo-clipboard';
import Share from 'react-native-share';

import type { ShareService } from '../system';
import { removeIfPresent, resolvePath } from './files';
import { convertPathToUri, getFileName } from './fileUris';

// On Android, the library's file provider exposes the cache directory but not the documents.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

export const share: ShareService = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile(path, mimeType) {
    // The recipient can read the copy after the sheet closes, so the next share removes it.
    await removeIfPresent(SHARED_DIRECTORY);
    await mkdir(SHARED_DIRECTORY);
    const sharedPath = `${SHARED_DIRECTORY}/${getFileName(path)}`;
    await copyFile(resolvePath(path), sharedPath);
    await Share.open({ url: convertPathToUri(sharedPath), type: mimeType, failOnCancel: false });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
