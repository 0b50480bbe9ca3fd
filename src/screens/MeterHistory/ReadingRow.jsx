import {useState} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from '../../components/common/Icon';
import ListCell from '../../components/common/ListCell';
import ListRow from '../../components/common/ListRow';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import {formatTimeOfDay} from '../../domain/calendar/localDates';
import {formatDuration} from '../../domain/format/formatText';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './MeterHistory.style';

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: 'Delete'}];

function describeReading({durationMs, minDb, maxDb, isClipped, isCalibrated}) {
  return [
    `${formatDuration(durationMs)} long`,
    `${Math.round(minDb)}–${Math.round(maxDb)} dB`,
    isClipped && 'too loud to measure',
    !isCalibrated && 'not calibrated',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A reading that opens on a tap and reveals Delete on a swipe to the left. */
export default function ReadingRow({reading, isLast, onOpen, onDelete}) {
  const styles = useStyles(createStyles);
  // The list recycles rows, so the state names the reading that it belongs to.
  const [swipedId, setSwipedId] = useState(null);
  const isSwiped = swipedId === reading.id;
  const timeText = formatTimeOfDay(new Date(reading.startedAt));
  const averageText = `${Math.round(reading.avgDb)} dB`;
  const subtitle = describeReading(reading);

  const renderDeleteAction = (progress, translation, swipeable) => (
    <Touchable
      aria-label="Delete"
      aria-hidden={!isSwiped}
      focusable={isSwiped}
      onPress={() => {
        swipeable.close();
        onDelete(reading);
      }}
      style={styles.deleteAction}>
      <Icon name="trash-can-outline" size={20} color="background" />
      <Text variant="label" color="background">
        Delete
      </Text>
    </Touchable>
  );

  return (
    <ListCell isLast={isLast}>
      <ReanimatedSwipeable
        key={reading.id}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setSwipedId(reading.id)}
        onSwipeableClose={() => setSwipedId(null)}>
        <View style={styles.rowSurface}>
          <ListRow
            aria-label={`Reading at ${timeText}, average ${averageText}, ${subtitle}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onDelete(reading)}
            title={timeText}
            subtitle={subtitle}
            trailing={
              <Text variant="heading" color="accentText">
                {averageText}
              </Text>
            }
            // A swipe, and the tap that closes it, can also end as a press.
            onPress={() => !isSwiped && onOpen(reading)}
          />
        </View>
      </ReanimatedSwipeable>
    </ListCell>
  );
}
