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

  const envelope = context.createGain();
  envelope.gain.value = 0;
  envelope.gain.setValueAtTime(0, startS);
  envelope.gain.linearRampToValueAtTime(PEAK_GAIN, startS + attackS);
  envelope.gain.linearRampToValueAtTime(SUSTAIN_GAIN, endS - releaseS);
  envelope.gain.linearRampToValueAtTime(0, endS);
  envelope.connect(pool.output);

  const oscillator = context.createOscillator();
  oscillator.type = 'triangle';
  oscillator.frequency.value = hz;
  oscillator.connect(envelope);
  pool.play(oscillator, startS, endS);
}
