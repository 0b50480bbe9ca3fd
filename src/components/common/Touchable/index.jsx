import {Pressable} from 'react-native';
import styles from './style';

/**
 * A Pressable with the app's pressed and disabled looks. Its role is "button" by default.
 * @param {{isReadOnly?: boolean}} props `isReadOnly` disables it without dimming the value that it shows.
 */
export default function Touchable({
  disabled = false,
  isReadOnly = false,
  style,
  ...props
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled || isReadOnly}
      {...props}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}
