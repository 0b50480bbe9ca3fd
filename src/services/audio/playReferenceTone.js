import {createSourcePool} from './createSourcePool';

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

  const envelope = context.createGain();
  envelope.gain.value = 0;
  envelope.gain.setValueAtTime(0, startS);
  envelope.gain.linearRampToValueAtTime(PEAK_GAIN, startS + ATTACK_S);
  envelope.gain.exponentialRampToValueAtTime(DECAYED_GAIN, endS - RELEASE_S);
  envelope.gain.linearRampToValueAtTime(0, endS);
  envelope.connect(pool.output);

  const oscillator = context.createOscillator();
  oscillator.type = 'sine';
  oscillator.frequency.value = hz;
  oscillator.connect(envelope);
  pool.play(oscillator, startS, endS);
  return pool.stopAll;
}
