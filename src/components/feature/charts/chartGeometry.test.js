import {createPercentAxis, createValueAxis} from './chartAxis';
import {buildLinePath, createPlot, findIsolatedIndexes} from './chartGeometry';

// With an inset of 7, the drawable area is 100 by 100.
const PLOT = createPlot({
  width: 114,
  height: 114,
  valueCount: 5,
  yDomain: [0, 100],
});

test('a line is broken at a missing value', () => {
  expect(buildLinePath([0, 50, null, 100, 100], PLOT)).toBe(
    'M17,107L37,57M77,7L97,7',
  );
});

test('a value between two gaps is isolated', () => {
  expect(findIsolatedIndexes([1, null, 2, 3, null, 0])).toEqual([0, 5]);
});

test.each([
  [-30, 0],
  [46, 1],
  [48, 2],
  [500, 4],
])('a touch at x = %d selects index %d', (x, expectedIndex) => {
  expect(PLOT.getIndex(x)).toBe(expectedIndex);
});

test.each([
  [0, 0, [0, 10]],
  [0, 23, [0, 30]],
  [42, 61, [40, 70]],
])('the axis for %d to %d is %j', (min, max, expectedDomain) => {
  expect(createValueAxis(min, max, 5).yDomain).toEqual(expectedDomain);
});

test.each([
  [100, [60, 100]],
  [59, [40, 100]],
  [0, [0, 100]],
])('the percent axis for a minimum of %d is %j', (minPct, expectedDomain) => {
  expect(createPercentAxis(minPct).yDomain).toEqual(expectedDomain);
});
