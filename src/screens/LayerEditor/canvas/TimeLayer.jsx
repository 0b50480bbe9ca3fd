import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useStyles} from '../../../hooks/useStyles';
import {LAYER_BEATS, PLOT_PADDING} from './canvasGeometry';
import createStyles from './style';

/**
 * Scrolls and zooms its children, which are positioned with `convertBeatsToPercent` and overflow it.
 * A zoom then changes one width on the UI thread, without a render or stretched text.
 */
export default function TimeLayer({camera: {scrollBeat, beatWidth}, children}) {
  const styles = useStyles(createStyles);
  const animatedStyle = useAnimatedStyle(() => {
    // Layout rounds a fractional width, and distant children would multiply the error.
    const width = Math.round(beatWidth.get() * LAYER_BEATS);
    const translateX = PLOT_PADDING - (scrollBeat.get() * width) / LAYER_BEATS;
    return {width, transform: [{translateX}]};
  });
  return (
    <Animated.View style={[styles.timeLayer, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
