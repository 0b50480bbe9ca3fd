import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {createFakeServices} from '../../dev/createFakeServices';
import {seedStore} from '../../dev/seedStore';
import {advanceTime} from '../../dev/testing/renderApp';
import {updateSettings} from '../stores/slices/settings';
import {useLayer} from './useLayer';

async function renderWarmUpHook() {
  const store = await seedStore(createFakeServices());
  const {result} = renderHook(() => useLayer('warmUp:long-notes'), {
    wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
  });
  await advanceTime(0);

  async function changeSettings(changes) {
    act(() => store.dispatch(updateSettings(changes)));
    await advanceTime(0);
  }
  return {result, changeSettings};
}

test('reloads a warm-up when the vocal range changes', async () => {
  const {result, changeSettings} = await renderWarmUpHook();

  await changeSettings({vocalRange: {minMidi: 40, maxMidi: 64}});

  expect(result.current.layer.notes[0].midi).toBe(40);
});

test('keeps the same warm-up when another setting changes', async () => {
  const {result, changeSettings} = await renderWarmUpHook();
  const {notes} = result.current.layer;

  await changeSettings({a4Hz: 432});

  expect(result.current.layer.notes).toBe(notes);
});
