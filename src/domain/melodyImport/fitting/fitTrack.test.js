import fc from 'fast-check';
import {findLayerViolation} from '../../layers/layerRules';
import {fitTrack} from './fitTrack';

const HOUR_MS = 3_600_000;

const createNote = (startMs, durationMs, midi = 60, lyric = null) => ({
  startMs,
  durationMs,
  midi,
  lyric,
});
const createScale = midiValues =>
  midiValues.map((midi, index) => createNote(100 * index, 100, midi));

function fitNotes(notes, fields = {}) {
  const file = {
    title: 'Song',
    author: '',
    tempoBpm: 100,
    tracks: [{notes}],
    ...fields,
  };
  return fitTrack(file, 0, 'File name');
}

test('a track that follows the layer rules is unchanged', () => {
  const notes = [createNote(0, 50, 36, 'la'), createNote(50, 500, 96)];
  const {draft, adjustments} = fitNotes(notes);
  expect(draft).toEqual({title: 'Song', author: '', tempoBpm: 100, notes});
  expect(Object.values(adjustments).filter(Boolean)).toEqual([]);
});

test('leading silence is trimmed', () => {
  expect(
    fitNotes([createNote(8000, 100), createNote(9000, 100)]),
  ).toMatchObject({
    draft: {notes: [{startMs: 0}, {startMs: 1000}]},
    adjustments: {trimmedSilenceMs: 8000},
  });
});

test('a short note is lengthened at the expense of the next one', () => {
  expect(fitNotes([createNote(0, 20), createNote(20, 480)])).toMatchObject({
    draft: {notes: [createNote(0, 50), createNote(50, 450)]},
    adjustments: {lengthenedCount: 1, removedCount: 0},
  });
});

test('a note with no room is removed and its syllable joins the previous one', () => {
  const notes = [createNote(0, 20, 60, 'lit-'), createNote(20, 20, 62, 'tle')];
  expect(fitNotes(notes)).toMatchObject({
    draft: {notes: [createNote(0, 50, 60, 'little')]},
    adjustments: {removedCount: 1},
  });
});

test('a melody below the range moves up as a whole', () => {
  expect(fitNotes(createScale([28, 40]))).toMatchObject({
    draft: {notes: createScale([40, 52])},
    adjustments: {octaveShift: 1, foldedCount: 0},
  });
});

test('a note that no shift of the melody can fit changes octave alone', () => {
  expect(fitNotes(createScale([36, 40, 110]))).toMatchObject({
    draft: {notes: createScale([36, 40, 86])},
    adjustments: {octaveShift: 0, foldedCount: 1},
  });
});

test.each([
  [2000, 0],
  [2001, 1],
])('of %i notes, %i are left out', (noteCount, excessNoteCount) => {
  const {draft, adjustments} = fitNotes(createScale(Array(noteCount).fill(60)));
  expect(draft.notes).toHaveLength(2000);
  expect(adjustments.excessNoteCount).toBe(excessNoteCount);
});

test.each([
  [HOUR_MS, false],
  [HOUR_MS + 1, true],
])(
  'a melody of %i ms ends at 60 minutes (cut: %s)',
  (durationMs, isDurationCut) => {
    expect(fitNotes([createNote(0, durationMs)])).toMatchObject({
      draft: {notes: [{durationMs: HOUR_MS}]},
      adjustments: {isDurationCut},
    });
  },
);

test.each([
  [10, 20],
  [19, 38],
  [92.4, 92],
  [300, 300],
  [640, 160],
])('a tempo of %d becomes %d', (tempoBpm, expectedBpm) => {
  expect(fitNotes(createScale([60]), {tempoBpm}).draft.tempoBpm).toBe(
    expectedBpm,
  );
});

test('a long title is shortened without splitting an emoji', () => {
  const {draft} = fitNotes(createScale([60]), {title: '🎵'.repeat(61)});
  expect(draft.title).toBe(`${'🎵'.repeat(59)}…`);
});

test('a long lyric is shortened', () => {
  expect(fitNotes([createNote(0, 100, 60, 'a'.repeat(41))])).toMatchObject({
    draft: {notes: [{lyric: `${'a'.repeat(39)}…`}]},
    adjustments: {shortenedLyricCount: 1},
  });
});

test('a file without a title takes the default one', () => {
  expect(fitNotes(createScale([60]), {title: ''}).draft.title).toBe(
    'File name',
  );
});

test('any monophonic track becomes a valid layer', () => {
  const lengthMs = fc.oneof(fc.nat(60), fc.nat(60), fc.constant(HOUR_MS - 120));
  const step = fc.tuple(
    lengthMs,
    lengthMs,
    fc.integer({min: -50, max: 200}),
    fc.option(fc.string({minLength: 1, maxLength: 60, size: 'max'})),
  );
  const property = fc.property(fc.array(step, {minLength: 1}), steps => {
    let endMs = -500;
    const notes = steps.map(([gapMs, durationMs, midi, lyric]) => {
      endMs += gapMs + durationMs;
      return createNote(endMs - durationMs, durationMs, midi, lyric);
    });
    expect(findLayerViolation(fitNotes(notes).draft)).toBeNull();
  });
  fc.assert(property, {seed: 4, numRuns: 500});
});
