import collections from '../../resource/songCollections.json';
import {PRESET_SUMMARIES} from '../presets/presetLayers';

/**
 * @typedef {object} Collection
 * @property {string} id
 * @property {string} title
 * @property {string} description
 * @property {import('../layers/summarizeLayer').LayerSummary[]} layers
 */

/** @type {Collection[]} */
export const SONG_COLLECTIONS = collections.map(({presetIds, ...fields}) => ({
  ...fields,
  layers: presetIds.map(presetId =>
    PRESET_SUMMARIES.find(({id}) => id === `preset:${presetId}`),
  ),
}));
