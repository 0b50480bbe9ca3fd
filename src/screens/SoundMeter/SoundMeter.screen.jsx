import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import ReferenceNote from '../../components/feature/meter/ReferenceNote';
import CaptureStoppedNotice from '../../components/feature/microphone/CaptureStoppedNotice';
import MicrophoneGate from '../../components/feature/microphone/MicrophoneGate';
import {useMicrophonePermission} from '../../hooks/useMicrophonePermission';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import ROUTE_NAME from '../../navigator/config/routeName';
import CalibrationSheet from './CalibrationSheet';
import FinishedReadingSheet from './FinishedReadingSheet';
import LevelReadout from './LevelReadout';
import LiveCurve from './LiveCurve';
import LiveStats from './LiveStats';
import ReadingButton from './ReadingButton';
import styles from './SoundMeter.style';
import Spectrum from './Spectrum';
import {useSoundMeter} from './useSoundMeter';

export default function SoundMeterScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {runPremiumAction} = usePremiumGate();
  const isGranted = useMicrophonePermission().status === 'granted';
  const meter = useSoundMeter();
  const [isCalibrating, setIsCalibrating] = useState(false);
  const [dismissedReading, setDismissedReading] = useState(null);
  const {audio, levels, summary, finishedReading} = meter;

  function openHistory() {
    runPremiumAction('meterHistory', () =>
      navigation.navigate(ROUTE_NAME.MeterHistory),
    );
  }

  return (
    <Screen
      header={
        <StackHeader title="Sound Meter">
          <IconButton
            icon="history"
            label="Reading history"
            onPress={openHistory}
          />
        </StackHeader>
      }
      footer={
        <>
          <ReferenceNote />
          {isGranted && <CaptureStoppedNotice audio={audio} />}
          {isGranted && audio.stopReason === null && (
            <ReadingButton
              summary={summary}
              isReading={meter.isReading}
              onPress={meter.toggleReading}
            />
          )}
        </>
      }
      contentStyle={styles.content}>
      <MicrophoneGate purpose="measure sound">
        <LevelReadout
          levels={levels}
          onCalibrate={() => setIsCalibrating(true)}
        />
        <LiveStats summary={summary} />
        <LiveCurve levels={levels} />
        <Spectrum levels={levels} />
      </MicrophoneGate>
      <CalibrationSheet
        isVisible={isCalibrating}
        levels={levels}
        onClose={() => setIsCalibrating(false)}
      />
      {finishedReading && (
        <FinishedReadingSheet
          {...finishedReading}
          isVisible={isFocused && finishedReading !== dismissedReading}
          onRetry={meter.retrySave}
          onClose={() => setDismissedReading(finishedReading)}
        />
      )}
    </Screen>
  );
}
