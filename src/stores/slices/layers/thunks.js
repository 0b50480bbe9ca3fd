import uuid from 'react-native-uuid';
import {AppError} from '../../../domain/errors/AppError';
import {summarizeLayer} from '../../../domain/layers/summarizeLayer';
import {PRESET_LAYERS} from '../../../domain/presets/presetLayers';
import {selectSettings, updateSettings} from '../settings';
import {
  removeLayerSummary,
  selectLayerSummary,
  selectMyLayers,
  selectWarmUps,
  upsertLayerSummary,
} from '.';

// Each save writes the notes under a new key, so that a summary and its notes change together.
const getNotesKey = ({id, revision}) => `layerNotes:${id}:${revision}`;

/** Resolves with the Layer and its summary fields. Rejects with the code 'layerUnreadable'. */
export const loadLayer =
  layerId =>
  async (dispatch, getState, {chunkedStorage}) => {
    const summary = selectLayerSummary(getState(), layerId);
    const bundledLayer = [...PRESET_LAYERS, ...selectWarmUps(getState())].find(
      ({id}) => id === layerId,
    );
    try {
      const notes =
        bundledLayer?.notes ??
        JSON.parse(await chunkedStorage.getItem(getNotesKey(summary)));
      if (!Array.isArray(notes)) {
        throw new Error('The stored notes are missing');
      }
      return {...summary, notes};
    } catch (cause) {
      throw new AppError(
        'layerUnreadable',
        `Loading layer ${layerId} failed: ${cause.message}`,
        {cause},
      );
    }
  };

/**
 * Stores a valid layer, as a new one if it has no `id`. Resolves with its summary once it is in
 * storage. Rejects with the code 'storageWriteFailed' and leaves the Library unchanged.
 * @param {Partial<import('../../../domain/layers/layerRules').Layer>} layer
 */
export const saveLayer =
  layer =>
  async (dispatch, getState, {chunkedStorage, flush}) => {
    const previous = selectLayerSummary(getState(), layer.id);
    const now = new Date().toISOString();
    const summary = summarizeLayer({
      ...layer,
      id: layer.id ?? uuid.v4(),
      revision: (previous?.revision ?? 0) + 1,
      createdAt: previous?.createdAt ?? now,
      updatedAt: now,
    });
    try {
      await chunkedStorage.setItem(
        getNotesKey(summary),
        JSON.stringify(layer.notes),
      );
      dispatch(upsertLayerSummary(summary));
      await flush();
    } catch (cause) {
      dispatch(
        previous
          ? upsertLayerSummary(previous)
          : removeLayerSummary(summary.id),
      );
      throw new AppError(
        'storageWriteFailed',
        `Saving layer ${summary.id} failed: ${cause.message}`,
        {cause},
      );
    }
    if (previous) {
      await removeNotes(chunkedStorage, previous);
    }
    return summary;
  };

/**
 * Deletes one of the user's layers. Its sessions are kept. Rejects with the code
 * 'storageWriteFailed' and leaves the Library unchanged.
 */
export const deleteLayer =
  layerId =>
  async (dispatch, getState, {chunkedStorage, flush}) => {
    const summary = selectMyLayers(getState()).find(({id}) => id === layerId);
    if (!summary) {
      return;
    }
    dispatch(removeLayerSummary(layerId));
    try {
      await flush();
    } catch (error) {
      dispatch(upsertLayerSummary(summary));
      throw error;
    }
    dispatch(removeLayerSettings(layerId));
    await removeNotes(chunkedStorage, summary);
  };

const removeLayerSettings = layerId => (dispatch, getState) => {
  const settings = selectSettings(getState());
  const preferencesByLayerId = {...settings.preferencesByLayerId};
  delete preferencesByLayerId[layerId];
  const selectedLayerId =
    settings.selectedLayerId === layerId ? null : settings.selectedLayerId;
  dispatch(updateSettings({preferencesByLayerId, selectedLayerId}));
};

function removeNotes(chunkedStorage, summary) {
  // No record names these notes any more, so a failure only leaves an unused key.
  return chunkedStorage.removeItem(getNotesKey(summary)).catch(() => {});
}
