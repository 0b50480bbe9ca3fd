import {createPitchCurve} from '../../domain/pitch/createPitchCurve';
import {scoreSession} from '../../domain/scoring/scoreSession';
import {readFrames} from './sessionFiles';

/**
 * Scores a session's stored frames against `snapshot`.
 * @param {import('../serviceTypes').Files} files
 * @param {import('../../domain/sessions/sessionSnapshot').SessionSnapshot} snapshot
 * @param {number} durationMs Later frames are ignored: a full disk can store frames without their audio.
 */
export async function analyzeSession(files, snapshot, durationMs) {
  const frames = await readFrames(files, snapshot.id);
  const curve = createPitchCurve(
    frames.filter(({tMs}) => tMs < durationMs),
    snapshot,
  );
  return {snapshot, curve, score: scoreSession(snapshot, curve)};
}
