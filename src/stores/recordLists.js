import {original} from '@reduxjs/toolkit';
import {z} from 'zod';

/** Checks only the list's structure: a schema per record would dominate the launch time. */
export const recordListSchema = z.custom(
  value =>
    Array.isArray(value) &&
    value.every(record => typeof record?.id === 'string'),
);

// Both functions read through `original`, which avoids an Immer proxy for every record.

/**
 * Returns a draft's list with `record` added, or replacing the record with the same id.
 * @param {string} [sortKey] A string field by which the list is sorted in descending order.
 *   Without it, `record` goes first.
 */
export function upsertRecord(draftRecords, record, sortKey) {
  const records = original(draftRecords).filter(({id}) => id !== record.id);
  const index = sortKey
    ? records.findIndex(other => other[sortKey] <= record[sortKey])
    : 0;
  records.splice(index === -1 ? records.length : index, 0, record);
  return records;
}

/** Returns a draft's list without the records whose id is in `ids`. */
export function removeRecords(draftRecords, ids) {
  const removedIds = new Set(ids);
  return original(draftRecords).filter(({id}) => !removedIds.has(id));
}
