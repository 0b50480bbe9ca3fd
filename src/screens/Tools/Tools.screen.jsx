import {useSelector} from 'react-redux';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import {formatSetup} from '../../domain/metronome/metronomeText';
import {useStyles} from '../../hooks/useStyles';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectMetronomeSetup} from '../../stores/slices/metronome';
import {selectSettings} from '../../stores/slices/settings';
import ToolCard from './ToolCard';
import {
  MeterIllustration,
  MetronomeIllustration,
  TunerIllustration,
} from './ToolIllustrations';
import createStyles from './Tools.style';

export default function ToolsScreen({navigation}) {
  const styles = useStyles(createStyles);
  const {a4Hz} = useSelector(selectSettings);
  const metronomeSetup = useSelector(selectMetronomeSetup);

  return (
    <Screen
      isTab
      header={<TabHeader title="Tools" />}
      contentStyle={styles.content}>
      <ToolCard
        title="Tuner"
        subtitle={`A4 ${a4Hz} Hz`}
        onPress={() => navigation.navigate(ROUTE_NAME.Tuner)}>
        <TunerIllustration />
      </ToolCard>
      <ToolCard
        title="Metronome"
        subtitle={formatSetup(metronomeSetup)}
        onPress={() => navigation.navigate(ROUTE_NAME.Metronome)}>
        <MetronomeIllustration />
      </ToolCard>
      <ToolCard
        title="Sound Meter"
        subtitle="Measure how loud it is around you"
        onPress={() => navigation.navigate(ROUTE_NAME.SoundMeter)}>
        <MeterIllustration />
      </ToolCard>
    </Screen>
  );
}
