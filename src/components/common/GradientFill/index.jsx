import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import styles from './style';

/**
 * Fills its parent with a diagonal gradient, the brand's by default. The parent clips it with
 * `overflow: 'hidden'`.
 * @param {{colors?: [string, string]}} props
 */
export default function GradientFill({colors}) {
  const theme = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = colors ?? theme.colors.gradient;

  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
