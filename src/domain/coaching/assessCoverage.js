// One second of singing. A cough or a passing sound can give fewer frames a pitch.
const MIN_SCORED_FRAME_COUNT = 100;
const MIN_SUNG_NOTE_SHARE = 0.5;

/**
 * Tells whether a session holds enough singing for its accuracy to describe the singer.
 * @param {import('../sessions/sessionRecords').Session} session
 * @param {import('../scoring/scoreNote').NoteScore[]} noteScores Empty if they could not be read.
 * @returns {{level: 'silent' | 'sparse' | 'brief' | 'sufficient', sungNoteCount: number}} 'sparse'
 *   means that most of the notes that the session covered were not sung.
 */
export function assessCoverage({scoredFrameCount}, noteScores) {
  const sungNoteCount = noteScores.filter(({cents}) => cents !== null).length;
  if (scoredFrameCount === 0) {
    return {level: 'silent', sungNoteCount};
  }
  if (scoredFrameCount < MIN_SCORED_FRAME_COUNT) {
    return {level: 'brief', sungNoteCount};
  }
  const isSparse = sungNoteCount < MIN_SUNG_NOTE_SHARE * noteScores.length;
  return {level: isSparse ? 'sparse' : 'sufficient', sungNoteCount};
}
