import {View} from 'react-native';
import IconButton from '../../components/common/IconButton';
import {SIZES} from '../../constants/theme';
import {BPM_RANGE} from '../../domain/metronome/metronomeSetup';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useStyles} from '../../hooks/useStyles';
import TempoDial from './TempoDial';
import createStyles from './TempoDial.style';

const MAX_DIAL_SIZE = 300;
const BUTTON_GAP = 6;

/** The dial between its ±1 buttons, as large as the remaining space allows. */
export default function TempoControl({bpm, den, onChange}) {
  const styles = useStyles(createStyles);
  const [{width, height}, handleLayout] = useLayoutSize();
  const dialSize = Math.min(
    width - 2 * (SIZES.touchTarget + BUTTON_GAP),
    height,
    MAX_DIAL_SIZE,
  );

  return (
    <View onLayout={handleLayout} style={styles.control}>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label="Slower"
          disabled={bpm <= BPM_RANGE.min}
          onPress={() => onChange(bpm - 1)}
        />
        {dialSize > 0 && (
          <TempoDial size={dialSize} bpm={bpm} den={den} onChange={onChange} />
        )}
        <IconButton
          icon="plus"
          label="Faster"
          disabled={bpm >= BPM_RANGE.max}
          onPress={() => onChange(bpm + 1)}
        />
      </View>
    </View>
  );
}
