import {useWindowDimensions, View} from 'react-native';
import Icon from '../../components/common/Icon';
import ProgressRing from '../../components/common/ProgressRing';
import Text from '../../components/common/Text';
import {
  COUNT_IN_CLICK_COUNT,
  MEASURED_CLICK_COUNT,
} from '../../domain/latency/calibrationClicks';
import {clamp} from '../../domain/math/clamp';
import {useStyles} from '../../hooks/useStyles';
import {describeCalibration} from './describeCalibration';
import createStyles from './LatencyCalibration.style';

const RING_SIZE = {min: 104, max: 200};
// The height of everything else on the screen.
const RESERVED_HEIGHT = 560;

/** The clap test's instructions, progress and result. */
export default function ClapTest({isRunning, progress, result}) {
  const styles = useStyles(createStyles);
  const {height} = useWindowDimensions();
  const ringSize = clamp(
    height - RESERVED_HEIGHT,
    RING_SIZE.min,
    RING_SIZE.max,
  );
  const fontSize = Math.round(0.4 * ringSize);
  const {playedClickCount, clapFlags} = progress;
  const measuredCount = Math.max(0, playedClickCount - COUNT_IN_CLICK_COUNT);
  const clapCount = clapFlags.filter(Boolean).length;
  const {icon, figure, color, title, message} = describeCalibration({
    isRunning,
    playedClickCount,
    result,
  });

  return (
    <View style={styles.test}>
      <ProgressRing
        size={ringSize}
        strokeWidth={8}
        color={color}
        fraction={measuredCount / MEASURED_CLICK_COUNT}>
        {icon ? (
          <Icon name={icon} size={fontSize} color={color} />
        ) : (
          <Text
            variant="title"
            color={color}
            isTabular
            allowFontScaling={false}
            style={{fontSize, lineHeight: 1.2 * fontSize}}>
            {figure}
          </Text>
        )}
      </ProgressRing>
      <View
        accessible
        role="img"
        aria-label={`${clapCount} of ${MEASURED_CLICK_COUNT} claps heard`}
        style={styles.claps}>
        {clapFlags.map((isHeard, index) => (
          <View key={index} style={[styles.clap, isHeard && styles.heardClap]}>
            {isHeard && <Icon name="check" size={16} color="background" />}
          </View>
        ))}
      </View>
      {/* Speech during a run would reach the microphone. */}
      <View aria-live={isRunning ? 'off' : 'polite'} style={styles.text}>
        <Text role="heading" variant="figure" isCentered>
          {title}
        </Text>
        <Text color="mutedText" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}
