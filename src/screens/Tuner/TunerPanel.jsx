import {useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Stepper from '../../components/common/Stepper';
import Text from '../../components/common/Text';
import CaptureStoppedNotice from '../../components/feature/microphone/CaptureStoppedNotice';
import {A4_RANGE_HZ} from '../../constants/limits';
import {A4_MIDI} from '../../domain/pitch/pitchConversion';
import {getTuning} from '../../domain/tuner/tunings';
import {useStyles} from '../../hooks/useStyles';
import {selectSettings, updateSettings} from '../../stores/slices/settings';
import {selectTuningId, setTuningId} from '../../stores/slices/tuner';
import CentsTrace from './CentsTrace';
import Gauge from './Gauge';
import Readout from './Readout';
import StringRow from './StringRow';
import createStyles from './Tuner.style';
import TuningPicker from './TuningPicker';
import {useTuner} from './useTuner';

const MIN_REGULAR_WINDOW_HEIGHT = 780;

export default function TunerPanel() {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const {a4Hz} = useSelector(selectSettings);
  const tuning = getTuning(useSelector(selectTuningId));
  const {
    audio,
    tunerState,
    tone,
    lockedMidi,
    playTone,
    lockString,
    releaseString,
  } = useTuner({tuning, a4Hz});
  const isStopped = audio.stopReason !== null;

  function handleSelectTuning(tuningId) {
    releaseString();
    dispatch(setTuningId(tuningId));
  }

  return (
    <>
      {isStopped ? (
        <CaptureStoppedNotice audio={audio} />
      ) : (
        <TuningPicker tuning={tuning} onSelect={handleSelectTuning} />
      )}
      <View style={styles.display}>
        <Gauge tunerState={tunerState} isCompact={isCompact} />
        <Readout
          tunerState={tunerState}
          tuning={tuning}
          tone={tone}
          isStopped={isStopped}
          isCompact={isCompact}
        />
      </View>
      <CentsTrace tunerState={tunerState} isCompact={isCompact} />
      {tuning.stringMidis.length > 0 ? (
        <StringRow
          tunerState={tunerState}
          tuning={tuning}
          lockedMidi={lockedMidi}
          isDisabled={isStopped}
          onLock={lockString}
          onRelease={releaseString}
        />
      ) : (
        <Button
          variant="secondary"
          icon="volume-high"
          label="Hear A4"
          disabled={isStopped}
          onPress={() => playTone(A4_MIDI)}
        />
      )}
      <Card isPadded={false} style={styles.referenceCard}>
        <Text style={styles.referenceLabel}>A4 reference</Text>
        <Stepper
          label="A4 reference"
          value={a4Hz}
          valueText={`${a4Hz} Hz`}
          {...A4_RANGE_HZ}
          onChange={value => dispatch(updateSettings({a4Hz: value}))}
        />
      </Card>
    </>
  );
}
