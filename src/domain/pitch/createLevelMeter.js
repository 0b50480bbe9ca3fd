import {convertPowerToDb} from '../audio/level';
import {computeSum} from '../math/statistics';
import {HOP_SAMPLE_COUNT} from './pitchFrame';

/**
 * @param {number} hopCount Length of the RMS window.
 * @returns {(hop: Float32Array) => number} Takes each hop and returns the RMS level of the window in
 *   dBFS, without its DC offset.
 */
export function createLevelMeter(hopCount) {
  const windowSampleCount = hopCount * HOP_SAMPLE_COUNT;
  const hopSums = new Array(hopCount).fill(0);
  const hopEnergies = new Array(hopCount).fill(0);
  let hopIndex = 0;

  return function measureLevel(hop) {
    const sampleCount = hop.length;
    let sum = 0;
    let energy = 0;
    for (let index = 0; index < sampleCount; index++) {
      const sample = hop[index];
      sum += sample;
      energy += sample * sample;
    }
    hopSums[hopIndex] = sum;
    hopEnergies[hopIndex] = energy;
    hopIndex = (hopIndex + 1) % hopCount;

    const mean = computeSum(hopSums) / windowSampleCount;
    const variance = computeSum(hopEnergies) / windowSampleCount - mean * mean;
    return convertPowerToDb(variance);
  };
}
