import {isEligibleForBest} from '../sessions/bestScores';

/**
 * Compares a session with the earlier ones of its layer at the same tolerance. Only sessions that
 * can set a best score take part, since a slow or partial one is easier.
 * @param {import('../sessions/sessionRecords').Session} session
 * @param {import('../sessions/sessionRecords').Session[]} sessions Newest first.
 * @returns {{standing: 'first' | 'best' | 'other', changePct: number | null, bestPct: number | null} | null}
 *   In whole percentage points, as they are displayed. Null if `session` cannot be compared.
 */
export function compareWithEarlier(session, sessions) {
  if (!isEligibleForBest(session)) {
    return null;
  }
  const earlierScores = sessions
    .filter(
      other =>
        other.layerId === session.layerId &&
        other.toleranceCents === session.toleranceCents &&
        other.startedAt < session.startedAt &&
        isEligibleForBest(other),
    )
    .map(other => Math.round(other.accuracyPct));
  if (earlierScores.length === 0) {
    return {standing: 'first', changePct: null, bestPct: null};
  }
  const accuracyPct = Math.round(session.accuracyPct);
  const bestPct = Math.max(...earlierScores);
  return {
    standing: accuracyPct > bestPct ? 'best' : 'other',
    changePct: accuracyPct - earlierScores[0],
    bestPct,
  };
}
