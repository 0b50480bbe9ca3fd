import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useStyles} from '../../../hooks/useStyles';
import CurveTile from './CurveTile';
import NoteBars from './NoteBars';
import {getPitchY, TILE_DURATION_MS, TILE_WIDTH} from './rollGeometry';
import createStyles from './style';
import TimeTiles from './TimeTiles';

const listIndices = (firstIndex, endIndex) =>
  Array.from(
    {length: Math.max(0, endIndex - firstIndex)},
    (_, index) => firstIndex + index,
  );

/** Positions its children by pitch, and scrolls them when the shared value `centerMidi` moves. */
export function PitchLayer({centerMidi, rowHeight, height, children}) {
  const styles = useStyles(createStyles);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: height / 2 - getPitchY(centerMidi.get(), rowHeight)},
    ],
  }));
  return (
    <Animated.View style={[styles.layer, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

export function GridLayer(timeAxis) {
  const styles = useStyles(createStyles);
  const renderLines = (firstIndex, endIndex) =>
    listIndices(firstIndex, endIndex).map(index => (
      <View key={index} style={[styles.gridLine, {left: index * TILE_WIDTH}]} />
    ));
  return <TimeTiles {...timeAxis} renderTiles={renderLines} />;
}

export function NoteLayer({timeline, time, rowHeight, ...timeAxis}) {
  const renderNotes = (firstIndex, endIndex) => (
    <NoteBars
      notes={timeline.getNotes(
        firstIndex * TILE_DURATION_MS,
        endIndex * TILE_DURATION_MS,
      )}
      rowHeight={rowHeight}
      time={time}
    />
  );
  return <TimeTiles {...timeAxis} renderTiles={renderNotes} />;
}

export function CurveLayer({source, frameCount, rowHeight, ...timeAxis}) {
  const renderCurve = (firstIndex, endIndex) =>
    listIndices(Math.max(0, firstIndex), endIndex).map(index => (
      <CurveTile
        key={index}
        tileIndex={index}
        source={source}
        frameCount={frameCount}
        rowHeight={rowHeight}
      />
    ));
  return <TimeTiles {...timeAxis} renderTiles={renderCurve} />;
}
