import {z} from 'zod';
import {findLayerViolation} from '../layers/layerRules';

const PAYLOAD_VERSION = 1;

/**
 * The part of a layer that a file carries.
 * @typedef {Pick<import('../layers/layerRules').Layer, 'title' | 'author' | 'locked' | 'tempoBpm' | 'notes'>} LayerContent
 */

/** Checks the types and drops unknown fields. `findLayerViolation` checks the values. */
export const layerContentSchema = z.object({
  title: z.string(),
  author: z.string(),
  locked: z.boolean(),
  tempoBpm: z.number(),
  notes: z.array(
    z.object({
      startMs: z.int(),
      durationMs: z.int(),
      midi: z.int(),
      lyric: z.string().nullable(),
    }),
  ),
});

const payloadSchema = layerContentSchema.extend({
  v: z.literal(PAYLOAD_VERSION),
});

/** @param {LayerContent} layer Its other fields are left out. */
export function createLayerPayload({title, author, locked, tempoBpm, notes}) {
  return {
    v: PAYLOAD_VERSION,
    title,
    author,
    locked,
    tempoBpm,
    notes: notes.map(({startMs, durationMs, midi, lyric}) => ({
      startMs,
      durationMs,
      midi,
      lyric: lyric ?? null,
    })),
  };
}

/** @returns {LayerContent} Throws if `payload` has another version or is not a valid layer. */
export function parseLayerPayload(payload) {
  const {title, author, locked, tempoBpm, notes} = payloadSchema.parse(payload);
  const content = {title, author, locked, tempoBpm, notes};
  const violation = findLayerViolation(content);
  if (violation) {
    throw new Error(`payload violates the layer rule ${violation.code}`);
  }
  return content;
}

/** Returns whether two layers would make files with the same payload. */
export function hasEqualPayload(layer, otherLayer) {
  return (
    JSON.stringify(createLayerPayload(layer)) ===
    JSON.stringify(createLayerPayload(otherLayer))
  );
}
