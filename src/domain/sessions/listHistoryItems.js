import {groupByDay} from '../calendar/groupByDay';

/**
 * Flattens sessions into the items of a list with a heading per day.
 * @param {import('./sessionRecords').Session[]} sessions Newest first.
 * @returns {({key: string, dayStartMs: number} | {key: string, session: object, isFirst: boolean, isLast: boolean})[]}
 */
export function listHistoryItems(sessions) {
  return groupByDay(sessions).flatMap(({dayStartMs, records}) => [
    {key: String(dayStartMs), dayStartMs},
    ...records.map((session, index) => ({
      key: session.id,
      session,
      isFirst: index === 0,
      isLast: index === records.length - 1,
    })),
  ]);
}
