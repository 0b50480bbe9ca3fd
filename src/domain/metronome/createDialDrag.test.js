import {createDialDrag} from './createDialDrag';

const LEFT = {x: -0.9, y: 0};
const TOP = {x: 0, y: -0.9};
const RIGHT = {x: 0.9, y: 0};
const GAP_LEFT = {x: -0.1, y: 0.9};
const GAP_RIGHT = {x: 0.1, y: 0.9};
const FACE = {x: 0.5, y: 0};

function getDragTempos([firstPoint, ...points]) {
  const {startDrag, updateDrag} = createDialDrag();
  return [startDrag(firstPoint), ...points.map(updateDrag)];
}

test('a drag along the scale follows its angle', () => {
  expect(getDragTempos([LEFT, TOP, RIGHT])).toEqual([70, 160, 250]);
});

test.each([
  [
    [LEFT, GAP_LEFT, GAP_RIGHT],
    [70, 20, 20],
  ],
  [
    [RIGHT, GAP_RIGHT, GAP_LEFT],
    [250, 300, 300],
  ],
])('a drag across the gap stays at its end (%#)', (points, tempos) => {
  expect(getDragTempos(points)).toEqual(tempos);
});

test.each([
  ['face', FACE],
  ['gap', GAP_RIGHT],
])('a drag that starts in the %s sets no tempo', (name, point) => {
  expect(getDragTempos([point, RIGHT])).toEqual([null, null]);
});
