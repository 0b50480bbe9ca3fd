import {useWindowDimensions, View} from 'react-native';
import Icon from '../../components/common/Icon';
import ProgressRing from '../../components/common/ProgressRing';
import Text from '../../components/common/Text';
import {clamp} from '../../domain/math/clamp';
import {formatNoteName} from '../../domain/pitch/noteNames';
import {useObservable} from '../../hooks/useObservable';
import styles from './VocalRange.style';

const RING_SIZE = {min: 130, max: 220};
// The height of everything else on the screen.
const RESERVED_HEIGHT = 505;
const NOTE_SIZE_RATIO = 0.31;

/** The note being sung, in a ring that fills while it is held. In silence it shows `heldMidi`. */
export default function HoldRing({liveInput, heldMidi, isAccepted}) {
  const {height} = useWindowDimensions();
  const size = clamp(height - RESERVED_HEIGHT, RING_SIZE.min, RING_SIZE.max);
  const fontSize = Math.round(NOTE_SIZE_RATIO * size);
  const input = useObservable(liveInput);
  const midi = input.note?.midi ?? heldMidi;
  const fraction = input.note?.heldFraction ?? (heldMidi === null ? 0 : 1);

  return (
    <View style={styles.ring}>
      <ProgressRing
        fraction={fraction}
        size={size}
        strokeWidth={10}
        color={fraction === 1 && isAccepted ? 'inTune' : 'accent'}>
        {midi === null ? (
          <Icon name="microphone" size={fontSize} color="mutedText" />
        ) : (
          <Text
            variant="title"
            allowFontScaling={false}
            style={{fontSize, lineHeight: 1.2 * fontSize}}>
            {formatNoteName(midi)}
          </Text>
        )}
      </ProgressRing>
    </View>
  );
}
