import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createSampleLayer} from '../../../dev/sampleData/sampleLayers';
import {webCrypto} from '../../../dev/webCrypto';
import {
  createCipherParameters,
  parseEnvelope,
  serializeEnvelope,
} from '../../domain/layerFile/layerFileEnvelope';
import {findLayerViolation} from '../../domain/layers/layerRules';
import {crypto as deviceCrypto} from '../device/crypto';
import {decodeJson, encodeJson} from '../storage/jsonCodec';
import {decodeLayerFile, encodeLayerFile} from './layerFileCodec';

jest.mock('react-native-quick-crypto', () =>
  require('../../../dev/libraryFakes/quickCrypto'),
);

const V1_FILE = new Uint8Array(
  readFileSync(join(__dirname, 'fixtures/v1.pitchline')),
);
const V1_CONTENT = {
  title: 'Alto line 🎶',
  author: 'Zoë Marín',
  locked: true,
  tempoBpm: 90,
  notes: [
    {startMs: 0, durationMs: 500, midi: 60, lyric: 'Hel-'},
    {startMs: 500, durationMs: 500, midi: 64, lyric: 'lo'},
    {startMs: 1250, durationMs: 1000, midi: 67, lyric: null},
  ],
};
const V1_PAYLOAD = {v: 1, ...V1_CONTENT};
const [FIRST_NOTE] = V1_CONTENT.notes;
const DAMAGED_ERROR = {code: 'fileDamaged'};

async function encryptFile(plaintext) {
  const nonce = new Uint8Array(12);
  const sealed = await webCrypto.encrypt(
    plaintext,
    createCipherParameters(nonce),
  );
  return serializeEnvelope({nonce, sealed});
}

async function decodePayload(payload) {
  return decodeLayerFile(webCrypto, await encryptFile(encodeJson(payload)));
}

describe.each([
  ['device', deviceCrypto],
  ['preview', webCrypto],
])('with the %s cipher', (name, cipher) => {
  test('decodes the committed version 1 file', async () => {
    expect(await decodeLayerFile(cipher, V1_FILE)).toEqual(V1_CONTENT);
  });

  test('rejects a change to any single byte', async () => {
    for (let index = 0; index < V1_FILE.length; index++) {
      const bytes = V1_FILE.slice();
      bytes[index] ^= 1 << (index % 8);
      await expect(decodeLayerFile(cipher, bytes)).rejects.toMatchObject(
        DAMAGED_ERROR,
      );
    }
  });

  test('rejects a truncation at any length', async () => {
    for (let length = 0; length < V1_FILE.length; length++) {
      await expect(
        decodeLayerFile(cipher, V1_FILE.slice(0, length)),
      ).rejects.toMatchObject(DAMAGED_ERROR);
    }
  });

  test('rejects an appended byte', async () => {
    await expect(
      decodeLayerFile(cipher, Uint8Array.of(...V1_FILE, 0)),
    ).rejects.toMatchObject(DAMAGED_ERROR);
  });
});

test.each([
  ['device', 'preview', deviceCrypto, webCrypto],
  ['preview', 'device', webCrypto, deviceCrypto],
])(
  'a file from the %s cipher opens with the %s cipher',
  async (writerName, readerName, writer, reader) => {
    const bytes = await encodeLayerFile(writer, V1_CONTENT);

    expect(await decodeLayerFile(reader, bytes)).toEqual(V1_CONTENT);
  },
);

test('the payload holds only the fields of the format', async () => {
  const layer = {...V1_CONTENT, id: 'a', origin: 'mine', revision: 3};

  const {nonce, sealed} = parseEnvelope(
    await encodeLayerFile(webCrypto, layer),
  );

  const plaintext = await webCrypto.decrypt(
    sealed,
    createCipherParameters(nonce),
  );
  expect(decodeJson(plaintext)).toEqual(V1_PAYLOAD);
});

test('the tag covers the magic header', async () => {
  const {nonce, sealed} = parseEnvelope(V1_FILE);
  const decryptWith = associatedData =>
    webCrypto.decrypt(sealed, {
      ...createCipherParameters(nonce),
      associatedData,
    });

  await expect(decryptWith(V1_FILE.slice(0, 8))).resolves.toBeDefined();
  await expect(decryptWith(new Uint8Array(0))).rejects.toBeDefined();
});

test('each file has a new 12-byte nonce', async () => {
  const first = parseEnvelope(await encodeLayerFile(webCrypto, V1_CONTENT));
  const second = parseEnvelope(await encodeLayerFile(webCrypto, V1_CONTENT));

  expect(first.nonce).toHaveLength(12);
  expect(first.nonce).not.toEqual(second.nonce);
});

test.each(['🎤'.repeat(60), 'AC/DC \\ "live"', 'שיר ערש', 'أغنية الصباح'])(
  'the title %s survives a round trip',
  async title => {
    const bytes = await encodeLayerFile(webCrypto, {...V1_CONTENT, title});

    expect((await decodeLayerFile(webCrypto, bytes)).title).toBe(title);
  },
);

test('a layer of 2,000 notes survives a round trip', async () => {
  const layer = createSampleLayer({noteCount: 2000});

  const bytes = await encodeLayerFile(webCrypto, layer);

  expect((await decodeLayerFile(webCrypto, bytes)).notes).toEqual(layer.notes);
});

test.each([
  ['version 2', {v: 2}],
  ['no version', {v: undefined}],
  ['an empty title', {title: ' '}],
  ['a title of 61 characters', {title: 'a'.repeat(61)}],
  ['a string as the locked flag', {locked: 'false'}],
  ['a tempo of 0', {tempoBpm: 0}],
  ['no notes', {notes: []}],
  ['2,001 notes', {notes: createSampleLayer({noteCount: 2001}).notes}],
  ['overlapping notes', {notes: [FIRST_NOTE, FIRST_NOTE]}],
  ['a negative start', {notes: [{...FIRST_NOTE, startMs: -1}]}],
  ['a note of 49 ms', {notes: [{...FIRST_NOTE, durationMs: 49}]}],
  ['a fractional pitch', {notes: [{...FIRST_NOTE, midi: 60.5}]}],
  ['a pitch of 97', {notes: [{...FIRST_NOTE, midi: 97}]}],
])('rejects an authentic payload with %s', async (name, fields) => {
  await expect(decodePayload({...V1_PAYLOAD, ...fields})).rejects.toMatchObject(
    DAMAGED_ERROR,
  );
});

test('rejects an authentic payload that is not JSON', async () => {
  const bytes = await encryptFile(Uint8Array.of(0xff, 0x00));

  await expect(decodeLayerFile(webCrypto, bytes)).rejects.toMatchObject(
    DAMAGED_ERROR,
  );
});

test('drops unknown fields, so that a file cannot choose its id or origin', async () => {
  const content = await decodePayload({...V1_PAYLOAD, id: 'a', origin: 'mine'});

  expect(content).toEqual(V1_CONTENT);
});

test('a mutated payload gives a valid layer or the damaged-file error', async () => {
  const plaintext = encodeJson(V1_PAYLOAD);
  const property = fc.asyncProperty(
    fc.nat(plaintext.length - 1),
    fc.constantFrom(...'0123456789-.e",x'),
    async (index, character) => {
      const mutated = plaintext.slice();
      mutated[index] = character.charCodeAt(0);

      const outcome = await decodeLayerFile(
        webCrypto,
        await encryptFile(mutated),
      ).then(
        content => findLayerViolation(content) ?? 'valid',
        error => error.code,
      );

      expect(['valid', 'fileDamaged']).toContain(outcome);
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 500});
});
