import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling} from '../../../dev/fakeBilling';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {FEEDBACK_ADDRESS} from '../../constants/storeListing';
import {upsertPracticeLog} from '../../stores/slices/practiceLogs';
import {updateSettings} from '../../stores/slices/settings';

async function openProfile(options) {
  const services = await renderApp(options);
  await pressControl('Profile', 'tab');
  return services;
}

const createSubscriberServices = storeId =>
  createFakeServices({
    billing: createFakeBilling({isSubscribed: true, storeId}),
  });

async function relaunchSubscriber(mode, launchTime = Date.now()) {
  const services = await renderApp({services: createSubscriberServices()});
  screen.unmount();
  services.billing.mode = mode;
  jest.setSystemTime(launchTime);
  await openProfile({services});
}

const createLogAction = (date, minutes) =>
  upsertPracticeLog({id: date, kind: 'tuner', date, minutes});

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 10, 12)));

test('offers the trial to an eligible free user', async () => {
  await openProfile();
  expect(
    screen.getByRole('button', {name: 'Try Premium free for 3 days'}),
  ).toBeOnTheScreen();
});

test.each([
  ['appStore', 'Paid until 10 Mar 2028'],
  ['googlePlay', 'Every feature is unlocked'],
])('describes a subscription from %s as "%s"', async (storeId, text) => {
  await openProfile({services: createSubscriberServices(storeId)});
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows Premium at launch before a slow store answers', async () => {
  await relaunchSubscriber('slow');
  expect(screen.getByRole('heading', {name: 'Premium'})).toBeOnTheScreen();
});

test('gives an offline subscriber the end of the grace period', async () => {
  await relaunchSubscriber('offline', new Date(2028, 2, 16, 12));
  expect(screen.getByText(/Go online by 17 Mar 2028/)).toBeOnTheScreen();
});

test('explains the free plan after the grace period', async () => {
  await relaunchSubscriber('offline', new Date(2028, 2, 18, 12));
  expect(screen.getByRole('heading', {name: 'Free plan'})).toBeOnTheScreen();
  expect(
    screen.getByText(/returns when you are back online/),
  ).toBeOnTheScreen();
});

test('ends a cached Premium past its grace period when the store times out', async () => {
  await relaunchSubscriber('slow', new Date(2028, 2, 18, 12));
  await advanceTime(10_000);
  expect(screen.getByRole('heading', {name: 'Free plan'})).toBeOnTheScreen();
});

test('shows the streak, the minutes of 7 days and the vocal range', async () => {
  await openProfile({
    actions: [
      createLogAction('2027-03-03', 30),
      createLogAction('2027-03-09', 4.4),
      createLogAction('2027-03-10', 5.4),
      updateSettings({vocalRange: {minMidi: 45, maxMidi: 64}}),
    ],
  });
  expect(screen.getByLabelText('Streak, 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week, 10 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Range, A2–E4')).toBeOnTheScreen();
});

test('shows practice under 30 s as less than a minute', async () => {
  await openProfile({actions: [createLogAction('2027-03-10', 0.2)]});
  expect(screen.getByLabelText('This week, <1 min')).toBeOnTheScreen();
});

test.each([
  [/^Progress/, 'Progress'],
  [/^History/, 'History'],
  [/^Vocal range/, 'Vocal range'],
  [/^Range,/, 'Vocal range'],
])('%s opens the screen "%s"', async (name, title) => {
  await openProfile();
  await pressControl(name);
  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
});

test('ends the streak at midnight while Profile is open', async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 58));
  await openProfile({actions: [createLogAction('2027-03-09', 5)]});
  expect(screen.getByLabelText('Streak, 1 day')).toBeOnTheScreen();
  await advanceTime(2000);
  expect(screen.getByLabelText('Streak, 0 days')).toBeOnTheScreen();
});

test.each([
  [/Your feedback matters/, `mailto:${FEEDBACK_ADDRESS}?subject=Pitchline%20`],
  [/See us in the store/, '/store/apps/details?id=com.pitchline.app'],
  [/Manage subscription/, '/store/account/subscriptions'],
])('%s opens %s', async (name, urlPart) => {
  const {links} = await openProfile({
    services: createSubscriberServices('googlePlay'),
  });
  await pressControl(name);
  expect(links.openedUrls).toEqual([expect.stringContaining(urlPart)]);
});

test.each([
  [/Your feedback matters/, FEEDBACK_ADDRESS],
  [/See us in the store/, 'Search for Pitchline in the App Store'],
  [/Manage subscription/, 'choose Subscriptions'],
])('%s shows "%s" if no app handles its link', async (name, text) => {
  const {links} = await openProfile({services: createSubscriberServices()});
  links.hasHandler = false;
  await pressControl(name);
  expect(screen.getByText(text, {exact: false})).toBeOnTheScreen();
});
