import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import StatRow from '../../components/common/StatRow';
import {formatNoteRange} from '../../domain/pitch/noteNames';
import {
  computeRecentMinutes,
  computeStreakDays,
} from '../../domain/progress/practiceTotals';
import {
  formatPracticeTime,
  formatStreak,
} from '../../domain/progress/progressLabels';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectPracticeLogs} from '../../stores/slices/practiceLogs';
import {selectSettings} from '../../stores/slices/settings';

const DAYS_PER_WEEK = 7;

export default function ProfileStats({now}) {
  const navigation = useNavigation();
  const logs = useSelector(selectPracticeLogs);
  const vocalRange = useSelector(state => selectSettings(state).vocalRange);

  return (
    <StatRow
      stats={[
        {label: 'Streak', ...formatStreak(computeStreakDays(logs, now))},
        {
          label: 'This week',
          ...formatPracticeTime(computeRecentMinutes(logs, now, DAYS_PER_WEEK)),
        },
        {
          label: 'Range',
          value: vocalRange
            ? formatNoteRange(vocalRange.minMidi, vocalRange.maxMidi)
            : 'Find it',
          onPress: () => navigation.navigate(ROUTE_NAME.VocalRange),
        },
      ]}
    />
  );
}
