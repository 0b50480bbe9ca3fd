import {AppError} from '../../domain/errors/AppError';
import {
  createCipherParameters,
  NONCE_BYTE_COUNT,
  parseEnvelope,
  serializeEnvelope,
} from '../../domain/layerFile/layerFileEnvelope';
import {
  createLayerPayload,
  parseLayerPayload,
} from '../../domain/layerFile/layerPayload';
import {decodeJson, encodeJson} from '../storage/jsonCodec';

/**
 * @param {import('../serviceTypes').Crypto} cipher
 * @param {import('../../domain/layerFile/layerPayload').LayerContent} layer
 * @returns {Promise<Uint8Array>}
 */
export async function encodeLayerFile(cipher, layer) {
  const nonce = cipher.generateRandomBytes(NONCE_BYTE_COUNT);
  const sealed = await cipher.encrypt(
    encodeJson(createLayerPayload(layer)),
    createCipherParameters(nonce),
  );
  return serializeEnvelope({nonce, sealed});
}

/**
 * @param {import('../serviceTypes').Crypto} cipher
 * @param {Uint8Array} bytes
 * @returns {Promise<import('../../domain/layerFile/layerPayload').LayerContent>} Rejects with the
 *   code 'fileDamaged' for a bad header, a failed tag, another version or an invalid layer.
 */
export async function decodeLayerFile(cipher, bytes) {
  try {
    const {nonce, sealed} = parseEnvelope(bytes);
    const plaintext = await cipher.decrypt(
      sealed,
      createCipherParameters(nonce),
    );
    return parseLayerPayload(decodeJson(plaintext));
  } catch (cause) {
    throw new AppError(
      'fileDamaged',
      `Decoding the layer file failed: ${cause.message}`,
      {cause},
    );
  }
}
