import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../../context/ThemeContext';
import {useStyles} from '../../../hooks/useStyles';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import createStyles from './style';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accentText',
  destructive: 'offPitch',
  plain: 'accent',
};

/**
 * @param {object} props Other props go to Touchable.
 * @param {string} props.label
 * @param {keyof typeof LABEL_COLORS} [props.variant]
 * @param {string} [props.icon]
 * @param {string} [props.iconColor] The name of a theme colour; the label's by default.
 * @param {boolean} [props.isCompact] 44 points high instead of 56.
 * @param {boolean} [props.isLoading]
 */
export default function Button({
  label,
  variant = 'primary',
  icon,
  iconColor,
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && (
        <Icon name={icon} size={20} color={iconColor ?? color} />
      )}
      <Text
        variant={isCompact ? 'strong' : 'button'}
        color={color}
        isCentered
        isTabular={/\d:\d/.test(label)}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
