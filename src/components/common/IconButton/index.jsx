import {SIZES} from '../../../constants/theme';
import {useStyles} from '../../../hooks/useStyles';
import GradientFill from '../GradientFill';
import Icon from '../Icon';
import Touchable from '../Touchable';
import createStyles from './style';

const ICON_COLORS = {
  surface: 'text',
  gradient: 'onAccent',
  tinted: 'accentText',
  plain: 'mutedText',
};

/**
 * A round button.
 * @param {object} props Other props go to Touchable.
 * @param {string} props.icon
 * @param {string} props.label The accessible name.
 * @param {keyof typeof ICON_COLORS} [props.variant]
 * @param {number} [props.size]
 */
export default function IconButton({
  icon,
  label,
  variant = 'surface',
  size = SIZES.touchTarget,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        styles[variant],
        {width: size, height: size},
        style,
      ]}>
      {variant === 'gradient' && <GradientFill />}
      <Icon name={icon} size={size / 2} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}
