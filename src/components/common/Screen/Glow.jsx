import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import {useStyles} from '../../../hooks/useStyles';
import createStyles from './style';

export default function Glow() {
  const {colors, glowOpacity} = useTheme();
  const styles = useStyles(createStyles);
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="0.9" cy="0" fx="0.9" fy="0" r="1">
            <Stop
              offset="0"
              stopColor={colors.glow}
              stopOpacity={glowOpacity}
            />
            <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
