import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {PRESET_SUMMARIES} from '../../../domain/presets/presetLayers';
import {recordListSchema, removeRecords, upsertRecord} from '../../recordLists';

const slice = createSlice({
  name: 'layers',
  initialState: {summaries: []},
  reducers: {
    upsertLayerSummary(state, {payload}) {
      state.summaries = upsertRecord(state.summaries, payload, 'updatedAt');
    },
    removeLayerSummary(state, {payload: layerId}) {
      state.summaries = removeRecords(state.summaries, [layerId]);
    },
  },
});

export const {upsertLayerSummary, removeLayerSummary} = slice.actions;

/** @returns {import('../../../domain/layers/summarizeLayer').LayerSummary[]} Last changed first. */
export const selectMyLayers = state => state.layers.summaries;

/** Returns the summary of one of the user's layers or of a preset, or undefined. */
export function selectLayerSummary(state, layerId) {
  const isMatch = ({id}) => id === layerId;
  return selectMyLayers(state).find(isMatch) ?? PRESET_SUMMARIES.find(isMatch);
}

/** @type {import('../../persistSlice').PersistedSlice} */
export default {
  slice,
  schema: z.object({summaries: recordListSchema}),
  version: 1,
};
