import NativeSlider from '@react-native-community/slider';
import {View} from 'react-native';
import {useTheme} from '../../../context/ThemeContext';
import styles from './style';

/**
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {string} props.valueText The value as a screen reader says it.
 * @param {(value: number) => void} props.onChange Called while the thumb moves.
 */
export default function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}) {
  const {colors} = useTheme();
  return (
    <View style={styles.slider}>
      <NativeSlider
        role="slider"
        // Only React Native's own components convert `aria-` props for a phone.
        accessibilityLabel={label}
        accessibilityValue={{text: valueText}}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        // The library treats a `value` of 0 as unset, which is correct only if the range starts there.
        value={value - min}
        minimumValue={0}
        maximumValue={max - min}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        onValueChange={offset => onChange(min + offset)}
        style={styles.slider}
      />
    </View>
  );
}
