import {z} from 'zod';
import {createTimeline} from './createTimeline';

export const SNAPSHOT_VERSION = 1;
export const LEAD_IN_MS = 2000;

const LEAD_IN_TONE_START_MS = 200;
// The room's echo of the tone must end before scoring starts.
const LEAD_IN_SILENCE_MS = 300;

/**
 * Everything that a session is scored against, fixed when recording starts.
 * @typedef {z.infer<typeof sessionSnapshotSchema>} SessionSnapshot
 */
export const sessionSnapshotSchema = z.object({
  v: z.literal(SNAPSHOT_VERSION),
  id: z.string(),
  startedAt: z.string(),
  localDate: z.string(),
  // Both are null in free mode, where `notes` is empty.
  layerId: z.string().nullable(),
  layerTitle: z.string().nullable(),
  notes: z.array(
    z.object({
      startMs: z.number(),
      durationMs: z.number(),
      midi: z.number(),
      lyric: z.string().nullable(),
    }),
  ),
  startMs: z.number(),
  loop: z.object({startMs: z.number(), endMs: z.number()}).nullable(),
  speedPct: z.number().positive(),
  transposeSemitones: z.number(),
  a4Hz: z.number().positive(),
  toleranceCents: z.number(),
  latencyMs: z.number(),
});

/**
 * @param {SessionSnapshot} snapshot
 * @returns {import('./createTimeline').Timeline | null} Null in free mode.
 */
export function createSessionTimeline(snapshot) {
  return snapshot.layerId === null
    ? null
    : createTimeline(snapshot, LEAD_IN_MS);
}

/** Returns the tone that gives the singer the first note of a session's `timeline`. */
export function createLeadInNote(timeline) {
  const [firstNote] = timeline.getNotes(LEAD_IN_MS, LEAD_IN_MS + 1);
  return {
    midi: firstNote.midi,
    startMs: LEAD_IN_TONE_START_MS,
    durationMs: LEAD_IN_MS - LEAD_IN_SILENCE_MS - LEAD_IN_TONE_START_MS,
  };
}
