import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import {buildCurvePaths} from '../../../domain/pianoRoll/buildCurvePaths';
import {getFrameIndex} from '../../../domain/pitch/createPitchCurve';
import {clamp} from '../../../domain/math/clamp';
import {useObservable} from '../../../hooks/useObservable';
import {useStyles} from '../../../hooks/useStyles';
import {
  getPitchY,
  PIXELS_PER_MS,
  TILE_DURATION_MS,
  TILE_WIDTH,
} from './rollGeometry';
import createStyles from './style';

const STROKE_WIDTH = 2.5;
const PADDING = 4;
// Android allocates a new bitmap whenever an Svg changes size, so its height grows in steps.
const HEIGHT_STEP = 48;
const STROKE_COLORS = {
  unscored: 'mutedText',
  offPitch: 'offPitch',
  inTune: 'inTune',
};

/** One second of the curve. It renders again only while frames are being added to it. */
function CurveTile({tileIndex, source, frameCount, rowHeight}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const startMs = tileIndex * TILE_DURATION_MS;
  const startIndex = getFrameIndex(startMs);
  const endIndex = useObservable(frameCount, count =>
    clamp(count, startIndex, getFrameIndex(startMs + TILE_DURATION_MS)),
  );
  const geometry = buildCurvePaths(
    source,
    {startIndex, endIndex},
    {
      getX: timeMs => (timeMs - startMs) * PIXELS_PER_MS,
      getY: midi => getPitchY(midi, rowHeight),
    },
  );
  if (geometry === null) {
    return null;
  }

  const top = Math.floor((geometry.minY - PADDING) / HEIGHT_STEP) * HEIGHT_STEP;
  const height =
    Math.ceil((geometry.maxY + PADDING - top) / HEIGHT_STEP) * HEIGHT_STEP;
  const width = TILE_WIDTH + 2 * PADDING;

  return (
    <View
      testID="pitch-curve"
      style={[styles.tile, {top, left: tileIndex * TILE_WIDTH - PADDING}]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-PADDING} ${top} ${width} ${height}`}>
        {Object.entries(STROKE_COLORS).map(
          ([kind, color]) =>
            geometry.paths[kind] !== '' && (
              <Path
                key={kind}
                d={geometry.paths[kind]}
                fill="none"
                stroke={colors[color]}
                strokeWidth={STROKE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ),
        )}
      </Svg>
    </View>
  );
}

export default memo(CurveTile);
