import {line} from 'd3-shape';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import {useTheme} from '../../context/ThemeContext';
import {formatSigned} from '../../domain/format/formatText';
import {clamp} from '../../domain/math/clamp';
import {IN_TUNE_CENTS} from '../../domain/tuner/createInTuneDetector';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Tuner.style';

const HEIGHTS = {regular: 88, compact: 58};
// Half of the gauge's range, because the trace serves fine tuning.
const TRACE_RANGE_CENTS = 25;
const MARGIN = 6;

function summarizeTrace(traceCents) {
  const heardCents = traceCents.filter(cents => cents !== null);
  if (heardCents.length === 0) {
    return 'Last 5 seconds: nothing heard';
  }
  const lastCents = heardCents[heardCents.length - 1];
  return `Last 5 seconds: from ${formatSigned(heardCents[0])} to ${formatSigned(lastCents)} cents`;
}

/** The deviation over the last 5 seconds, against the in-tune band. */
export default function CentsTrace({tunerState, isCompact}) {
  const styles = useStyles(createStyles);
  const {colors} = useTheme();
  const [{width}, handleLayout] = useLayoutSize();
  const traceCents = useObservable(tunerState, state => state.traceCents);
  const height = isCompact ? HEIGHTS.compact : HEIGHTS.regular;

  const getY = cents =>
    height / 2 -
    (height / 2 - MARGIN) * clamp(cents / TRACE_RANGE_CENTS, -1, 1);
  const buildPath = line()
    .defined(cents => cents !== null)
    .x((cents, index) => (index * (width - MARGIN)) / (traceCents.length - 1))
    .y(getY)
    .digits(1);

  return (
    <Card
      accessible
      role="img"
      aria-label={summarizeTrace(traceCents)}
      isPadded={false}>
      <View style={{height}} onLayout={handleLayout}>
        <Svg width={width} height={height}>
          <Rect
            y={getY(IN_TUNE_CENTS)}
            width={width}
            height={getY(-IN_TUNE_CENTS) - getY(IN_TUNE_CENTS)}
            fill={colors.inTune}
            opacity={0.25}
          />
          <Path
            d={buildPath(traceCents) ?? ''}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text
        variant="axis"
        color="mutedText"
        maxFontSizeMultiplier={1.2}
        style={styles.traceLabel}>
        Last 5 seconds
      </Text>
    </Card>
  );
}
