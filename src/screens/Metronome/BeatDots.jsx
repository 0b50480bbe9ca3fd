import {useDispatch} from 'react-redux';
import Card from '../../components/common/Card';
import {useStyles} from '../../hooks/useStyles';
import {toggleAccent} from '../../stores/slices/metronome';
import BeatDot from './BeatDot';
import createStyles from './BeatDots.style';

// Seven 44-point targets fit across a 360-point screen.
const MAX_COLUMN_COUNT = 7;
const MAX_LARGE_DOT_COUNT = 5;

/** The beats of a bar, in as few rows as fit. */
export default function BeatDots({accents, subdivision, heardClick}) {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const beatCount = accents.length;
  const rowCount = Math.ceil(beatCount / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(beatCount / rowCount);

  return (
    <Card isPadded={false} style={styles.card}>
      {accents.map((isAccented, beatIndex) => (
        <BeatDot
          key={beatIndex}
          beatIndex={beatIndex}
          isAccented={isAccented}
          subdivision={subdivision}
          size={beatCount <= MAX_LARGE_DOT_COUNT ? 48 : 36}
          // Rounded down, so that a rounding error cannot wrap a row early.
          width={`${Math.floor(100 / columnCount)}%`}
          heardClick={heardClick}
          onPress={() => dispatch(toggleAccent(beatIndex))}
        />
      ))}
    </Card>
  );
}
