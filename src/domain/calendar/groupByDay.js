import {startOfDay} from 'date-fns';

/**
 * Groups records by the local day on which they started.
 * @template {{startedAt: string}} T
 * @param {T[]} records Sorted from newest to oldest.
 * @returns {{dayStartMs: number, records: T[]}[]} In the same order.
 */
export function groupByDay(records) {
  const groups = [];
  let group = null;
  let dayStartIso = null;
  for (const record of records) {
    // ISO strings in UTC sort by time, so only the first record of each day is parsed.
    if (group === null || record.startedAt < dayStartIso) {
      const dayStart = startOfDay(new Date(record.startedAt));
      dayStartIso = dayStart.toISOString();
      group = {dayStartMs: dayStart.getTime(), records: []};
      groups.push(group);
    }
    group.records.push(record);
  }
  return groups;
}
