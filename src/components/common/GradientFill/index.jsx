import {View} from 'react-native';
import Svg from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import GradientRect from './GradientRect';
import styles from './style';

/**
 * Fills its parent with a diagonal gradient, the brand's by default. The parent clips it with
 * `overflow: 'hidden'`.
 * @param {{colors?: [string, string]}} props
 */
export default function GradientFill({colors}) {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <GradientRect colors={colors ?? theme.colors.gradient} />
      </Svg>
    </View>
  );
}
