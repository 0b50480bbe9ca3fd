import {getMidiRange} from '../layers/noteQueries';
import {computeMedian} from '../math/statistics';
import {CENTS_PER_SEMITONE} from '../pitch/pitchConversion';

/**
 * The vertical extent of a piano roll.
 * @typedef {{centerMidi: number, spanSemitones: number}} PitchViewport
 */

const MIN_SPAN_SEMITONES = 13;
const MARGIN_SEMITONES = 2;
const FOLLOW_MARGIN_SEMITONES = 2.5;

/** @type {PitchViewport} Between typical male and female speaking ranges. */
export const FREE_MODE_VIEWPORT = {centerMidi: 60, spanSemitones: 19};

/** @returns {PitchViewport} The viewport that shows a range with a margin. */
export function fitViewport({minMidi, maxMidi}) {
  return {
    centerMidi: (minMidi + maxMidi) / 2,
    spanSemitones: Math.max(
      MIN_SPAN_SEMITONES,
      maxMidi - minMidi + 1 + 2 * MARGIN_SEMITONES,
    ),
  };
}

/** Returns `viewport` itself while `midi` is clear of its edges, and otherwise one centred on `midi`. */
export function followPitch(viewport, midi) {
  const maxDistance = viewport.spanSemitones / 2 - FOLLOW_MARGIN_SEMITONES;
  return Math.abs(midi - viewport.centerMidi) <= maxDistance
    ? viewport
    : {...viewport, centerMidi: Math.round(midi)};
}

/** @returns {'above' | 'below' | null} Null if `midi` is visible. */
export function findOffScreenDirection(viewport, midi) {
  const distance = midi - viewport.centerMidi;
  if (Math.abs(distance) <= viewport.spanSemitones / 2) {
    return null;
  }
  return distance > 0 ? 'above' : 'below';
}

/**
 * @param {import('../scoring/scoreNote').NoteScore[]} noteScores
 * @returns {PitchViewport} The viewport that shows a session's notes and where most of them were sung.
 */
export function fitSessionViewport(noteScores) {
  if (noteScores.length === 0) {
    return FREE_MODE_VIEWPORT;
  }
  const {minMidi, maxMidi} = getMidiRange(noteScores);
  const sungCents = noteScores
    .map(({cents}) => cents)
    .filter(cents => cents !== null);
  const offsetSemitones = Math.round(
    (computeMedian(sungCents) ?? 0) / CENTS_PER_SEMITONE,
  );
  return fitViewport({
    minMidi: minMidi + Math.min(0, offsetSemitones),
    maxMidi: maxMidi + Math.max(0, offsetSemitones),
  });
}
