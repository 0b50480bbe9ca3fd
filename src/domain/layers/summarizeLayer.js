import {getMelodyDurationMs, getMidiRange} from './noteQueries';

const COVER_NOTE_COUNT = 6;

/**
 * A layer without its notes, for lists.
 * @typedef {Omit<import('./layerRules').Layer, 'notes'> & {
 *   noteCount: number, durationMs: number, minMidi: number, maxMidi: number, coverMidi: number[],
 * }} LayerSummary
 */

/**
 * @param {import('./layerRules').Layer} layer
 * @returns {LayerSummary}
 */
export function summarizeLayer({notes, ...fields}) {
  return {
    ...fields,
    ...getMidiRange(notes),
    noteCount: notes.length,
    durationMs: getMelodyDurationMs(notes),
    coverMidi: notes.slice(0, COVER_NOTE_COUNT).map(note => note.midi),
  };
}
