import {computeMean, computeSum} from '../math/statistics';
import {computeCents} from '../pitch/pitchConversion';
import {FRAME_INTERVAL_MS} from '../pitch/pitchFrame';
import {createSessionTimeline} from '../sessions/sessionSnapshot';
import {findSustainedNotes} from './findSustainedNotes';
import {combineVibratos} from './measureVibrato';
import {MAX_ONSET_MS, scoreNote} from './scoreNote';

/**
 * @typedef {object} SessionScore
 * @property {number} accuracyPct 0 if `scoredFrameCount` is 0.
 * @property {number} scoredFrameCount Voiced frames inside reference notes, or all of them in free mode.
 * @property {import('./scoreNote').NoteScore[]} noteScores The notes that the session covered.
 * @property {number} hitNoteCount
 * @property {import('./measureVibrato').Vibrato | null} vibrato
 * @property {number | null} meanOnsetMs Over the hits. Null in free mode or without a hit.
 * @property {number} missedOnsetCount
 */

/** A note that Stop cut off counts only if the singer had time to reach it. */
function isCovered(note, endMs) {
  return endMs - note.startMs >= Math.min(note.durationMs / 2, MAX_ONSET_MS);
}

function scoreAgainstMelody(timeline, curve, toleranceCents) {
  const endMs = curve.length * FRAME_INTERVAL_MS;
  const startedNotes = timeline
    .getNotes(0, endMs)
    .map(note => scoreNote(note, curve, toleranceCents));
  const noteScores = startedNotes.filter(note => isCovered(note, endMs));
  const onsetsMs = noteScores
    .map(({onsetMs}) => onsetMs)
    .filter(onsetMs => onsetMs !== null);
  return {
    noteScores,
    scoredFrameCount: computeSum(
      startedNotes.map(note => note.voicedFrameCount),
    ),
    inTuneFrameCount: computeSum(
      startedNotes.map(note => note.inTuneFrameCount),
    ),
    meanOnsetMs: computeMean(onsetsMs),
    missedOnsetCount: noteScores.length - onsetsMs.length,
  };
}

function scoreFreeMode(curve, toleranceCents) {
  const voicedMidi = curve.filter(midi => midi > 0);
  const isInTune = midi =>
    Math.abs(computeCents(midi, Math.round(midi))) <= toleranceCents;
  return {
    noteScores: findSustainedNotes(curve).map(note =>
      scoreNote(note, curve, toleranceCents),
    ),
    scoredFrameCount: voicedMidi.length,
    inTuneFrameCount: voicedMidi.filter(isInTune).length,
    meanOnsetMs: null,
    missedOnsetCount: 0,
  };
}

/**
 * @param {import('../sessions/sessionSnapshot').SessionSnapshot} snapshot
 * @param {import('../pitch/createPitchCurve').PitchCurve} curve Already shifted by the latency.
 * @returns {SessionScore}
 */
export function scoreSession(snapshot, curve) {
  const timeline = createSessionTimeline(snapshot);
  const {inTuneFrameCount, ...score} = timeline
    ? scoreAgainstMelody(timeline, curve, snapshot.toleranceCents)
    : scoreFreeMode(curve, snapshot.toleranceCents);
  return {
    ...score,
    accuracyPct: (100 * inTuneFrameCount) / Math.max(1, score.scoredFrameCount),
    hitNoteCount: score.noteScores.filter(note => note.isHit).length,
    vibrato: combineVibratos(
      score.noteScores.map(note => note.vibrato).filter(Boolean),
    ),
  };
}
