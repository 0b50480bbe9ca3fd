import {
  createMelody,
  listNoteTuples,
} from '../../../dev/testing/melodyFixtures';
import {
  drawNote,
  insertNoteAfter,
  moveNote,
  resizeNoteEnd,
  resizeNoteStart,
} from './noteEdits';
import {createSnapGrid} from './snapGrid';

// A beat is 500 ms and a step 125 ms.
const grid = createSnapGrid(120, 4);
const HOUR_MS = 3_600_000;

const createAdjacentNotes = count =>
  createMelody(Array.from({length: count}, (_, index) => [index * 500, 500]));

describe('drawNote', () => {
  test.each([
    [
      'snaps both ends and the pitch',
      {anchorMs: 30, targetMs: 1960, pitch: 69.3},
      [0, 2000, 69],
    ],
    [
      'draws from right to left',
      {anchorMs: 1000, targetMs: 500, pitch: 60},
      [500, 500, 60],
    ],
    [
      'makes a note at least one step long',
      {anchorMs: 500, targetMs: 510, pitch: 60},
      [500, 125, 60],
    ],
    [
      'limits the pitch to the layer range',
      {anchorMs: 0, targetMs: 500, pitch: 99},
      [0, 500, 96],
    ],
    [
      'ends a note at 60 minutes',
      {anchorMs: HOUR_MS - 500, targetMs: HOUR_MS + 500, pitch: 60},
      [HOUR_MS - 500, 500, 60],
    ],
  ])('%s', (title, stroke, expectedNote) => {
    expect(listNoteTuples(drawNote(createMelody([]), grid, stroke))).toEqual([
      expectedNote,
    ]);
  });

  test('stops at the next note', () => {
    const melody = drawNote(createMelody([[1010, 500]]), grid, {
      anchorMs: 0,
      targetMs: 3000,
      pitch: 64,
    });

    expect(listNoteTuples(melody)).toEqual([
      [0, 1010, 64],
      [1010, 500, 60],
    ]);
  });

  test('refuses a gap under 50 ms', () => {
    const melody = createMelody([
      [0, 500],
      [549, 500],
    ]);

    expect(
      drawNote(melody, grid, {anchorMs: 520, targetMs: 540, pitch: 60}),
    ).toBeNull();
  });

  test('adds the 2,000th note and refuses the next', () => {
    const createStroke = anchorMs => ({
      anchorMs,
      targetMs: anchorMs + 500,
      pitch: 60,
    });

    const fullMelody = drawNote(
      createAdjacentNotes(1999),
      grid,
      createStroke(1_000_000),
    );

    expect(fullMelody.notes).toHaveLength(2000);
    expect(drawNote(fullMelody, grid, createStroke(1_001_000))).toBeNull();
  });
});

describe('moveNote', () => {
  test('snaps an off-grid note and keeps its duration', () => {
    const melody = moveNote(createMelody([[13, 333]]), grid, {
      index: 0,
      deltaMs: 240,
      pitch: 60,
    });

    expect(listNoteTuples(melody)).toEqual([[250, 333, 60]]);
  });

  test('keeps off-grid timing when only the pitch changes', () => {
    const melody = moveNote(createMelody([[13, 333]]), grid, {
      index: 0,
      deltaMs: 20,
      pitch: 62,
    });

    expect(listNoteTuples(melody)).toEqual([[13, 333, 62]]);
  });

  test('stops at a neighbour if the gap beyond it is too short', () => {
    const melody = createMelody([
      [0, 500, 72],
      [1000, 500],
      [1625, 500],
    ]);

    const moved = moveNote(melody, grid, {index: 0, deltaMs: 1300, pitch: 72});

    expect(listNoteTuples(moved)[0]).toEqual([500, 500, 72]);
  });

  test('passes a neighbour into a free gap, and stays selected', () => {
    const melody = createMelody([
      [0, 500, 72],
      [500, 500],
    ]);

    const moved = moveNote(melody, grid, {index: 0, deltaMs: 1500, pitch: 72});

    expect(listNoteTuples(moved)).toEqual([
      [500, 500, 60],
      [1500, 500, 72],
    ]);
    expect(moved.selectedIndex).toBe(1);
  });
});

test.each([
  [
    'moving an end shortens the next note',
    resizeNoteEnd,
    0,
    250,
    [
      [0, 750, 60],
      [750, 250, 60],
    ],
  ],
  [
    'moving an end leaves one step of the next note',
    resizeNoteEnd,
    0,
    5000,
    [
      [0, 875, 60],
      [875, 125, 60],
    ],
  ],
  [
    'moving an end back leaves one step of the note',
    resizeNoteEnd,
    0,
    -5000,
    [
      [0, 125, 60],
      [500, 500, 60],
    ],
  ],
  [
    'moving a start leaves one step of the previous note',
    resizeNoteStart,
    1,
    -5000,
    [
      [0, 125, 60],
      [125, 875, 60],
    ],
  ],
  [
    'moving a start stops at time 0',
    resizeNoteStart,
    0,
    -5000,
    [
      [0, 500, 60],
      [500, 500, 60],
    ],
  ],
])('%s', (title, resizeNote, index, deltaMs, expectedNotes) => {
  const melody = resizeNote(createAdjacentNotes(2), grid, {index, deltaMs});

  expect(listNoteTuples(melody)).toEqual(expectedNotes);
});

describe('insertNoteAfter', () => {
  test('delays the later notes by the time that the gap lacks', () => {
    const melody = createMelody([
      [0, 500],
      [750, 500],
    ]);

    expect(
      listNoteTuples(insertNoteAfter(melody, grid, {index: 0, pitch: 62})),
    ).toEqual([
      [0, 500, 60],
      [500, 500, 62],
      [1000, 500, 60],
    ]);
  });

  test.each([
    ['2,000 notes', createAdjacentNotes(2000)],
    ['60 minutes', createMelody([[0, HOUR_MS - 250]])],
  ])('refuses to exceed %s', (title, melody) => {
    expect(insertNoteAfter(melody, grid, {index: 0, pitch: 60})).toBeNull();
  });
});
