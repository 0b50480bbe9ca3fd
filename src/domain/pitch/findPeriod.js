import {MIN_VOICED_CONFIDENCE} from './pitchFrame';

const MAX_APERIODICITY = 1 - MIN_VOICED_CONFIDENCE;
// A grid lag can miss the bottom of a dip, so candidates pass a looser threshold.
const MAX_CANDIDATE_APERIODICITY = 0.4;
const MIN_LAG_STEP = 2;
const MAX_LAG_STEP = 7;
const RELATIVE_LAG_STEP = 0.1;

/**
 * Returns the lags of the coarse search: about a tenth of the lag apart, within the step limits.
 * @returns {number[]}
 */
export function createLagGrid(maxLag) {
  const lags = [];
  let lag = MIN_LAG_STEP;
  while (lag < maxLag) {
    lags.push(lag);
    const step = Math.floor(lag * RELATIVE_LAG_STEP);
    lag += Math.min(MAX_LAG_STEP, Math.max(MIN_LAG_STEP, step));
  }
  return lags;
}

/** Descends from `startLag` to a local minimum of the difference function, below `maxLag`. */
export function findLocalMinimum({getDifference, maxLag}, startLag) {
  const direction =
    getDifference(startLag - 1) < getDifference(startLag) ? -1 : 1;
  let lag = startLag;
  while (
    lag + direction < maxLag &&
    lag + direction > 0 &&
    getDifference(lag + direction) < getDifference(lag)
  ) {
    lag += direction;
  }
  return lag;
}

/**
 * YIN's absolute threshold step: finds the first dip of the cumulative mean normalized
 * difference whose confidence reaches MIN_VOICED_CONFIDENCE. The search runs on `lagGrid`, and
 * each candidate is verified at full resolution.
 * @param {ReturnType<import('./createDifferenceFunction').createDifferenceFunction>} differenceFunction
 * @param {number[]} lagGrid
 * @returns {number} The period in whole samples, or 0 if there is no such dip.
 */
export function findPeriod(differenceFunction, lagGrid) {
  const {getDifference} = differenceFunction;
  const lagCount = lagGrid.length;
  let previousLag = 0;
  let previousDifference = 0;
  let integral = 0;
  let isDescending = false;

  for (let index = 0; index < lagCount; index++) {
    const lag = lagGrid[index];
    const difference = getDifference(lag);

    if (isDescending && difference >= previousDifference) {
      const cumulativeMean = integral / previousLag;
      if (previousDifference < MAX_CANDIDATE_APERIODICITY * cumulativeMean) {
        const period = findLocalMinimum(differenceFunction, previousLag);
        if (getDifference(period) <= MAX_APERIODICITY * (integral / period)) {
          return period;
        }
      }
    }

    // The trapezoidal rule gives the cumulative sum of the lags between grid points.
    integral += ((difference + previousDifference) * (lag - previousLag)) / 2;
    isDescending = difference < previousDifference;
    previousLag = lag;
    previousDifference = difference;
  }
  return 0;
}
