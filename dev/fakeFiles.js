import {createFileSystem} from './createFileSystem';

/** @returns {import('../src/services/serviceTypes').Files} In memory. See `createFileSystem`. */
export function createFakeFiles() {
  const entries = new Map();
  return createFileSystem({
    get: async key => entries.get(key),
    put: async (key, value) => entries.set(key, value),
    delete: async key => entries.delete(key),
    listKeys: async prefix =>
      [...entries.keys()].filter(key => key.startsWith(prefix)),
  });
}
