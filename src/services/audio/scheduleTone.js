import {scheduleOscillator} from './scheduleOscillator';

const ATTACK_S = 0.015;
const RELEASE_S = 0.04;
const PEAK_GAIN = 0.5;
const SUSTAIN_GAIN = 0.3;

/**
 * Schedules one melody note. A triangle wave has enough harmonics for a phone speaker to carry
 * low notes.
 * @param {AudioContext} context
 * @param {ReturnType<import('./createSourcePool').createSourcePool>} pool
 * @param {{hz: number, startS: number, durationS: number}} tone On the context's clock.
 */
export function scheduleTone(context, pool, {hz, startS, durationS}) {
  const endS = startS + durationS;
  const attackS = Math.min(ATTACK_S, durationS / 3);
  const releaseS = Math.min(RELEASE_S, durationS / 3);

  const gain = scheduleOscillator(context, pool, {
    type: 'triangle',
    hz,
    startS,
    endS,
  });
  gain.linearRampToValueAtTime(PEAK_GAIN, startS + attackS);
  gain.linearRampToValueAtTime(SUSTAIN_GAIN, endS - releaseS);
  gain.linearRampToValueAtTime(0, endS);
}
