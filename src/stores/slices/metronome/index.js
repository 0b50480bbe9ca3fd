import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {recordListSchema, removeRecords, upsertRecord} from '../../recordLists';

const slice = createSlice({
  name: 'metronome',
  initialState: {presets: []},
  reducers: {
    upsertMetronomePreset(state, {payload}) {
      state.presets = upsertRecord(state.presets, payload);
    },
    removeMetronomePreset(state, {payload: presetId}) {
      state.presets = removeRecords(state.presets, [presetId]);
    },
  },
});

export const {upsertMetronomePreset, removeMetronomePreset} = slice.actions;

export const selectMetronomePresets = state => state.metronome.presets;

/** @type {import('../../persistSlice').PersistedSlice} */
export default {
  slice,
  schema: z.object({presets: recordListSchema}),
  version: 1,
};
