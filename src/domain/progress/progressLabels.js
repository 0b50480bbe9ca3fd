import {format, parseISO} from 'date-fns';
import {formatDayLabel} from '../calendar/localDates';
import {convertDayToDate} from './dayNumbers';

const MAX_WEEKDAY_RANGE_DAYS = 7;
const MAX_DATED_RANGE_DAYS = 365;
const MIN_MINUTES_AS_HOURS = 600;

const parseDay = day => parseISO(convertDayToDate(day));

/** Returns "Today" or "Saturday, 9 January" for a day, and "5 Jan – 11 Jan 2027" for a week. */
export function formatPointLabel({firstDay, lastDay}, now) {
  const lastDate = parseDay(lastDay);
  return firstDay === lastDay
    ? formatDayLabel(lastDate, now)
    : `${format(parseDay(firstDay), 'd MMM')} – ${format(lastDate, 'd MMM yyyy')}`;
}

/** Returns "Tue", "9 Jan" or "Jan 2027", depending on the length of the range. */
export function formatAxisLabel(points, index) {
  const dayCount = points[points.length - 1].lastDay - points[0].firstDay + 1;
  const date = parseDay(points[index].lastDay);
  if (dayCount <= MAX_WEEKDAY_RANGE_DAYS) {
    return format(date, 'EEE');
  }
  return format(date, dayCount <= MAX_DATED_RANGE_DAYS ? 'd MMM' : 'MMM yyyy');
}

/** Returns whole minutes, and "<1" for a positive time that would round to 0. */
export function formatMinutes(minutes) {
  return minutes > 0 && minutes < 0.5 ? '<1' : String(Math.round(minutes));
}

/** @returns {{value: string, unit: string}} In minutes, or in hours from 10 hours. */
export function formatPracticeTime(minutes) {
  return minutes < MIN_MINUTES_AS_HOURS
    ? {value: formatMinutes(minutes), unit: 'min'}
    : {value: String(Math.round(minutes / 60)), unit: 'hours'};
}

/** @returns {{value: string, unit: string}} */
export function formatStreak(dayCount) {
  return {value: String(dayCount), unit: dayCount === 1 ? 'day' : 'days'};
}

/** Returns the change from the first accuracy to the last, or null with fewer than two. */
export function describeAccuracyChange(accuraciesPct) {
  const values = accuraciesPct.filter(value => value !== null).map(Math.round);
  if (values.length < 2) {
    return null;
  }
  const [first, last] = [values[0], values[values.length - 1]];
  return first === last
    ? `steady at ${last}%`
    : `${last > first ? 'up' : 'down'} from ${first}% to ${last}%`;
}
