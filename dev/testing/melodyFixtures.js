/** Returns a Melody at 120 BPM from `[startMs, durationMs, midi, lyric]` tuples. */
export function createMelody(tuples, fields = {}) {
  const notes = tuples.map(
    ([startMs, durationMs, midi = 60, lyric = null]) => ({
      startMs,
      durationMs,
      midi,
      lyric,
    }),
  );
  return {notes, tempoBpm: 120, selectedIndex: null, ...fields};
}

/** Returns the notes of a Melody as `[startMs, durationMs, midi]` tuples. */
export function listNoteTuples({notes}) {
  return notes.map(({startMs, durationMs, midi}) => [
    startMs,
    durationMs,
    midi,
  ]);
}
