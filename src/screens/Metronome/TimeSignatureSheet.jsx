import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import Chip from '../../components/common/Chip';
import SegmentedControl from '../../components/common/SegmentedControl';
import Sheet from '../../components/common/Sheet';
import Text from '../../components/common/Text';
import {
  DENOMINATORS,
  NUMERATOR_RANGE,
} from '../../domain/metronome/metronomeSetup';
import {
  formatTimeSignature,
  getBeatUnitName,
} from '../../domain/metronome/metronomeText';
import {setTimeSignature} from '../../stores/slices/metronome';
import styles from './Metronome.style';
import StepperField from './StepperField';

const COMMON_SIGNATURES = [
  ...[2, 3, 4, 5].map(num => ({num, den: 4})),
  ...[6, 7, 9, 12].map(num => ({num, den: 8})),
];
const DENOMINATOR_OPTIONS = DENOMINATORS.map(value => ({
  value,
  label: String(value),
}));

export default function TimeSignatureSheet({isVisible, num, den, onClose}) {
  const dispatch = useDispatch();
  const changeSignature = changes =>
    dispatch(setTimeSignature({num, den, ...changes}));

  return (
    <Sheet isVisible={isVisible} title="Time signature" onClose={onClose}>
      <View role="radiogroup" aria-label="Common" style={styles.chips}>
        {COMMON_SIGNATURES.map(signature => {
          const label = formatTimeSignature(signature);
          const isSelected = signature.num === num && signature.den === den;
          return (
            <Chip
              key={label}
              role="radio"
              aria-checked={isSelected}
              label={label}
              isActive={isSelected}
              onPress={() => changeSignature(signature)}
              style={styles.chip}
            />
          );
        })}
      </View>
      <StepperField
        label="Beats per bar"
        value={num}
        range={NUMERATOR_RANGE}
        onChange={value => changeSignature({num: value})}
      />
      <Text>Note value of a beat</Text>
      <SegmentedControl
        label="Note value of a beat"
        options={DENOMINATOR_OPTIONS}
        value={den}
        onChange={value => changeSignature({den: value})}
      />
      <Text variant="detail" color="mutedText">
        The tempo counts {getBeatUnitName(den)}. Tap a beat to accent it.
      </Text>
    </Sheet>
  );
}
