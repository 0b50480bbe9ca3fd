import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/createFakeServices';
import {createFakeBilling} from '../../dev/fakeBilling';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import Button from '../components/common/Button';
import {saveLayer} from '../stores/slices/layers/thunks';
import {usePremiumGate} from './usePremiumGate';

const mockUseTabContent = jest.fn();

// The first tab is replaced by a button that calls the gate.
jest.mock(
  '../screens/Practice/Practice.screen',
  () =>
    function GatedTab() {
      return mockUseTabContent();
    },
);

const createLayerAction = (_, index) =>
  saveLayer({
    title: `Melody ${index + 1}`,
    author: '',
    origin: 'mine',
    locked: false,
    tempoBpm: 120,
    lyricsVisible: true,
    notes: [{startMs: 0, durationMs: 500, midi: 69, lyric: null}],
  });

async function pressGatedButton(
  callGate,
  {billing = createFakeBilling(), layerCount = 0} = {},
) {
  mockUseTabContent.mockImplementation(function useTabContent() {
    const gate = usePremiumGate();
    return <Button label="Start" onPress={() => callGate(gate)} />;
  });
  await renderApp({
    services: createFakeServices({billing}),
    actions: Array.from({length: layerCount}, createLayerAction),
  });
  await pressControl('Start');
}

async function startPremiumAction(feature, billing) {
  const action = jest.fn();
  await pressGatedButton(gate => gate.runPremiumAction(feature, action), {
    billing,
  });
  return action;
}

test('runs the action at once for a subscriber', async () => {
  const billing = createFakeBilling({isSubscribed: true});
  expect(await startPremiumAction('sharing', billing)).toHaveBeenCalledTimes(1);
});

test.each([
  ['layers', /^Room for every song/],
  ['sharing', /^Pass a melody on/],
  ['wavExport', /^Take your voice with you/],
  ['progress', /^See how far you have come/],
  ['meterHistory', /^Remember every room/],
])('opens the paywall on the highlight for %s', async (feature, name) => {
  const action = await startPremiumAction(feature);
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});

test('continues the action once after a purchase', async () => {
  const action = await startPremiumAction('wavExport');
  await pressControl('Subscribe');
  expect(action).toHaveBeenCalledTimes(1);
});

test('continues the action once after a restore', async () => {
  const billing = createFakeBilling();
  const action = await startPremiumAction('wavExport', billing);
  billing.getPurchase = createFakeBilling({isSubscribed: true}).getPurchase;
  await pressControl('Restore');
  expect(action).toHaveBeenCalledTimes(1);
});

test('a continued action passes a second gate', async () => {
  const action = jest.fn();
  await pressGatedButton(({runPremiumAction}) =>
    runPremiumAction('sharing', () => runPremiumAction('layers', action)),
  );
  await pressControl('Subscribe');
  expect(action).toHaveBeenCalledTimes(1);
});

test('discards the action when the paywall is closed', async () => {
  const action = await startPremiumAction('wavExport');
  await pressControl('Close');

  await pressControl('Profile', 'tab');
  await pressControl(/Premium/);
  await pressControl('Subscribe');

  expect(action).not.toHaveBeenCalled();
});

test.each([
  [2, 1],
  [3, 0],
])(
  'with %d layers, a free user runs a layer creation %d times',
  async (layerCount, callCount) => {
    const action = jest.fn();
    await pressGatedButton(gate => gate.runLayerCreation(action), {layerCount});
    expect(action).toHaveBeenCalledTimes(callCount);
  },
);

test('a downgrade restores the layer limit and deletes no layer', async () => {
  const action = jest.fn();
  const billing = createFakeBilling({isSubscribed: true});
  await pressGatedButton(gate => gate.runLayerCreation(action), {
    billing,
    layerCount: 4,
  });

  act(() => billing.setSubscription(null));
  await advanceTime(0);
  await pressControl('Start');
  await pressControl('Close');
  await pressControl('Library', 'tab');

  expect(action).toHaveBeenCalledTimes(1);
  expect(screen.getAllByText(/^Melody \d$/)).toHaveLength(4);
});
