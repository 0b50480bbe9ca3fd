import {differenceInCalendarDays} from 'date-fns';
import {formatDayLabel} from '../../domain/calendar/localDates';
import {getTuning} from '../../domain/tuner/tunings';

/** Returns "Guitar · Standard · A4 440 Hz". */
export function formatTunerSetup(tuningId, a4Hz) {
  const {instrument, name, stringMidis} = getTuning(tuningId);
  const tuningText =
    stringMidis.length > 0 ? `${instrument} · ${name}` : instrument;
  return `${tuningText} · A4\u00A0${a4Hz}\u00A0Hz`;
}

/** Returns "Last reading 58 dB, yesterday", or an invitation if `reading` is undefined. */
export function formatLastReading(reading, now) {
  if (!reading) {
    return 'Measure how loud it is around you';
  }
  const date = new Date(reading.startedAt);
  const dayLabel = formatDayLabel(date, now);
  const isRelative = [0, 1].includes(differenceInCalendarDays(now, date));
  const dayText = isRelative ? dayLabel.toLowerCase() : dayLabel;
  return `Last reading ${Math.round(reading.avgDb)} dB, ${dayText}`;
}
