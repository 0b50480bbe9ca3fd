import {getDailyWarmUp} from './getDailyWarmUp';

const WARM_UPS = [
  {id: 'unison', minMidi: 60, maxMidi: 60},
  {id: 'fifth', minMidi: 60, maxMidi: 67},
  {id: 'octave', minMidi: 60, maxMidi: 72},
];

function listDailyIds(vocalRange) {
  return [1, 2, 3].map(
    day => getDailyWarmUp(WARM_UPS, vocalRange, new Date(2026, 2, day)).id,
  );
}

test('consecutive days cycle through all warm-ups', () => {
  expect(listDailyIds(null).sort()).toEqual(['fifth', 'octave', 'unison']);
});

test('the warm-up is the same throughout a local day', () => {
  expect(getDailyWarmUp(WARM_UPS, null, new Date(2026, 2, 29, 0, 0))).toBe(
    getDailyWarmUp(WARM_UPS, null, new Date(2026, 2, 29, 23, 59)),
  );
});

test('skips a warm-up that is wider than the vocal range', () => {
  expect(new Set(listDailyIds({minMidi: 50, maxMidi: 58}))).toEqual(
    new Set(['unison', 'fifth']),
  );
});
