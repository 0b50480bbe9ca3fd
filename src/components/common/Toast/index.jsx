import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import {useStyles} from '../../../hooks/useStyles';
import Icon from '../Icon';
import Text from '../Text';
import createStyles from './style';

const APPEARANCES = {
  info: {icon: 'information-outline', color: 'accent'},
  success: {icon: 'check-circle', color: 'inTune'},
  error: {icon: 'alert-circle', color: 'offPitch'},
};

// Below the header, so that a toast never covers Back.
const TOP_OFFSET = 56;

function ToastCard({type, text1: message, isVisible}) {
  const styles = useStyles(createStyles);
  const {icon, color} = APPEARANCES[type];
  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.card}>
      <Icon name={icon} color={color} />
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

const renderCard = props => <ToastCard {...props} />;
const CONFIG = {info: renderCard, success: renderCard, error: renderCard};

/** Displays the messages passed to `showToast`. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastMessage
      config={CONFIG}
      topOffset={Math.max(insets.top, 8) + TOP_OFFSET}
    />
  );
}
