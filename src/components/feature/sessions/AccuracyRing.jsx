import ProgressRing from '../../common/ProgressRing';
import Text from '../../common/Text';

const MIN_GOOD_ACCURACY_PCT = 60;

/** A session's accuracy in a ring, or a dash if nothing was scored. */
export default function AccuracyRing({
  session,
  size,
  strokeWidth,
  textVariant,
  isAnimated,
}) {
  const {accuracyPct, scoredFrameCount} = session;
  return (
    <ProgressRing
      fraction={accuracyPct / 100}
      size={size}
      strokeWidth={strokeWidth}
      color={accuracyPct >= MIN_GOOD_ACCURACY_PCT ? 'inTune' : 'accent'}
      isAnimated={isAnimated}>
      <Text variant={textVariant} allowFontScaling={false}>
        {scoredFrameCount > 0 ? `${Math.round(accuracyPct)}%` : '–'}
      </Text>
    </ProgressRing>
  );
}
