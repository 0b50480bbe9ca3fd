import {createSelector, createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {
  createDefaultAccents,
  DEFAULT_SETUP,
  setupSchema,
  trainerSchema,
} from '../../../domain/metronome/metronomeSetup';
import {createDefaultTrainer} from '../../../domain/metronome/tempoTrainer';
import {removeRecords, upsertRecord} from '../../recordLists';

const schema = z.object({
  setup: setupSchema.default(DEFAULT_SETUP),
  // The values that the trainer had when it was last turned off.
  lastTrainer: trainerSchema.nullable().default(null),
  presets: z
    .array(setupSchema.extend({id: z.string(), name: z.string()}))
    .default([]),
});

function disableTrainer(state) {
  state.lastTrainer = state.setup.trainer ?? state.lastTrainer;
  state.setup.trainer = null;
}

const slice = createSlice({
  name: 'metronome',
  initialState: schema.parse({}),
  reducers: {
    /** Sets a fixed tempo, which turns the trainer off. */
    setBpm(state, {payload: bpm}) {
      disableTrainer(state);
      state.setup.bpm = bpm;
    },
    setTimeSignature({setup}, {payload: {num, den}}) {
      if (num !== setup.num || den !== setup.den) {
        const accents = createDefaultAccents(num, den);
        Object.assign(setup, {num, den, accents});
      }
    },
    setSubdivision({setup}, {payload: subdivision}) {
      setup.subdivision = subdivision;
    },
    toggleAccent({setup}, {payload: beatIndex}) {
      setup.accents[beatIndex] = !setup.accents[beatIndex];
    },
    enableTrainer({setup}, {payload: trainer}) {
      setup.trainer = trainer;
    },
    loadSetup(state, {payload: preset}) {
      disableTrainer(state);
      // Parsing strips the preset's id and name.
      state.setup = setupSchema.parse(preset);
    },
    upsertMetronomePreset(state, {payload}) {
      state.presets = upsertRecord(state.presets, payload);
    },
    removeMetronomePreset(state, {payload: presetId}) {
      state.presets = removeRecords(state.presets, [presetId]);
    },
  },
});

export const {
  setBpm,
  setTimeSignature,
  setSubdivision,
  toggleAccent,
  enableTrainer,
  loadSetup,
  upsertMetronomePreset,
  removeMetronomePreset,
} = slice.actions;

/** @returns {import('../../../domain/metronome/metronomeSetup').MetronomeSetup} */
export const selectMetronomeSetup = state => state.metronome.setup;

/** Returns the trainer's values: the current ones, else the last used, else the defaults. */
export const selectTrainerValues = createSelector(
  [selectMetronomeSetup, state => state.metronome.lastTrainer],
  ({trainer, bpm}, lastTrainer) =>
    trainer ?? lastTrainer ?? createDefaultTrainer(bpm),
);

/** @returns {import('../../../domain/metronome/metronomeSetup').MetronomePreset[]} Newest first. */
export const selectMetronomePresets = state => state.metronome.presets;

/** @type {import('../../persistSlice').PersistedSlice} */
export default {slice, schema, version: 1};
