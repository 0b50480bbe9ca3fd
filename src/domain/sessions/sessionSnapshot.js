import {z} from 'zod';
import {formatLocalDate} from '../calendar/localDates';
import {createTimeline} from './createTimeline';

const SNAPSHOT_VERSION = 1;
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
  // Incremented when the session is scored again in another octave.
  revision: z.number(),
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
 * @param {object} inputs
 * @param {{id: string, title: string} | null} inputs.layer
 * @param {import('./createTimeline').TimelineSetup} inputs.setup
 * @param {{a4Hz: number, toleranceCents: number}} inputs.settings
 * @returns {SessionSnapshot}
 */
export function createSessionSnapshot({
  id,
  now,
  layer,
  setup,
  settings,
  latencyMs,
}) {
  return {
    v: SNAPSHOT_VERSION,
    id,
    revision: 0,
    startedAt: now.toISOString(),
    localDate: formatLocalDate(now),
    layerId: layer?.id ?? null,
    layerTitle: layer?.title ?? null,
    ...setup,
    a4Hz: settings.a4Hz,
    toleranceCents: settings.toleranceCents,
    latencyMs,
  };
}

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
  const [firstNote] = timeline.getNotes(LEAD_IN_MS + 1, LEAD_IN_MS + 2);
  return {
    midi: firstNote.midi,
    startMs: LEAD_IN_TONE_START_MS,
    durationMs: LEAD_IN_MS - LEAD_IN_SILENCE_MS - LEAD_IN_TONE_START_MS,
  };
}
