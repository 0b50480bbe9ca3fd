import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import StatRow from '../../components/common/StatRow';
import {formatNoteRange} from '../../domain/pitch/noteNames';
import {
  computeRecentMinutes,
  computeStreakDays,
} from '../../domain/progress/practiceTotals';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectPracticeLogs} from '../../stores/slices/practiceLogs';
import {selectSettings} from '../../stores/slices/settings';

const DAYS_PER_WEEK = 7;

export default function ProfileStats({now}) {
  const navigation = useNavigation();
  const logs = useSelector(selectPracticeLogs);
  const vocalRange = useSelector(state => selectSettings(state).vocalRange);
  const streakDays = computeStreakDays(logs, now);

  return (
    <StatRow
      stats={[
        {
          label: 'Streak',
          value: streakDays,
          unit: streakDays === 1 ? 'day' : 'days',
        },
        {
          label: 'This week',
          value: Math.round(computeRecentMinutes(logs, now, DAYS_PER_WEEK)),
          unit: 'min',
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
