import {convertPowerToDb} from '../audio/level';
import {clamp} from '../math/clamp';

export const LEVEL_RANGE_DB = {min: 20, max: 130};
const FULL_SCALE_LEVEL_DB = 94;

// Each entry applies below its `maxDb`.
const COMPARISONS = [
  {maxDb: 35, text: 'Like a whisper'},
  {maxDb: 45, text: 'Like a library'},
  {maxDb: 55, text: 'Like light rain'},
  {maxDb: 67, text: 'Like a conversation'},
  {maxDb: 77, text: 'Like a vacuum cleaner'},
  {maxDb: 87, text: 'Like heavy traffic'},
  {maxDb: 97, text: 'Like a lawn mower'},
  {maxDb: 112, text: 'Like a rock concert'},
  {maxDb: Infinity, text: 'Like a siren close by'},
];

/** Converts a mean square to dBFS + 94 + `offsetDb`, without clamping. */
export function convertPowerToUnclampedDb(power, offsetDb) {
  return convertPowerToDb(power) + FULL_SCALE_LEVEL_DB + offsetDb;
}

/** Converts a mean square to the displayed level, within LEVEL_RANGE_DB. */
export function convertPowerToLevelDb(power, offsetDb) {
  const {min, max} = LEVEL_RANGE_DB;
  return clamp(convertPowerToUnclampedDb(power, offsetDb), min, max);
}

/** Compares a calibrated level with an everyday sound. */
export function describeLevel(levelDb) {
  return COMPARISONS.find(({maxDb}) => levelDb < maxDb).text;
}
