import Button from '../../components/common/Button';
import {formatDuration} from '../../domain/format/formatText';
import {MIN_READING_DURATION_MS} from '../../domain/meter/readingLimits';
import {useObservable} from '../../hooks/useObservable';

function formatStopLabel(summary) {
  const durationMs = summary?.durationMs ?? 0;
  const action =
    durationMs < MIN_READING_DURATION_MS ? 'Stop' : 'Stop and save';
  return `${action} · ${formatDuration(durationMs)}`;
}

export default function ReadingButton({summary, isReading, onPress}) {
  const stopLabel = useObservable(summary, formatStopLabel);
  return (
    <Button
      icon={isReading ? 'stop' : 'record'}
      label={isReading ? stopLabel : 'Start reading'}
      onPress={onPress}
    />
  );
}
