import {View} from 'react-native';
import Svg, {Circle, Rect, Text as SvgText} from 'react-native-svg';
import Card from '../../components/common/Card';
import {TYPOGRAPHY} from '../../constants/theme';
import {useTheme} from '../../context/ThemeContext';
import {LAYER_LIMITS} from '../../domain/layers/layerRules';
import {clamp} from '../../domain/math/clamp';
import {
  formatNoteName,
  formatNoteRange,
  isSharpNote,
} from '../../domain/pitch/noteNames';
import {SEMITONES_PER_OCTAVE} from '../../domain/pitch/pitchConversion';
import {useLayoutSize} from '../../hooks/useLayoutSize';

const WHITE_KEY_HEIGHT = 62;
const BLACK_KEY_HEIGHT = 38;
const BLACK_KEY_WIDTH_RATIO = 0.64;
const HEIGHT = WHITE_KEY_HEIGHT + 18;
// C6. The octave above it is drawn only for a voice that reaches it.
const USUAL_MAX_MIDI = 84;

/** @returns {{midi: number, isBlack: boolean, centerX: number, width: number, height: number}[]} In drawing order. */
function layOutKeys(maxMidi, keyboardWidth) {
  const {minMidi} = LAYER_LIMITS;
  const midis = Array.from(
    {length: maxMidi - minMidi + 1},
    (_, index) => minMidi + index,
  );
  const whiteMidis = midis.filter(midi => !isSharpNote(midi));
  const keyWidth = keyboardWidth / whiteMidis.length;
  const whiteKeys = whiteMidis.map((midi, index) => ({
    midi,
    isBlack: false,
    centerX: (index + 0.5) * keyWidth,
    width: keyWidth,
    height: WHITE_KEY_HEIGHT,
  }));
  const blackKeys = midis.filter(isSharpNote).map(midi => ({
    midi,
    isBlack: true,
    centerX: whiteMidis.indexOf(midi + 1) * keyWidth,
    width: BLACK_KEY_WIDTH_RATIO * keyWidth,
    height: BLACK_KEY_HEIGHT,
  }));
  return [...whiteKeys, ...blackKeys];
}

function Key({layout: {isBlack, centerX, width, height}, isInRange}) {
  const {colors, isDark} = useTheme();
  const blackColor = isInRange ? colors.noteStroke : colors.onAccent;
  const whiteColor = isInRange
    ? colors.button
    : colors[isDark ? 'mutedText' : 'raised'];
  return (
    <Rect
      x={centerX - width / 2}
      width={width}
      height={height}
      rx={2}
      fill={isBlack ? blackColor : whiteColor}
      stroke={colors.surface}
    />
  );
}

function OctaveLabel({layout: {midi, centerX}, keyboardWidth}) {
  const {colors} = useTheme();
  const {fontFamily, fontSize} = TYPOGRAPHY.axis;
  const margin = 0.75 * fontSize;
  return (
    <SvgText
      x={clamp(centerX, margin, keyboardWidth - margin)}
      y={HEIGHT - 2}
      fill={colors.mutedText}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle">
      {formatNoteName(midi)}
    </SvgText>
  );
}

/**
 * A piano keyboard with the keys of `range` coloured and a dot on `markedMidi`.
 * @param {{range: import('../../domain/practice/fitTransposition').MidiRange | null, markedMidi?: number}} props
 */
export default function RangeKeyboard({range, markedMidi}) {
  const {colors} = useTheme();
  const [{width}, handleLayout] = useLayoutSize();
  const isExtended =
    Math.max(range?.maxMidi ?? 0, markedMidi ?? 0) > USUAL_MAX_MIDI;
  const keys = layOutKeys(
    isExtended ? LAYER_LIMITS.maxMidi : USUAL_MAX_MIDI,
    width,
  );
  const markedKey = keys.find(({midi}) => midi === markedMidi);
  const summary = range
    ? formatNoteRange(range.minMidi, range.maxMidi)
    : 'nothing';

  return (
    <Card accessible role="img" aria-label={`Keyboard with ${summary} marked`}>
      <View style={{height: HEIGHT}} onLayout={handleLayout}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {keys.map(layout => (
              <Key
                key={layout.midi}
                layout={layout}
                isInRange={
                  layout.midi >= range?.minMidi && layout.midi <= range?.maxMidi
                }
              />
            ))}
            {keys
              .filter(({midi}) => midi % SEMITONES_PER_OCTAVE === 0)
              .map(layout => (
                <OctaveLabel
                  key={layout.midi}
                  layout={layout}
                  keyboardWidth={width}
                />
              ))}
            {markedKey && (
              <Circle
                cx={markedKey.centerX}
                cy={markedKey.height - 10}
                r={5}
                fill={colors.inTune}
                stroke={colors.surface}
                strokeWidth={1.5}
              />
            )}
          </Svg>
        )}
      </View>
    </Card>
  );
}
