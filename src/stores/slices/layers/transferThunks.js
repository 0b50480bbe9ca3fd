import {AppError} from '../../../domain/errors/AppError';
import {hasEqualPayload} from '../../../domain/layerFile/layerPayload';
import {createLayerCopy} from '../../../domain/layers/createLayerCopy';
import {getLayerRestrictions} from '../../../domain/layers/layerRestrictions';
import {decodeLayerFile} from '../../../services/layerFiles/layerFileCodec';
import {shareLayerFile} from '../../../services/layerFiles/shareLayerFile';
import {loadLayer, saveLayer} from './thunks';
import {selectMyLayers} from '.';

const loadLayerForAction = (layerId, actionName) => async dispatch => {
  const layer = await dispatch(loadLayer(layerId));
  const restriction = getLayerRestrictions(layer)[actionName];
  if (restriction) {
    throw new AppError(
      'layerRestricted',
      `Cannot ${actionName} layer ${layerId}: ${restriction}`,
    );
  }
  return layer;
};

/** Saves an editable copy and resolves with its summary. Rejects for a locked layer. */
export const duplicateLayer = layerId => async dispatch => {
  const layer = await dispatch(loadLayerForAction(layerId, 'duplicate'));
  return dispatch(saveLayer(createLayerCopy(layer)));
};

/** Opens the share sheet for the layer's file. Rejects for a preset. */
export const shareLayer =
  layerId =>
  async (dispatch, getState, {services}) => {
    const layer = await dispatch(loadLayerForAction(layerId, 'share'));
    await shareLayerFile(services, layer);
  };

const findEqualLayer = content => async (dispatch, getState) => {
  const candidates = selectMyLayers(getState()).filter(
    ({title, noteCount}) =>
      title === content.title && noteCount === content.notes.length,
  );
  for (const summary of candidates) {
    // An unreadable layer must not block the import that would replace it.
    const layer = await dispatch(loadLayer(summary.id)).catch(() => null);
    if (layer && hasEqualPayload(layer, content)) {
      return summary;
    }
  }
  return null;
};

/**
 * @typedef {object} ImportResult
 * @property {import('../../../domain/layers/summarizeLayer').LayerSummary} summary
 * @property {boolean} isNew False if an equal layer was already in the Library.
 */

/**
 * Adds a layer unless an equal one exists. Resolves with an ImportResult, and rejects as `saveLayer` does.
 * @param {import('../../../domain/layerFile/layerPayload').LayerContent} content
 */
export const importLayer = content => async dispatch => {
  const existingSummary = await dispatch(findEqualLayer(content));
  if (existingSummary) {
    return {summary: existingSummary, isNew: false};
  }
  const summary = await dispatch(saveLayer({...content, origin: 'imported'}));
  return {summary, isNew: true};
};

/** Like `importLayer`, for the bytes of a layer file. Also rejects as `decodeLayerFile` does. */
export const importLayerFile =
  bytes =>
  async (dispatch, getState, {services}) =>
    dispatch(importLayer(await decodeLayerFile(services.crypto, bytes)));
