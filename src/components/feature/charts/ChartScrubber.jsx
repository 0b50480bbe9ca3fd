import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp} from '../../../domain/math/clamp';
import {useStyles} from '../../../hooks/useStyles';
import createStyles from './style';

// A vertical drag is left to the surrounding scroll view.
const ACTIVE_OFFSET_X = [-6, 6];
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Covers a plot and selects the column under a tap or a horizontal drag. */
export default function ChartScrubber({
  label,
  plot,
  valueCount,
  index,
  valueText,
  onChange,
}) {
  const styles = useStyles(createStyles);
  const selectColumn = ({x}) => onChange(plot.getIndex(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(ACTIVE_OFFSET_X)
      .onUpdate(selectColumn),
    Gesture.Tap().runOnJS(true).onStart(selectColumn),
  );

  function handleAccessibilityAction({nativeEvent: {actionName}}) {
    const step = actionName === 'increment' ? 1 : -1;
    onChange(clamp(index + step, 0, valueCount - 1));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={valueCount - 1}
        aria-valuenow={index}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.layer}
      />
    </GestureDetector>
  );
}
