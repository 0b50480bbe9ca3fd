import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Text from '../../../components/common/Text';
import {getTimeSliderProps} from '../../../components/feature/playback/getTimeSliderProps';
import {useScrubGesture} from '../../../components/feature/playback/useScrubGesture';
import {formatDuration} from '../../../domain/format/formatText';
import {
  moveLoopEdge,
  snapStart,
  stepByNotes,
} from '../../../domain/practice/snapToNotes';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useObservable} from '../../../hooks/useObservable';
import {useStyles} from '../../../hooks/useStyles';
import createStyles from './style';

const HANDLE_REACH = 22;
const EDGE_LABELS = {startMs: 'Loop start', endMs: 'Loop end'};

/** Returns the loop edge that a touch at `timeMs` takes, or null for the start point. */
function findTouchedEdge(loop, timeMs, reachMs) {
  if (
    loop === null ||
    (timeMs > loop.startMs + reachMs && timeMs < loop.endMs - reachMs)
  ) {
    return null;
  }
  return timeMs < (loop.startMs + loop.endMs) / 2 ? 'startMs' : 'endMs';
}

function TimeLabel({timeMs, testID}) {
  const styles = useStyles(createStyles);
  return (
    <Text
      testID={testID}
      aria-hidden
      variant="caption"
      color="mutedText"
      isTabular
      maxFontSizeMultiplier={1.15}
      style={styles.time}>
      {formatDuration(timeMs)}
    </Text>
  );
}

function CurrentTime({time, timeline}) {
  const seconds = useObservable(time, timeMs =>
    Math.floor(timeline.getLayerPositionMs(timeMs) / 1000),
  );
  return <TimeLabel testID="layer-position" timeMs={seconds * 1000} />;
}

/** The progress indicator and the loop's ends. All three can be dragged, and snap to notes. */
export default function PositionBar({
  durationMs,
  setup,
  timeline,
  time,
  isEnabled,
  onPreview,
  onChange,
}) {
  const styles = useStyles(createStyles);
  const [{width}, handleLayout] = useLayoutSize();
  const {notes, loop, startMs} = setup;
  const draggedEdgeRef = useRef(null);
  const thumbX = useSharedValue(0);
  const pixelsPerMs = width / durationMs;

  useEffect(() => {
    const moveThumb = timeMs =>
      thumbX.set(timeline.getLayerPositionMs(timeMs) * pixelsPerMs);
    moveThumb(time.get());
    return time.subscribe(moveThumb);
  }, [pixelsPerMs, thumbX, time, timeline]);

  function moveEdge(edge, timeMs) {
    const nextLoop = moveLoopEdge(notes, loop, edge, timeMs);
    if (nextLoop[edge] !== loop?.[edge]) {
      onChange({loop: nextLoop, startMs: nextLoop.startMs});
    }
  }

  const gesture = useScrubGesture({
    testId: 'position-bar',
    width,
    isEnabled,
    onStart: fraction => {
      draggedEdgeRef.current = findTouchedEdge(
        loop,
        fraction * durationMs,
        HANDLE_REACH / pixelsPerMs,
      );
      onChange({});
    },
    onMove: fraction =>
      draggedEdgeRef.current
        ? moveEdge(draggedEdgeRef.current, fraction * durationMs)
        : onPreview(fraction * durationMs),
    onEnd: fraction => {
      if (draggedEdgeRef.current === null) {
        const snappedMs = snapStart(notes, fraction * durationMs, loop);
        onPreview(snappedMs);
        onChange({startMs: snappedMs});
      }
    },
  });

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: thumbX.get()}],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{translateX: thumbX.get() - width}],
  }));
  const getSliderProps = (label, edge, timeMs, onMove) =>
    getTimeSliderProps({
      label,
      timeMs,
      durationMs,
      onStep: direction =>
        isEnabled && onMove(stepByNotes(notes, timeMs, edge, direction)),
    });

  return (
    <View style={styles.row}>
      <CurrentTime time={time} timeline={timeline} />
      <GestureDetector gesture={gesture}>
        <View onLayout={handleLayout} style={styles.bar}>
          <View
            {...getSliderProps('Start point', 'startMs', startMs, timeMs =>
              onChange({startMs: timeMs}),
            )}
            style={styles.slider}>
            <View style={styles.track}>
              {loop ? (
                <View
                  style={[
                    styles.fill,
                    {
                      left: loop.startMs * pixelsPerMs,
                      right: width - loop.endMs * pixelsPerMs,
                    },
                  ]}
                />
              ) : (
                <Animated.View style={[styles.fill, fillStyle]} />
              )}
            </View>
          </View>
          {loop &&
            Object.entries(EDGE_LABELS).map(([edge, label]) => (
              <View
                key={edge}
                {...getSliderProps(label, edge, loop[edge], timeMs =>
                  moveEdge(edge, timeMs),
                )}
                style={[styles.handleTarget, {left: loop[edge] * pixelsPerMs}]}>
                <View style={styles.handle} />
              </View>
            ))}
          <Animated.View
            style={[styles.thumb, loop && styles.loopThumb, thumbStyle]}
          />
        </View>
      </GestureDetector>
      <TimeLabel timeMs={durationMs} />
    </View>
  );
}
