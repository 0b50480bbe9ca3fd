import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {useTheme} from '../../../context/ThemeContext';
import {useStyles} from '../../../hooks/useStyles';
import Icon from '../Icon';
import Text from '../Text';
import createStyles from './style';

/**
 * @param {object} props Other props go to TextInput.
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden] The label is then only the accessible name.
 * @param {string} [props.icon]
 * @param {string | null} [props.error]
 * @param {boolean} [props.isInSheet] Required inside a Sheet, so that it rises with the keyboard.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  isInSheet = false,
  style,
  boxStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const {colors, isDark} = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="mutedText">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error ? styles.invalidBox : null,
          boxStyle,
        ]}>
        {icon && <Icon name={icon} size={20} color="mutedText" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.5}
          {...props}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={styles.input}
        />
      </View>
      {error ? (
        <Text role="alert" variant="detail" color="offPitch">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
