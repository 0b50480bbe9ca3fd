import {saveLayer} from '../../src/stores/slices/layers/thunks';
import {updateSettings} from '../../src/stores/slices/settings';
import {createFakeServices} from '../createFakeServices';
import {createToneSource} from '../signals/signalSources';
import {createTestLayer} from './createTestLayer';
import {layOutViews, renderApp} from './renderApp';

const LAYER = createTestLayer([
  [69, 1000, 'Hel-'],
  [71, 1000, 'lo'],
  [72, 2000, 'world'],
]);

/** Launches the app with a three-note layer selected and a tone of `hz` at the microphone. */
export async function renderPractice({
  hz = 0,
  settings,
  services = createFakeServices(),
} = {}) {
  services.microphone.setSource(createToneSource({hz}));
  await renderApp({
    services,
    actions: [
      saveLayer(LAYER),
      updateSettings({selectedLayerId: LAYER.id, ...settings}),
    ],
  });
  layOutViews();
  return services;
}
