import {useState} from 'react';
import {View} from 'react-native';
import Button from '../../components/common/Button';
import Text from '../../components/common/Text';
import CaptureStoppedNotice from '../../components/feature/microphone/CaptureStoppedNotice';
import {formatNoteName} from '../../domain/pitch/noteNames';
import {isValidVocalRange} from '../../domain/vocalRange/vocalRangeRules';
import {useObservable} from '../../hooks/useObservable';
import HoldFeedback from './HoldFeedback';
import HoldRing from './HoldRing';
import RangeKeyboard from './RangeKeyboard';
import {useHeldNote} from './useHeldNote';
import styles from './VocalRange.style';

const STEPS = {
  lowest: {
    stepNumber: 1,
    title: 'Sing your lowest note',
    instruction: 'Slide down on “ah” and hold the lowest note that feels easy.',
    heldAdvice: 'Can you go lower? Try it.',
  },
  highest: {
    stepNumber: 2,
    title: 'Sing your highest note',
    instruction: 'Slide up on “ah” and hold the highest note that feels easy.',
    heldAdvice: 'Can you go higher? Try it.',
  },
};

function LiveKeyboard({liveInput, range}) {
  const sungMidi = useObservable(liveInput, ({note}) => note?.midi);
  return <RangeKeyboard range={range} markedMidi={sungMidi} />;
}

function getAdvice({step, heldMidi, lowestMidi, isAccepted}) {
  if (heldMidi === null) {
    return null;
  }
  return isAccepted
    ? step.heldAdvice
    : `Sing well above your lowest note, ${formatNoteName(lowestMidi)}.`;
}

/** The two steps of the test. Each takes the last note that was held, once the singer confirms it. */
export default function RangeTest({onFinish, onCancel}) {
  const {audio, liveInput, heldMidi, clearHeldNote} = useHeldNote();
  const [lowestMidi, setLowestMidi] = useState(null);
  const isFirstStep = lowestMidi === null;
  const step = isFirstStep ? STEPS.lowest : STEPS.highest;
  const isAccepted =
    heldMidi !== null &&
    (isFirstStep ||
      isValidVocalRange({minMidi: lowestMidi, maxMidi: heldMidi}));
  const minMidi = lowestMidi ?? heldMidi;
  const range =
    minMidi === null
      ? null
      : {minMidi, maxMidi: isAccepted ? heldMidi : minMidi};

  function changeLowestNote(midi) {
    setLowestMidi(midi);
    clearHeldNote();
  }

  return (
    <>
      <View aria-live="polite" style={styles.heading}>
        <Text variant="label" color="accent" isCentered>
          Step {step.stepNumber} of 2
        </Text>
        <Text
          role="heading"
          variant="figure"
          isCentered
          maxFontSizeMultiplier={1.1}>
          {step.title}
        </Text>
        <Text color="mutedText" isCentered>
          {step.instruction}
        </Text>
      </View>
      <View style={styles.center}>
        <HoldRing
          liveInput={liveInput}
          heldMidi={heldMidi}
          isAccepted={isAccepted}
        />
        {audio.stopReason === null ? (
          <HoldFeedback
            liveInput={liveInput}
            advice={getAdvice({step, heldMidi, lowestMidi, isAccepted})}
          />
        ) : (
          <CaptureStoppedNotice audio={audio} />
        )}
      </View>
      <LiveKeyboard liveInput={liveInput} range={range} />
      <View style={styles.actions}>
        <Button
          label={
            isAccepted
              ? `Use ${formatNoteName(heldMidi)}`
              : 'Hold a note to continue'
          }
          disabled={!isAccepted}
          onPress={() =>
            isFirstStep ? changeLowestNote(heldMidi) : onFinish(range)
          }
        />
        <Button
          variant="plain"
          isCompact
          label={isFirstStep ? 'Cancel' : 'Redo lowest note'}
          onPress={isFirstStep ? onCancel : () => changeLowestNote(null)}
        />
      </View>
    </>
  );
}
