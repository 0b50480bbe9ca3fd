import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import Text from '../../components/common/Text';
import {
  BARS_PER_STEP_RANGE,
  BPM_RANGE,
  TRAINER_STEP_RANGE_BPM,
} from '../../domain/metronome/metronomeSetup';
import {
  enableTrainer,
  selectTrainerValues,
} from '../../stores/slices/metronome';
import StepperField from './StepperField';

const TEMPO_FIELD = {range: BPM_RANGE, hasSlider: true};
const FIELDS = {
  startBpm: {...TEMPO_FIELD, label: 'Start tempo'},
  endBpm: {...TEMPO_FIELD, label: 'End tempo'},
  step: {label: 'Tempo step', range: TRAINER_STEP_RANGE_BPM},
  barsPerStep: {label: 'Bars per step', range: BARS_PER_STEP_RANGE},
};

/** Edits the trainer's values. Any change turns the trainer on. */
export default function TrainerSheet({isVisible, onClose}) {
  const dispatch = useDispatch();
  const trainer = useSelector(selectTrainerValues);

  function handleConfirm() {
    dispatch(enableTrainer(trainer));
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title="Tempo trainer" onClose={onClose}>
      <Text variant="detail" color="mutedText">
        The tempo moves one step at a time, faster or slower, and then stays at
        the end tempo. Tempos are in BPM.
      </Text>
      {Object.entries(FIELDS).map(([name, field]) => (
        <StepperField
          key={name}
          {...field}
          value={trainer[name]}
          onChange={value =>
            dispatch(enableTrainer({...trainer, [name]: value}))
          }
        />
      ))}
      <Button label="Use trainer" onPress={handleConfirm} />
    </Sheet>
  );
}
