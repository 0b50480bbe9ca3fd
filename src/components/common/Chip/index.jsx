import {View} from 'react-native';
import {useStyles} from '../../../hooks/useStyles';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import createStyles from './style';

/** A small pill for an option. Pass `role` and the matching `aria-` state if it is a toggle. */
export default function Chip({label, icon, isActive = false, style, ...props}) {
  const styles = useStyles(createStyles);
  const inactiveColor = props.isReadOnly ? 'mutedText' : 'text';
  const color = isActive ? 'accentText' : inactiveColor;
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View
        style={[
          styles.pill,
          isActive && styles.activePill,
          props.isReadOnly && styles.readOnlyPill,
        ]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
