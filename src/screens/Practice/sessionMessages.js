import {
  BYTES_PER_MB,
  MAX_SESSION_DURATION_MS,
  MIN_FREE_SPACE_BYTES,
  MIN_SESSION_DURATION_MS,
} from '../../constants/limits';

const CAUSES = {
  interruption: 'A call or another app stopped the recording.',
  routeChange: 'Recording stopped because your headphones or speaker changed.',
  failure: 'The microphone stopped responding.',
  writeFailure: 'Recording stopped because this phone is out of space.',
  durationLimit: `A take can be up to ${MAX_SESSION_DURATION_MS / 60_000} minutes long.`,
  background: 'Recording stopped when you left Pitchline.',
};

export const LOW_SPACE_MESSAGE = `Recording needs ${MIN_FREE_SPACE_BYTES / BYTES_PER_MB} MB of free space. Delete some takes in History, or free up space on this phone.`;

export const SAVE_FAILED_MESSAGE =
  'This take could not be scored just now. It is still on this phone, and Pitchline will try again the next time it opens.';

/**
 * Explains how a recording ended. Returns null for an ordinary Stop, whose result speaks for itself.
 * @param {string} reason 'user', a recorder's stop request, or the reason why the audio stopped.
 * @param {boolean} isSaved
 */
export function describeSessionEnd(reason, isSaved) {
  if (isSaved && reason === 'user') {
    return null;
  }
  const outcome = isSaved
    ? 'Your take is saved in History.'
    : `Takes shorter than ${MIN_SESSION_DURATION_MS / 1000} seconds are not saved.`;
  return CAUSES[reason] ? `${CAUSES[reason]} ${outcome}` : outcome;
}

export function describeRecovery(recoveredCount) {
  return recoveredCount === 1
    ? 'A take that was cut off has been recovered. It is in History.'
    : `${recoveredCount} takes have been recovered. They are in History.`;
}
