import {View} from 'react-native';
import {useStyles} from '../../../hooks/useStyles';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import createStyles from './style';

/**
 * @param {object} props
 * @param {string} props.label The accessible name of the group.
 * @param {{value: any, label: string, icon?: string}[]} props.options
 */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  style,
}) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accentText' : 'mutedText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && (
                <Icon name={option.icon} size={14} color={color} />
              )}
              <Text
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
