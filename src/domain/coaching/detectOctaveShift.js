import {TRANSPOSE_RANGE_SEMITONES} from '../../constants/limits';
import {computeSum} from '../math/statistics';
import {
  CENTS_PER_SEMITONE,
  SEMITONES_PER_OCTAVE,
} from '../pitch/pitchConversion';

const MIN_FRAME_COUNT = 80;
const MIN_SHARE = 0.6;
const MAX_RESIDUAL_CENTS = 150;
const CANDIDATE_OCTAVES = [-1, 1, -2, 2, -3, 3];

const countFrames = noteScores =>
  computeSum(noteScores.map(note => note.voicedFrameCount));

/**
 * Detects a singer who is steadily whole octaves away from the melody.
 * @param {import('../scoring/scoreNote').NoteScore[]} noteScores
 * @param {number} transposeSemitones The transposition that they were scored at.
 * @returns {number} The semitones by which to move the melody, or 0 if it should or can not move.
 */
export function detectOctaveShift(noteScores, transposeSemitones) {
  const sungNotes = noteScores.filter(({cents}) => cents !== null);
  const requiredFrameCount = Math.max(
    MIN_FRAME_COUNT,
    MIN_SHARE * countFrames(sungNotes),
  );

  const isSupported = shiftSemitones =>
    countFrames(
      sungNotes.filter(
        ({cents}) =>
          Math.abs(cents - shiftSemitones * CENTS_PER_SEMITONE) <=
          MAX_RESIDUAL_CENTS,
      ),
    ) >= requiredFrameCount;
  const isAllowed = shiftSemitones =>
    transposeSemitones + shiftSemitones >= TRANSPOSE_RANGE_SEMITONES.min &&
    transposeSemitones + shiftSemitones <= TRANSPOSE_RANGE_SEMITONES.max;

  const shifts = CANDIDATE_OCTAVES.map(
    octaves => octaves * SEMITONES_PER_OCTAVE,
  );
  return shifts.filter(isAllowed).find(isSupported) ?? 0;
}
