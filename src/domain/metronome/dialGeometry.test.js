import {convertPointToBpm, getDraggedBpm} from './dialGeometry';

test.each([
  ['top', {x: 0, y: -100}, 160],
  ['left', {x: -100, y: 0}, 70],
  ['right', {x: 100, y: 0}, 250],
  ['left of the gap', {x: -10, y: 100}, 20],
  ['right of the gap', {x: 10, y: 100}, 300],
])('the point at the %s, %j, is %i BPM', (_, point, bpm) => {
  expect(convertPointToBpm(point)).toBe(bpm);
});

test.each([
  [{x: 10, y: 100}, 22, 20],
  [{x: -10, y: 100}, 298, 300],
])('a drag across the gap to %j from %i stays at %i', (point, from, bpm) => {
  expect(getDraggedBpm(point, from)).toBe(bpm);
});
