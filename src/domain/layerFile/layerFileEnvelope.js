import {toByteArray} from 'base64-js';

export const LAYER_FILE_EXTENSION = 'pitchline';
export const LAYER_FILE_MIME_TYPE = 'application/x-pitchline';
export const NONCE_BYTE_COUNT = 12;

const TAG_BYTE_COUNT = 16;
// The non-ASCII first byte keeps the file from being handled as text.
const MAGIC_HEADER = Uint8Array.from('\x89PITCHLN', character =>
  character.charCodeAt(0),
);
const SEALED_OFFSET = MAGIC_HEADER.length + NONCE_BYTE_COUNT;
// Every copy of the app has this key, so it gives neither secrecy nor proof of authorship.
// Changing it makes all existing files unreadable.
const FILE_KEY = toByteArray('Vdj+JXUWhp3MSj6iRiyQKAR6cY+Js/a4ldLubpkMiVA=');

/** @returns {import('../../services/serviceTypes').CipherParameters} */
export function createCipherParameters(nonce) {
  return {key: FILE_KEY, nonce, associatedData: MAGIC_HEADER};
}

export function hasLayerFileHeader(bytes) {
  return MAGIC_HEADER.every((byte, index) => bytes[index] === byte);
}

/**
 * @typedef {object} Envelope
 * @property {Uint8Array} nonce
 * @property {Uint8Array} sealed The ciphertext followed by the tag.
 */

/** @param {Envelope} envelope */
export function serializeEnvelope({nonce, sealed}) {
  const bytes = new Uint8Array(SEALED_OFFSET + sealed.length);
  bytes.set(MAGIC_HEADER);
  bytes.set(nonce, MAGIC_HEADER.length);
  bytes.set(sealed, SEALED_OFFSET);
  return bytes;
}

/** @returns {Envelope} Throws if `bytes` lacks the header, the nonce or the tag. */
export function parseEnvelope(bytes) {
  if (!hasLayerFileHeader(bytes)) {
    throw new Error('bytes does not start with the magic header');
  }
  const minByteCount = SEALED_OFFSET + TAG_BYTE_COUNT;
  if (bytes.length < minByteCount) {
    throw new Error(
      `bytes has length ${bytes.length}, expected at least ${minByteCount}`,
    );
  }
  return {
    nonce: bytes.subarray(MAGIC_HEADER.length, SEALED_OFFSET),
    sealed: bytes.subarray(SEALED_OFFSET),
  };
}
