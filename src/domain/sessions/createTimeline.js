import {getNoteEndMs} from '../layers/layerRules';
import {findNotesBetween} from '../layers/noteQueries';
import {clamp} from '../math/clamp';

export const LOOP_GAP_MS = 1500;

/**
 * @typedef {object} TimelineSetup
 * @property {import('../layers/layerRules').LayerNote[]} notes
 * @property {number} startMs Layer time. Notes that start earlier are left out of the first iteration.
 * @property {{startMs: number, endMs: number} | null} loop Layer time.
 * @property {number} speedPct
 * @property {number} transposeSemitones
 *
 * @typedef {import('../layers/layerRules').LayerNote & {noteIndex: number, loopIteration: number}} TargetNote
 *   In real time, transposed.
 *
 * @typedef {object} Timeline
 * @property {(fromMs: number, toMs: number) => TargetNote[]} getNotes Notes that overlap the interval.
 * @property {(timeMs: number) => number} getLayerPositionMs
 * @property {number} endMs Infinity with a loop.
 */

/**
 * Maps a layer to real time, applying the start point, speed, transposition and loop.
 * @param {TimelineSetup} setup
 * @param {number} [leadInMs] The real time at which `setup.startMs` is due.
 * @returns {Timeline}
 */
export function createTimeline(setup, leadInMs = 0) {
  const {notes, loop, transposeSemitones} = setup;
  const timeScale = 100 / setup.speedPct;
  const layerEndMs =
    loop?.endMs ??
    (notes.length > 0 ? getNoteEndMs(notes[notes.length - 1]) : 0);
  const firstEndMs = leadInMs + (layerEndMs - setup.startMs) * timeScale;
  const periodMs = loop
    ? LOOP_GAP_MS + (loop.endMs - loop.startMs) * timeScale
    : 0;
  const indexedNotes = notes.map((note, noteIndex) => ({...note, noteIndex}));

  /** The gap before an iteration belongs to that iteration. */
  function findIteration(timeMs) {
    return !loop || timeMs < firstEndMs
      ? 0
      : 1 + Math.floor((timeMs - firstEndMs) / periodMs);
  }

  /** Returns where an iteration starts in the layer, and the real time of layer time 0 in it. */
  function getIteration(loopIteration) {
    const endMs = firstEndMs + loopIteration * periodMs;
    return {
      layerStartMs: loopIteration === 0 ? setup.startMs : loop.startMs,
      originMs: endMs - layerEndMs * timeScale,
    };
  }

  function getIterationNotes(loopIteration, fromMs, toMs) {
    const {layerStartMs, originMs} = getIteration(loopIteration);
    return findNotesBetween(
      indexedNotes,
      (fromMs - originMs) / timeScale,
      Math.min(layerEndMs, (toMs - originMs) / timeScale),
    )
      .filter(note => note.startMs >= layerStartMs)
      .map(note => {
        const startMs = Math.round(originMs + note.startMs * timeScale);
        const endMs = Math.round(originMs + getNoteEndMs(note) * timeScale);
        return {
          startMs,
          durationMs: endMs - startMs,
          midi: note.midi + transposeSemitones,
          lyric: note.lyric,
          noteIndex: note.noteIndex,
          loopIteration,
        };
      });
  }

  return {
    endMs: loop ? Infinity : firstEndMs,

    getNotes(fromMs, toMs) {
      const firstIteration = findIteration(fromMs);
      const iterationCount = findIteration(toMs) - firstIteration + 1;
      return Array.from({length: iterationCount}, (_, index) =>
        getIterationNotes(firstIteration + index, fromMs, toMs),
      ).flat();
    },

    getLayerPositionMs(timeMs) {
      const {layerStartMs, originMs} = getIteration(findIteration(timeMs));
      return clamp((timeMs - originMs) / timeScale, layerStartMs, layerEndMs);
    },
  };
}
