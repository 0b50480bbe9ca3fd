import {resetModulesForPlatform} from '../../../dev/testing/resetModulesForPlatform';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/libraryFakes/fileSystem'),
);

const PATH = 'recordings/1/audio.wav';
// Not valid UTF-8, so that a wrong encoding corrupts them.
const BYTES = Uint8Array.of(0, 255, 128, 200, 7);

describe.each(['ios', 'android'])('on %s', os => {
  let files;
  let fakeDisk;

  beforeEach(async () => {
    resetModulesForPlatform(os);
    ({fakeDisk} = require('@dr.pogodin/react-native-fs'));
    ({files} = require('./files'));
    await files.writeBytes(PATH, BYTES);
  });

  test('stores binary data in the document directory', () => {
    expect([...fakeDisk.files.get(`/app/Documents/${PATH}`)]).toEqual([
      ...BYTES,
    ]);
  });

  test('stores a path under cache/ in the cache directory', async () => {
    await files.writeBytes('cache/a.wav', BYTES);
    expect(fakeDisk.files.has('/app/Caches/cache/a.wav')).toBe(true);
  });

  test('excludes the directory of a written file from backup', () => {
    expect([...fakeDisk.backupExclusions]).toEqual([
      '/app/Documents/recordings/1',
    ]);
  });

  test('appends only the bytes of a subarray', async () => {
    await files.appendBytes(PATH, BYTES.subarray(1, 3));
    expect(await files.readBytes(PATH)).toEqual(
      Uint8Array.of(...BYTES, 255, 128),
    );
  });

  test('overwrites the start and keeps the rest', async () => {
    await files.overwriteStart(PATH, Uint8Array.of(1, 2));
    expect(await files.readBytes(PATH)).toEqual(
      Uint8Array.of(1, 2, 128, 200, 7),
    );
  });

  test.each([
    [1, 2, [255, 128]],
    [3, 10, [200, 7]],
    [1, 0, []],
  ])(
    'reads from position %i with length %i',
    async (position, length, expectedBytes) => {
      expect(await files.readBytes(PATH, {position, length})).toEqual(
        Uint8Array.from(expectedBytes),
      );
    },
  );

  test.each([
    [PATH, 5],
    ['missing.wav', null],
  ])('the size of %s is %p', async (path, expectedSize) => {
    expect(await files.getSize(path)).toBe(expectedSize);
  });

  test.each([
    ['recordings', ['1']],
    ['missing', []],
  ])('the names in %s are %j', async (directory, expectedNames) => {
    expect(await files.listNames(directory)).toEqual(expectedNames);
  });

  test('copies a file into a new directory', async () => {
    await files.copyFile(PATH, 'cache/exports/1/Song.wav');
    expect(await files.readBytes('cache/exports/1/Song.wav')).toEqual(BYTES);
  });

  test('moves a directory under a new parent', async () => {
    await files.moveDirectory('recordings/1', 'sessions/1');
    expect([...fakeDisk.files.keys()]).toEqual([
      '/app/Documents/sessions/1/audio.wav',
    ]);
  });

  test('removes a directory with its files', async () => {
    await files.remove('recordings');
    expect(fakeDisk.files.size).toBe(0);
  });

  test('removing a missing path is not an error', async () => {
    await expect(files.remove('missing')).resolves.toBeUndefined();
  });

  test('rejects a write to a full disk', async () => {
    fakeDisk.freeBytes = 0;
    await expect(files.appendBytes(PATH, BYTES)).rejects.toThrow(PATH);
  });

  test('reports the free space', async () => {
    fakeDisk.freeBytes = 1234;
    expect(await files.getFreeSpace()).toBe(1234);
  });
});
