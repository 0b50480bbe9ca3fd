import {createTapTempo} from './createTapTempo';

test.each([
  ['a single tap gives no tempo', [0], null],
  ['two taps give a tempo', [0, 500], 120],
  ['uneven taps are averaged', [0, 480, 1010, 1500], 120],
  ['taps 3 s apart give the minimum', [0, 3000], 20],
  ['very fast taps are clamped', [0, 100, 200], 300],
  ['a tap after the timeout starts a new series', [0, 4000], null],
  ['a pause is not averaged in', [0, 500, 1000, 3000, 3600], 100],
  ['a much faster tap discards the series', [0, 1000, 2000, 2400], 150],
])('%s', (_, tapTimesMs, expectedBpm) => {
  const registerTap = createTapTempo();

  expect(tapTimesMs.map(registerTap).pop()).toBe(expectedBpm);
});
