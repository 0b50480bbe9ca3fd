import {formatLocalDate} from '../calendar/localDates';

// A day number counts calendar days from 1970-01-01. It is computed in UTC, where every day has the
// same length, so daylight saving and the time zone do not affect it.
const MS_PER_DAY = 86_400_000;
// Time zones span 26 hours, so a local date can be two days ahead of another.
const MAX_DAYS_AHEAD = 2;

/** @param {string} date YYYY-MM-DD. */
export function convertDateToDay(date) {
  return Date.parse(date) / MS_PER_DAY;
}

/** Returns the day number as YYYY-MM-DD. */
export function convertDayToDate(day) {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

/**
 * Returns the day number on which every range ends: the local date of `now`, or the date of a log
 * that is ahead of it after travel to the west. Later dates come from a wrong clock and are ignored.
 * @param {{date: string}[]} logs
 * @param {Date} now
 */
export function findLastDay(logs, now) {
  let lastDate = formatLocalDate(now);
  const maxDate = convertDayToDate(convertDateToDay(lastDate) + MAX_DAYS_AHEAD);
  for (const {date} of logs) {
    if (date > lastDate && date <= maxDate) {
      lastDate = date;
    }
  }
  return convertDateToDay(lastDate);
}

/** Returns the logs dated from `firstDay` to `lastDay`, inclusive. */
export function filterLogsByDay(logs, firstDay, lastDay) {
  const firstDate = convertDayToDate(firstDay);
  const lastDate = convertDayToDate(lastDay);
  return logs.filter(({date}) => date >= firstDate && date <= lastDate);
}
