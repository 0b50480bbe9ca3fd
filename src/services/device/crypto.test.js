import {webCrypto} from '../../../dev/webCrypto';
import {crypto} from './crypto';

jest.mock('react-native-quick-crypto', () =>
  require('../../../dev/libraryFakes/quickCrypto'),
);

const PLAINTEXT = Uint8Array.from({length: 40}, (_, index) => index * 6);
// The parameters are views at an offset, as they are when read from a file.
const FILE_BYTES = Uint8Array.from({length: 64}, (_, index) => index);
const PARAMETERS = {
  associatedData: FILE_BYTES.subarray(1, 6),
  nonce: FILE_BYTES.subarray(6, 18),
  key: FILE_BYTES.subarray(18, 50),
};

function flipBit(bytes, index) {
  return bytes.map((byte, byteIndex) =>
    byteIndex === index ? byte ^ 1 : byte,
  );
}

test.each([
  ['the device adapter', 'Web Crypto', crypto, webCrypto],
  ['Web Crypto', 'the device adapter', webCrypto, crypto],
])('a message from %s decrypts with %s', async (_, __, sender, recipient) => {
  const sealed = await sender.encrypt(PLAINTEXT, PARAMETERS);
  const plaintext = await recipient.decrypt(sealed, PARAMETERS);
  expect([...plaintext]).toEqual([...PLAINTEXT]);
});

test.each([
  ['ciphertext', 0],
  ['tag', 55],
])('rejects a modified %s', async (_, index) => {
  const sealed = await crypto.encrypt(PLAINTEXT, PARAMETERS);
  await expect(
    crypto.decrypt(flipBit(sealed, index), PARAMETERS),
  ).rejects.toThrow('authenticate');
});

test.each(['key', 'nonce', 'associatedData'])(
  'rejects a different %s',
  async name => {
    const sealed = await crypto.encrypt(PLAINTEXT, PARAMETERS);
    const parameters = {...PARAMETERS, [name]: flipBit(PARAMETERS[name], 0)};
    await expect(crypto.decrypt(sealed, parameters)).rejects.toThrow(
      'authenticate',
    );
  },
);

test('rejects a truncated tag, which the library would accept', async () => {
  const tag = await crypto.encrypt(new Uint8Array(0), PARAMETERS);
  await expect(crypto.decrypt(tag.subarray(0, 12), PARAMETERS)).rejects.toThrow(
    'sealed has 12 bytes, expected at least 16',
  );
});

test('generates different random bytes of the requested length', () => {
  const bytes = crypto.generateRandomBytes(12);
  expect(bytes).toHaveLength(12);
  expect(bytes).not.toEqual(crypto.generateRandomBytes(12));
});
