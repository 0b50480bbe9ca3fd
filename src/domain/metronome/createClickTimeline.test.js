import {createClickTimeline} from './createClickTimeline';
import {DEFAULT_SETUP} from './metronomeSetup';

const SETUP = {...DEFAULT_SETUP, bpm: 60};
const TRAINER = {startBpm: 60, endBpm: 80, step: 10, barsPerStep: 2};

/** Returns the clicks of consecutive `[setupChanges, untilS]` segments. */
function takeClicks(...segments) {
  const timeline = createClickTimeline(0);
  return segments.flatMap(([changes, untilS]) =>
    timeline.takeClicks({...SETUP, ...changes}, untilS),
  );
}

const getTimesMs = clicks => clicks.map(({timeS}) => Math.round(timeS * 1000));
const getBarTempos = clicks =>
  clicks.filter(({beatIndex}) => beatIndex === 0).map(({bpm}) => bpm);

test.each([
  [1, [0]],
  [2, [0, 500]],
  [3, [0, 333, 667]],
  [4, [0, 250, 500, 750]],
])('subdivision %i divides a beat evenly', (subdivision, timesMs) => {
  expect(getTimesMs(takeClicks([{subdivision}, 1]))).toEqual(timesMs);
});

test('the tempo counts the note of the denominator', () => {
  expect(getTimesMs(takeClicks([{den: 8}, 2]))).toEqual([0, 1000]);
});

test('each click has the kind of its position in the accent pattern', () => {
  const setup = {num: 2, accents: [false, true], subdivision: 2};

  expect(takeClicks([setup, 2]).map(({kind}) => kind)).toEqual([
    'beat',
    'subdivision',
    'accent',
    'subdivision',
  ]);
});

test('a tempo change applies to the remainder of the current beat', () => {
  const clicks = takeClicks([{bpm: 20}, 1.5], [{bpm: 120}, 2.5]);

  expect(getTimesMs(clicks)).toEqual([0, 1750, 2250]);
});

test('a subdivision change applies from the next beat', () => {
  const clicks = takeClicks([{subdivision: 4}, 0.3], [{subdivision: 3}, 1.5]);

  expect(getTimesMs(clicks)).toEqual([0, 250, 500, 750, 1000, 1333]);
});

test('a meter shorter than the current position starts a bar on the next beat', () => {
  const clicks = takeClicks([{}, 2.5], [{num: 2, accents: [true, false]}, 6]);

  expect(clicks.map(({beatIndex}) => beatIndex)).toEqual([0, 1, 2, 0, 1, 0]);
});

test.each([
  ['rises and holds', {}, [60, 60, 70, 70, 80, 80, 80, 80]],
  ['clamps its last step', {endBpm: 75}, [60, 60, 70, 70, 75, 75, 75, 75]],
  ['descends', {endBpm: 45, barsPerStep: 1}, [60, 50, 45, 45]],
  ['holds equal start and end tempos', {endBpm: 60}, [60, 60, 60]],
])('the trainer %s', (_, changes, tempos) => {
  const clicks = takeClicks([{trainer: {...TRAINER, ...changes}}, 60]);

  expect(getBarTempos(clicks).slice(0, tempos.length)).toEqual(tempos);
});

test('the trainer changes tempo on the bar line', () => {
  const timesMs = getTimesMs(takeClicks([{trainer: TRAINER}, 9]));

  expect(timesMs.slice(-3)).toEqual([7000, 8000, 8857]);
});

test('a trainer enabled during a bar starts at the next one', () => {
  const trainer = {...TRAINER, startBpm: 120};
  const clicks = takeClicks([{}, 1.5], [{trainer}, 4.6]);

  expect(getTimesMs(clicks)).toEqual([0, 1000, 2000, 3000, 4000, 4500]);
});

test('an edited trainer restarts from its start tempo', () => {
  const clicks = takeClicks(
    [{trainer: TRAINER}, 9],
    [{trainer: {...TRAINER, endBpm: 100}}, 12],
  );

  expect(getBarTempos(clicks)).toEqual([60, 60, 70, 60]);
});
