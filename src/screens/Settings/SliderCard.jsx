import {View} from 'react-native';
import Card from '../../components/common/Card';
import Slider from '../../components/common/Slider';
import Text from '../../components/common/Text';
import styles from './Settings.style';

/** A titled Slider that shows its value. */
export default function SliderCard({
  label,
  detail,
  valueText,
  value,
  min,
  max,
  onChange,
}) {
  return (
    <Card style={styles.sliderCard}>
      <View style={styles.sliderTitle}>
        <Text variant="strong" style={styles.flexible}>
          {label}
        </Text>
        <Text variant="strong" color="accent" isTabular>
          {valueText}
        </Text>
      </View>
      <Text variant="detail" color="mutedText">
        {detail}
      </Text>
      <Slider
        label={label}
        valueText={valueText}
        value={value}
        min={min}
        max={max}
        onChange={onChange}
      />
    </Card>
  );
}
