import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {createTimeline, LOOP_GAP_MS} from './createTimeline';

const {notes} = createTestLayer([
  [60, 1000],
  [62, 1000],
  [64, 1000],
]);

const createTestTimeline = (changes, leadInMs) =>
  createTimeline(
    {
      notes,
      startMs: 0,
      loop: null,
      speedPct: 100,
      transposeSemitones: 0,
      ...changes,
    },
    leadInMs,
  );

const listStarts = (timeline, toMs = 10_000) =>
  timeline.getNotes(0, toMs).map(({startMs, midi}) => [startMs, midi]);

test('the start point is due when the lead-in ends', () => {
  expect(listStarts(createTestTimeline({startMs: 1000}, 2000))).toEqual([
    [2000, 62],
    [3000, 64],
  ]);
});

test('half speed doubles the times and keeps the pitches', () => {
  expect(listStarts(createTestTimeline({speedPct: 50}))).toEqual([
    [0, 60],
    [2000, 62],
    [4000, 64],
  ]);
});

test('transposition moves every note', () => {
  expect(listStarts(createTestTimeline({transposeSemitones: -12}))).toEqual([
    [0, 48],
    [1000, 50],
    [2000, 52],
  ]);
});

test('a loop repeats from its own start after a gap', () => {
  const timeline = createTestTimeline({
    startMs: 1000,
    loop: {startMs: 0, endMs: 2000},
  });

  expect(listStarts(timeline, 5000)).toEqual([
    [0, 62],
    [1000 + LOOP_GAP_MS, 60],
    [2000 + LOOP_GAP_MS, 62],
  ]);
});

test.each([
  ['the lead-in', 500, 1000],
  ['the first iteration', 2400, 1400],
  ['the gap', 3200, 1000],
  ['the second iteration', 3300 + LOOP_GAP_MS, 1300],
])('maps a time in %s to the layer', (name, timeMs, expectedMs) => {
  const timeline = createTestTimeline(
    {startMs: 1000, loop: {startMs: 1000, endMs: 2000}},
    2000,
  );

  expect(timeline.getLayerPositionMs(timeMs)).toBe(expectedMs);
});
