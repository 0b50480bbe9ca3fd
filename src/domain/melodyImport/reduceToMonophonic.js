function selectTopNotes(sortedNotes, chordWindowMs) {
  const topNotes = [];
  let chordStartMs = -Infinity;
  for (const note of sortedNotes) {
    if (note.startMs - chordStartMs > chordWindowMs) {
      chordStartMs = note.startMs;
      topNotes.push(note);
    } else if (note.midi > topNotes.at(-1).midi) {
      topNotes[topNotes.length - 1] = note;
    }
  }
  return topNotes;
}

/**
 * Keeps the top note of each chord, cuts each note at the start of the next, and rounds the times.
 * @param {import('./melodyTypes').SourceNote[]} sourceNotes
 * @param {number} [chordWindowMs] Notes that start within it form one chord.
 * @returns {import('../layers/layerRules').LayerNote[]}
 */
export function reduceToMonophonic(sourceNotes, chordWindowMs = 0) {
  const sortedNotes = sourceNotes
    .filter(
      ({startMs, endMs, midi}) =>
        endMs > startMs &&
        Number.isFinite(endMs - startMs) &&
        Number.isSafeInteger(midi),
    )
    .sort((left, right) => left.startMs - right.startMs);

  return selectTopNotes(sortedNotes, chordWindowMs).map(
    (note, index, notes) => {
      const startMs = Math.round(note.startMs);
      const endMs = Math.min(note.endMs, notes[index + 1]?.startMs ?? Infinity);
      return {
        startMs,
        durationMs: Math.round(endMs) - startMs,
        midi: note.midi,
        lyric: note.lyric ?? null,
      };
    },
  );
}
