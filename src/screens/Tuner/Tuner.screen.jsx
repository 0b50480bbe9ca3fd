import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import MicrophoneGate from '../../components/feature/microphone/MicrophoneGate';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Tuner.style';
import TunerPanel from './TunerPanel';

export default function TunerScreen() {
  const styles = useStyles(createStyles);
  return (
    <Screen
      header={<StackHeader title="Tuner" />}
      contentStyle={styles.content}>
      <MicrophoneGate purpose="hear your instrument">
        <TunerPanel />
      </MicrophoneGate>
    </Screen>
  );
}
