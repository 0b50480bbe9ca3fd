import {HOP_SAMPLE_COUNT} from './pitchFrame';

// The input is low-passed, so every 7th term (6.3 kHz) determines the sum. Lags keep the full
// 44.1 kHz resolution. The stride must divide HOP_SAMPLE_COUNT.
const SAMPLE_STRIDE = 7;

/**
 * YIN's difference function d(lag) = Σ (x[i] - x[i - lag])² over the newest hops of a sliding
 * window. Consecutive frames share all but one hop, so partial sums are cached per hop and lag.
 * @param {{windowSampleCount: number, integrationHopCount: number}} options
 * @returns {{
 *   maxLag: number,
 *   appendHop: (hop: Float32Array) => void,
 *   getDifference: (lag: number) => number,
 *   computeUncorrelatedDifference: () => number,
 * }} `lag` is an integer from 0 to `maxLag`. The uncorrelated difference is the value of d at a lag
 *   with no correlation, which is twice the energy.
 */
export function createDifferenceFunction({
  windowSampleCount,
  integrationHopCount,
}) {
  const maxLag = windowSampleCount - integrationHopCount * HOP_SAMPLE_COUNT;
  const windowSamples = new Float32Array(windowSampleCount);
  // Index 0 is the newest hop. A negative entry has not been computed.
  const partialSumsByHop = Array.from({length: integrationHopCount}, () =>
    new Float64Array(maxLag + 1).fill(-1),
  );

  function appendHop(hop) {
    windowSamples.copyWithin(0, HOP_SAMPLE_COUNT);
    windowSamples.set(hop, windowSampleCount - HOP_SAMPLE_COUNT);
    partialSumsByHop.unshift(partialSumsByHop.pop().fill(-1));
  }

  function computePartialSum(hopIndex, lag) {
    const samples = windowSamples;
    const stride = SAMPLE_STRIDE;
    const end = windowSampleCount - hopIndex * HOP_SAMPLE_COUNT;
    let sum = 0;
    for (let index = end - HOP_SAMPLE_COUNT; index < end; index += stride) {
      const difference = samples[index] - samples[index - lag];
      sum += difference * difference;
    }
    return sum;
  }

  function getDifference(lag) {
    let sum = 0;
    for (let hopIndex = 0; hopIndex < integrationHopCount; hopIndex++) {
      const partialSums = partialSumsByHop[hopIndex];
      if (partialSums[lag] < 0) {
        partialSums[lag] = computePartialSum(hopIndex, lag);
      }
      sum += partialSums[lag];
    }
    return sum;
  }

  function computeUncorrelatedDifference() {
    const samples = windowSamples;
    const stride = SAMPLE_STRIDE;
    const end = windowSampleCount;
    let energy = 0;
    for (let index = maxLag; index < end; index += stride) {
      const sample = samples[index];
      energy += sample * sample;
    }
    return 2 * energy;
  }

  return {maxLag, appendHop, getDifference, computeUncorrelatedDifference};
}
