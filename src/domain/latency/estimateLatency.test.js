import {CLICK_INTERVAL_MS, COUNT_IN_CLICK_COUNT} from './calibrationClicks';
import {estimateLatency} from './estimateLatency';

const repeatDelay = delayMs => Array(8).fill(delayMs);

/** Each entry is the delay, or the list of delays, of the claps after one measured click. */
const createClapTimes = delaysMs =>
  delaysMs.flatMap((entry, index) =>
    [entry]
      .flat()
      .map(
        delayMs => (COUNT_IN_CLICK_COUNT + index) * CLICK_INTERVAL_MS + delayMs,
      ),
  );

test.each([
  ['human jitter', [160, 200, 175, 185, 150, 210, 170, 190], 180],
  ['two outliers', [400, 180, 180, 180, 180, 180, 20, 180], 180],
  ['two missed clicks', [[], 90, 90, [], 90, 90, 90, 90], 90],
  ['the maximum delay', repeatDelay(500), 500],
  ['claps slightly ahead of the clicks', repeatDelay(-30), 0],
])('a run with %s is accepted', (_, delaysMs, latencyMs) => {
  expect(estimateLatency(createClapTimes(delaysMs))).toEqual({latencyMs});
});

test.each([
  ['no claps', [], 'tooFewClaps'],
  ['five claps', [180, 180, 180, 180, 180], 'tooFewClaps'],
  ['scattered claps', [20, 300, 120, 250, 60, 180, 400, 170], 'inconsistent'],
  ['a second sound on each click', repeatDelay([100, 450]), 'tooNoisy'],
  ['claps far behind the clicks', repeatDelay(600), 'outOfRange'],
  ['claps far ahead of the clicks', repeatDelay(-120), 'outOfRange'],
])('a run with %s is refused', (_, delaysMs, failure) => {
  expect(estimateLatency(createClapTimes(delaysMs))).toEqual({failure});
});

test('claps during the count-in are ignored', () => {
  const timesMs = [300, 900, 2000, ...createClapTimes(repeatDelay(180))];

  expect(estimateLatency(timesMs)).toEqual({latencyMs: 180});
});
