import * as fs from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

const CACHE_PATH_PATTERN = /^cache(\/|$)/;

/** Paths are stored relative, because the iOS container path changes between app versions. */
export function resolvePath(path) {
  const root = CACHE_PATH_PATTERN.test(path)
    ? fs.CachesDirectoryPath
    : fs.DocumentDirectoryPath;
  return `${root}/${path}`;
}

export function createParentDirectory(path) {
  const absolutePath = resolvePath(path);
  return fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

const checkExists = path => fs.exists(resolvePath(path));

/** @type {import('../serviceTypes').Files} */
export const files = {
  async writeBytes(path, bytes) {
    await createParentDirectory(path);
    await fs.writeFile(resolvePath(path), fromByteArray(bytes), 'base64');
  },

  appendBytes: (path, bytes) =>
    fs.appendFile(resolvePath(path), fromByteArray(bytes), 'base64'),

  overwriteStart: (path, bytes) =>
    fs.write(resolvePath(path), fromByteArray(bytes), 0, 'base64'),

  async readBytes(path, range) {
    // On iOS, a length of 0 means the rest of the file.
    if (range?.length === 0) {
      return new Uint8Array(0);
    }
    const base64 = range
      ? await fs.read(resolvePath(path), range.length, range.position, 'base64')
      : await fs.readFile(resolvePath(path), 'base64');
    return toByteArray(base64);
  },

  async getSize(path) {
    return (await checkExists(path))
      ? Number((await fs.stat(resolvePath(path))).size)
      : null;
  },

  async listNames(directory) {
    return (await checkExists(directory))
      ? fs.readdir(resolvePath(directory))
      : [];
  },

  async copyFile(source, destination) {
    await createParentDirectory(destination);
    await fs.copyFile(resolvePath(source), resolvePath(destination));
  },

  async moveDirectory(source, destination) {
    await createParentDirectory(destination);
    await fs.moveFile(resolvePath(source), resolvePath(destination));
  },

  async remove(path) {
    if (await checkExists(path)) {
      await fs.unlink(resolvePath(path));
    }
  },

  getFreeSpace: async () => (await fs.getFSInfo()).freeSpace,
};
