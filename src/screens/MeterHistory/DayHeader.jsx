import {View} from 'react-native';
import Icon from '../../components/common/Icon';
import ListCell from '../../components/common/ListCell';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import {formatDayLabel} from '../../domain/calendar/localDates';
import {formatCount} from '../../domain/format/formatText';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './MeterHistory.style';

export default function DayHeader({
  dayStartMs,
  readingCount,
  isExpanded,
  now,
  onToggle,
}) {
  const styles = useStyles(createStyles);
  const dayLabel = formatDayLabel(dayStartMs, now);
  const countText = formatCount(readingCount, 'reading');
  return (
    <View style={styles.group}>
      <ListCell isFirst isLast={!isExpanded}>
        <Touchable
          aria-label={`${dayLabel}, ${countText}`}
          aria-expanded={isExpanded}
          onPress={() => onToggle(dayStartMs)}
          style={styles.dayHeader}>
          <Text variant="strong" style={styles.dayLabel}>
            {dayLabel}
          </Text>
          <Text variant="detail" color="mutedText">
            {countText}
          </Text>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="mutedText"
          />
        </Touchable>
      </ListCell>
    </View>
  );
}
