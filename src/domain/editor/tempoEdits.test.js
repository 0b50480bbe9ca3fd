import {
  createMelody,
  listNoteTuples,
} from '../../../dev/testing/melodyFixtures';
import {changeTempo} from './tempoEdits';

test('halving the tempo doubles every start and duration', () => {
  const melody = changeTempo(
    createMelody([
      [500, 250],
      [1000, 500],
    ]),
    60,
  );

  expect(listNoteTuples(melody)).toEqual([
    [1000, 500, 60],
    [2000, 1000, 60],
  ]);
});

test.each([
  ['300 BPM', [[0, 500]], 301, 300],
  ['20 BPM', [[0, 500]], 19, 20],
  ['the tempo at which the shortest note lasts 50 ms', [[0, 100]], 300, 240],
  ['the tempo at which the layer lasts 60 minutes', [[0, 30 * 60_000]], 20, 60],
])('the tempo stops at %s', (title, tuples, requestedBpm, expectedBpm) => {
  expect(changeTempo(createMelody(tuples), requestedBpm).tempoBpm).toBe(
    expectedBpm,
  );
});
