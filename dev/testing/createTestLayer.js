/**
 * Builds a layer of consecutive notes.
 * @param {[midi: number, durationMs: number, lyric?: string][]} noteTuples
 */
export function createTestLayer(noteTuples, fields = {}) {
  let endMs = 0;
  const notes = noteTuples.map(([midi, durationMs, lyric = null]) => {
    endMs += durationMs;
    return {startMs: endMs - durationMs, durationMs, midi, lyric};
  });
  return {
    id: 'layer',
    title: 'Test melody',
    author: 'Ada',
    origin: 'mine',
    locked: false,
    tempoBpm: 120,
    notes,
    ...fields,
  };
}
