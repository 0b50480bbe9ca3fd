import warmUps from '../../resource/warmUps.json';
import {LAYER_LIMITS} from '../layers/layerRules';
import {clamp} from '../math/clamp';

/**
 * @typedef {import('../practice/fitTransposition').MidiRange} MidiRange
 *
 * @typedef {object} WarmUpDefinition
 * @property {string} name
 * @property {string} title
 * @property {string} goal
 * @property {number} tempoBpm
 * @property {[number | null, number, string?][]} steps The semitones above the root (null for a
 *   rest), the beat count and the syllable of each note of the pattern.
 */

/** A3 to D5. Low voices sing it an octave down. */
export const DEFAULT_VOCAL_RANGE = {minMidi: 57, maxMidi: 74};

const MIN_REPETITION_COUNT = 4;
const MAX_REPETITION_COUNT = 12;
const REPETITION_GAP_BEATS = 2;

const clampMidi = (midi, spanSemitones = 0) =>
  clamp(midi, LAYER_LIMITS.minMidi, LAYER_LIMITS.maxMidi - spanSemitones);

/**
 * Returns the root of each repetition, spread evenly from the bottom of `range` to its top.
 * A pattern that is wider than `range` is centred on it.
 */
function listRootMidiValues(spanSemitones, {minMidi, maxMidi}) {
  const slackSemitones = maxMidi - minMidi - spanSemitones;
  if (slackSemitones < 0) {
    const rootMidi = minMidi + Math.floor(slackSemitones / 2);
    return Array(MIN_REPETITION_COUNT).fill(clampMidi(rootMidi, spanSemitones));
  }
  const repetitionCount = clamp(
    slackSemitones + 1,
    MIN_REPETITION_COUNT,
    MAX_REPETITION_COUNT,
  );
  return Array.from(
    {length: repetitionCount},
    (_, index) =>
      minMidi + Math.round((index * slackSemitones) / (repetitionCount - 1)),
  );
}

/** @param {WarmUpDefinition} definition */
function generateNotes({steps, tempoBpm}, range) {
  const convertBeatsToMs = beats => Math.round((beats * 60_000) / tempoBpm);
  const spanSemitones = Math.max(...steps.map(([semitones]) => semitones ?? 0));
  const notes = [];
  let beat = 0;

  for (const rootMidi of listRootMidiValues(spanSemitones, range)) {
    for (const [semitones, beatCount, lyric] of steps) {
      const startMs = convertBeatsToMs(beat);
      beat += beatCount;
      if (semitones !== null) {
        const durationMs = convertBeatsToMs(beat) - startMs;
        notes.push({startMs, durationMs, midi: rootMidi + semitones, lyric});
      }
    }
    beat += REPETITION_GAP_BEATS;
  }
  return notes;
}

/**
 * Returns every warm-up as a layer that steps through `vocalRange`. `revision` changes with the range.
 * @param {MidiRange} vocalRange
 * @returns {(import('../layers/layerRules').Layer & {goal: string, revision: string})[]}
 */
export function generateWarmUps(vocalRange) {
  const range = {
    minMidi: clampMidi(Math.round(vocalRange.minMidi)),
    maxMidi: clampMidi(Math.round(vocalRange.maxMidi)),
  };
  return warmUps.map(definition => ({
    id: `warmUp:${definition.name}`,
    title: definition.title,
    goal: definition.goal,
    author: 'Pitchline',
    origin: 'preset',
    locked: false,
    tempoBpm: definition.tempoBpm,
    revision: `${range.minMidi}-${range.maxMidi}`,
    notes: generateNotes(definition, range),
  }));
}
