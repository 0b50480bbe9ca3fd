import {View} from 'react-native';
import {useTheme} from '../../../context/ThemeContext';
import {useStyles} from '../../../hooks/useStyles';
import GradientFill from '../GradientFill';
import Touchable from '../Touchable';
import createStyles from './style';

/**
 * A rounded surface. It is a button if it has `onPress`.
 * @param {{isPadded?: boolean, isTinted?: boolean}} props `isTinted` adds a warm gradient.
 */
export default function Card({
  isPadded = true,
  isTinted = false,
  style,
  children,
  ...props
}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      {...props}
      style={[styles.card, isPadded && styles.padded, style]}>
      {isTinted && (
        <GradientFill colors={[colors.surface, colors.accentSurface]} />
      )}
      {children}
    </Container>
  );
}
