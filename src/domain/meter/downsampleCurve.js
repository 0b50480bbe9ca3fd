import {convertPowerToDb} from '../audio/level';
import {computeMean} from '../math/statistics';

/**
 * Reduces a curve to at most `maxPointCount` levels, each the energy average of its span, which
 * keeps short loud events visible.
 * @param {number[]} curve In dB.
 */
export function downsampleCurve(curve, maxPointCount) {
  if (curve.length <= maxPointCount) {
    return curve;
  }
  const getStartIndex = pointIndex =>
    Math.floor((pointIndex * curve.length) / maxPointCount);
  return Array.from({length: maxPointCount}, (_, pointIndex) => {
    const powers = curve
      .slice(getStartIndex(pointIndex), getStartIndex(pointIndex + 1))
      .map(levelDb => 10 ** (levelDb / 10));
    return convertPowerToDb(computeMean(powers));
  });
}
