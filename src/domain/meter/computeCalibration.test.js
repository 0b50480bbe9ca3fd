import {computeCalibration} from './computeCalibration';

// -20 dBFS, which reads 74 dB without an offset.
const LEVELS = {steadyPower: 0.01, isClipped: false};

test.each([
  ['80', 6],
  ['67,8', -6],
  ['114', 40],
  ['34', -40],
])('a reference of "%s" gives an offset of %d dB', (text, offsetDb) => {
  expect(computeCalibration(text, LEVELS)).toEqual({offsetDb});
});

test.each([
  ['', LEVELS, 'invalidReference'],
  ['loud', LEVELS, 'invalidReference'],
  ['131', LEVELS, 'invalidReference'],
  ['115', LEVELS, 'offsetOutOfRange'],
  ['33', LEVELS, 'offsetOutOfRange'],
  ['60', {...LEVELS, steadyPower: 0}, 'noSignal'],
  ['60', {...LEVELS, isClipped: true}, 'clipped'],
])('a reference of "%s" with %j fails with %s', (text, levels, errorCode) => {
  expect(computeCalibration(text, levels)).toEqual({errorCode});
});
