import {persistReducer} from 'redux-persist';
import {AppError} from '../domain/errors/AppError';

/**
 * @typedef {object} PersistedSlice
 * @property {import('@reduxjs/toolkit').Slice} slice
 * @property {import('zod').ZodType} schema Checks the stored state and fills in defaults.
 * @property {number} version
 * @property {Record<number, (state: object) => object>} [migrations] Each entry converts the state
 *   of the previous version to the version that is its key.
 */

export const SLICE_KEY_PREFIX = 'slice:';

function migrateState(storedState, {slice, schema, version, migrations}) {
  const {_persist: metadata, ...fields} = storedState;
  if (metadata.version > version) {
    throw new AppError(
      'storageNewerVersion',
      `Slice ${slice.name} has version ${metadata.version}, expected at most ${version}`,
    );
  }
  let state = fields;
  for (let next = metadata.version + 1; next <= version; next++) {
    state = migrations[next](state);
  }
  return schema.parse(state);
}

/**
 * Returns the slice's reducer, persisted under its own key and version.
 * @param {PersistedSlice} definition
 */
export function persistSlice(definition, storage) {
  const {slice, version} = definition;
  return persistReducer(
    {
      key: slice.name,
      keyPrefix: SLICE_KEY_PREFIX,
      version,
      storage,
      // The default timeout treats a slow read as an empty one.
      timeout: 0,
      migrate: async storedState =>
        storedState && migrateState(storedState, definition),
    },
    slice.reducer,
  );
}
