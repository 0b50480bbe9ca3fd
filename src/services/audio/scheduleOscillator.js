/**
 * Schedules an oscillator behind an envelope that is 0 at `startS`.
 * @param {AudioContext} context
 * @param {ReturnType<import('./createSourcePool').createSourcePool>} pool
 * @param {{type: OscillatorType, hz: number, startS: number, endS: number}} tone On the context's clock.
 * @returns {AudioParam} The envelope's gain, for the caller to shape.
 */
export function scheduleOscillator(context, pool, {type, hz, startS, endS}) {
  const envelope = context.createGain();
  envelope.gain.value = 0;
  envelope.gain.setValueAtTime(0, startS);
  envelope.connect(pool.output);

  const oscillator = context.createOscillator();
  oscillator.type = type;
  oscillator.frequency.value = hz;
  oscillator.connect(envelope);
  pool.play(oscillator, startS, endS);
  return envelope.gain;
}
