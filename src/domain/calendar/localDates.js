import {
  differenceInCalendarDays,
  format,
  isSameYear,
  lightFormat,
} from 'date-fns';

/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function formatLocalDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns "Today", "Yesterday" or "Saturday, 9 January", with the year if it is not this one. */
export function formatDayLabel(date, now) {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return format(date, isSameYear(date, now) ? 'EEEE, d MMMM' : 'd MMMM yyyy');
}

/** Returns the local time of day, such as "9:38". */
export function formatTimeOfDay(date) {
  return lightFormat(date, 'H:mm');
}
