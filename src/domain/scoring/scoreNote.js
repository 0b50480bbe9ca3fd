import {getNoteEndMs} from '../layers/layerRules';
import {getFrameIndex} from '../pitch/createPitchCurve';
import {CENTS_PER_SEMITONE, computeCents} from '../pitch/pitchConversion';
import {FRAME_INTERVAL_MS} from '../pitch/pitchFrame';
import {measureVibrato} from './measureVibrato';

export const MAX_ONSET_MS = 500;

// Fewer voiced frames are the edge of a neighbouring note, not an attempt at this one.
const MIN_SUNG_FRAME_COUNT = 3;
const MIN_SUNG_FRACTION = 0.15;
const SUFFICIENT_FRAME_COUNT = 20;
const MIN_DRIFT_FRAME_COUNT = 80;

/**
 * @typedef {object} NoteScoreFields
 * @property {number} voicedFrameCount
 * @property {number} inTuneFrameCount
 * @property {number | null} cents Deviation of the centre pitch. Null if the note was not sung.
 * @property {boolean} isHit
 * @property {number | null} onsetMs Null for a miss.
 * @property {number | null} driftCents The last third's centre minus the first's, for long notes.
 * @property {import('./measureVibrato').Vibrato | null} vibrato
 *
 * @typedef {import('../sessions/createTimeline').TargetNote & NoteScoreFields} NoteScore
 */

/** The interquartile mean: it ignores the attack like a median, and is steadier under vibrato. */
export function computeCenterPitch(midiValues) {
  const sorted = Float64Array.from(midiValues).sort();
  const start = Math.floor(midiValues.length / 4);
  const end = midiValues.length - start;
  let sum = 0;
  for (let index = start; index < end; index++) {
    sum += sorted[index];
  }
  return sum / (end - start);
}

function measureDrift(voicedMidi) {
  if (voicedMidi.length < MIN_DRIFT_FRAME_COUNT) {
    return null;
  }
  const thirdCount = Math.floor(voicedMidi.length / 3);
  return computeCents(
    computeCenterPitch(voicedMidi.slice(-thirdCount)),
    computeCenterPitch(voicedMidi.slice(0, thirdCount)),
  );
}

/**
 * @param {import('../sessions/createTimeline').TargetNote} note
 * @param {import('../pitch/createPitchCurve').PitchCurve} curve
 * @returns {NoteScore}
 */
export function scoreNote(note, curve, toleranceCents) {
  const startIndex = getFrameIndex(note.startMs);
  const midiValues = curve.slice(startIndex, getFrameIndex(getNoteEndMs(note)));
  const frameCount = midiValues.length;
  const minMidi = note.midi - toleranceCents / CENTS_PER_SEMITONE;
  const maxMidi = note.midi + toleranceCents / CENTS_PER_SEMITONE;
  const voicedMidi = [];
  let inTuneFrameCount = 0;
  let onsetMs = Infinity;

  for (let index = 0; index < frameCount; index++) {
    const midi = midiValues[index];
    if (midi > 0) {
      voicedMidi.push(midi);
    }
    if (midi >= minMidi && midi <= maxMidi) {
      inTuneFrameCount += 1;
      if (inTuneFrameCount === 1) {
        onsetMs = (startIndex + index) * FRAME_INTERVAL_MS - note.startMs;
      }
    }
  }

  const isSung =
    voicedMidi.length >=
    Math.max(
      MIN_SUNG_FRAME_COUNT,
      Math.min(SUFFICIENT_FRAME_COUNT, MIN_SUNG_FRACTION * frameCount),
    );
  const cents = isSung
    ? computeCents(computeCenterPitch(voicedMidi), note.midi)
    : null;
  return {
    ...note,
    voicedFrameCount: voicedMidi.length,
    inTuneFrameCount,
    cents,
    isHit: isSung && Math.abs(cents) <= toleranceCents,
    onsetMs: onsetMs <= MAX_ONSET_MS ? onsetMs : null,
    driftCents: measureDrift(voicedMidi),
    vibrato: measureVibrato(midiValues),
  };
}
