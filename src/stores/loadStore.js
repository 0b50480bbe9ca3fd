import {configureStore} from '@reduxjs/toolkit';
import {persistStore, REHYDRATE} from 'redux-persist';
import {AppError} from '../domain/errors/AppError';
import {createChunkedStorage} from '../services/storage/createChunkedStorage';
import {createSafeStorage} from '../services/storage/createSafeStorage';
import {SLICE_KEY_PREFIX} from './persistSlice';
import {createRootReducer} from './reducers';

// In order of priority. Only corrupt data may be set aside, and only if nothing else is wrong.
const LOAD_ERROR_CODES = [
  'storageReadFailed',
  'storageNewerVersion',
  'storageCorrupt',
];

/** @param {{key: string, err: Error}[]} failures Failed REHYDRATE actions. */
function createLoadError(failures) {
  // Errors without a code come from JSON.parse, a migration or a schema.
  const getCode = ({err}) =>
    err instanceof AppError ? err.code : 'storageCorrupt';
  const code = LOAD_ERROR_CODES.find(candidate =>
    failures.some(failure => getCode(failure) === candidate),
  );
  const sliceNames = failures.map(({key}) => key);
  const error = new AppError(code, `Loading ${sliceNames.join(', ')} failed`, {
    cause: failures[0].err,
  });
  return Object.assign(error, {sliceNames});
}

/**
 * Creates the store and loads the stored state. Nothing is written unless every slice loads.
 * Thunks receive `{services, chunkedStorage, flush, onWriteError}` as their third argument.
 * @param {import('../services/serviceTypes').Services} services
 * @param {{onWriteError: (error: Error) => void}} handlers
 * @returns {Promise<import('@reduxjs/toolkit').Store>} Rejects with an AppError whose code is one of
 *   LOAD_ERROR_CODES and whose `sliceNames` lists the slices that failed.
 */
export async function loadStore(services, {onWriteError}) {
  const chunkedStorage = createChunkedStorage(services.storage);
  const safeStorage = createSafeStorage(chunkedStorage, {onWriteError});
  const failures = [];
  let persistor;

  const collectFailures = () => next => action => {
    if (action.type === REHYDRATE && action.err) {
      failures.push(action);
    }
    return next(action);
  };

  async function flush() {
    await persistor.flush();
    await safeStorage.flush();
  }

  const store = configureStore({
    reducer: createRootReducer(safeStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services, chunkedStorage, flush, onWriteError}},
        // Both checks walk the whole state on every action in development builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(collectFailures),
  });

  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  if (failures.length > 0) {
    throw createLoadError(failures);
  }
  safeStorage.unlock();
  return store;
}

/** Moves corrupt slices to backup keys, so that the next load starts them empty. */
export async function quarantineSlices(services, sliceNames) {
  const chunkedStorage = createChunkedStorage(services.storage);
  for (const name of sliceNames) {
    await chunkedStorage.moveItem(
      `${SLICE_KEY_PREFIX}${name}`,
      `corrupt:${name}:${Date.now()}`,
    );
  }
}
