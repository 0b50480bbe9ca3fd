import {downsampleCurve} from './downsampleCurve';

test('each point is the energy average of its span', () => {
  const curve = [...new Array(19).fill(40), 90];

  expect(downsampleCurve(curve, 2).map(Math.round)).toEqual([40, 80]);
});
