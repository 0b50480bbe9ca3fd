/**
 * Returns whether a session can set a best score: at least half of its layer's notes were sung, at
 * full speed or faster.
 * @param {import('./sessionRecords').Session} session
 */
export function isEligibleForBest(session) {
  return (
    session.layerId !== null &&
    session.scoredFrameCount > 0 &&
    session.speedPct >= 100 &&
    2 * session.sungLayerNoteCount >= session.layerNoteCount
  );
}

/**
 * @param {import('./sessionRecords').Session[]} sessions
 * @param {number} toleranceCents Only sessions scored at this tolerance are compared.
 * @returns {Map<string, number>} The best `accuracyPct` by layer id.
 */
export function findBestScores(sessions, toleranceCents) {
  const bestScores = new Map();
  sessions.forEach(session => {
    if (
      session.toleranceCents === toleranceCents &&
      isEligibleForBest(session)
    ) {
      const bestPct = bestScores.get(session.layerId) ?? 0;
      bestScores.set(session.layerId, Math.max(bestPct, session.accuracyPct));
    }
  });
  return bestScores;
}
