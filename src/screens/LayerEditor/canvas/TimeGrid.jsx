import {View} from 'react-native';
import Text from '../../../components/common/Text';
import {BEATS_PER_BAR} from '../../../domain/editor/snapGrid';
import {useStyles} from '../../../hooks/useStyles';
import {convertBeatsToPercent} from './canvasGeometry';
import createStyles from './style';

/** Returns the multiples of `stepBeats` in a mounted range. */
function listBeats({firstBeat, endBeat}, stepBeats) {
  const firstStep = Math.floor(firstBeat / stepBeats);
  return Array.from(
    {length: Math.ceil(endBeat / stepBeats) - firstStep},
    (_, index) => (firstStep + index) * stepBeats,
  );
}

function getLineStyleName(beat) {
  if (beat % BEATS_PER_BAR === 0) {
    return 'barLine';
  }
  return Number.isInteger(beat) ? 'beatLine' : 'stepLine';
}

export function GridLines({range}) {
  const styles = useStyles(createStyles);
  return listBeats(range, 1 / range.linesPerBeat).map(beat => (
    <View
      key={beat}
      style={[
        styles[getLineStyleName(beat)],
        {left: convertBeatsToPercent(beat)},
      ]}
    />
  ));
}

/** Bar numbers and, when there is room, beats as "bar.beat". */
export function RulerLabels({range}) {
  const styles = useStyles(createStyles);
  const stepBeats = range.linesPerBeat > 1 ? 1 : BEATS_PER_BAR;
  return listBeats(range, stepBeats).map(beat => {
    const barNumber = Math.floor(beat / BEATS_PER_BAR) + 1;
    const beatIndex = beat % BEATS_PER_BAR;
    return (
      <Text
        key={beat}
        variant="axis"
        color={beatIndex === 0 ? 'text' : 'mutedText'}
        allowFontScaling={false}
        style={[styles.rulerLabel, {left: convertBeatsToPercent(beat)}]}>
        {beatIndex === 0 ? barNumber : `${barNumber}.${beatIndex + 1}`}
      </Text>
    );
  });
}
