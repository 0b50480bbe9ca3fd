import {createSourcePool} from './createSourcePool';
import {scheduleOscillator} from './scheduleOscillator';

export const REFERENCE_TONE_DURATION_MS = 2000;

const START_DELAY_S = 0.02;
const ATTACK_S = 0.01;
const RELEASE_S = 0.05;
const PEAK_GAIN = 0.8;
const DECAYED_GAIN = 0.02;

/**
 * Plays a sine wave that decays over REFERENCE_TONE_DURATION_MS.
 * @param {AudioContext} context
 * @param {number} hz
 * @returns {() => void} Stops the tone early.
 */
export function playReferenceTone(context, hz) {
  const pool = createSourcePool(context);
  const startS = context.currentTime + START_DELAY_S;
  const endS = startS + REFERENCE_TONE_DURATION_MS / 1000;

  const gain = scheduleOscillator(context, pool, {
    type: 'sine',
    hz,
    startS,
    endS,
  });
  gain.linearRampToValueAtTime(PEAK_GAIN, startS + ATTACK_S);
  gain.exponentialRampToValueAtTime(DECAYED_GAIN, endS - RELEASE_S);
  gain.linearRampToValueAtTime(0, endS);
  return pool.stopAll;
}
