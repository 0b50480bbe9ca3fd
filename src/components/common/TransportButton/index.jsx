import {View} from 'react-native';
import {useStyles} from '../../../hooks/useStyles';
import IconButton from '../IconButton';
import createStyles from './style';

/** A screen's main start and stop button. It glows while `isActive`. */
export default function TransportButton({isActive, size = 66, ...props}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.ring, isActive && styles.activeRing]}>
      <IconButton variant="gradient" size={size} {...props} />
    </View>
  );
}
