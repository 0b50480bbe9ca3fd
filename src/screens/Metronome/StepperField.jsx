import {View} from 'react-native';
import Slider from '../../components/common/Slider';
import Stepper from '../../components/common/Stepper';
import Text from '../../components/common/Text';
import styles from './Metronome.style';

/**
 * A labelled Stepper, with a slider under it if `hasSlider`.
 * @param {{label: string, value: number, range: {min: number, max: number}}} props
 */
export default function StepperField({
  label,
  value,
  range,
  hasSlider = false,
  onChange,
}) {
  const control = {...range, value, onChange};
  return (
    <View>
      <View style={styles.field}>
        <Text style={styles.grow}>{label}</Text>
        <Stepper {...control} label={label.toLowerCase()} />
      </View>
      {hasSlider && <Slider {...control} label={label} />}
    </View>
  );
}
