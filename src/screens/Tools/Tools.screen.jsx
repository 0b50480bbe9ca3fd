import {useSelector} from 'react-redux';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import {formatSetup} from '../../domain/metronome/metronomeText';
import {useNow} from '../../hooks/useNow';
import {useStyles} from '../../hooks/useStyles';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectLevelReadings} from '../../stores/slices/levelReadings';
import {selectMetronomeSetup} from '../../stores/slices/metronome';
import {selectSettings} from '../../stores/slices/settings';
import {selectTuningId} from '../../stores/slices/tuner';
import ToolCard from './ToolCard';
import {
  MeterIllustration,
  MetronomeIllustration,
  TunerIllustration,
} from './ToolIllustrations';
import createStyles from './Tools.style';
import {formatLastReading, formatTunerSetup} from './toolSubtitles';

export default function ToolsScreen({navigation}) {
  const styles = useStyles(createStyles);
  const now = useNow();
  const {a4Hz} = useSelector(selectSettings);
  const tuningId = useSelector(selectTuningId);
  const metronomeSetup = useSelector(selectMetronomeSetup);
  const [lastReading] = useSelector(selectLevelReadings);

  return (
    <Screen
      isTab
      header={<TabHeader title="Tools" />}
      contentStyle={styles.content}>
      <ToolCard
        title="Tuner"
        subtitle={formatTunerSetup(tuningId, a4Hz)}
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
        subtitle={formatLastReading(lastReading, now)}
        onPress={() => navigation.navigate(ROUTE_NAME.SoundMeter)}>
        <MeterIllustration />
      </ToolCard>
    </Screen>
  );
}
