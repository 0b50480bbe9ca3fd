/**
 * A note as a format reader finds it: times are fractional, and notes may overlap.
 * @typedef {{startMs: number, endMs: number, midi: number, lyric?: string | null}} SourceNote
 *
 * @typedef {object} MelodyTrack
 * @property {string} name Empty if the file gives none.
 * @property {import('../layers/layerRules').LayerNote[]} notes Sorted and monophonic, but not yet
 *   fitted to the layer rules.
 *
 * @typedef {object} FileContent
 * @property {string} title Empty if the file gives none.
 * @property {string} author Empty if the file gives none.
 * @property {number} tempoBpm Quarter notes per minute at the first note.
 * @property {MelodyTrack[]} tracks
 * @property {boolean} [hasDrums] The file has percussion notes, which `tracks` leaves out.
 *
 * @typedef {Omit<FileContent, 'hasDrums'> & {suggestedTrackIndex: number}} MelodyFile
 *   It has at least one track, and each track at least one note.
 */

/**
 * Work that can be paused. It yields the completed fraction, from 0 to 1, and returns a T.
 * @template T
 * @typedef {Generator<number, T>} ImportTask
 */

export {};
