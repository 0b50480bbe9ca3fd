import Icon from '../../components/common/Icon';
import ListRow from '../../components/common/ListRow';
import AccuracyRing from '../../components/feature/sessions/AccuracyRing';
import {
  describeAccuracy,
  getSessionTitle,
} from '../../components/feature/sessions/sessionText';
import {formatTimeOfDay} from '../../domain/calendar/localDates';
import {formatDuration} from '../../domain/format/formatText';

/** @param {{isSelected?: boolean}} props `isSelected` is undefined outside selection mode. */
export default function SessionRow({session, isSelected, onOpen, onToggle}) {
  const isSelecting = isSelected !== undefined;
  const title = getSessionTitle(session);
  const subtitle = [
    formatTimeOfDay(new Date(session.startedAt)),
    formatDuration(session.durationMs),
    ...(session.speedPct === 100 ? [] : [`${session.speedPct / 100}× speed`]),
    ...(session.scoredFrameCount > 0 ? [] : ['No singing']),
  ].join(' · ');

  return (
    <ListRow
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={`${title}, ${subtitle}. ${describeAccuracy(session)}`}
      title={title}
      subtitle={subtitle}
      leading={
        <AccuracyRing
          session={session}
          size={48}
          strokeWidth={4}
          textVariant="label"
        />
      }
      trailing={
        isSelecting ? (
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={24}
            color={isSelected ? 'accent' : 'mutedText'}
          />
        ) : undefined
      }
      onPress={() => (isSelecting ? onToggle(session.id) : onOpen(session.id))}
      onLongPress={() => onToggle(session.id)}
    />
  );
}
