import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {
  A4_RANGE_HZ,
  LATENCY_RANGE_MS,
  METER_OFFSET_RANGE_DB,
  TOLERANCE_RANGE_CENTS,
  TRANSPOSE_RANGE_SEMITONES,
} from '../../../constants/limits';
import {DEFAULT_A4_HZ} from '../../../domain/pitch/pitchConversion';

const createRangeSchema = ({min, max}) => z.number().min(min).max(max);

const layerPreferencesSchema = z.object({
  lyricsVisible: z.boolean().optional(),
  transposeSemitones: createRangeSchema(TRANSPOSE_RANGE_SEMITONES).optional(),
});

// A missing or invalid field takes its default, so that it cannot cost the other settings.
const schema = z.object({
  a4Hz: createRangeSchema(A4_RANGE_HZ).catch(DEFAULT_A4_HZ),
  toleranceCents: createRangeSchema(TOLERANCE_RANGE_CENTS).catch(25),
  meterOffsetDb: createRangeSchema(METER_OFFSET_RANGE_DB).catch(0),
  isMeterCalibrated: z.boolean().catch(false),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  launchCount: z.number().catch(0),
  ratingPromptShown: z.boolean().catch(false),
  hasRequestedMicrophone: z.boolean().catch(false),
  // Null selects the device's default.
  latencyMs: createRangeSchema(LATENCY_RANGE_MS).nullable().catch(null),
  bluetoothLatencyMs: createRangeSchema(LATENCY_RANGE_MS)
    .nullable()
    .catch(null),
  vocalRange: z
    .object({minMidi: z.number(), maxMidi: z.number()})
    .nullable()
    .catch(null),
  // The author name that a new layer starts with.
  authorName: z.string().catch(''),
  // Null is free mode.
  selectedLayerId: z.string().nullable().catch(null),
  preferencesByLayerId: z.record(z.string(), layerPreferencesSchema).catch({}),
});

const slice = createSlice({
  name: 'settings',
  initialState: schema.parse({}),
  reducers: {
    updateSettings(state, {payload}) {
      Object.assign(state, payload);
    },
    updateLayerPreferences(state, {payload: {layerId, ...changes}}) {
      state.preferencesByLayerId[layerId] = {
        ...state.preferencesByLayerId[layerId],
        ...changes,
      };
    },
  },
});

export const {updateSettings, updateLayerPreferences} = slice.actions;

export const selectSettings = state => state.settings;

/** @type {import('../../persistSlice').PersistedSlice} */
export default {slice, schema, version: 1};
