import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  randomBytes,
} from 'react-native-quick-crypto';

const ALGORITHM = 'aes-256-gcm';
const TAG_BYTES = 16;

const concatenateBytes = parts => new Uint8Array(Buffer.concat(parts));

/** @type {import('../serviceTypes').Crypto} */
export const crypto = {
  generateRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),

  async encrypt(plaintext, {key, nonce, associatedData}) {
    const cipher = createCipheriv(
      ALGORITHM,
      Buffer.from(key),
      Buffer.from(nonce),
    );
    cipher.setAAD(Buffer.from(associatedData));
    return concatenateBytes([
      cipher.update(Buffer.from(plaintext)),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },

  async decrypt(sealed, {key, nonce, associatedData}) {
    // The library accepts shorter tags, which are easier to forge.
    if (sealed.length < TAG_BYTES) {
      throw new Error(
        `sealed has ${sealed.length} bytes, expected at least ${TAG_BYTES}`,
      );
    }
    const decipher = createDecipheriv(
      ALGORITHM,
      Buffer.from(key),
      Buffer.from(nonce),
    );
    decipher.setAAD(Buffer.from(associatedData));
    decipher.setAuthTag(Buffer.from(sealed.subarray(-TAG_BYTES)));
    return concatenateBytes([
      decipher.update(Buffer.from(sealed.subarray(0, -TAG_BYTES))),
      decipher.final(),
    ]);
  },
};
