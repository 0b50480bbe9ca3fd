import {createFakeServices} from '../../dev/createFakeServices';
import {seedStore} from '../../dev/seedStore';
import {flushStore} from './flushStore';
import {loadStore} from './loadStore';
import {selectSettings, updateSettings} from './slices/settings';

async function failOneWrite() {
  const services = createFakeServices();
  const onWriteError = jest.fn();
  const store = await loadStore(services, {onWriteError});
  services.storage.failsToWrite = true;
  store.dispatch(updateSettings({a4Hz: 432}));
  await jest.advanceTimersByTimeAsync(100);
  services.storage.failsToWrite = false;
  return {services, store, onWriteError};
}

test('reports a failed write', async () => {
  const {onWriteError} = await failOneWrite();

  expect(onWriteError).toHaveBeenCalledWith(
    expect.objectContaining({code: 'storageWriteFailed'}),
  );
});

test('retries a failed write at the next flush', async () => {
  const {services, store} = await failOneWrite();

  await store.dispatch(flushStore());

  const reloadedStore = await seedStore(services);
  expect(selectSettings(reloadedStore.getState()).a4Hz).toBe(432);
});
