import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import {buildWaveformPath} from '../../../domain/pianoRoll/buildWaveformPath';

const BAR_WIDTH = 2.5;

/** @param {{levelsDb: number[], width: number, height: number, color?: string}} props */
export default function Waveform({levelsDb, width, height, color = 'accent'}) {
  const {colors} = useTheme();
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 ${-BAR_WIDTH} ${width} ${height}`}>
      <Path
        d={buildWaveformPath(levelsDb, {width, height: height - 2 * BAR_WIDTH})}
        stroke={colors[color]}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
