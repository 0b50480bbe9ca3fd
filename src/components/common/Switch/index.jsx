import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useStyles} from '../../../hooks/useStyles';
import GradientFill from '../GradientFill';
import Touchable from '../Touchable';
import createStyles, {THUMB_TRAVEL} from './style';

/** @param {{label: string, value: boolean, onChange: (value: boolean) => void}} props */
export default function Switch({label, value, onChange, ...props}) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 140})},
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...props}
      style={styles.target}>
      <View style={styles.track}>
        {value && <GradientFill />}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}
