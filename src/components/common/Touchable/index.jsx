import {Pressable} from 'react-native';
import styles from './style';

/** A Pressable with the app's pressed and disabled looks. Its role is "button" by default. */
export default function Touchable({disabled = false, style, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}
