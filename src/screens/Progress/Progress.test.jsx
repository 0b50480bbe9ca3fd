import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling, createSubscription} from '../../../dev/fakeBilling';
import {createPracticeLog} from '../../../dev/testing/createPracticeLog';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {upsertPracticeLog} from '../../stores/slices/practiceLogs';

const LOGS = [
  createPracticeLog('2027-01-11', {minutes: 10, accuracyPct: 87}),
  createPracticeLog('2027-01-11', {accuracyPct: 95, isFreeMode: true}),
  createPracticeLog('2027-01-05', {minutes: 4, accuracyPct: 71}),
  createPracticeLog('2026-12-20', {minutes: 100}),
];

async function openProgress({logs = LOGS, isSubscribed = false} = {}) {
  jest.setSystemTime(new Date(2027, 0, 11, 23, 59));
  const services = await renderApp({
    services: createFakeServices({billing: createFakeBilling({isSubscribed})}),
    actions: logs.map(log => upsertPracticeLog(log)),
  });
  await pressControl('Profile', 'tab');
  await pressControl(/^Progress/);
  return services;
}

const getAccuracyChart = () =>
  screen.getByRole('slider', {name: /^Accuracy chart/});

test('without logs it invites the user to practise', async () => {
  await openProgress({logs: []});

  expect(screen.getByText('No practice yet')).toBeOnTheScreen();
});

test('the readout starts on the latest day, with both series', async () => {
  await openProgress();

  expect(getAccuracyChart()).toHaveAccessibilityValue({
    text: 'Today: Free mode 95%, Melodies 87%',
  });
});

test('the readout can step to a day without practice', async () => {
  await openProgress();

  fireEvent(getAccuracyChart(), 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });

  expect(getAccuracyChart()).toHaveAccessibilityValue({
    text: 'Yesterday: no score',
  });
});

test('the range moves on at midnight', async () => {
  await openProgress();
  expect(screen.getByLabelText('Practice, 15 min')).toBeOnTheScreen();

  await advanceTime(61_000);

  expect(screen.getByLabelText('Practice, 11 min')).toBeOnTheScreen();
});

test.each(['30 days', 'All time'])(
  '"%s" opens the paywall for a free user',
  async rangeLabel => {
    await openProgress();

    await pressControl(rangeLabel, 'radio');

    expect(screen.getByRole('button', {name: /^Restore/})).toBeOnTheScreen();
  },
);

test('a downgrade returns from 30 days to 7', async () => {
  const {billing} = await openProgress({isSubscribed: true});
  await pressControl('30 days', 'radio');
  expect(screen.getByLabelText('Practice, 115 min')).toBeOnTheScreen();

  act(() => billing.setSubscription(createSubscription('refunded')));
  await advanceTime(300);

  expect(screen.getByRole('radio', {name: '7 days'})).toBeChecked();
  expect(screen.getByLabelText('Practice, 15 min')).toBeOnTheScreen();
});

test('metronome practice alone shows its fastest tempo and no accuracy chart', async () => {
  const fields = {kind: 'metronome', accuracyPct: null, bpmMax: 132};
  await openProgress({logs: [createPracticeLog('2027-01-11', fields)]});

  expect(screen.getByText('132 BPM')).toBeOnTheScreen();
  expect(screen.queryByRole('slider', {name: /^Accuracy/})).toBeNull();
});

describe('Your notes', () => {
  // Each row is [midi, noteCount, centsSum].
  const noteDeviations = [
    [60, 10, 20],
    [62, 10, -200],
    [64, 3, -120],
  ];
  const logs = [createPracticeLog('2027-01-11', {noteDeviations})];
  const getChart = () => screen.getByRole('slider', {name: /flat or sharp/});

  test('starts on the largest deviation that has 10 notes', async () => {
    await openProgress({logs});

    expect(getChart()).toHaveAccessibilityValue({
      text: 'D4: 20 cents flat on average, sung 10 times',
    });
  });

  test('qualifies the deviation of a pitch with fewer notes', async () => {
    await openProgress({logs});

    fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(getChart()).toHaveAccessibilityValue({
      text: 'E4: 40 cents flat so far, sung only 3 times',
    });
  });
});
