import {loadStore} from '../src/stores/loadStore';
import {flushStore} from '../src/stores/flushStore';

/**
 * Stores data before the app starts, by dispatching the app's own actions and thunks in order.
 * @param {import('../src/services/serviceTypes').Services} services
 * @returns {Promise<import('@reduxjs/toolkit').Store>}
 */
export async function seedStore(services, actions = []) {
  const store = await loadStore(services, {
    onWriteError: error => {
      throw error;
    },
  });
  for (const action of actions) {
    await store.dispatch(action);
  }
  await store.dispatch(flushStore());
  return store;
}
