import {AppError} from '../../domain/errors/AppError';
import {createTaskQueue} from '../async/createTaskQueue';

/**
 * The storage that redux-persist writes through. After a failed read redux-persist writes the
 * initial state over the stored one, and it never retries a failed write. This wrapper holds
 * writes until `unlock` and keeps each value until it has been written.
 * @param {ReturnType<import('./createChunkedStorage').createChunkedStorage>} storage
 * @param {{onWriteError: (error: Error) => void}} handlers Not called for errors that `flush` throws.
 */
export function createSafeStorage(storage, {onWriteError}) {
  const enqueueTask = createTaskQueue();
  const storedValues = new Map();
  const pendingValues = new Map();
  let isUnlocked = false;

  async function writePendingValue(key) {
    const value = pendingValues.get(key);
    // redux-persist writes every slice back after loading it.
    if (value !== storedValues.get(key)) {
      // After a failed write the stored value is unknown.
      storedValues.delete(key);
      await storage.setItem(key, value);
      storedValues.set(key, value);
    }
    if (pendingValues.get(key) === value) {
      pendingValues.delete(key);
    }
  }

  /** Writes all pending values. Rejects with the code 'storageWriteFailed' if one fails. */
  function flush() {
    return enqueueTask(async () => {
      if (!isUnlocked) {
        throw new Error('Storage is locked until loading has succeeded');
      }
      for (const key of [...pendingValues.keys()]) {
        await writePendingValue(key);
      }
    }).catch(cause => {
      throw new AppError('storageWriteFailed', cause.message, {cause});
    });
  }

  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      storedValues.set(key, value);
      return value;
    },
    async setItem(key, value) {
      pendingValues.set(key, value);
      if (isUnlocked) {
        flush().catch(onWriteError);
      }
    },
    unlock() {
      isUnlocked = true;
    },
    flush,
  };
}
