import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import {TIPS} from '../../domain/discover/tips';
import TipGroup from './TipGroup';

export default function TipListScreen() {
  return (
    <Screen header={<StackHeader title="Practice tips" />}>
      <TipGroup tips={TIPS} />
    </Screen>
  );
}
