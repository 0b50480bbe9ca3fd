import {createBlockBuffer} from '../audio/createBlockBuffer';
import {
  BAND_CENTERS_HZ,
  createSpectrumAnalyzer,
} from './createSpectrumAnalyzer';
import {
  BLOCK_SAMPLE_COUNT,
  BLOCKS_PER_SECOND,
  computeMeanPower,
  measureBlock,
} from './measureBlock';

/**
 * @typedef {object} LiveLevels Powers are mean squares, independent of the calibration.
 * @property {number | null} power Of the last 125 ms. Null before the first block.
 * @property {number} recentPower Of the newest curve point, so it changes twice a second.
 * @property {number} steadyPower Of the last 2 s.
 * @property {boolean} isClipped Within the last 2 s.
 * @property {number[]} bandPowers
 * @property {(number | null)[]} curvePowers The last 60 s, oldest first. Null before the start.
 */

export const LIVE_CURVE_DURATION_S = 60;
const BLOCKS_PER_CURVE_POINT = 4;
const STEADY_BLOCK_COUNT = 2 * BLOCKS_PER_SECOND;

/** @type {LiveLevels} */
export const EMPTY_LIVE_LEVELS = {
  power: null,
  recentPower: 0,
  steadyPower: 0,
  isClipped: false,
  bandPowers: BAND_CENTERS_HZ.map(() => 0),
  curvePowers: new Array(
    (LIVE_CURVE_DURATION_S * BLOCKS_PER_SECOND) / BLOCKS_PER_CURVE_POINT,
  ).fill(null),
};

/**
 * @param {(block: import('./measureBlock').LevelBlock, levels: LiveLevels) => void} onBlock
 * @returns {(samples: Float32Array) => void} Takes chunks of any length.
 */
export function createLevelAnalyzer(onBlock) {
  const computeBandPowers = createSpectrumAnalyzer();
  let {curvePowers} = EMPTY_LIVE_LEVELS;
  let recentBlocks = [];
  let blockCount = 0;

  return createBlockBuffer(BLOCK_SAMPLE_COUNT, samples => {
    const block = measureBlock(samples);
    recentBlocks = [...recentBlocks, block].slice(-STEADY_BLOCK_COUNT);
    blockCount += 1;
    if (blockCount % BLOCKS_PER_CURVE_POINT === 0) {
      const pointBlocks = recentBlocks.slice(-BLOCKS_PER_CURVE_POINT);
      curvePowers = [...curvePowers.slice(1), computeMeanPower(pointBlocks)];
    }
    onBlock(block, {
      power: block.power,
      recentPower: curvePowers[curvePowers.length - 1] ?? block.power,
      steadyPower: computeMeanPower(recentBlocks),
      isClipped: recentBlocks.some(({isClipped}) => isClipped),
      bandPowers: computeBandPowers(samples),
      curvePowers,
    });
  });
}
