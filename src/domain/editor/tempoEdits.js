import {getNoteEndMs, LAYER_LIMITS} from '../layers/layerRules';
import {getMelodyDurationMs} from '../layers/noteQueries';
import {clamp} from '../math/clamp';

/**
 * Returns the tempos at which no note is too short and the layer is not too long.
 * @param {import('./noteEdits').Melody} melody
 * @returns {{min: number, max: number}}
 */
export function getTempoRange({notes, tempoBpm}) {
  const shortestMs = notes.reduce(
    (minMs, note) => Math.min(minMs, note.durationMs),
    Infinity,
  );
  const slowestBpm =
    (tempoBpm * getMelodyDurationMs(notes)) / LAYER_LIMITS.maxDurationMs;
  const fastestBpm = (tempoBpm * shortestMs) / LAYER_LIMITS.minNoteDurationMs;
  return {
    min: Math.max(LAYER_LIMITS.minTempoBpm, Math.ceil(slowestBpm)),
    max: Math.min(LAYER_LIMITS.maxTempoBpm, Math.floor(fastestBpm)),
  };
}

/** Sets the tempo, limited to `getTempoRange`, and rescales the notes so that each keeps its beats. */
export function changeTempo(melody, requestedBpm) {
  const {min, max} = getTempoRange(melody);
  const tempoBpm = clamp(Math.round(requestedBpm), min, max);
  if (tempoBpm === melody.tempoBpm) {
    return melody;
  }
  const scaleTime = timeMs => Math.round((timeMs * melody.tempoBpm) / tempoBpm);
  // Scaling both ends, instead of the duration, keeps adjacent notes adjacent.
  const notes = melody.notes.map(note => {
    const startMs = scaleTime(note.startMs);
    const durationMs = scaleTime(getNoteEndMs(note)) - startMs;
    return {...note, startMs, durationMs};
  });
  return {...melody, notes, tempoBpm};
}
