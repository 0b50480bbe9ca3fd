import {Text as NativeText} from 'react-native';
import {TYPOGRAPHY} from '../../../constants/theme';
import {useTheme} from '../../../context/ThemeContext';
import styles from './style';

const MAX_FONT_SCALE = 1.5;

/**
 * @param {object} props Other props go to React Native's Text.
 * @param {keyof typeof TYPOGRAPHY} [props.variant]
 * @param {string} [props.color] The name of a theme colour.
 * @param {boolean} [props.isCentered]
 * @param {boolean} [props.isTabular] Gives digits equal widths, for figures that change.
 */
export default function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}
