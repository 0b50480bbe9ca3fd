import {transcribeNotes} from '../pitch/transcribeNotes';
import {LAYER_LIMITS} from './layerRules';

const DRAFT_TITLE = 'My melody';
// Free singing has no known tempo. This one only sets the editor's grid.
const DRAFT_TEMPO_BPM = 100;

const isInLayerRange = ({midi}) =>
  midi >= LAYER_LIMITS.minMidi && midi <= LAYER_LIMITS.maxMidi;

/**
 * Turns the frames of one recording into an unsaved layer that starts at 0 and passes the layer
 * rules. Notes outside a layer's pitch range are omitted.
 * @param {import('../pitch/pitchFrame').PitchFrame[]} frames
 * @param {{a4Hz: number}} options
 * @returns {{draft: Pick<import('./layerRules').Layer, 'title' | 'tempoBpm' | 'notes'>}
 *   | {problem: 'noNotes' | 'tooManyNotes'}}
 */
export function createTranscribedDraft(frames, {a4Hz}) {
  const notes = transcribeNotes(frames, {a4Hz}).filter(isInLayerRange);
  if (notes.length === 0) {
    return {problem: 'noNotes'};
  }
  if (notes.length > LAYER_LIMITS.maxNoteCount) {
    return {problem: 'tooManyNotes'};
  }
  const firstStartMs = notes[0].startMs;
  return {
    draft: {
      title: DRAFT_TITLE,
      tempoBpm: DRAFT_TEMPO_BPM,
      notes: notes.map(({startMs, durationMs, midi}) => ({
        startMs: startMs - firstStartMs,
        durationMs,
        midi,
        lyric: null,
      })),
    },
  };
}
