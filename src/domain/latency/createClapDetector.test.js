import {
  createRoomSource,
  synthesizeClap,
} from '../../../dev/signals/simulatedRoom';
import {convertMsToSamples} from '../audio/audioFormat';
import {synthesizeCalibrationClick} from './calibrationClicks';
import {createClapDetector} from './createClapDetector';

const CLICK = synthesizeCalibrationClick('measured');
const DISTORTED_CLICK = CLICK.map(sample => 0.5 * Math.tanh(3 * sample));

/** Returns the claps detected after the first 100 ms of a second of `[timeMs, samples]` sounds. */
function detectClaps(sounds, noiseAmplitude) {
  const timesMs = [];
  const generateRoom = createRoomSource(
    () => sounds.map(([timeMs, samples]) => ({timeMs, samples})),
    noiseAmplitude,
  );
  const processSamples = createClapDetector(timeMs => timesMs.push(timeMs));
  processSamples(generateRoom(convertMsToSamples(1000)));
  return timesMs.filter(timeMs => timeMs > 100).map(Math.round);
}

test.each([
  ['a loud clap', [[500, synthesizeClap(0.9)]]],
  ['a soft clap', [[500, synthesizeClap(0.05)]]],
  [
    'a soft clap during a loud click',
    [
      [485, CLICK],
      [500, synthesizeClap(0.05)],
    ],
  ],
  [
    'a clap with an echo',
    [
      [500, synthesizeClap(0.5)],
      [600, synthesizeClap(0.4)],
    ],
  ],
])('%s is detected once, within 2 ms', (_, sounds) => {
  const timesMs = detectClaps(sounds);

  expect(timesMs).toHaveLength(1);
  expect(Math.abs(timesMs[0] - 500)).toBeLessThanOrEqual(2);
});

test.each([
  ['a measured click at full level', CLICK],
  ['a count-in click at full level', synthesizeCalibrationClick('countIn')],
  ['a click from a distorting speaker', DISTORTED_CLICK],
])('%s is not a clap', (_, samples) => {
  expect(detectClaps([[500, samples]])).toEqual([]);
});

test('steady loud noise is not a clap', () => {
  expect(detectClaps([], 0.3)).toEqual([]);
});

test('a clap is detected over steady noise', () => {
  expect(detectClaps([[500, synthesizeClap(0.5)]], 0.05)).toHaveLength(1);
});
