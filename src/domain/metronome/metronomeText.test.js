import {SUBDIVISIONS} from './metronomeSetup';
import {formatTrainer, getSubdivisionLabel} from './metronomeText';

test.each([
  [2, ['None', 'Quarters', 'Triplets', '8ths']],
  [4, ['None', '8ths', 'Triplets', '16ths']],
  [8, ['None', '16ths', 'Triplets', '32nds']],
  [16, ['None', '32nds', 'Triplets', '64ths']],
])('the subdivisions of denominator %i are %j', (den, labels) => {
  expect(SUBDIVISIONS.map(value => getSubdivisionLabel(value, den))).toEqual(
    labels,
  );
});

test.each([
  [120, 4, '80 → 120 BPM · +10 every 4 bars'],
  [60, 1, '80 → 60 BPM · −10 every bar'],
  [80, 4, 'Stays at 80 BPM'],
])('a trainer to %i with %i bars reads "%s"', (endBpm, barsPerStep, text) => {
  expect(formatTrainer({startBpm: 80, endBpm, step: 10, barsPerStep})).toBe(
    text,
  );
});
