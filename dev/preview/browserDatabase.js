import {openDB} from 'idb';
import {createFileSystem} from '../createFileSystem';

/** Opens the IndexedDB database that keeps the preview's files and storage across reloads. */
export async function openBrowserDatabase() {
  const database = await openDB('pitchline', 1, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('files');
      newDatabase.createObjectStore('storage');
    },
  });

  async function updateStorage(createRequests) {
    const transaction = database.transaction('storage', 'readwrite');
    await Promise.all([...createRequests(transaction.store), transaction.done]);
  }

  const files = createFileSystem({
    get: key => database.get('files', key),
    put: (key, value) => database.put('files', value, key),
    delete: key => database.delete('files', key),
    listKeys: prefix =>
      database.getAllKeys(
        'files',
        IDBKeyRange.bound(prefix, `${prefix}\uffff`),
      ),
  });

  /** @type {import('../../src/services/serviceTypes').KeyValueStorage} */
  const storage = {
    async getMany(keys) {
      const values = await Promise.all(
        keys.map(key => database.get('storage', key)),
      );
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries =>
      updateStorage(store =>
        Object.entries(entries).map(([key, value]) => store.put(value, key)),
      ),
    removeMany: keys =>
      updateStorage(store => keys.map(key => store.delete(key))),
  };

  /** @type {import('../../src/services/serviceTypes').SecureStorage} */
  const secureStorage = {
    getItem: async key =>
      (await database.get('storage', `secure:${key}`)) ?? null,
    setItem: (key, value) => database.put('storage', value, `secure:${key}`),
  };

  const clearDatabase = () =>
    Promise.all([database.clear('files'), database.clear('storage')]);

  return {files, storage, secureStorage, clearDatabase};
}
