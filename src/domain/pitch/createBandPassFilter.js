import {SAMPLE_RATE_HZ} from '../audio/audioFormat';

/** Returns the terms that second-order Butterworth high-pass and low-pass filters share. */
function designButterworth(cutoffHz) {
  const k = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  const norm = 1 / (1 + Math.SQRT2 * k + k * k);
  return {
    highPassGain: norm,
    lowPassGain: k * k * norm,
    a1: 2 * (k * k - 1) * norm,
    a2: (1 - Math.SQRT2 * k + k * k) * norm,
  };
}

/**
 * Creates a second-order high-pass filter in series with a second-order low-pass filter.
 * @param {{lowCutoffHz: number, highCutoffHz: number}} passband
 * @returns {(samples: Float32Array) => void} Filters in place and keeps its state across calls.
 */
export function createBandPassFilter({lowCutoffHz, highCutoffHz}) {
  const highPass = designButterworth(lowCutoffHz);
  const lowPass = designButterworth(highCutoffHz);
  let state = [0, 0, 0, 0];

  return function filterSamples(samples) {
    // Hermes reads locals several times faster than properties.
    const {a1: highA1, a2: highA2} = highPass;
    const {a1: lowA1, a2: lowA2} = lowPass;
    const gain = highPass.highPassGain * lowPass.lowPassGain;
    const sampleCount = samples.length;
    let [high1, high2, low1, low2] = state;

    // Two biquads in direct form II, with numerators (1, -2, 1) and (1, 2, 1).
    for (let index = 0; index < sampleCount; index++) {
      const high0 = samples[index] - highA1 * high1 - highA2 * high2;
      const low0 = high0 - 2 * high1 + high2 - lowA1 * low1 - lowA2 * low2;
      samples[index] = gain * (low0 + 2 * low1 + low2);
      high2 = high1;
      high1 = high0;
      low2 = low1;
      low1 = low0;
    }
    state = [high1, high2, low1, low2];
  };
}
