import {View} from 'react-native';
import Chip from '../../components/common/Chip';
import GradientFill from '../../components/common/GradientFill';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import {spellNote} from '../../domain/tuner/tunerText';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Tuner.style';

function StringButton({
  name,
  stringNumber,
  isActive,
  isTuned,
  isLocked,
  ...props
}) {
  const styles = useStyles(createStyles);
  const restingColor = isTuned ? 'inTune' : 'text';
  const label = [
    `String ${stringNumber}`,
    name,
    isLocked && 'locked',
    isTuned && 'tuned',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} {...props} style={styles.string}>
      <View
        style={[
          styles.stringDisc,
          isTuned && styles.tunedDisc,
          isActive && styles.activeDisc,
        ]}>
        {isActive && <GradientFill />}
        <Text
          variant="button"
          color={isActive ? 'onAccent' : restingColor}
          maxFontSizeMultiplier={1.1}>
          {name}
        </Text>
      </View>
      <View style={styles.stringCaption}>
        {isLocked && <Icon name="lock" size={12} color="accent" />}
        {isTuned ? (
          <Icon name="check-bold" size={14} color="inTune" />
        ) : (
          <Text variant="caption" color="mutedText">
            {stringNumber}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function StringHint({lockedName, isComplete, onRelease}) {
  const styles = useStyles(createStyles);
  if (lockedName) {
    return (
      <View style={styles.hint}>
        <Text variant="detail" color="mutedText">
          Locked to {lockedName}
        </Text>
        <Chip
          icon="lock-open-variant-outline"
          label="Auto"
          onPress={onRelease}
        />
      </View>
    );
  }
  return (
    <View style={styles.hint}>
      <Text variant="detail" color={isComplete ? 'inTune' : 'mutedText'}>
        {isComplete ? 'Every string is tuned' : 'Tap a string to hear it'}
      </Text>
    </View>
  );
}

/** One button per string, which plays its tone and locks the tuner to it. */
export default function StringRow({
  tunerState,
  tuning,
  lockedMidi,
  isDisabled,
  onLock,
  onRelease,
}) {
  const styles = useStyles(createStyles);
  const detectedMidi = useObservable(
    tunerState,
    ({reading}) => reading?.targetMidi,
  );
  const tunedMidis = useObservable(tunerState, state => state.tunedMidis);
  const {stringMidis} = tuning;

  return (
    <View>
      <View style={styles.strings}>
        {stringMidis.map((midi, index) => (
          <StringButton
            key={midi}
            name={spellNote(midi, tuning)}
            stringNumber={stringMidis.length - index}
            isActive={midi === (lockedMidi ?? detectedMidi)}
            isTuned={tunedMidis.includes(midi)}
            isLocked={midi === lockedMidi}
            disabled={isDisabled}
            onPress={() => onLock(midi)}
          />
        ))}
      </View>
      <StringHint
        lockedName={lockedMidi === null ? null : spellNote(lockedMidi, tuning)}
        isComplete={stringMidis.every(midi => tunedMidis.includes(midi))}
        onRelease={onRelease}
      />
    </View>
  );
}
