import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling, createSubscription} from '../../../dev/fakeBilling';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openPaywall(billing = createFakeBilling()) {
  await renderApp({services: createFakeServices({billing})});
  await pressControl('Profile', 'tab');
  await pressControl(/Premium/);
  return billing;
}

const getSubscribeButton = () =>
  screen.getByRole('button', {name: 'Subscribe'});

test('shows the price, the trial and the renewal terms', async () => {
  await openPaywall();
  expect(screen.getByText('$19.99')).toBeOnTheScreen();
  expect(screen.getByText('3 days free, then billed yearly')).toBeOnTheScreen();
  expect(screen.getByText(/Renews yearly unless you cancel/)).toBeOnTheScreen();
});

test('mentions no trial to an account that is not eligible', async () => {
  const billing = createFakeBilling();
  billing.setSubscription(createSubscription('expired'));
  await openPaywall(billing);
  expect(screen.getByText('Billed today, then once a year')).toBeOnTheScreen();
  expect(screen.queryByText(/trial|days free/)).toBeNull();
});

test('disables Subscribe while the price loads', async () => {
  await openPaywall(createFakeBilling({mode: 'slow'}));
  expect(screen.getByText('Getting the price…')).toBeOnTheScreen();
  expect(getSubscribeButton()).toBeDisabled();
});

test('reports a slow store 10 s after opening, although the launch check times out meanwhile', async () => {
  await openPaywall(createFakeBilling({mode: 'slow'}));
  await advanceTime(9000);
  await advanceTime(1000);
  expect(screen.getByText(/store could not be reached/)).toBeOnTheScreen();
});

test('Try again loads the price once the store is reachable', async () => {
  const billing = await openPaywall(createFakeBilling({mode: 'offline'}));
  expect(screen.getByText(/store could not be reached/)).toBeOnTheScreen();
  billing.mode = 'normal';
  await pressControl('Try again');
  expect(screen.getByText('$19.99')).toBeOnTheScreen();
});

test('closes with a confirmation after a purchase', async () => {
  await openPaywall();
  await pressControl('Subscribe');
  expect(screen.getByText(/Premium is unlocked/)).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', {name: 'Premium trial'}),
  ).toBeOnTheScreen();
});

test.each([
  ['cancel', /You were not charged/],
  ['refuse', /did not go through/],
])('stays open with a message in mode %s', async (mode, message) => {
  await openPaywall(createFakeBilling({mode}));
  await pressControl('Subscribe');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getSubscribeButton()).toBeEnabled();
});

test('unlocks when a pending purchase is approved', async () => {
  const billing = await openPaywall(createFakeBilling({mode: 'pending'}));
  await pressControl('Subscribe');
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

  act(() => billing.approvePurchase());
  await advanceTime(300);

  expect(
    screen.getByRole('heading', {name: 'Premium trial'}),
  ).toBeOnTheScreen();
});

test('starts one store request at a time', async () => {
  const billing = await openPaywall();
  billing.purchase = jest.fn(() => new Promise(() => {}));
  billing.syncPurchases = jest.fn();

  await pressControl('Subscribe');
  await pressControl('Subscribe');
  await pressControl('Restore');

  expect(billing.purchase).toHaveBeenCalledTimes(1);
  expect(billing.syncPurchases).not.toHaveBeenCalled();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();
  await pressControl('Restore');
  expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});

test('opens the Terms of Use', async () => {
  await openPaywall();
  await pressControl('Terms of Use', 'link');
  expect(
    screen.getByRole('heading', {name: 'The free trial'}),
  ).toBeOnTheScreen();
});

describe('in a window 640 high', () => {
  const defaultWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({window: defaultWindow})));

  const hasScrollParent = node =>
    node !== null &&
    (node.type === 'RCTScrollView' || hasScrollParent(node.parent));

  test.each([
    [1.3, false],
    [1.5, true],
  ])(
    'at fontScale %d, the footer scrolls: %s',
    async (fontScale, isExpected) => {
      Dimensions.set({window: {...defaultWindow, height: 640, fontScale}});
      await openPaywall();
      expect(hasScrollParent(getSubscribeButton())).toBe(isExpected);
    },
  );
});
