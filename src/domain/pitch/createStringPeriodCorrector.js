import {convertPowerToDb} from '../audio/level';
import {createDecayDetector} from './createDecayDetector';
import {findLocalMinimum} from './findPeriod';
import {selectFundamentalPeriod} from './selectFundamentalPeriod';

// About half a semitone.
const MAX_RATIO_ERROR = 0.03;
// The attack can excite other strings and the body, so a pitch is held only after it has lasted.
const MIN_HELD_FRAME_COUNT = 30;
const MAX_HELD_APERIODICITY = 0.3;

/** Returns how many whole times the longer period holds the shorter, or 0 if they are unrelated. */
function findHarmonicNumber(period, otherPeriod) {
  const ratio = Math.max(period / otherPeriod, otherPeriod / period);
  const wholeRatio = Math.round(ratio);
  return Math.abs(ratio / wholeRatio - 1) < MAX_RATIO_ERROR ? wholeRatio : 0;
}

/**
 * Selects the fundamental of a string, and keeps its octave while the note decays, because the
 * partials of a string fade at different rates.
 * @param {ReturnType<import('./createDifferenceFunction').createDifferenceFunction>} differenceFunction
 * @returns {(period: number) => number} Takes each frame's first dip in whole samples, or 0 if it is
 *   unvoiced, and returns the corrected period, or 0.
 */
export function createStringPeriodCorrector(differenceFunction) {
  const detectDecay = createDecayDetector();
  let heldPeriod = 1;
  let heldFrameCount = 0;

  /** Returns the dip at `heldPeriod`, or 0 if it is absent or too shallow. */
  function measureHeldPeriod(uncorrelatedDifference) {
    const lag = findLocalMinimum(differenceFunction, heldPeriod);
    const aperiodicity =
      differenceFunction.getDifference(lag) / uncorrelatedDifference;
    const isSameDip = findHarmonicNumber(lag, heldPeriod) === 1;
    return isSameDip && aperiodicity <= MAX_HELD_APERIODICITY ? lag : 0;
  }

  return function correctPeriod(firstPeriod) {
    const uncorrelatedDifference =
      differenceFunction.computeUncorrelatedDifference();
    const isDecaying = detectDecay(convertPowerToDb(uncorrelatedDifference));
    if (firstPeriod === 0) {
      return 0;
    }

    const period = selectFundamentalPeriod(
      differenceFunction,
      firstPeriod,
      uncorrelatedDifference,
    );
    const harmonicNumber = findHarmonicNumber(period, heldPeriod);
    const isHeld = isDecaying && heldFrameCount >= MIN_HELD_FRAME_COUNT;
    if (isHeld && harmonicNumber !== 1) {
      const lag = measureHeldPeriod(uncorrelatedDifference);
      // Only an unrelated pitch that replaces the held one is a new note.
      if (lag > 0 || harmonicNumber > 1) {
        heldPeriod = lag || heldPeriod;
        return lag;
      }
    }
    heldFrameCount = harmonicNumber === 1 ? heldFrameCount + 1 : 1;
    heldPeriod = period;
    return period;
  };
}
