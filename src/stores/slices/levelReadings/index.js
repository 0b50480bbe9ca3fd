import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {recordListSchema, removeRecords, upsertRecord} from '../../recordLists';

const slice = createSlice({
  name: 'levelReadings',
  initialState: {readings: []},
  reducers: {
    upsertLevelReading(state, {payload}) {
      state.readings = upsertRecord(state.readings, payload, 'startedAt');
    },
    removeLevelReading(state, {payload: readingId}) {
      state.readings = removeRecords(state.readings, [readingId]);
    },
  },
});

export const {upsertLevelReading, removeLevelReading} = slice.actions;

/** @returns {import('../../../domain/meter/createReadingAccumulator').LevelReading[]} Newest first. */
export const selectLevelReadings = state => state.levelReadings.readings;

/** @type {import('../../persistSlice').PersistedSlice} */
export default {
  slice,
  schema: z.object({readings: recordListSchema}),
  version: 1,
};
