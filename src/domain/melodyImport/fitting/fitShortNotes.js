import {getNoteEndMs, LAYER_LIMITS} from '../../layers/layerRules';

const {minNoteDurationMs} = LAYER_LIMITS;
const MAX_SHORT_NOTE_DELAY_MS = minNoteDurationMs / 2;

function joinLyrics(first, second) {
  if (!first || !second) {
    return first ?? second;
  }
  return first.endsWith('-')
    ? first.slice(0, -1) + second
    : `${first} ${second}`;
}

/**
 * Lengthens notes to the minimum duration, delaying the next note by less than that minimum. In a run
 * too fast for this, a note is removed and its lyric joins the previous one.
 * @returns {{notes: object[], lengthenedCount: number, removedCount: number}}
 */
export function fitShortNotes(sourceNotes) {
  const notes = [];
  let lengthenedCount = 0;

  for (const note of sourceNotes) {
    const previous = notes.at(-1);
    const startMs = Math.max(
      note.startMs,
      previous ? getNoteEndMs(previous) : 0,
    );
    const remainingMs = getNoteEndMs(note) - startMs;
    const isShort = remainingMs < minNoteDurationMs;
    if (isShort && startMs - note.startMs > MAX_SHORT_NOTE_DELAY_MS) {
      previous.lyric = joinLyrics(previous.lyric, note.lyric);
    } else {
      lengthenedCount += isShort ? 1 : 0;
      const durationMs = Math.max(remainingMs, minNoteDurationMs);
      notes.push({...note, startMs, durationMs});
    }
  }
  return {
    notes,
    lengthenedCount,
    removedCount: sourceNotes.length - notes.length,
  };
}
