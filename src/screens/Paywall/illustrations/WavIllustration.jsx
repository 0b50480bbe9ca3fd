import {G, Path, Text} from 'react-native-svg';
import {FONTS} from '../../../constants/theme';
import {useTheme} from '../../../context/ThemeContext';

const AMPLITUDES = [
  3, 8, 18, 32, 24, 41, 30, 14, 7, 20, 36, 46, 33, 21, 27, 11, 4,
];
const WAVEFORM_PATH = AMPLITUDES.map(
  (amplitude, index) =>
    `M${14 + index * 10} ${60 - amplitude}v${2 * amplitude}`,
).join('');

export default function WavIllustration() {
  const {colors} = useTheme();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d={WAVEFORM_PATH} stroke={colors.accent} strokeWidth={5} />
      <Path
        d="M218 12h44l24 24v60q0 12-12 12h-56q-12 0-12-12v-72q0-12 12-12z"
        fill={colors.background}
        stroke={colors.track}
        strokeWidth={2}
      />
      <Path
        d="M246 62v-26m-10 10l10-10 10 10"
        fill="none"
        stroke={colors.inTune}
        strokeWidth={3}
      />
      <Text
        x={246}
        y={91}
        textAnchor="middle"
        fontFamily={FONTS.display}
        fontSize={20}
        fill={colors.text}>
        WAV
      </Text>
    </G>
  );
}
