import {describeNoteDeviation} from './resultText';

test.each([
  [8, true, '+8¢'],
  [-99, false, '99¢ flat'],
  [100, false, 'Sang F4'],
  [-1190, false, 'Sang E3'],
  [null, false, 'Not sung'],
])('an E4 with %p cents and isHit %p reads "%s"', (cents, isHit, expected) => {
  expect(describeNoteDeviation({midi: 64, cents, isHit})).toBe(expected);
});
