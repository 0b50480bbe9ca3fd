// An in-memory fake of @dr.pogodin/react-native-fs 2.40. Tests inspect it through `fakeDisk`.
import {Buffer} from 'node:buffer';
import {dirname} from 'node:path/posix';
import {Platform} from 'react-native';

export const CachesDirectoryPath = '/app/Caches';
export const DocumentDirectoryPath = '/app/Documents';

export const fakeDisk = {
  /** @type {Map<string, Buffer>} Keyed by absolute path, or by content URI. */
  files: new Map(),
  directories: new Set([CachesDirectoryPath, DocumentDirectoryPath]),
  backupExclusions: new Set(),
  freeBytes: 1e9,
};

const {files, directories} = fakeDisk;
const isIos = () => Platform.OS === 'ios';
const listPaths = () => [...files.keys(), ...directories];
const listTree = root =>
  listPaths().filter(path => path === root || path.startsWith(`${root}/`));

function assertCondition(condition, code, path) {
  if (!condition) {
    throw Object.assign(new Error(`${code}: ${path}`), {code});
  }
}

function getContent(path) {
  assertCondition(files.has(path), 'ENOENT', path);
  return files.get(path);
}

function setContent(path, content) {
  assertCondition(directories.has(dirname(path)), 'ENOENT', path);
  // There is no error code for a full disk.
  assertCondition(content.length <= fakeDisk.freeBytes, 'RNFS', path);
  files.set(path, content);
}

function assertDestinationIsFree(path) {
  // Android overwrites.
  assertCondition(!isIos() || !listPaths().includes(path), 'EEXIST', path);
}

export async function exists(path) {
  return listPaths().includes(path);
}

export async function mkdir(path, options = {}) {
  for (let parent = path; parent !== '/'; parent = dirname(parent)) {
    directories.add(parent);
  }
  if (options.NSURLIsExcludedFromBackupKey) {
    fakeDisk.backupExclusions.add(path);
  }
}

export async function writeFile(path, data, encoding = 'utf8') {
  setContent(path, Buffer.from(data, encoding));
}

export async function write(path, data, position = -1, encoding = 'utf8') {
  const content = files.get(path) ?? Buffer.alloc(0);
  const bytes = Buffer.from(data, encoding);
  const start = position < 0 ? content.length : position;
  const tail = content.subarray(start + bytes.length);
  setContent(path, Buffer.concat([content.subarray(0, start), bytes, tail]));
}

export function appendFile(path, data, encoding) {
  return write(path, data, -1, encoding);
}

export async function readFile(path, encoding = 'utf8') {
  return getContent(path).toString(encoding);
}

export async function read(path, length = 0, position = 0, encoding = 'utf8') {
  const content = getContent(path);
  assertCondition(isIos() || position < content.length, 'RNFS', path);
  const end = isIos() && length === 0 ? content.length : position + length;
  return content.subarray(position, end).toString(encoding);
}

export async function stat(path) {
  return {size: getContent(path).length};
}

export async function readdir(directory) {
  assertCondition(directories.has(directory), 'ENOENT', directory);
  return listPaths()
    .filter(path => dirname(path) === directory)
    .map(path => path.slice(directory.length + 1));
}

export async function copyFile(source, destination) {
  assertDestinationIsFree(destination);
  setContent(destination, getContent(source));
}

export async function moveFile(source, destination) {
  assertDestinationIsFree(destination);
  assertCondition(await exists(source), 'ENOENT', source);
  assertCondition(directories.has(dirname(destination)), 'ENOENT', destination);
  for (const path of listTree(source)) {
    const newPath = destination + path.slice(source.length);
    if (directories.delete(path)) {
      directories.add(newPath);
    } else {
      files.set(newPath, files.get(path));
      files.delete(path);
    }
  }
}

export async function unlink(root) {
  assertCondition(await exists(root), 'ENOENT', root);
  for (const path of listTree(root)) {
    files.delete(path);
    directories.delete(path);
  }
}

export async function getFSInfo() {
  return {freeSpace: fakeDisk.freeBytes, totalSpace: 64e9};
}
