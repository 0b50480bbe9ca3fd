import {View} from 'react-native';
import Text from '../../components/common/Text';
import {formatCount} from '../../domain/format/formatText';
import {clamp} from '../../domain/math/clamp';
import {
  countTrainerSteps,
  getTrainerStepBpm,
} from '../../domain/metronome/tempoTrainer';
import {useStyles} from '../../hooks/useStyles';
import createStyles, {STEP_HEIGHT_RANGE} from './Trainer.style';

const MAX_VISIBLE_STEP_COUNT = 6;
const LABEL_COLORS = {
  completed: 'accentText',
  current: 'onAccent',
  upcoming: 'mutedText',
};

function getStepState(index, currentIndex) {
  if (currentIndex === null || index > currentIndex) {
    return 'upcoming';
  }
  return index === currentIndex ? 'current' : 'completed';
}

/**
 * The trainer's tempos as bars. A long trainer shows the steps around the current one.
 * @param {{trainer: object, stepIndex: number | null}} props `stepIndex` is null while it is off.
 */
export default function TrainerSteps({trainer, stepIndex}) {
  const styles = useStyles(createStyles);
  const stepCount = countTrainerSteps(trainer);
  const visibleCount = Math.min(stepCount, MAX_VISIBLE_STEP_COUNT);
  // An edited trainer restarts at the next bar, so until then the index can exceed its steps.
  const currentIndex =
    stepIndex === null ? null : Math.min(stepIndex, stepCount - 1);
  const firstIndex = clamp(
    (currentIndex ?? 0) - 1,
    0,
    stepCount - visibleCount,
  );
  const remainingCount = stepCount - firstIndex - visibleCount;
  const tempos = Array.from({length: visibleCount}, (_, offset) =>
    getTrainerStepBpm(trainer, firstIndex + offset),
  );
  const minBpm = Math.min(...tempos);
  const heightPerBpm =
    (STEP_HEIGHT_RANGE.max - STEP_HEIGHT_RANGE.min) /
    (Math.max(...tempos) - minBpm || 1);

  return (
    <View
      accessible
      role="img"
      aria-label={
        currentIndex === null
          ? formatCount(stepCount, 'tempo step')
          : `Step ${currentIndex + 1} of ${stepCount}`
      }
      style={styles.steps}>
      {tempos.map((bpm, offset) => {
        const state = getStepState(firstIndex + offset, currentIndex);
        const height = STEP_HEIGHT_RANGE.min + (bpm - minBpm) * heightPerBpm;
        return (
          <View key={bpm} style={[styles.step, styles[state], {height}]}>
            <Text
              variant="axis"
              color={LABEL_COLORS[state]}
              maxFontSizeMultiplier={1.15}>
              {bpm}
            </Text>
          </View>
        );
      })}
      {remainingCount > 0 && (
        <Text variant="axis" color="mutedText" isCentered>
          {`${remainingCount}\nmore`}
        </Text>
      )}
    </View>
  );
}
