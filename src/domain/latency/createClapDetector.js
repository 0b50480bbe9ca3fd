import {convertSamplesToMs} from '../audio/audioFormat';
import {createBlockBuffer} from '../audio/createBlockBuffer';
import {computeEnergy, convertPowerToDb} from '../audio/level';
import {CLICK_PERIOD_SAMPLES} from './calibrationClicks';

const BLOCK_SAMPLE_COUNT = 2 * CLICK_PERIOD_SAMPLES;
const BLOCK_DURATION_MS = convertSamplesToMs(BLOCK_SAMPLE_COUNT);
// Levels are those of the filtered signal, in which noise is 7.8 dB louder than in the input.
const MIN_CLAP_LEVEL_DB = -30;
const MIN_RISE_DB = 12;
const BACKGROUND_TIME_CONSTANT_MS = 80;
// Skips the echoes of a clap.
const MIN_CLAP_INTERVAL_MS = 200;

/** Returns a filter, x[n] - 2x[n - P] + x[n - 2P], that cancels any signal of the clicks' period P. */
function createCombFilter() {
  const onePeriodAgo = new Float32Array(CLICK_PERIOD_SAMPLES);
  const twoPeriodsAgo = new Float32Array(CLICK_PERIOD_SAMPLES);
  const output = new Float32Array(BLOCK_SAMPLE_COUNT);

  return function filterBlock(block) {
    for (let index = 0; index < BLOCK_SAMPLE_COUNT; index++) {
      const phase = index % CLICK_PERIOD_SAMPLES;
      const sample = block[index];
      output[index] = sample - 2 * onePeriodAgo[phase] + twoPeriodsAgo[phase];
      twoPeriodsAgo[phase] = onePeriodAgo[phase];
      onePeriodAgo[phase] = sample;
    }
    return output;
  };
}

/**
 * Detects sudden broadband sounds. The calibration clicks, and the harmonics that a distorting
 * speaker adds to them, are filtered out first.
 * @param {(timeMs: number) => void} onClap `timeMs` is the onset, from the first sample.
 * @returns {(samples: Float32Array) => void} Takes chunks of any length.
 */
export function createClapDetector(onClap) {
  const filterBlock = createCombFilter();
  let blockCount = 0;
  let backgroundPower = 0;
  let lastClapMs = -Infinity;

  return createBlockBuffer(BLOCK_SAMPLE_COUNT, block => {
    const timeMs = blockCount * BLOCK_DURATION_MS;
    const power = computeEnergy(filterBlock(block)) / BLOCK_SAMPLE_COUNT;
    const thresholdDb = Math.max(
      MIN_CLAP_LEVEL_DB,
      convertPowerToDb(backgroundPower) + MIN_RISE_DB,
    );
    if (
      convertPowerToDb(power) >= thresholdDb &&
      timeMs - lastClapMs >= MIN_CLAP_INTERVAL_MS
    ) {
      lastClapMs = timeMs;
      onClap(timeMs);
    }
    backgroundPower +=
      ((power - backgroundPower) * BLOCK_DURATION_MS) /
      BACKGROUND_TIME_CONSTANT_MS;
    blockCount += 1;
  });
}
