import {differenceInCalendarDays} from 'date-fns';
import {canFitRange} from '../practice/fitTransposition';

/**
 * Returns the warm-up for the local calendar day of `date`. The days cycle through the warm-ups
 * that fit `vocalRange`; a single-pitch warm-up fits every range.
 * @param {import('../layers/summarizeLayer').LayerSummary[]} warmUps
 * @param {import('../practice/fitTransposition').MidiRange | null} vocalRange
 * @param {Date} date
 */
export function getDailyWarmUp(warmUps, vocalRange, date) {
  const candidates = warmUps.filter(
    warmUp => vocalRange === null || canFitRange(warmUp, vocalRange),
  );
  const dayIndex = Math.abs(differenceInCalendarDays(date, 0));
  return candidates[dayIndex % candidates.length];
}
