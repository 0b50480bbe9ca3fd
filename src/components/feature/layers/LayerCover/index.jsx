import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../../context/ThemeContext';
import GradientRect from '../../../common/GradientFill/GradientRect';

const INSET_RATIO = 0.14;
const NOTE_HEIGHT_RATIO = 0.11;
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

/** Returns one path of rectangles, inset so that a round stroke of `2 * cornerRadius` completes them. */
function buildNotePath(coverMidi, {width, height, cornerRadius}) {
  const minMidi = Math.min(...coverMidi);
  const maxMidi = Math.max(...coverMidi);
  const spanSemitones = Math.max(MIN_SPAN_SEMITONES, maxMidi - minMidi);
  const columnWidth = (width * (1 - 2 * INSET_RATIO)) / coverMidi.length;
  const innerWidth = columnWidth * 0.88 - 2 * cornerRadius;
  const innerHeight = height * NOTE_HEIGHT_RATIO - 2 * cornerRadius;

  return coverMidi
    .map((midi, index) => {
      const pitchRatio = (midi - (minMidi + maxMidi) / 2) / spanSemitones;
      const x =
        width * INSET_RATIO + (index + 0.5) * columnWidth - innerWidth / 2;
      const y = (height - innerHeight) / 2 - pitchRatio * height * 0.48;
      return `M${x} ${y}h${innerWidth}v${innerHeight}h${-innerWidth}z`;
    })
    .join('');
}

/**
 * A layer's first notes on a gradient chosen by its id. It is one Svg with few elements, because
 * lists draw it for every row.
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
  const cornerRadius = height * NOTE_HEIGHT_RATIO * 0.36;

  return (
    <View aria-hidden style={{width, height}}>
      <Svg width={width} height={height}>
        <GradientRect
          colors={coverGradients[hashText(layer.id) % coverGradients.length]}
          rx={radius}
        />
        {height >= MIN_GRID_HEIGHT && (
          <Path
            d={GRID_LINE_RATIOS.map(
              ratio => `M0 ${ratio * height}H${width}`,
            ).join('')}
            stroke={colors.coverNote}
            strokeOpacity={0.2}
          />
        )}
        <Path
          d={buildNotePath(layer.coverMidi, {width, height, cornerRadius})}
          fill={colors.coverNote}
          stroke={colors.coverNote}
          strokeWidth={2 * cornerRadius}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
