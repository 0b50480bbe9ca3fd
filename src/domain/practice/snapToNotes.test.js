import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {moveLoopEdge, snapStart} from './snapToNotes';

const {notes} = createTestLayer([
  [60, 1000],
  [62, 1000],
  [64, 1000],
]);
const LOOP = {startMs: 1000, endMs: 2000};

test.each([
  [400, 0],
  [600, 1000],
  [9000, 2000],
])(
  'a start point at %i ms snaps to the note at %i ms',
  (timeMs, expectedMs) => {
    expect(snapStart(notes, timeMs, null)).toBe(expectedMs);
  },
);

test('a start point stays inside the loop', () => {
  expect(snapStart(notes, 2500, LOOP)).toBe(1000);
});

test('a loop end snaps to the end of a note', () => {
  expect(moveLoopEdge(notes, LOOP, 'endMs', 2700)).toEqual({
    startMs: 1000,
    endMs: 3000,
  });
});

test.each([
  ['startMs', 2900],
  ['endMs', 0],
])(
  'moving %s past the other edge leaves one note in the loop',
  (edge, timeMs) => {
    expect(moveLoopEdge(notes, LOOP, edge, timeMs)).toEqual(LOOP);
  },
);
