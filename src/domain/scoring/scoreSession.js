import {computeMean, computeSum} from '../math/statistics';
import {CENTS_PER_SEMITONE} from '../pitch/pitchConversion';
import {FRAME_INTERVAL_MS} from '../pitch/pitchFrame';
import {createSessionTimeline} from '../sessions/sessionSnapshot';
import {runToCompletion} from '../tasks/runToCompletion';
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

function summarizeMelody(startedNotes, endMs) {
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

function summarizeFreeMode(noteScores, curve, toleranceCents) {
  const toleranceSemitones = toleranceCents / CENTS_PER_SEMITONE;
  let scoredFrameCount = 0;
  let inTuneFrameCount = 0;
  for (let index = 0; index < curve.length; index++) {
    const midi = curve[index];
    if (midi > 0) {
      scoredFrameCount += 1;
      if (Math.abs(midi - Math.round(midi)) <= toleranceSemitones) {
        inTuneFrameCount += 1;
      }
    }
  }
  return {
    noteScores,
    scoredFrameCount,
    inTuneFrameCount,
    meanOnsetMs: null,
    missedOnsetCount: 0,
  };
}

/**
 * Scores a session note by note, so that the caller can pause in between.
 * @param {import('../sessions/sessionSnapshot').SessionSnapshot} snapshot
 * @param {import('../pitch/createPitchCurve').PitchCurve} curve Already shifted by the latency.
 * @returns {Generator<number, SessionScore>} Yields its progress from 0 to 1.
 */
export function* createScoringTask(snapshot, curve) {
  const {toleranceCents} = snapshot;
  const timeline = createSessionTimeline(snapshot);
  const endMs = curve.length * FRAME_INTERVAL_MS;
  const notes = timeline?.getNotes(0, endMs) ?? findSustainedNotes(curve);
  const scoredNotes = [];
  for (const note of notes) {
    scoredNotes.push(scoreNote(note, curve, toleranceCents));
    yield note.startMs / endMs;
  }

  const {inTuneFrameCount, ...score} = timeline
    ? summarizeMelody(scoredNotes, endMs)
    : summarizeFreeMode(scoredNotes, curve, toleranceCents);
  return {
    ...score,
    accuracyPct: (100 * inTuneFrameCount) / Math.max(1, score.scoredFrameCount),
    hitNoteCount: score.noteScores.filter(note => note.isHit).length,
    vibrato: combineVibratos(
      score.noteScores.map(note => note.vibrato).filter(Boolean),
    ),
  };
}

/** @returns {SessionScore} The result of `createScoringTask`, run without a pause. */
export function scoreSession(snapshot, curve) {
  return runToCompletion(createScoringTask(snapshot, curve));
}
