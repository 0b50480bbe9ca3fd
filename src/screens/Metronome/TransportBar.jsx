import {useState} from 'react';
import {View} from 'react-native';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import TransportButton from '../../components/common/TransportButton';
import {createTapTempo} from '../../domain/metronome/createTapTempo';
import {formatTimeSignature} from '../../domain/metronome/metronomeText';
import styles from './Metronome.style';

const STOP_MESSAGES = {
  interruption: 'Stopped for a call or another app.',
  routeChange: 'Your headphones or speaker changed.',
  failure: 'The sound could not start. Another app may be using it.',
};

/** @param {{metronome: ReturnType<import('./useMetronome').useMetronome>}} props */
export default function TransportBar({
  metronome: {isRunning, stopReason, toggle},
  num,
  den,
  onEditTimeSignature,
  onTempoChange,
}) {
  const [registerTap] = useState(createTapTempo);
  const timeSignature = formatTimeSignature({num, den});
  const stopMessage = STOP_MESSAGES[stopReason];

  function handleTap() {
    const bpm = registerTap(performance.now());
    if (bpm !== null) {
      onTempoChange(bpm);
    }
  }

  return (
    <>
      {stopMessage && (
        <Notice
          icon="volume-off"
          message={stopMessage}
          actionLabel={stopReason === 'failure' ? 'Try again' : 'Resume'}
          onAction={toggle}
        />
      )}
      <View style={styles.transport}>
        <Button
          variant="secondary"
          isCompact
          icon="chevron-down"
          label={timeSignature}
          aria-label={`Time signature, ${timeSignature}`}
          onPress={onEditTimeSignature}
          style={[styles.transportButton, styles.timeSignatureButton]}
        />
        <TransportButton
          icon={isRunning ? 'stop' : 'play'}
          label={isRunning ? 'Stop' : 'Start'}
          isActive={isRunning}
          onPress={toggle}
        />
        <Button
          variant="secondary"
          isCompact
          icon="gesture-tap"
          label="Tap"
          aria-label="Tap tempo"
          onPress={handleTap}
          style={styles.transportButton}
        />
      </View>
    </>
  );
}
