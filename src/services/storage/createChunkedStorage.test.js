import {createFakeStorage} from '../../../dev/fakeStorage';
import {createChunkedStorage} from './createChunkedStorage';

function createStorages() {
  const rawStorage = createFakeStorage();
  return {rawStorage, storage: createChunkedStorage(rawStorage)};
}

test('reads back a value larger than the platform limit', async () => {
  const {storage} = createStorages();
  const value = 'abcde'.repeat(1_000_000);

  await storage.setItem('key', value);

  expect((await storage.getItem('key')) === value).toBe(true);
});

test('never splits a surrogate pair between chunks', async () => {
  const {storage, rawStorage} = createStorages();

  await storage.setItem('key', `a${'🎵'.repeat(200_000)}`);

  expect(
    [...rawStorage.values.values()].every(chunk => chunk.isWellFormed()),
  ).toBe(true);
});

test('removes the chunks that a shorter value no longer uses', async () => {
  const {storage, rawStorage} = createStorages();
  await storage.setItem('key', 'a'.repeat(600_000));

  await storage.setItem('key', 'short');

  expect([...rawStorage.values.keys()]).toEqual(['key', 'key#0']);
});

test('reports a missing chunk as corrupt data', async () => {
  const {storage, rawStorage} = createStorages();
  await storage.setItem('key', 'value');
  rawStorage.values.delete('key#0');

  await expect(storage.getItem('key')).rejects.toMatchObject({
    code: 'storageCorrupt',
  });
});
