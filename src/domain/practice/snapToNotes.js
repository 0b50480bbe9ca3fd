import {getNoteEndMs} from '../layers/layerRules';
import {findNoteIndexFrom} from '../layers/noteQueries';
import {clamp} from '../math/clamp';

/** @typedef {{startMs: number, endMs: number}} Loop */

/** Returns the index of the note whose `getEdgeMs` is nearest to `timeMs`. */
function findNearestIndex(notes, timeMs, getEdgeMs) {
  const index = findNoteIndexFrom(notes, timeMs);
  const getDistance = candidate =>
    Math.abs(getEdgeMs(notes[candidate]) - timeMs);
  return [index - 1, index, index + 1]
    .map(candidate => clamp(candidate, 0, notes.length - 1))
    .reduce((nearest, candidate) =>
      getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
    );
}

const getNoteStartMs = note => note.startMs;

/**
 * Returns the start of the note nearest to `timeMs`, inside `loop` if there is one.
 * @param {Loop | null} loop
 */
export function snapStart(notes, timeMs, loop) {
  const firstIndex = loop ? findNoteIndexFrom(notes, loop.startMs) : 0;
  const lastIndex = loop
    ? findNoteIndexFrom(notes, loop.endMs - 1)
    : notes.length - 1;
  return notes[
    clamp(
      findNearestIndex(notes, timeMs, getNoteStartMs),
      firstIndex,
      lastIndex,
    )
  ].startMs;
}

/**
 * Moves one end of a loop to the note edge nearest to `timeMs`, keeping at least one note inside.
 * @param {Loop} loop
 * @param {'startMs' | 'endMs'} edge
 * @returns {Loop}
 */
export function moveLoopEdge(notes, loop, edge, timeMs) {
  if (edge === 'startMs') {
    return {
      ...loop,
      startMs: snapStart(notes, timeMs, {startMs: 0, endMs: loop.endMs}),
    };
  }
  const index = Math.max(
    findNearestIndex(notes, timeMs, getNoteEndMs),
    findNoteIndexFrom(notes, loop.startMs),
  );
  return {...loop, endMs: getNoteEndMs(notes[index])};
}

/** Returns the loop around the whole layer. */
export function createFullLoop(notes) {
  return {
    startMs: notes[0].startMs,
    endMs: getNoteEndMs(notes[notes.length - 1]),
  };
}

/** Snaps both ends of a loop, which may come from an earlier version of the layer. */
export function snapLoop(notes, {startMs, endMs}) {
  const loop = moveLoopEdge(notes, createFullLoop(notes), 'startMs', startMs);
  return moveLoopEdge(notes, loop, 'endMs', endMs);
}

/** Returns the same edge of the note `noteOffset` notes away from the edge at `timeMs`. */
export function stepByNotes(notes, timeMs, edge, noteOffset) {
  const getEdgeMs = edge === 'endMs' ? getNoteEndMs : getNoteStartMs;
  const index = findNearestIndex(notes, timeMs, getEdgeMs) + noteOffset;
  return getEdgeMs(notes[clamp(index, 0, notes.length - 1)]);
}
