import {z} from 'zod';

/**
 * @typedef {object} MetronomeSetup
 * @property {number} bpm Counts the denominator's note. The trainer overrides it.
 * @property {number} num Beats per bar.
 * @property {2 | 4 | 8 | 16} den
 * @property {1 | 2 | 3 | 4} subdivision Clicks per beat.
 * @property {boolean[]} accents One per beat.
 * @property {import('./tempoTrainer').Trainer | null} trainer
 *
 * @typedef {MetronomeSetup & {id: string, name: string}} MetronomePreset
 */

export const BPM_RANGE = {min: 20, max: 300};
export const NUMERATOR_RANGE = {min: 1, max: 16};
export const TRAINER_STEP_RANGE_BPM = {min: 1, max: 40};
export const BARS_PER_STEP_RANGE = {min: 1, max: 32};
export const DENOMINATORS = [2, 4, 8, 16];
export const SUBDIVISIONS = [1, 2, 3, 4];
export const MAX_PRESET_NAME_LENGTH = 40;

const COMPOUND_GROUP_SIZE = 3;

const createIntegerSchema = ({min, max}) => z.int().min(min).max(max);

export const trainerSchema = z.object({
  startBpm: createIntegerSchema(BPM_RANGE),
  endBpm: createIntegerSchema(BPM_RANGE),
  step: createIntegerSchema(TRAINER_STEP_RANGE_BPM),
  barsPerStep: createIntegerSchema(BARS_PER_STEP_RANGE),
});

export const setupSchema = z.object({
  bpm: createIntegerSchema(BPM_RANGE),
  num: createIntegerSchema(NUMERATOR_RANGE),
  den: z.literal(DENOMINATORS),
  subdivision: z.literal(SUBDIVISIONS),
  accents: z.array(z.boolean()),
  trainer: trainerSchema.nullable(),
});

/** Accents the first beat, or every third beat in a compound meter such as 6/8. */
export function createDefaultAccents(num, den) {
  const isCompound = den >= 8 && num % COMPOUND_GROUP_SIZE === 0;
  const groupSize = isCompound ? COMPOUND_GROUP_SIZE : num;
  return Array.from({length: num}, (_, index) => index % groupSize === 0);
}

/** @type {MetronomeSetup} */
export const DEFAULT_SETUP = {
  bpm: 90,
  num: 4,
  den: 4,
  subdivision: 1,
  accents: createDefaultAccents(4, 4),
  trainer: null,
};

/** Returns the tempo at which `setup` starts. */
export function getStartBpm({bpm, trainer}) {
  return trainer?.startBpm ?? bpm;
}
