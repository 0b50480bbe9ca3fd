import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import IconButton from '../../../components/common/IconButton';
import {useTheme} from '../../../context/ThemeContext';
import {buildOverviewPath} from '../../../domain/editor/buildOverviewPath';
import {findNoteIndexFrom} from '../../../domain/layers/noteQueries';
import {clamp} from '../../../domain/math/clamp';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useStyles} from '../../../hooks/useStyles';
import {scrollToBeat, zoomCamera} from './cameraMotion';
import {OVERVIEW_HEIGHT, PLOT_LEFT} from './canvasGeometry';
import createStyles from './style';

const MIN_THUMB_WIDTH = 14;
const ZOOM_STEP = 2;

/** The whole melody with the visible part framed. Touching it scrolls; the buttons zoom. */
export default function OverviewStrip({melody, viewport, onScrollStart}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const [{width}, handleLayout] = useLayoutSize();
  const {camera, revealPitch} = viewport;
  const {notes, selectedIndex} = melody;
  const path = buildOverviewPath(notes, {
    durationMs: camera.scrollableBeats * camera.beatMs,
    width,
    height: OVERVIEW_HEIGHT,
  });

  function revealPitchAt(beat) {
    const index = findNoteIndexFrom(notes, beat * camera.beatMs);
    const note = notes[Math.min(index, notes.length - 1)];
    if (note) {
      revealPitch(note.midi);
    }
  }

  /** Zooms around the selected note if it is in view, else around the left edge. */
  function zoomBy(factor) {
    const beat = (notes[selectedIndex]?.startMs ?? 0) / camera.beatMs;
    const offset = (beat - camera.scrollBeat.get()) * camera.beatWidth.get();
    const isInView = offset >= 0 && offset <= camera.plotWidth;
    const focalX = PLOT_LEFT + (isInView ? offset : 0);
    scheduleOnUI(zoomCamera, camera, factor, focalX);
  }

  const centerOnTouch = ({x}) => {
    'worklet';
    const beat = (x / width) * camera.scrollableBeats;
    scrollToBeat(camera, beat - camera.plotWidth / camera.beatWidth.get() / 2);
  };
  const pan = Gesture.Pan()
    .withTestId('overview-pan')
    .minDistance(0)
    .onBegin(event => {
      'worklet';
      scheduleOnRN(onScrollStart);
      centerOnTouch(event);
    })
    .onUpdate(centerOnTouch)
    .onFinalize(({x}) => {
      'worklet';
      scheduleOnRN(revealPitchAt, (x / width) * camera.scrollableBeats);
    });

  const thumbStyle = useAnimatedStyle(() => {
    const scale = width / camera.scrollableBeats;
    const visibleBeats = camera.plotWidth / camera.beatWidth.get();
    const thumbWidth = clamp(visibleBeats * scale, MIN_THUMB_WIDTH, width);
    const translateX = clamp(
      camera.scrollBeat.get() * scale,
      0,
      width - thumbWidth,
    );
    return {width: thumbWidth, transform: [{translateX}]};
  });

  return (
    <View style={styles.overview}>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        variant="plain"
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <GestureDetector gesture={pan}>
        <View
          testID="overview-strip"
          collapsable={false}
          onLayout={handleLayout}
          style={styles.strip}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
          <View aria-hidden style={styles.content}>
            <Svg width={width} height={OVERVIEW_HEIGHT}>
              <Path d={path} stroke={colors.mutedText} strokeWidth={2.5} />
            </Svg>
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        variant="plain"
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </View>
  );
}
