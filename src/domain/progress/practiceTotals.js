import {computeSum} from '../math/statistics';
import {convertDayToDate, filterLogsByDay, findLastDay} from './dayNumbers';

/**
 * Counts the consecutive days with a log of any kind. A streak that reached yesterday lasts until
 * the end of today.
 * @param {{date: string}[]} logs
 * @param {Date} now
 */
export function computeStreakDays(logs, now) {
  const dates = new Set(logs.map(({date}) => date));
  const hasLog = day => dates.has(convertDayToDate(day));
  const lastDay = findLastDay(logs, now);
  const streakEndDay = hasLog(lastDay) ? lastDay : lastDay - 1;
  let dayCount = 0;
  while (hasLog(streakEndDay - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}

/** Returns the fractional minutes of `logs`. */
export function computeTotalMinutes(logs) {
  return computeSum(logs.map(({minutes}) => minutes));
}

/**
 * Returns the fractional minutes of the last `dayCount` days, today included.
 * @param {{date: string, minutes: number}[]} logs
 * @param {Date} now
 */
export function computeRecentMinutes(logs, now, dayCount) {
  const lastDay = findLastDay(logs, now);
  return computeTotalMinutes(
    filterLogsByDay(logs, lastDay - dayCount + 1, lastDay),
  );
}
