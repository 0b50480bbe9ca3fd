import {
  convertMsToSamples,
  SAMPLE_RATE_HZ,
} from '../../src/domain/audio/audioFormat';

/**
 * Returns the next `sampleCount` samples of a signal on each call.
 * @typedef {(sampleCount: number) => Float32Array} SignalSource
 */

export const VOICE_HARMONICS = [1, 0.6, 0.35, 0.2, 0.1];

const CONTROL_INTERVAL_SAMPLES = 44;

/** @type {SignalSource} */
export const generateSilence = sampleCount => new Float32Array(sampleCount);

/**
 * Creates a periodic signal with a continuous phase.
 * @param {object} options
 * @param {number | ((timeMs: number) => number)} options.hz 0 is silence.
 * @param {number | ((timeMs: number) => number)} [options.amplitude] Peak value of the fundamental.
 * @param {number[]} [options.harmonics] Relative amplitudes, starting with the fundamental.
 * @returns {SignalSource}
 */
export function createToneSource({hz, amplitude = 0.25, harmonics = [1]}) {
  const evaluate = (value, timeMs) =>
    typeof value === 'function' ? value(timeMs) : value;
  let position = 0;
  let phase = 0;
  let phaseStep = 0;
  let gain = 0;

  return function generateTone(sampleCount) {
    const samples = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++, position++) {
      if (position % CONTROL_INTERVAL_SAMPLES === 0) {
        const timeMs = (position * 1000) / SAMPLE_RATE_HZ;
        phaseStep = (2 * Math.PI * evaluate(hz, timeMs)) / SAMPLE_RATE_HZ;
        gain = phaseStep === 0 ? 0 : evaluate(amplitude, timeMs);
      }
      phase = (phase + phaseStep) % (2 * Math.PI);
      for (let order = 1; gain > 0 && order <= harmonics.length; order++) {
        samples[index] += gain * harmonics[order - 1] * Math.sin(order * phase);
      }
    }
    return samples;
  };
}

/** @returns {SignalSource} A source that repeats `samples`. */
export function createLoopSource(samples) {
  let position = 0;
  return sampleCount =>
    Float32Array.from(
      {length: sampleCount},
      () => samples[position++ % samples.length],
    );
}

/** Returns `durationMs` of the signal that `createToneSource(options)` generates. */
export function synthesizeTone({durationMs, ...options}) {
  return createToneSource(options)(convertMsToSamples(durationMs));
}
