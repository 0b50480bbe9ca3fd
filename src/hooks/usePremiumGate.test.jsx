import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/createFakeServices';
import {createFakeBilling} from '../../dev/fakeBilling';
import {pressControl, renderApp} from '../../dev/testing/renderApp';
import Button from '../components/common/Button';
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

async function pressGatedButton(callGate, billing = createFakeBilling()) {
  mockUseTabContent.mockImplementation(function useTabContent() {
    const gate = usePremiumGate();
    return <Button label="Start" onPress={() => callGate(gate)} />;
  });
  await renderApp({services: createFakeServices({billing})});
  await pressControl('Start');
}

async function startPremiumAction(feature, billing) {
  const action = jest.fn();
  await pressGatedButton(
    gate => gate.runPremiumAction(feature, action),
    billing,
  );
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
