import Notice from '../../../common/Notice';

const MESSAGES = {
  interruption: 'Listening paused for a call or another app.',
  routeChange: 'Listening paused because your headphones or speaker changed.',
  failure: 'The microphone is not responding. Another app may be using it.',
};

/**
 * Explains why `useAudio` stopped listening and offers to resume. Shows nothing while it listens.
 * @param {{audio: ReturnType<import('../../../../hooks/useAudio').useAudio>}} props
 */
export default function CaptureStoppedNotice({
  audio: {stopReason, restart},
  style,
}) {
  if (stopReason === null) {
    return null;
  }
  return (
    <Notice
      icon="microphone-off"
      message={MESSAGES[stopReason]}
      actionLabel={stopReason === 'failure' ? 'Try again' : 'Resume'}
      onAction={restart}
      style={style}
    />
  );
}
