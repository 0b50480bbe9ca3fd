async function transformBytes(operation, bytes, {key, nonce, associatedData}) {
  const {subtle} = globalThis.crypto;
  const cryptoKey = await subtle.importKey('raw', key, 'AES-GCM', false, [
    operation,
  ]);
  const algorithm = {
    name: 'AES-GCM',
    iv: nonce,
    additionalData: associatedData,
  };
  return new Uint8Array(await subtle[operation](algorithm, cryptoKey, bytes));
}

/** @type {import('../src/services/serviceTypes').Crypto} On Web Crypto, which browsers and Node have. */
export const webCrypto = {
  generateRandomBytes: byteCount =>
    globalThis.crypto.getRandomValues(new Uint8Array(byteCount)),
  encrypt: (plaintext, parameters) =>
    transformBytes('encrypt', plaintext, parameters),
  decrypt: (sealed, parameters) =>
    transformBytes('decrypt', sealed, parameters),
};
