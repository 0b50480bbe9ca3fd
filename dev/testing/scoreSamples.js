import {createPitchCurve} from '../../src/domain/pitch/createPitchCurve';
import {createPitchTracker} from '../../src/domain/pitch/createPitchTracker';
import {scoreSession} from '../../src/domain/scoring/scoreSession';

/** Scores audio through the real tracker. */
export function scoreSamples(snapshot, samples) {
  const frames = createPitchTracker({mode: 'voice'}).processSamples(samples);
  return scoreSession(snapshot, createPitchCurve(frames, snapshot));
}
