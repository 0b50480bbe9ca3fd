import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import ReferenceNote from '../../components/feature/meter/ReferenceNote';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectLevelReadings} from '../../stores/slices/levelReadings';
import ReadingList from './ReadingList';

function HistoryContent() {
  const navigation = useNavigation();
  const {isPremium, runPremiumAction} = usePremiumGate();
  const readings = useSelector(selectLevelReadings);

  if (!isPremium) {
    // The list appears by itself once the Entitlement changes, so there is no action to continue.
    const openPaywall = () => runPremiumAction('meterHistory', () => {});
    return (
      <EmptyState
        icon="crown-outline"
        title="History is part of Premium"
        message="Your readings are still saved on this phone, ready for when you come back.">
        <Button label="See Premium" onPress={openPaywall} />
      </EmptyState>
    );
  }
  if (readings.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No readings yet"
        message="Measure for 5 seconds or more and the reading is saved here, day by day.">
        <Button
          label="Take a reading"
          onPress={() => navigation.popTo(ROUTE_NAME.SoundMeter)}
        />
      </EmptyState>
    );
  }
  return <ReadingList readings={readings} />;
}

export default function MeterHistoryScreen() {
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Reading history" />}
      footer={<ReferenceNote />}>
      <HistoryContent />
    </Screen>
  );
}
