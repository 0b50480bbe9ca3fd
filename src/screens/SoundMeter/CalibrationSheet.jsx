import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import Text from '../../components/common/Text';
import TextField from '../../components/common/TextField';
import {showToast} from '../../components/common/Toast/showToast';
import {METER_OFFSET_RANGE_DB} from '../../constants/limits';
import {useServices} from '../../context/ServicesContext';
import {formatSigned} from '../../domain/format/formatText';
import {computeCalibration} from '../../domain/meter/computeCalibration';
import {LEVEL_RANGE_DB} from '../../domain/meter/soundLevel';
import {flushStore} from '../../stores/flushStore';
import {updateSettings} from '../../stores/slices/settings';
import {useLiveLevel} from './useLiveLevel';

const ERROR_MESSAGES = {
  invalidReference: `Type a level from ${LEVEL_RANGE_DB.min} to ${LEVEL_RANGE_DB.max}.`,
  noSignal: 'Pitchline hears nothing. Play a steady sound and try again.',
  clipped: 'That is too loud for the microphone. Use a quieter sound.',
  offsetOutOfRange: `The two meters differ by more than ${METER_OFFSET_RANGE_DB.max} dB. Check the number and that nothing covers the microphone.`,
};

function SteadyLevel({levels}) {
  const levelDb = useLiveLevel(levels, 'steadyPower');
  return (
    <Text variant="strong" isTabular>
      {levelDb === null
        ? 'Pitchline is not listening'
        : `Pitchline reads ${levelDb} dB`}
    </Text>
  );
}

function CalibrationForm({levels, onClose}) {
  const dispatch = useDispatch();
  const {typicalMeterOffsetDb} = useServices().microphone;
  const [referenceText, setReferenceText] = useState('');
  const [errorCode, setErrorCode] = useState(null);

  function saveOffset(meterOffsetDb) {
    dispatch(updateSettings({meterOffsetDb, isMeterCalibrated: true}));
    dispatch(flushStore());
    showToast(
      `Calibration set to ${formatSigned(meterOffsetDb)} dB`,
      'success',
    );
    onClose();
  }

  function handleChangeText(text) {
    setReferenceText(text);
    setErrorCode(null);
  }

  function matchReference() {
    const calibration = computeCalibration(referenceText, levels.get());
    setErrorCode(calibration.errorCode);
    if (!calibration.errorCode) {
      saveOffset(calibration.offsetDb);
    }
  }

  return (
    <>
      <Text color="mutedText">
        Every phone hears differently. Hold a meter you trust beside this one in
        a steady sound, such as a fan, and type what it shows.
      </Text>
      <SteadyLevel levels={levels} />
      <TextField
        isInSheet
        label="Your meter reads (dB)"
        inputMode="decimal"
        maxLength={5}
        value={referenceText}
        error={ERROR_MESSAGES[errorCode]}
        onChangeText={handleChangeText}
        onSubmitEditing={matchReference}
      />
      <Button label="Match my meter" onPress={matchReference} />
      <Button
        variant="plain"
        isCompact
        label={`No meter? Use the typical ${formatSigned(typicalMeterOffsetDb)} dB`}
        onPress={() => saveOffset(typicalMeterOffsetDb)}
      />
    </>
  );
}

export default function CalibrationSheet({isVisible, levels, onClose}) {
  return (
    <Sheet isVisible={isVisible} title="Calibrate the meter" onClose={onClose}>
      <CalibrationForm levels={levels} onClose={onClose} />
    </Sheet>
  );
}
