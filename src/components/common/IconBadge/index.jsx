import {View} from 'react-native';
import {useStyles} from '../../../hooks/useStyles';
import Icon from '../Icon';
import createStyles from './style';

/** A decorative icon on a tinted disc. */
export default function IconBadge({icon, size = 36, style}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.badge, {width: size, height: size}, style]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color="accentText" />
    </View>
  );
}
