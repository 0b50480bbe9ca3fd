import {View} from 'react-native';
import {
  formatDayLabel,
  formatTimeOfDay,
} from '../../../domain/calendar/localDates';
import {formatDuration} from '../../../domain/format/formatText';
import {describeLevel} from '../../../domain/meter/soundLevel';
import Card from '../../common/Card';
import Notice from '../../common/Notice';
import Text from '../../common/Text';
import LevelStats from './LevelStats';
import ReferenceNote from './ReferenceNote';
import styles from './style';

/**
 * A finished reading. `children` is its curve, or the state of loading it.
 * @param {{reading: import('../../../domain/meter/createReadingAccumulator').LevelReading}} props
 */
export default function ReadingDetails({reading, children}) {
  const {startedAt, durationMs, minDb, avgDb, maxDb} = reading;
  const startDate = new Date(startedAt);
  const facts = [
    `${formatDayLabel(startDate, new Date())} at ${formatTimeOfDay(startDate)}`,
    `${formatDuration(durationMs)} long`,
    reading.isCalibrated ? describeLevel(avgDb) : 'Not calibrated',
  ];

  return (
    <View style={styles.details}>
      <Text variant="detail" color="mutedText">
        {facts.join(' · ')}
      </Text>
      <LevelStats minDb={minDb} avgDb={avgDb} maxDb={maxDb} />
      <Card style={styles.curveCard}>{children}</Card>
      {reading.isClipped && (
        <Notice
          icon="alert-outline"
          message="At times the sound was too loud for the microphone, so the true level was higher."
        />
      )}
      <ReferenceNote />
    </View>
  );
}
