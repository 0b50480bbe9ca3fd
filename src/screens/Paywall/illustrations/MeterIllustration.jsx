import {G, Path, Rect, Text} from 'react-native-svg';
import {FONTS} from '../../../constants/theme';
import {useTheme} from '../../../context/ThemeContext';

const ROWS = [
  {day: 'Wed', levelDb: 72},
  {day: 'Tue', levelDb: 41},
  {day: 'Mon', levelDb: 58},
];
const BAR_LENGTH_PER_DB = 1.8;

export default function MeterIllustration() {
  const {colors} = useTheme();
  return ROWS.map(({day, levelDb}, index) => (
    <G key={day} transform={`translate(10 ${3 + index * 40})`}>
      <Rect width={280} height={34} rx={12} fill={colors.background} />
      <Text
        x={12}
        y={22}
        fontFamily={FONTS.medium}
        fontSize={13}
        fill={colors.mutedText}>
        {day}
      </Text>
      <G strokeWidth={8} strokeLinecap="round">
        <Path d="M56 17h156" stroke={colors.raised} />
        <Path
          d={`M56 17h${levelDb * BAR_LENGTH_PER_DB}`}
          stroke={index === 0 ? colors.accent : colors.inTune}
        />
      </G>
      <Text
        x={269}
        y={22}
        textAnchor="end"
        fontFamily={FONTS.display}
        fontSize={15}
        fill={colors.text}>
        {`${levelDb} dB`}
      </Text>
    </G>
  ));
}
