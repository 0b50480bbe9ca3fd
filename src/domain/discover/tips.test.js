import {DEFAULT_VOCAL_RANGE, generateWarmUps} from '../warmUps/generateWarmUps';
import {TIPS} from './tips';

test('there are at least 10 tips, each with its own id', () => {
  expect(TIPS.length).toBeGreaterThanOrEqual(10);
  expect(new Set(TIPS.map(({id}) => id)).size).toBe(TIPS.length);
});

test('every warm-up that a tip names exists', () => {
  const warmUpIds = generateWarmUps(DEFAULT_VOCAL_RANGE).map(({id}) => id);

  expect(warmUpIds).toEqual(
    expect.arrayContaining(TIPS.flatMap(tip => tip.warmUpId ?? [])),
  );
});
