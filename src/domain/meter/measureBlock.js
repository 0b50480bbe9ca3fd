import {convertMsToSamples, SAMPLE_RATE_HZ} from '../audio/audioFormat';
import {computeMean} from '../math/statistics';

/**
 * @typedef {object} LevelBlock The measurement of 125 ms of audio.
 * @property {number} power The mean square, without the DC offset.
 * @property {boolean} isClipped
 * @property {boolean} hasDropout It contains digital silence, as at start-up or in a padded gap.
 */

export const BLOCKS_PER_SECOND = 8;
export const BLOCK_DURATION_MS = 1000 / BLOCKS_PER_SECOND;
export const BLOCK_SAMPLE_COUNT = Math.floor(
  SAMPLE_RATE_HZ / BLOCKS_PER_SECOND,
);

const CLIPPING_AMPLITUDE = 0.99;
const MIN_DROPOUT_SAMPLE_COUNT = convertMsToSamples(1);

/**
 * @param {Float32Array} samples Finite.
 * @returns {LevelBlock}
 */
export function measureBlock(samples) {
  const sampleCount = samples.length;
  let sum = 0;
  let energy = 0;
  let maxSquare = 0;
  let zeroRunLength = 0;
  let hasDropout = false;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    const square = sample * sample;
    sum += sample;
    energy += square;
    if (square > maxSquare) {
      maxSquare = square;
    }
    if (sample !== 0) {
      zeroRunLength = 0;
    } else if (++zeroRunLength >= MIN_DROPOUT_SAMPLE_COUNT) {
      hasDropout = true;
    }
  }
  return {
    // Rounding can make the difference negative for a constant signal.
    power: Math.max(0, energy / sampleCount - (sum / sampleCount) ** 2),
    isClipped: maxSquare >= CLIPPING_AMPLITUDE ** 2,
    hasDropout,
  };
}

/** Returns the mean power of the blocks without a dropout, or 0 if there is none. */
export function computeMeanPower(blocks) {
  const completeBlocks = blocks.filter(({hasDropout}) => !hasDropout);
  return computeMean(completeBlocks.map(({power}) => power)) ?? 0;
}
