import {SPEED_RANGE_PCT} from '../../constants/limits';
import {splitPhrases} from '../layers/splitPhrases';
import {findFirstIndex} from '../math/findFirstIndex';

const MIN_PHRASE_FRAME_COUNT = 50;
const MAX_WEAK_ACCURACY = 0.85;
const SLOWDOWN_PCT = 25;

/**
 * Finds the phrase to practise, as a Practice setup that loops it more slowly.
 * @param {import('../sessions/sessionSnapshot').SessionSnapshot} snapshot
 * @param {import('../scoring/scoreNote').NoteScore[]} noteScores
 * @returns {{startMs: number, loop: {startMs: number, endMs: number}, speedPct: number} | null}
 *   Null unless at least two phrases were sung and one of them is weak.
 */
export function findLowestAccuracyPhrase(snapshot, noteScores) {
  const phrases = splitPhrases(snapshot.notes).map(phrase => ({
    ...phrase,
    voicedFrameCount: 0,
    inTuneFrameCount: 0,
  }));
  for (const note of noteScores) {
    const phrase =
      phrases[
        findFirstIndex(phrases, ({endIndex}) => endIndex > note.noteIndex)
      ];
    phrase.voicedFrameCount += note.voicedFrameCount;
    phrase.inTuneFrameCount += note.inTuneFrameCount;
  }

  const getAccuracy = phrase =>
    phrase.inTuneFrameCount / phrase.voicedFrameCount;
  const sungPhrases = phrases
    .filter(phrase => phrase.voicedFrameCount >= MIN_PHRASE_FRAME_COUNT)
    .sort((left, right) => getAccuracy(left) - getAccuracy(right));
  if (
    sungPhrases.length < 2 ||
    getAccuracy(sungPhrases[0]) > MAX_WEAK_ACCURACY
  ) {
    return null;
  }
  const {startMs, endMs} = sungPhrases[0];
  const speedPct = Math.max(
    SPEED_RANGE_PCT.min,
    Math.min(100, snapshot.speedPct) - SLOWDOWN_PCT,
  );
  return {startMs, loop: {startMs, endMs}, speedPct};
}
