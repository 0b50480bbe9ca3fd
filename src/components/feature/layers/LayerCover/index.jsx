import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../../../../context/ThemeContext';
import GradientFill from '../../../common/GradientFill';
import styles from './style';

const INSET_RATIO = 0.14;
// A narrow melody is not stretched over the whole cover.
const MIN_SPAN_SEMITONES = 5;

// Grid lines would clutter a thumbnail.
const MIN_GRID_HEIGHT = 80;
const GRID_LINE_RATIOS = [0.26, 0.38, 0.5, 0.62, 0.74];

function hashText(text) {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % 65_521,
    0,
  );
}

/**
 * A layer's first notes on a gradient chosen by its id.
 * @param {{layer: {id: string, coverMidi: number[]}, width: number, height?: number, radius?: number}} props
 */
export default function LayerCover({
  layer,
  width,
  height = width,
  radius = 10,
}) {
  const {colors} = useTheme();
  const {coverGradients} = colors;
  const minMidi = Math.min(...layer.coverMidi);
  const maxMidi = Math.max(...layer.coverMidi);
  const spanSemitones = Math.max(MIN_SPAN_SEMITONES, maxMidi - minMidi);
  const columnWidth = (width * (1 - 2 * INSET_RATIO)) / layer.coverMidi.length;
  const noteHeight = height * 0.11;
  const getNoteY = midi =>
    (height - noteHeight) / 2 -
    ((midi - (minMidi + maxMidi) / 2) / spanSemitones) * height * 0.48;

  return (
    <View
      aria-hidden
      style={[styles.cover, {width, height, borderRadius: radius}]}>
      <GradientFill
        colors={coverGradients[hashText(layer.id) % coverGradients.length]}
      />
      <View>
        <Svg width={width} height={height}>
          {height >= MIN_GRID_HEIGHT && (
            <Path
              d={GRID_LINE_RATIOS.map(
                ratio => `M0 ${ratio * height}H${width}`,
              ).join('')}
              stroke={colors.coverNote}
              opacity={0.2}
            />
          )}
          {layer.coverMidi.map((midi, index) => (
            <Rect
              key={index}
              x={width * INSET_RATIO + (index + 0.06) * columnWidth}
              y={getNoteY(midi)}
              width={columnWidth * 0.88}
              height={noteHeight}
              rx={noteHeight * 0.36}
              fill={colors.coverNote}
              opacity={0.95}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
