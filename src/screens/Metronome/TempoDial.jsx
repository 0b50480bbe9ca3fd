import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Circle, Path} from 'react-native-svg';
import Text from '../../components/common/Text';
import {useTheme} from '../../context/ThemeContext';
import {clamp} from '../../domain/math/clamp';
import {createDialDrag} from '../../domain/metronome/createDialDrag';
import {
  convertBpmToDegrees,
  FACE_RADIUS_RATIO,
} from '../../domain/metronome/dialGeometry';
import {BPM_RANGE} from '../../domain/metronome/metronomeSetup';
import {
  getBeatUnitName,
  getTempoMarking,
} from '../../domain/metronome/metronomeText';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './TempoDial.style';

const TICK_STEP_BPM = 5;
// Radii in the drawing's coordinates, where the dial's radius is 100.
const TICK_INNER_RADIUS = 81;
const TICK_OUTER_RADIUS = 93;
const FACE_RADIUS = 100 * FACE_RADIUS_RATIO;
const ACTION_STEPS_BPM = {increment: 1, decrement: -1};
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

function buildTickPath(fromBpm, toBpm) {
  let path = '';
  for (let bpm = fromBpm; bpm <= toBpm; bpm += TICK_STEP_BPM) {
    const radians = (convertBpmToDegrees(bpm) * Math.PI) / 180;
    const formatPoint = radius =>
      `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
    path += `M${formatPoint(TICK_INNER_RADIUS)}L${formatPoint(TICK_OUTER_RADIUS)}`;
  }
  return path;
}

const ALL_TICKS_PATH = buildTickPath(BPM_RANGE.min, BPM_RANGE.max);

function DialFace({size, lastTickBpm}) {
  const {colors} = useTheme();
  const tick = {strokeWidth: 2.4, strokeLinecap: 'round'};
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={FACE_RADIUS} fill={colors.surface} stroke={colors.border} />
      <Path {...tick} d={ALL_TICKS_PATH} stroke={colors.track} />
      <Path
        {...tick}
        d={buildTickPath(BPM_RANGE.min, lastTickBpm)}
        stroke={colors.accent}
      />
    </Svg>
  );
}

export default function TempoDial({size, bpm, den, onChange}) {
  const styles = useStyles(createStyles);
  const [{startDrag, updateDrag}] = useState(createDialDrag);
  const beatUnitName = getBeatUnitName(den);
  const fontSize = Math.round(size * 0.27);

  function changeTempo(nextBpm) {
    if (nextBpm !== null && nextBpm !== bpm) {
      onChange(clamp(nextBpm, BPM_RANGE.min, BPM_RANGE.max));
    }
  }

  const getDialPoint = ({x, y}) => ({
    x: (2 * x) / size - 1,
    y: (2 * y) / size - 1,
  });
  const drag = Gesture.Pan()
    .withTestId('tempoDial')
    .runOnJS(true)
    .minDistance(0)
    .onStart(event => changeTempo(startDrag(getDialPoint(event))))
    .onUpdate(event => changeTempo(updateDrag(getDialPoint(event))));

  return (
    <View
      testID="tempo-dial"
      style={[styles.dial, {width: size, height: size}]}>
      <GestureDetector gesture={drag}>
        <View aria-hidden collapsable={false} style={styles.fill}>
          <DialFace size={size} lastTickBpm={bpm - (bpm % TICK_STEP_BPM)} />
          <View
            style={[
              styles.knobArm,
              {transform: [{rotate: `${convertBpmToDegrees(bpm)}deg`}]},
            ]}>
            <View style={styles.knob} />
          </View>
        </View>
      </GestureDetector>
      <View
        accessible
        role="slider"
        aria-label="Tempo"
        aria-valuemin={BPM_RANGE.min}
        aria-valuemax={BPM_RANGE.max}
        aria-valuenow={bpm}
        aria-valuetext={`${bpm} ${beatUnitName} a minute`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          changeTempo(bpm + ACTION_STEPS_BPM[nativeEvent.actionName])
        }
        style={styles.readout}>
        <Text
          variant="title"
          isTabular
          allowFontScaling={false}
          style={{fontSize, lineHeight: fontSize * 1.1}}>
          {bpm}
        </Text>
        <Text variant="label" color="mutedText" maxFontSizeMultiplier={1}>
          BPM · {getTempoMarking(bpm)}
        </Text>
        <Text variant="axis" color="mutedText" maxFontSizeMultiplier={1}>
          {beatUnitName}
        </Text>
      </View>
    </View>
  );
}
