import fc from 'fast-check';
import {
  createMelody,
  listNoteTuples,
} from '../../../dev/testing/melodyFixtures';
import {findLayerViolation, getNoteEndMs} from '../layers/layerRules';
import {insertNoteAfter} from './noteEdits';
import {createSnapGrid} from './snapGrid';
import {changeTempo} from './tempoEdits';
import {applyDrag, applyTap, createDrag, eraseBetween} from './touchEdits';

const grid = createSnapGrid(120, 4);
const createPoint = (timeMs, pitch) => ({timeMs, pitch, slopMs: 100});
const melody = createMelody([[1000, 1000, 60]], {selectedIndex: 0});

test.each([
  ['draw', 'an empty cell', 3000, 60, 'draw'],
  ['draw', 'the middle of a note', 1500, 60, 'move'],
  ['draw', 'another row at the time of a note', 1500, 67, 'move'],
  ['draw', 'just after the selected note', 2050, 60, 'resizeEnd'],
  ['move', 'the start of a note', 1050, 60, 'resizeStart'],
  ['erase', 'an empty cell', 3000, 60, 'erase'],
])(
  'a %s drag from %s (%i ms, midi %i) is a %s',
  (tool, title, timeMs, pitch, expectedKind) => {
    expect(createDrag(melody, tool, createPoint(timeMs, pitch)).kind).toBe(
      expectedKind,
    );
  },
);

test('a move drag from an empty cell scrolls', () => {
  expect(createDrag(melody, 'move', createPoint(1500, 67))).toBeNull();
});

test('a stroke keeps its pitch while the finger drifts less than a row', () => {
  const drag = createDrag(melody, 'draw', createPoint(3000, 64.4));

  const drawn = applyDrag(melody, grid, drag, createPoint(4000, 65.2));

  expect(listNoteTuples(drawn)[1]).toEqual([3000, 1000, 64]);
});

test.each([
  [
    'draw',
    'adds a beat-long note in the tapped cell',
    4100,
    64,
    [
      [1000, 1000, 60],
      [4000, 500, 64],
    ],
  ],
  [
    'draw',
    'joins a new note to one just before it',
    2300,
    64,
    [
      [1000, 1000, 60],
      [2000, 500, 64],
    ],
  ],
  [
    'draw',
    'moves the note of that time to the tapped row',
    1500,
    64,
    [[1000, 1000, 64]],
  ],
  ['erase', 'removes the tapped note', 1500, 60, []],
  ['erase', 'keeps a note on another row', 1500, 64, [[1000, 1000, 60]]],
])('a %s tap %s', (tool, title, timeMs, pitch, expectedNotes) => {
  const tapped = applyTap(melody, grid, tool, createPoint(timeMs, pitch));

  expect(listNoteTuples(tapped)).toEqual(expectedNotes);
});

test('a tap beside a note narrower than a finger selects it', () => {
  const tapped = applyTap(
    createMelody([[1000, 50]]),
    grid,
    'move',
    createPoint(1100, 60),
  );

  expect(tapped.selectedIndex).toBe(0);
});

test('an erase stroke removes the notes between two touch events', () => {
  const phrase = createMelody([
    [0, 500, 60],
    [500, 500, 67],
    [1000, 500, 60],
    [1500, 500, 60],
  ]);

  const erased = eraseBetween(
    phrase,
    createPoint(100, 60),
    createPoint(1100, 60),
  );

  expect(listNoteTuples(erased)).toEqual([
    [500, 500, 67],
    [1500, 500, 60],
  ]);
});

describe('random edit sequences', () => {
  const pointArbitrary = fc.record({
    timeMs: fc.integer({min: 0, max: 40_000}).map(tenths => tenths / 10),
    pitch: fc.constantFrom(30, 59.6, 60, 60.4, 61, 100),
    slopMs: fc.constantFrom(15, 150),
  });
  const editArbitrary = fc.record({
    kind: fc.constantFrom('tap', 'drag', 'drag', 'drag', 'insert', 'tempo'),
    tool: fc.constantFrom('draw', 'draw', 'move', 'erase'),
    stepsPerBeat: fc.constantFrom(4, 16),
    origin: pointArbitrary,
    target: pointArbitrary,
    tempoBpm: fc.integer({min: 1, max: 400}),
  });
  // Off-grid notes, as an import produces.
  const melodyArbitrary = fc
    .array(fc.tuple(fc.nat(80), fc.integer({min: 50, max: 400})))
    .map(timings => {
      let endMs = 0;
      return createMelody(
        timings.map(([gapMs, durationMs]) => {
          endMs += gapMs + durationMs;
          return [endMs - durationMs, durationMs];
        }),
      );
    });

  function applyEdit(
    current,
    {kind, tool, stepsPerBeat, origin, target, tempoBpm},
  ) {
    const currentGrid = createSnapGrid(current.tempoBpm, stepsPerBeat);
    if (kind === 'tempo') {
      return changeTempo(current, tempoBpm);
    }
    if (kind === 'insert') {
      const index = current.selectedIndex ?? -1;
      return insertNoteAfter(current, currentGrid, {
        index,
        pitch: origin.pitch,
      });
    }
    if (kind === 'tap') {
      return applyTap(current, currentGrid, tool, origin);
    }
    if (tool === 'erase') {
      return eraseBetween(current, origin, target);
    }
    const drag = createDrag(current, tool, origin);
    return drag && applyDrag(current, currentGrid, drag, target);
  }

  function isValidMelody({notes, tempoBpm, selectedIndex}) {
    const layer = {title: 'Title', author: '', tempoBpm, notes};
    return (
      (notes.length === 0 || findLayerViolation(layer) === null) &&
      notes.every(
        note =>
          Number.isInteger(note.startMs) &&
          Number.isInteger(getNoteEndMs(note)),
      ) &&
      (selectedIndex === null || selectedIndex in notes)
    );
  }

  test('never make an overlap, a note under 50 ms or a selection without a note', () => {
    fc.assert(
      fc.property(
        melodyArbitrary,
        fc.array(editArbitrary, {minLength: 20, maxLength: 40}),
        (initial, edits) => {
          let current = initial;
          const states = edits.map(edit => {
            current = applyEdit(current, edit) ?? current;
            return current;
          });

          expect(states.find(state => !isValidMelody(state))).toBeUndefined();
        },
      ),
      {seed: 1, numRuns: 400},
    );
  });
});
