import {G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import LayerTile from './LayerTile';

const PHONE_CENTERS = [62, 238];
const NOTE_ROWS = [4, 2, 0, 1];

export default function SharingIllustration() {
  const {colors} = useTheme();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {PHONE_CENTERS.map(x => (
        <G key={x}>
          <Rect
            x={x - 33}
            y={4}
            width={66}
            height={112}
            rx={14}
            fill={colors.background}
            stroke={colors.track}
            strokeWidth={2}
          />
          <LayerTile
            x={x}
            y={44}
            scale={0.62}
            gradientIndex={0}
            noteRows={NOTE_ROWS}
          />
          <Path
            d={`M${x - 21} 82h42m-42 12h26`}
            stroke={colors.track}
            strokeWidth={5}
          />
        </G>
      ))}
      <G fill="none" strokeWidth={3}>
        <Path d="M112 48q38-26 76 0m-4-11l4 11-12 1" stroke={colors.accent} />
        <Path d="M188 74q-38 26-76 0m4 11l-4-11 12-1" stroke={colors.inTune} />
      </G>
    </G>
  );
}
