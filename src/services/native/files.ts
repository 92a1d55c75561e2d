import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { FileStore } from '../files';
import { convertPathToUri, convertUriToPath, getFileName } from './fileUris';

export function resolvePath(path: string): string {
  return `${fs.DocumentDirectoryPath}/${path}`;
}

/** Creates the parent directories of `path`, and resolves to its absolute path. */
async function prepareTarget(path: string): Promise<string> {
  const absolutePath = resolvePath(path);
  await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  try {
    await fs.unlink(absolutePath);
  } catch (error) {
    // Checked afterwards, because a concurrent call can remove the path after an earlier check.
    if (await fs.exists(absolutePath)) throw error;
  }
}

export const files: FileStore = {
  async readText(path) {
    const absolutePath = resolvePath(path);
    return (await fs.exists(absolutePath)) ? fs.readFile(absolutePath, 'utf8') : null;
  },

  async writeText(path, text) {
    const targetPath = await prepareTarget(path);
    if (Platform.OS === 'ios') {
      // Foundation's createFile writes and renames by itself, and its move refuses to overwrite.
      await fs.writeFile(targetPath, text, 'utf8');
      return;
    }
    // Android truncates in place. The cache directory is on the same file system, so the move
    // is one rename, and the system reclaims a temporary file that a kill leaves there.
    const temporaryPath = `${fs.CachesDirectoryPath}/${createUuid()}.tmp`;
    await fs.writeFile(temporaryPath, text, 'utf8');
    await fs.moveFile(temporaryPath, targetPath);
  },

  async appendText(path, text) {
    await fs.appendFile(await prepareTarget(path), text, 'utf8');
  },

  async importFile(sourceUri, path) {
    const targetPath = await prepareTarget(path);
    // iOS refuses to copy onto an existing file.
    await removeIfPresent(targetPath);
    await fs.copyFile(convertUriToPath(sourceUri), targetPath);
  },

  remove: (path) => removeIfPresent(resolvePath(path)),

  async listFiles(directory) {
    const absolutePath = resolvePath(directory);
    if (!(await fs.exists(absolutePath))) return [];
    const entries = await fs.readDir(absolutePath);
    return entries
      .filter((entry) => entry.isFile())
      .map(({ name, size, mtime }) => ({
        name,
        sizeBytes: size,
        modifiedAtMs: mtime?.getTime() ?? 0,
      }));
  },

  getUri: (path) => convertPathToUri(resolvePath(path)),

  async createUploadBody(path, mimeType) {
    // A missing file would otherwise surface as a network error, which callers retry.
    if (!(await fs.exists(resolvePath(path)))) throw new Error(`File ${path} does not exist`);
    const body = new FormData();
    // React Native reads a part that has a `uri` from the disk; the DOM types lack that form.
    const part = { uri: files.getUri(path), name: getFileName(path), type: mimeType };
    body.append('file', part as unknown as Blob);
    return body;
  },
};
