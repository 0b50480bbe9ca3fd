import {View} from 'react-native';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import StatRow from '../../components/common/StatRow';
import Text from '../../components/common/Text';
import {formatNoteName, formatNoteRange} from '../../domain/pitch/noteNames';
import {
  findNearestVoiceType,
  formatSpan,
} from '../../domain/vocalRange/vocalRangeRules';
import RangeKeyboard from './RangeKeyboard';
import styles from './VocalRange.style';

export default function RangeResult({range, onDone, onRedo, onClear}) {
  const {minMidi, maxMidi} = range;
  return (
    <>
      <View style={styles.center}>
        <View aria-live="polite" style={styles.resultHeading}>
          <Text variant="label" color="accent" isCentered>
            Your range
          </Text>
          <Text
            role="heading"
            variant="title"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.largeNote}>
            {formatNoteRange(minMidi, maxMidi)}
          </Text>
          <Text color="mutedText" isCentered>
            {formatSpan(range)}
          </Text>
        </View>
        <RangeKeyboard range={range} />
        <StatRow
          stats={[
            {label: 'Lowest', value: formatNoteName(minMidi)},
            {label: 'Highest', value: formatNoteName(maxMidi)},
          ]}
        />
        <Notice
          icon="account-music-outline"
          message={`Closest voice type: ${findNearestVoiceType(range)}. Songs and warm-ups now open in a key that suits you.`}
        />
      </View>
      <View style={styles.actions}>
        <Button label="Done" onPress={onDone} />
        <View style={styles.actionRow}>
          <Button
            variant="plain"
            isCompact
            label="Test again"
            onPress={onRedo}
            style={styles.action}
          />
          <Button
            variant="plain"
            isCompact
            label="Clear range"
            onPress={onClear}
            style={styles.action}
          />
        </View>
      </View>
    </>
  );
}
