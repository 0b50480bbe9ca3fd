import {createFakeFiles} from '../../../dev/fakeFiles';
import {receiveFile} from './receiveFile';

const LIMIT_BYTES = 10_000_000;
const LAYER_HEADER = '\x89PITCHLN';

const encodeLatin1 = text => new Uint8Array(Buffer.from(text, 'latin1'));

function createLayerBytes(sizeBytes) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(encodeLatin1(LAYER_HEADER));
  return bytes;
}

let files;
beforeEach(() => {
  files = createFakeFiles();
});

function receiveBytes(bytes, fields) {
  const incomingFile = {
    name: 'song.pitchline',
    sizeBytes: bytes.length,
    copyTo: path => files.writeBytes(path, bytes),
    ...fields,
  };
  return receiveFile(files, incomingFile, 'import-1');
}

test('returns the bytes of a layer file and removes its copy', async () => {
  const bytes = createLayerBytes(40);

  expect(await receiveBytes(bytes)).toEqual({kind: 'layer', bytes});
  expect(await files.listPaths()).toEqual([]);
});

test('keeps the copy of a melody file, whatever its name', async () => {
  const bytes = encodeLatin1('MThd\0\0\0\x06\0\0\0\x01\0\x60');

  const {kind, path} = await receiveBytes(bytes);

  expect(kind).toBe('melody');
  expect(await files.readBytes(path)).toEqual(bytes);
});

test.each([
  ['an empty file', ''],
  ['a photo', '\xff\xd8\xff\xe0\0\x10JFIF\0'],
  ['a PDF', '%PDF-1.7\n'],
  ['an MP3', 'ID3\x04\0\0\0\0\0\0\xff\xfb'],
  ['a partial layer header', LAYER_HEADER.slice(0, -1)],
])('rejects %s and removes its copy', async (name, text) => {
  await expect(receiveBytes(encodeLatin1(text))).rejects.toMatchObject({
    code: 'fileDamaged',
  });
  expect(await files.listPaths()).toEqual([]);
});

test('accepts a file of exactly 10 MB', async () => {
  expect((await receiveBytes(createLayerBytes(LIMIT_BYTES))).kind).toBe(
    'layer',
  );
});

test('rejects a reported size over 10 MB without copying', async () => {
  const copyTo = jest.fn();

  await expect(
    receiveBytes(createLayerBytes(40), {sizeBytes: LIMIT_BYTES + 1, copyTo}),
  ).rejects.toMatchObject({code: 'fileTooLarge'});
  expect(copyTo).not.toHaveBeenCalled();
});

test('rejects an unreported size over 10 MB without reading', async () => {
  const readBytes = jest.spyOn(files, 'readBytes');

  await expect(
    receiveBytes(createLayerBytes(LIMIT_BYTES + 1), {sizeBytes: null}),
  ).rejects.toMatchObject({code: 'fileTooLarge'});
  expect(readBytes).not.toHaveBeenCalled();
  expect(await files.listPaths()).toEqual([]);
});

test('removes a partial copy when the disk fills', async () => {
  files.freeBytes = 10;

  await expect(receiveBytes(createLayerBytes(40))).rejects.toThrow('ENOSPC');
  expect(await files.listPaths()).toEqual([]);
});
