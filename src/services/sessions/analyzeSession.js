import {appendFrames} from '../../domain/pitch/createPitchCurve';
import {
  createScoringTask,
  scoreSession,
} from '../../domain/scoring/scoreSession';
import {runInTimeSlices} from '../async/runInTimeSlices';
import {readFrameBlocks} from './sessionFiles';

// Time slices need timers, which Android stops in the background, so a short session uses none.
const MAX_UNSLICED_DURATION_MS = 120_000;

function scoreInTimeSlices(snapshot, curve) {
  return runInTimeSlices(createScoringTask(snapshot, curve), {
    signal: new AbortController().signal,
    onProgress() {},
  });
}

/**
 * Scores a session's stored frames against `snapshot`, without blocking the thread for long.
 * @param {import('../serviceTypes').Files} files
 * @param {import('../../domain/sessions/sessionSnapshot').SessionSnapshot} snapshot
 * @param {number} durationMs Later frames are ignored: a full disk can store frames without their audio.
 */
export async function analyzeSession(files, snapshot, durationMs) {
  const curve = [];
  await readFrameBlocks(files, snapshot.id, frames =>
    appendFrames(
      curve,
      frames.filter(({tMs}) => tMs < durationMs),
      snapshot,
    ),
  );
  const score =
    durationMs > MAX_UNSLICED_DURATION_MS
      ? await scoreInTimeSlices(snapshot, curve)
      : scoreSession(snapshot, curve);
  return {snapshot, curve, score};
}
