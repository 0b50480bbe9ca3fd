import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import StackHeader from '../../components/common/StackHeader';
import {buildProgress} from '../../domain/progress/buildProgress';
import {useNow} from '../../hooks/useNow';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectPracticeLogs} from '../../stores/slices/practiceLogs';
import ProgressReport from './ProgressReport';
import {useProgressRange} from './useProgressRange';

export default function ProgressScreen() {
  const navigation = useNavigation();
  const logs = useSelector(selectPracticeLogs);
  const now = useNow();
  const {dayCount, options, selectRange} = useProgressRange();
  const progress = buildProgress(logs, now, dayCount);
  const hasLogs = logs.length > 0;

  function openPractice() {
    navigation.navigate(
      ROUTE_NAME.Tabs,
      {screen: ROUTE_NAME.Practice},
      {pop: true},
    );
  }

  return (
    <Screen header={<StackHeader title="Progress" />}>
      <SegmentedControl
        label="Period"
        options={options}
        value={dayCount}
        onChange={selectRange}
      />
      {progress.totalMinutes > 0 ? (
        // The key resets the selected points when their indexes change meaning.
        <ProgressReport
          key={`${dayCount}:${progress.points.length}`}
          progress={progress}
          now={now}
        />
      ) : (
        <EmptyState
          icon="chart-line"
          title={hasLogs ? 'No practice in this period' : 'No practice yet'}
          message={
            hasLogs
              ? 'Your earlier practice is still saved. Sing today to start a new streak.'
              : 'Record yourself, or practise with the tuner or metronome, and each day appears on these charts.'
          }>
          <Button label="Start practising" onPress={openPractice} />
        </EmptyState>
      )}
    </Screen>
  );
}
