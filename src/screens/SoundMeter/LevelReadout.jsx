import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '../../components/common/Chip';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import {describeLevel} from '../../domain/meter/soundLevel';
import {useObservable} from '../../hooks/useObservable';
import {selectSettings} from '../../stores/slices/settings';
import styles from './SoundMeter.style';
import {useLiveLevel} from './useLiveLevel';

const MIN_REGULAR_WINDOW_HEIGHT = 720;
// The in-tune colour would suggest that a loud level is harmless.
const MIN_LOUD_LEVEL_DB = 80;

function LevelFigure({levels}) {
  const levelDb = useLiveLevel(levels, 'power');
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <View
      accessible
      role="group"
      aria-label={`Sound level, ${levelDb === null ? 'not listening' : `${levelDb} dB`}`}
      style={styles.figureRow}>
      <Text
        variant="title"
        color={levelDb === null ? 'mutedText' : 'text'}
        isTabular
        maxFontSizeMultiplier={1}
        style={isCompact ? styles.compactFigure : styles.figure}>
        {levelDb ?? '– –'}
      </Text>
      <Text variant="figure" color="mutedText">
        dB
      </Text>
    </View>
  );
}

function getStatus({isClipped, isMeterCalibrated, recentDb}) {
  if (isClipped) {
    return {text: 'Too loud to measure', color: 'offPitch'};
  }
  if (!isMeterCalibrated) {
    return {text: 'Not calibrated', color: 'mutedText'};
  }
  if (recentDb === null) {
    return {text: 'Not listening', color: 'mutedText'};
  }
  const color = recentDb < MIN_LOUD_LEVEL_DB ? 'inTune' : 'accent';
  return {text: describeLevel(recentDb), color};
}

function LevelStatus({levels}) {
  const {isMeterCalibrated} = useSelector(selectSettings);
  const isClipped = useObservable(levels, value => value.isClipped);
  const recentDb = useLiveLevel(levels, 'recentPower');
  const {text, color} = getStatus({isClipped, isMeterCalibrated, recentDb});
  return (
    <Text variant="strong" color={color} style={styles.status}>
      {text}
    </Text>
  );
}

/** The live level, what it means, and the way to calibrate it. */
export default function LevelReadout({levels, onCalibrate}) {
  const {isMeterCalibrated} = useSelector(selectSettings);
  return (
    <View style={styles.readout}>
      <LevelFigure levels={levels} />
      <View style={styles.statusRow}>
        <LevelStatus levels={levels} />
        {isMeterCalibrated ? (
          <IconButton
            icon="tune-variant"
            label="Calibrate"
            variant="plain"
            onPress={onCalibrate}
            style={styles.recalibrateButton}
          />
        ) : (
          <Chip
            icon="tune-variant"
            label="Calibrate"
            isActive
            onPress={onCalibrate}
          />
        )}
      </View>
    </View>
  );
}
