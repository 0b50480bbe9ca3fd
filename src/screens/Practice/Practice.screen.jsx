import {useEffect, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import MicrophoneGate from '../../components/feature/microphone/MicrophoneGate';
import PianoRoll from '../../components/feature/pianoRoll/PianoRoll';
import {advanceClock} from '../../components/feature/pianoRoll/rollClock';
import {FREE_MODE_VIEWPORT} from '../../domain/pianoRoll/pitchViewport';
import {useAudio} from '../../hooks/useAudio';
import {createPitchMonitor} from '../../services/practice/createPitchMonitor';

const styles = {rollCard: {flex: 1}};

export default function PracticeScreen() {
  const [monitor] = useState(() =>
    createPitchMonitor({a4Hz: 440, toleranceCents: 25}),
  );
  const clock = useSharedValue(0);
  useAudio({mode: 'voice', onSamples: monitor.processSamples});
  useEffect(
    () => monitor.readout.subscribe(({timeMs}) => advanceClock(clock, timeMs)),
    [monitor, clock],
  );

  return (
    <Screen isTab header={<TabHeader title="Practice" />}>
      <MicrophoneGate purpose="show your pitch">
        <Card isPadded={false} style={styles.rollCard}>
          <PianoRoll
            label="Your pitch"
            viewport={FREE_MODE_VIEWPORT}
            playheadRatio={0.8}
            reference={null}
            voice={{
              source: monitor.source,
              frameCount: monitor.frameCount,
              clock,
            }}
          />
        </Card>
      </MicrophoneGate>
    </Screen>
  );
}
