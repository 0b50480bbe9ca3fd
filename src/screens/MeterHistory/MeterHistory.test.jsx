import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling, createSubscription} from '../../../dev/fakeBilling';
import {createReadingResult} from '../../../dev/testing/createReadingResult';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {saveLevelReading} from '../../stores/slices/levelReadings/thunks';

const START_DATES = [
  new Date(2027, 0, 11, 0, 1),
  new Date(2027, 0, 10, 23, 59),
  new Date(2027, 0, 10, 9, 30),
];

async function openHistory({isSubscribed = true, dates = START_DATES} = {}) {
  jest.setSystemTime(new Date(2027, 0, 11, 12));
  const services = await renderApp({
    services: createFakeServices({billing: createFakeBilling({isSubscribed})}),
    actions: dates.map(date => saveLevelReading(createReadingResult(date))),
  });
  await pressControl('Tools', 'tab');
  await pressControl(/^Sound Meter/);
  await pressControl('Reading history');
  return services;
}

const queryReadingRows = () =>
  screen.queryAllByRole('button', {name: /^Reading at/});

test('collapsing a day hides only its readings', async () => {
  await openHistory();

  await pressControl('Yesterday, 2 readings');

  expect(queryReadingRows()).toHaveLength(1);
  expect(
    screen.getByRole('button', {name: /^Reading at 0:01/}),
  ).toBeOnTheScreen();
});

test('a reading opens with its stored curve', async () => {
  await openHistory();

  await pressControl(/^Reading at 9:30/);

  expect(
    screen.getByLabelText('Level over time: from 52 to 64 dB'),
  ).toBeOnTheScreen();
});

test('a curve that fails to load can be retried', async () => {
  const {storage} = await openHistory();
  storage.failsToRead = true;
  await pressControl(/^Reading at 9:30/);

  storage.failsToRead = false;
  await pressControl('Try again');

  expect(screen.getByLabelText(/^Level over time/)).toBeOnTheScreen();
});

test.each([
  ['Delete reading', 2],
  ['Cancel', 3],
])(
  'the delete action, then "%s", leaves %d readings',
  async (answer, count) => {
    await openHistory();

    fireEvent(queryReadingRows()[0], 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    });
    await advanceTime(300);
    await pressControl(answer);
    await advanceTime(1000);

    expect(queryReadingRows()).toHaveLength(count);
  },
);

test('an empty history explains how to add a reading', async () => {
  await openHistory({dates: []});

  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

test('a free user gets the paywall in place of the history', async () => {
  await openHistory({isSubscribed: false});

  expect(screen.getByRole('button', {name: /^Restore/})).toBeOnTheScreen();
  expect(queryReadingRows()).toEqual([]);
});

test('a downgrade locks an open history', async () => {
  const {billing} = await openHistory();

  act(() => billing.setSubscription(createSubscription('refunded')));
  await advanceTime(300);

  expect(screen.getByText('History is part of Premium')).toBeOnTheScreen();
});
