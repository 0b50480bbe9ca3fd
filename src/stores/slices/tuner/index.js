import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

const schema = z.object({tuningId: z.string().default('chromatic')});

const slice = createSlice({
  name: 'tuner',
  initialState: schema.parse({}),
  reducers: {
    setTuningId(state, {payload}) {
      state.tuningId = payload;
    },
  },
});

export const {setTuningId} = slice.actions;

export const selectTuningId = state => state.tuner.tuningId;

/** @type {import('../../persistSlice').PersistedSlice} */
export default {slice, schema, version: 1};
