import {useDispatch} from 'react-redux';
import Notice from '../../components/common/Notice';
import {showToast} from '../../components/common/Toast/showToast';
import {FRAME_INTERVAL_MS} from '../../domain/pitch/pitchFrame';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {applyOctaveShift} from '../../stores/slices/sessions/thunks';

// Covers the latency shift and the tracker's look-ahead.
const MAX_SHORTFALL_MS = 1000;

function describeFileDamage(session, {analysis, audio}) {
  const isIncomplete = durationMs =>
    durationMs < session.durationMs - MAX_SHORTFALL_MS;
  if (audio === null) {
    return 'The recording of this take is missing, so it cannot be played. Your score is kept.';
  }
  if (analysis === null) {
    return 'The pitch curve of this take could not be read. Your score and recording are kept.';
  }
  if (
    isIncomplete(audio.durationMs) ||
    isIncomplete(analysis.curve.length * FRAME_INTERVAL_MS)
  ) {
    return 'The end of this take is missing from its files. Your score covers the whole take.';
  }
  return null;
}

/** The offer to move the melody by octaves, and the explanation of damaged files. */
export default function ResultNotices({session, details}) {
  const dispatch = useDispatch();
  const damageMessage = describeFileDamage(session, details);
  const [rescore] = useExclusiveAction(() =>
    dispatch(applyOctaveShift(session.id)).then(
      () =>
        showToast(
          'The melody now sits in your octave, for your next take too.',
          'success',
        ),
      () =>
        showToast(
          'This take could not be scored again. Its score is unchanged.',
          'error',
        ),
    ),
  );

  return (
    <>
      {session.octaveShiftSemitones !== 0 && details.analysis && (
        <Notice
          icon="swap-vertical"
          message="Move the melody to your octave and score this take again."
          actionLabel="Move melody"
          onAction={rescore}
        />
      )}
      {damageMessage && (
        <Notice icon="alert-circle-outline" message={damageMessage} />
      )}
    </>
  );
}
