import {convertMsToSamples, SAMPLE_RATE_HZ} from '../audio/audioFormat';

// A phone speaker reproduces little below 800 Hz. The kinds differ in both pitch and level.
const CLICK_TONES = {
  accent: {hz: 2093, amplitude: 0.95},
  beat: {hz: 1397, amplitude: 0.75},
  subdivision: {hz: 1047, amplitude: 0.4},
};
// Shorter than the 50 ms between the fastest subdivisions.
const DURATION_MS = 45;
const DECAY_TIME_S = 0.012;

/**
 * Returns the samples of a click: a sine wave with an immediate attack that decays to zero.
 * @param {import('./createClickTimeline').Click['kind']} kind
 */
export function synthesizeClick(kind) {
  const {hz, amplitude} = CLICK_TONES[kind];
  const length = convertMsToSamples(DURATION_MS);
  return Float32Array.from({length}, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const envelope = Math.exp(-timeS / DECAY_TIME_S) * (1 - index / length);
    return amplitude * envelope * Math.sin(2 * Math.PI * hz * timeS);
  });
}
