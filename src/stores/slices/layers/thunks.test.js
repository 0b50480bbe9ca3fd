import {createFakeServices} from '../../../../dev/createFakeServices';
import {createSampleLayer} from '../../../../dev/sampleData/sampleLayers';
import {seedStore} from '../../../../dev/seedStore';
import {
  selectSettings,
  updateLayerPreferences,
  updateSettings,
} from '../settings';
import {deleteLayer, loadLayer, saveLayer} from './thunks';
import {selectWarmUpSummaries} from '.';

const LAYER = createSampleLayer({id: 'scale'});
const WARM_UP_ID = 'warmUp:long-notes';

const listNoteKeys = ({storage}) =>
  [...storage.values.keys()].filter(key => key.startsWith('layerNotes:'));

test('saving a layer again removes its previous notes', async () => {
  const services = createFakeServices();
  const store = await seedStore(services, [saveLayer(LAYER)]);
  const keyCount = listNoteKeys(services).length;

  await store.dispatch(saveLayer(LAYER));

  expect(listNoteKeys(services)).toHaveLength(keyCount);
});

test('deleting a layer removes its notes', async () => {
  const services = createFakeServices();

  await seedStore(services, [saveLayer(LAYER), deleteLayer(LAYER.id)]);

  expect(listNoteKeys(services)).toEqual([]);
});

test('deleting the selected layer returns to free mode and drops only its preferences', async () => {
  const store = await seedStore(createFakeServices(), [
    saveLayer(LAYER),
    updateSettings({selectedLayerId: LAYER.id}),
    updateLayerPreferences({layerId: LAYER.id, transposeSemitones: 2}),
    updateLayerPreferences({layerId: WARM_UP_ID, transposeSemitones: 3}),
  ]);

  await store.dispatch(deleteLayer(LAYER.id));

  const settings = selectSettings(store.getState());
  expect(settings.selectedLayerId).toBeNull();
  expect(Object.keys(settings.preferencesByLayerId)).toEqual([WARM_UP_ID]);
});

test('loading a layer whose notes are missing rejects', async () => {
  const services = createFakeServices();
  const store = await seedStore(services, [saveLayer(LAYER)]);
  await services.storage.removeMany(listNoteKeys(services));

  await expect(store.dispatch(loadLayer(LAYER.id))).rejects.toMatchObject({
    code: 'layerUnreadable',
  });
});

test('the warm-up summaries keep their identity when another setting changes', async () => {
  const store = await seedStore(createFakeServices(), [
    updateSettings({vocalRange: {minMidi: 40, maxMidi: 64}}),
  ]);
  const summaries = selectWarmUpSummaries(store.getState());

  store.dispatch(updateSettings({a4Hz: 432}));

  expect(selectWarmUpSummaries(store.getState())).toBe(summaries);
});
