import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Switch from '../../components/common/Switch';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import {formatTrainer} from '../../domain/metronome/metronomeText';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import {
  enableTrainer,
  selectTrainerValues,
} from '../../stores/slices/metronome';
import createStyles from './Trainer.style';
import TrainerSteps from './TrainerSteps';

const selectStepIndex = click => click?.stepIndex ?? 0;

export default function TrainerCard({
  isEnabled,
  heardClick,
  onDisable,
  onEdit,
}) {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const trainer = useSelector(selectTrainerValues);
  const stepIndex = useObservable(heardClick, selectStepIndex);
  const summary = formatTrainer(trainer);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`Edit tempo trainer, ${summary}`}
          onPress={onEdit}
          style={styles.summary}>
          <View style={styles.title}>
            <Text variant="strong">Tempo trainer</Text>
            <Icon name="pencil-outline" size={16} color="accent" />
          </View>
          <Text variant="detail" color="mutedText">
            {summary}
          </Text>
        </Touchable>
        <Switch
          label="Tempo trainer"
          value={isEnabled}
          onChange={() =>
            isEnabled ? onDisable() : dispatch(enableTrainer(trainer))
          }
        />
      </View>
      <TrainerSteps
        trainer={trainer}
        stepIndex={isEnabled ? stepIndex : null}
      />
    </Card>
  );
}
