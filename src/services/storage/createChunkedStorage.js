import {AppError} from '../../domain/errors/AppError';

// Android cannot read back a value over about 2 MB. A UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 250_000;

const isHighSurrogate = codeUnit => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

function splitIntoChunks(value) {
  const chunks = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive conversion to UTF-8.
    if (isHighSurrogate(value.charCodeAt(end - 1))) {
      end -= 1;
    }
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function listChunkKeys(key, chunkCount) {
  return Array.from({length: chunkCount}, (_, index) => `${key}#${index}`);
}

/**
 * Stores strings of any length. `key` holds the chunk count, and `key#0`, `key#1`... the chunks.
 * Calls for one key must not overlap.
 * @param {import('../serviceTypes').KeyValueStorage} storage
 */
export function createChunkedStorage(storage) {
  function readValues(keys) {
    return storage.getMany(keys).catch(cause => {
      const message = `Reading ${keys.join(', ')} failed: ${cause.message}`;
      throw new AppError('storageReadFailed', message, {cause});
    });
  }

  /** Returns null if `key` is absent, and NaN if its value is not a chunk count. */
  async function readChunkCount(key) {
    const header = (await readValues([key]))[key] ?? null;
    if (header === null) {
      return null;
    }
    return /^\d{1,4}$/.test(header) ? Number(header) : NaN;
  }

  async function readChunks(key, chunkCount) {
    const chunkKeys = listChunkKeys(key, chunkCount || 0);
    const chunksByKey = await readValues(chunkKeys);
    return chunkKeys.map(chunkKey => chunksByKey[chunkKey] ?? null);
  }

  async function getItem(key) {
    const chunkCount = await readChunkCount(key);
    if (chunkCount === null) {
      return null;
    }
    const chunks = await readChunks(key, chunkCount);
    if (Number.isNaN(chunkCount) || chunks.includes(null)) {
      throw new AppError('storageCorrupt', `Key "${key}" has missing chunks`);
    }
    return chunks.join('');
  }

  async function setItem(key, value) {
    const previousKeys = listChunkKeys(key, (await readChunkCount(key)) || 0);
    const chunks = splitIntoChunks(value);
    const entries = {[key]: String(chunks.length)};
    listChunkKeys(key, chunks.length).forEach((chunkKey, index) => {
      entries[chunkKey] = chunks[index];
    });
    await storage.setMany(entries);
    if (previousKeys.length > chunks.length) {
      await storage.removeMany(previousKeys.slice(chunks.length));
    }
  }

  async function removeItem(key) {
    const chunkCount = (await readChunkCount(key)) || 0;
    await storage.removeMany([key, ...listChunkKeys(key, chunkCount)]);
  }

  /** Moves whatever is readable under `key` to `destinationKey`. */
  async function moveItem(key, destinationKey) {
    const chunks = await readChunks(key, await readChunkCount(key));
    await setItem(destinationKey, chunks.join(''));
    await removeItem(key);
  }

  return {getItem, setItem, removeItem, moveItem};
}
