import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import Button from '../../components/common/Button';
import Chip from '../../components/common/Chip';
import Sheet from '../../components/common/Sheet';
import Slider from '../../components/common/Slider';
import Text from '../../components/common/Text';
import {
  SPEED_RANGE_PCT,
  TRANSPOSE_RANGE_SEMITONES,
} from '../../constants/limits';
import {formatCount, formatSigned} from '../../domain/format/formatText';
import {formatNoteRange} from '../../domain/pitch/noteNames';
import {useStyles} from '../../hooks/useStyles';
import ROUTE_NAME from '../../navigator/config/routeName';
import createStyles from './Practice.style';

const SPEED_CHOICES_PCT = [50, 75, 100, 125];
const SPEED_STEP_PCT = 5;
const KEY_STEPS = [
  {semitones: -12, label: '−12', name: 'Down an octave'},
  {semitones: -1, label: '−1', name: 'Down a semitone'},
  {semitones: 1, label: '+1', name: 'Up a semitone'},
  {semitones: 12, label: '+12', name: 'Up an octave'},
];

function SheetValue({value, detail}) {
  const styles = useStyles(createStyles);
  return (
    <View aria-live="polite" style={styles.sheetValue}>
      <Text variant="title" isTabular>
        {value}
      </Text>
      <Text variant="detail" color="mutedText" isCentered>
        {detail}
      </Text>
    </View>
  );
}

export function SpeedSheet({
  isVisible,
  layer,
  options: {setup, updateChoices},
  onClose,
}) {
  const styles = useStyles(createStyles);
  const {speedPct} = setup;
  const setSpeed = value => updateChoices({speedPct: value});

  return (
    <Sheet isVisible={isVisible} title="Speed" onClose={onClose}>
      <SheetValue
        value={`${speedPct}%`}
        detail={`${Math.round((layer.tempoBpm * speedPct) / 100)} BPM · the pitch stays the same`}
      />
      <Slider
        label="Speed"
        {...SPEED_RANGE_PCT}
        step={SPEED_STEP_PCT}
        value={speedPct}
        valueText={`${speedPct}%`}
        onChange={setSpeed}
      />
      <View style={styles.sheetChoices}>
        {SPEED_CHOICES_PCT.map(choice => (
          <Chip
            key={choice}
            label={`${choice}%`}
            isActive={choice === speedPct}
            onPress={() => setSpeed(choice)}
            style={styles.action}
          />
        ))}
      </View>
    </Sheet>
  );
}

function describeKey(semitones, {hasVocalRange, hasCustomKey}) {
  if (semitones === 0) {
    return 'Original key';
  }
  const change = `${formatCount(Math.abs(semitones), 'semitone')} ${semitones > 0 ? 'higher' : 'lower'}`;
  return hasVocalRange && !hasCustomKey
    ? `${change}, to fit your range`
    : change;
}

export function KeySheet({isVisible, layer, options, onClose}) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const {setTransposition, hasVocalRange, hasCustomKey} = options;
  const semitones = options.setup.transposeSemitones;
  const {min, max} = TRANSPOSE_RANGE_SEMITONES;
  const noteRange = formatNoteRange(
    layer.minMidi + semitones,
    layer.maxMidi + semitones,
  );

  function openRangeTest() {
    onClose();
    navigation.navigate(ROUTE_NAME.VocalRange);
  }

  return (
    <Sheet isVisible={isVisible} title="Key" onClose={onClose}>
      <SheetValue
        value={formatSigned(semitones)}
        detail={`${describeKey(semitones, options)} · ${noteRange}`}
      />
      <View style={styles.sheetChoices}>
        {KEY_STEPS.map(step => (
          <Chip
            key={step.semitones}
            aria-label={step.name}
            label={step.label}
            disabled={
              semitones + step.semitones < min ||
              semitones + step.semitones > max
            }
            onPress={() => setTransposition(semitones + step.semitones)}
            style={styles.action}
          />
        ))}
      </View>
      <View style={styles.sheetChoices}>
        <Button
          variant="secondary"
          isCompact
          label="Original key"
          disabled={semitones === 0}
          onPress={() => setTransposition(0)}
          style={styles.action}
        />
        <Button
          variant="tinted"
          isCompact
          label={hasVocalRange ? 'Fit my range' : 'Find my range'}
          disabled={hasVocalRange && !hasCustomKey}
          onPress={
            hasVocalRange ? () => setTransposition(undefined) : openRangeTest
          }
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}
