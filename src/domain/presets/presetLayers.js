import presets from '../../resource/presets.json';
import {summarizeLayer} from '../layers/summarizeLayer';
import {parsePreset} from './parsePreset';

export const PRESET_LAYERS = presets.map(parsePreset);

export const PRESET_SUMMARIES = PRESET_LAYERS.map(summarizeLayer);
