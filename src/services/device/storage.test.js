import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createChunkedStorage} from '../storage/createChunkedStorage';
import {storage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('writes to the database "pitchline", where installed apps have their data', async () => {
  await storage.setMany({key: 'value'});
  expect(await createAsyncStorage('pitchline').getItem('key')).toBe('value');
});

test('serves the reads, writes and removals of the chunked storage', async () => {
  const chunkedStorage = createChunkedStorage(storage);
  await chunkedStorage.setItem('notes', 'x'.repeat(600_000));
  expect(await chunkedStorage.getItem('notes')).toHaveLength(600_000);
  await chunkedStorage.removeItem('notes');
  expect(await chunkedStorage.getItem('notes')).toBeNull();
});
