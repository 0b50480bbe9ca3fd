import {findLocalMinimum} from './findPeriod';

/** Returns the fractional lag at the vertex of the parabola through `lag` and its neighbours. */
function interpolateMinimum({getDifference}, lag) {
  const left = getDifference(lag - 1);
  const right = getDifference(lag + 1);
  const curvature = left - 2 * getDifference(lag) + right;
  const offset = curvature > 0 ? (left - right) / (2 * curvature) : 0;
  return Math.abs(offset) <= 1 ? lag + offset : lag;
}

/**
 * Refines a period to a fraction of a sample. A short period is measured again at the first
 * multiple that reaches `minRefinementLag`, which divides the interpolation error by that multiple.
 * @param {ReturnType<import('./createDifferenceFunction').createDifferenceFunction>} differenceFunction
 * @param {number} wholePeriod A local minimum of the difference function, in samples.
 * @param {number} minRefinementLag
 * @returns {number} The period in samples.
 */
export function refinePeriod(
  differenceFunction,
  wholePeriod,
  minRefinementLag,
) {
  const period = interpolateMinimum(differenceFunction, wholePeriod);
  const multiple = Math.min(
    Math.ceil(minRefinementLag / period),
    Math.floor((differenceFunction.maxLag - 1) / period),
  );
  if (multiple <= 1) {
    return period;
  }
  const lag = findLocalMinimum(
    differenceFunction,
    Math.round(multiple * period),
  );
  return interpolateMinimum(differenceFunction, lag) / multiple;
}
