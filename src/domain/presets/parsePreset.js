const PITCH_CLASSES = {C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11};
const ACCIDENTALS = {'': 0, '#': 1, b: -1};
const TOKEN_PATTERN = /^(?:r|([A-G])([#b]?)(\d))(?::([\d.]+)(?:\/(\d+))?)?$/;
const MELISMA_TOKEN = '_';

/**
 * A bundled song. Each line is a pair of space-separated strings:
 * - notes: a pitch or `r` for a rest, then `:beats` unless it lasts one beat (`G4 F#4:1/2 r:2`);
 * - syllables: one per note, with `_` where the previous syllable continues.
 *
 * @typedef {object} Preset
 * @property {string} id
 * @property {string} title
 * @property {string} author
 * @property {number} tempoBpm
 * @property {'easy' | 'medium' | 'hard'} difficulty
 * @property {[string, string][]} lines
 */

/** @returns {{midi: number | null, beatCount: number}} `midi` is null for a rest. */
function parseToken(token) {
  const match = TOKEN_PATTERN.exec(token);
  if (!match) {
    throw new Error(`Invalid note token "${token}"`);
  }
  const [, letter, accidental, octave, numerator = 1, denominator = 1] = match;
  return {
    midi: letter
      ? 12 * (Number(octave) + 1) +
        PITCH_CLASSES[letter] +
        ACCIDENTALS[accidental]
      : null,
    beatCount: Number(numerator) / Number(denominator),
  };
}

/**
 * @param {Preset} preset
 * @returns {import('../layers/layerRules').Layer & {difficulty: Preset['difficulty']}}
 */
export function parsePreset({id, lines, ...fields}) {
  const convertBeatsToMs = beats =>
    Math.round((beats * 60_000) / fields.tempoBpm);
  const notes = [];
  let beat = 0;

  for (const [noteLine, syllableLine] of lines) {
    const events = noteLine.split(' ').map(parseToken);
    const syllables = syllableLine.split(' ');
    const noteCount = events.filter(({midi}) => midi !== null).length;
    if (syllables.length !== noteCount) {
      throw new Error(
        `"${syllableLine}" has ${syllables.length} syllables, expected ${noteCount}`,
      );
    }
    for (const {midi, beatCount} of events) {
      const startMs = convertBeatsToMs(beat);
      beat += beatCount;
      if (midi !== null) {
        const syllable = syllables.shift();
        const lyric = syllable === MELISMA_TOKEN ? null : syllable;
        const durationMs = convertBeatsToMs(beat) - startMs;
        notes.push({startMs, durationMs, midi, lyric});
      }
    }
  }
  return {
    ...fields,
    id: `preset:${id}`,
    origin: 'preset',
    locked: false,
    notes,
  };
}
