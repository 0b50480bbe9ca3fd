import {useDispatch} from 'react-redux';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import MicrophoneGate from '../../components/feature/microphone/MicrophoneGate';
import {useServices} from '../../context/ServicesContext';
import {useLatency} from '../../hooks/useLatency';
import {flushStore} from '../../stores/flushStore';
import {updateSettings} from '../../stores/slices/settings';
import ClapTest from './ClapTest';
import ManualLatencyCard from './ManualLatencyCard';
import {useLatencyCalibration} from './useLatencyCalibration';

function getButtonProps(isRunning, result) {
  if (isRunning) {
    return {variant: 'secondary', label: 'Cancel'};
  }
  if (result === null) {
    return {icon: 'hand-clap', label: 'Start'};
  }
  return result.failure
    ? {icon: 'hand-clap', label: 'Try again'}
    : {variant: 'secondary', label: 'Measure again'};
}

export default function LatencyCalibrationScreen() {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const latency = useLatency();
  const setLatency = latencyMs =>
    dispatch(updateSettings({[latency.settingName]: latencyMs}));
  const {isRunning, progress, result, start, reset} = useLatencyCalibration(
    latencyMs => {
      setLatency(latencyMs);
      dispatch(flushStore());
      haptics.trigger('success');
    },
  );

  function handleManualChange(latencyMs) {
    reset();
    setLatency(latencyMs);
  }

  return (
    <Screen header={<StackHeader title="Timing calibration" />}>
      <MicrophoneGate purpose="hear you clap">
        <ClapTest isRunning={isRunning} progress={progress} result={result} />
        <Button
          {...getButtonProps(isRunning, result)}
          onPress={isRunning ? reset : start}
        />
      </MicrophoneGate>
      <ManualLatencyCard latency={latency} onChange={handleManualChange} />
    </Screen>
  );
}
