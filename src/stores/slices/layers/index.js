import {createSelector, createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {layerContentSchema} from '../../../domain/layerFile/layerPayload';
import {summarizeLayer} from '../../../domain/layers/summarizeLayer';
import {PRESET_SUMMARIES} from '../../../domain/presets/presetLayers';
import {
  DEFAULT_VOCAL_RANGE,
  generateWarmUps,
} from '../../../domain/warmUps/generateWarmUps';
import {recordListSchema, removeRecords, upsertRecord} from '../../recordLists';

const slice = createSlice({
  name: 'layers',
  initialState: {summaries: [], editorBackup: null},
  reducers: {
    upsertLayerSummary(state, {payload}) {
      state.summaries = upsertRecord(state.summaries, payload, 'updatedAt');
    },
    removeLayerSummary(state, {payload: layerId}) {
      state.summaries = removeRecords(state.summaries, [layerId]);
    },
    setEditorBackup(state, {payload}) {
      state.editorBackup = payload;
    },
  },
});

export const {upsertLayerSummary, removeLayerSummary, setEditorBackup} =
  slice.actions;

/** @returns {import('../../../domain/layers/summarizeLayer').LayerSummary[]} Last changed first. */
export const selectMyLayers = state => state.layers.summaries;

/** Returns the layer with unsaved changes that was open when the app left the foreground, or null. */
export const selectEditorBackup = state => state.layers.editorBackup;

/** Returns the warm-up layers for the singer's vocal range, or for the default range. */
export const selectWarmUps = createSelector(
  state => state.settings.vocalRange ?? DEFAULT_VOCAL_RANGE,
  generateWarmUps,
);

export const selectWarmUpSummaries = createSelector(selectWarmUps, warmUps =>
  warmUps.map(summarizeLayer),
);

/** Returns the summary of one of the user's layers, a preset or a warm-up, or undefined. */
export function selectLayerSummary(state, layerId) {
  const isMatch = ({id}) => id === layerId;
  return (
    selectMyLayers(state).find(isMatch) ??
    PRESET_SUMMARIES.find(isMatch) ??
    selectWarmUpSummaries(state).find(isMatch)
  );
}

// An invalid backup must not keep the Library from loading.
const editorBackupSchema = z
  .looseObject(layerContentSchema.shape)
  .nullable()
  .catch(null);

/** @type {import('../../persistSlice').PersistedSlice} */
export default {
  slice,
  schema: z.object({
    summaries: recordListSchema,
    editorBackup: editorBackupSchema,
  }),
  version: 1,
};
