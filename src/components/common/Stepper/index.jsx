import {View} from 'react-native';
import {clamp} from '../../../domain/math/clamp';
import IconButton from '../IconButton';
import Text from '../Text';
import styles from './style';

/**
 * Minus and plus buttons, named "Decrease <label>" and "Increase <label>", around a value.
 * @param {{label: string, value: number, min: number, max: number, step?: number, valueText?: string}} props
 */
export default function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText = String(value),
  onChange,
}) {
  return (
    <View aria-live="polite" style={styles.row}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(clamp(value - step, min, max))}
      />
      <Text variant="strong" isCentered isTabular style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(clamp(value + step, min, max))}
      />
    </View>
  );
}
