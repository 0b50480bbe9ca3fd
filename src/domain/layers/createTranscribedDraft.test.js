import fc from 'fast-check';
import {synthesizePitchFrames} from '../../../dev/signals/synthesizePitchFrames';
import {createTranscribedDraft} from './createTranscribedDraft';
import {findLayerViolation} from './layerRules';

const createDraft = segments =>
  createTranscribedDraft(synthesizePitchFrames(segments), {a4Hz: 440});

const alternateNotes = noteCount =>
  Array.from({length: noteCount}, (_, index) => [60 + 4 * (index % 2), 150]);

test('trims the leading silence', () => {
  expect(
    createDraft([
      [0, 1500],
      [60, 400],
      [62, 400],
    ]).draft.notes,
  ).toEqual([
    {startMs: 0, durationMs: 400, midi: 60, lyric: null},
    {startMs: 400, durationMs: 400, midi: 62, lyric: null},
  ]);
});

test.each([
  ['silence', 0],
  ['a pitch below the range of a layer', 35],
])('reports noNotes for %s', (name, midi) => {
  expect(createDraft([[midi, 3000]])).toEqual({problem: 'noNotes'});
});

test('accepts 2,000 notes', () => {
  expect(createDraft(alternateNotes(2000)).draft.notes).toHaveLength(2000);
});

test('reports tooManyNotes for 2,001 notes', () => {
  expect(createDraft(alternateNotes(2001))).toEqual({problem: 'tooManyNotes'});
});

test('any pitch curve with a held note gives a valid layer', () => {
  const segment = fc.tuple(
    fc.oneof(fc.constant(0), fc.double({min: 33, max: 99, noNaN: true})),
    fc.integer({min: 1, max: 30}).map(frameCount => 10 * frameCount),
  );

  fc.assert(
    fc.property(fc.array(segment, {maxLength: 40}), segments => {
      const {draft} = createDraft([...segments, [0, 10], [60, 200]]);

      expect(findLayerViolation({...draft, author: ''})).toBeNull();
    }),
    {seed: 1},
  );
});
