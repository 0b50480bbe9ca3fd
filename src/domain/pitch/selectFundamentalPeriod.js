import {findLocalMinimum} from './findPeriod';

const MAX_PERIOD_MULTIPLE = 3;
// Below this aperiodicity, the residual may be hum or another string, and the period stands.
const MIN_RESIDUAL_APERIODICITY = 0.05;
// A multiple is the fundamental if its difference is below this share of the period's.
const MAX_MULTIPLE_DIFFERENCE_RATIO = 0.3;

const MAX_PERIOD_DIVISOR = 16;
const MIN_PERIOD = 20;
// Noise raises every dip alike, so a fraction that is nearly as deep is the fundamental.
const MAX_FRACTION_DIFFERENCE_RATIO = 2;

/** Corrects a period that is too long, because noise lifted the first dips above the threshold. */
function findFractionPeriod(differenceFunction, period) {
  const {getDifference} = differenceFunction;
  const maxDifference = MAX_FRACTION_DIFFERENCE_RATIO * getDifference(period);
  const maxDivisor = Math.min(
    MAX_PERIOD_DIVISOR,
    Math.floor(period / MIN_PERIOD),
  );
  for (let divisor = maxDivisor; divisor > 1; divisor--) {
    const lag = Math.round(period / divisor);
    const difference = getDifference(lag);
    // The difference is also small on its rise from lag 0, where half the lag gives less.
    if (
      difference < maxDifference &&
      difference < getDifference(Math.round(lag / 2))
    ) {
      return findLocalMinimum(differenceFunction, lag);
    }
  }
  return period;
}

/** Corrects a period that is too short, because one harmonic holds most of the energy. */
function findMultiplePeriod(differenceFunction, period) {
  const {getDifference, maxLag} = differenceFunction;
  const maxDifference = MAX_MULTIPLE_DIFFERENCE_RATIO * getDifference(period);
  const maxMultiple = Math.min(
    MAX_PERIOD_MULTIPLE,
    Math.floor((maxLag - 1) / period),
  );
  for (let multiple = 2; multiple <= maxMultiple; multiple++) {
    const lag = findLocalMinimum(differenceFunction, multiple * period);
    if (getDifference(lag) < maxDifference) {
      return lag;
    }
  }
  return period;
}

/**
 * Compares YIN's first dip with the dips at its integer fractions and multiples.
 * @param {ReturnType<import('./createDifferenceFunction').createDifferenceFunction>} differenceFunction
 * @param {number} period The first dip, in whole samples.
 * @param {number} uncorrelatedDifference
 * @returns {number} The fundamental's period in whole samples.
 */
export function selectFundamentalPeriod(
  differenceFunction,
  period,
  uncorrelatedDifference,
) {
  const aperiodicity =
    differenceFunction.getDifference(period) / uncorrelatedDifference;
  if (aperiodicity < MIN_RESIDUAL_APERIODICITY) {
    return period;
  }
  const fractionPeriod = findFractionPeriod(differenceFunction, period);
  return fractionPeriod === period
    ? findMultiplePeriod(differenceFunction, period)
    : fractionPeriod;
}
