import {groupByDay} from '../../domain/calendar/groupByDay';

/**
 * Flattens the day groups into the rows of a virtualized list.
 * @param {import('../../domain/meter/createReadingAccumulator').LevelReading[]} readings Newest first.
 * @param {number[]} collapsedDays The `dayStartMs` of each group whose readings are hidden.
 */
export function buildHistoryRows(readings, collapsedDays) {
  return groupByDay(readings).flatMap(({dayStartMs, records}) => {
    const isExpanded = !collapsedDays.includes(dayStartMs);
    const header = {
      type: 'day',
      key: String(dayStartMs),
      dayStartMs,
      readingCount: records.length,
      isExpanded,
    };
    const readingRows = (isExpanded ? records : []).map((reading, index) => ({
      type: 'reading',
      key: reading.id,
      reading,
      isLast: index === records.length - 1,
    }));
    return [header, ...readingRows];
  });
}
