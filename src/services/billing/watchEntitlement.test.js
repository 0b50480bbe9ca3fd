import {createFakeServices} from '../../../dev/createFakeServices';
import {createSubscription} from '../../../dev/fakeBilling';
import {createBillingService} from './createBillingService';
import {watchEntitlement} from './watchEntitlement';

const DAY_MS = 86_400_000;

async function watchTrial() {
  const services = createFakeServices();
  services.billing.setSubscription(createSubscription('trial'));
  const billingService = createBillingService(services);
  const onChange = jest.fn();
  billingService.onChange(onChange);
  const stopWatching = watchEntitlement({...services, billingService});
  await jest.advanceTimersByTimeAsync(0);
  const getIsPremium = () => onChange.mock.lastCall[0].premium;
  return {...services, getIsPremium, stopWatching};
}

afterEach(() => jest.clearAllTimers());

test('ends premium when the subscription expires while the app runs', async () => {
  const {getIsPremium} = await watchTrial();
  await jest.advanceTimersByTimeAsync(3 * DAY_MS - 1);
  expect(getIsPremium()).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(getIsPremium()).toBe(false);
});

test('ends premium when the grace period ends while the app runs offline', async () => {
  const {billing, getIsPremium} = await watchTrial();
  billing.mode = 'offline';
  await jest.advanceTimersByTimeAsync(10 * DAY_MS);
  expect(getIsPremium()).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(getIsPremium()).toBe(false);
});

test('ends premium when the store reports a refund', async () => {
  const {billing, getIsPremium} = await watchTrial();
  billing.setSubscription(createSubscription('refunded'));
  await jest.advanceTimersByTimeAsync(0);
  expect(getIsPremium()).toBe(false);
});

test('checks the store on returning to the foreground', async () => {
  const {appLifecycle, getIsPremium} = await watchTrial();
  appLifecycle.setForeground(false);
  jest.setSystemTime(Date.now() + 4 * DAY_MS);
  appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getIsPremium()).toBe(false);
});

test('makes no check after it is stopped', async () => {
  const {billing, getIsPremium, stopWatching} = await watchTrial();
  stopWatching();
  billing.setSubscription(null);
  await jest.advanceTimersByTimeAsync(4 * DAY_MS);
  expect(getIsPremium()).toBe(true);
});
