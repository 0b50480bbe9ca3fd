import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import IconButton from '../IconButton';
import Text from '../Text';
import styles from './style';

/**
 * The header of a pushed screen: Back, a centred title, and `children` as its action.
 * @param {{title?: string, isModal?: boolean}} props `isModal` shows Close in place of Back.
 */
export default function StackHeader({title, isModal = false, children}) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-left'}
          label={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      </View>
      {title && (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.action]}>{children}</View>
    </View>
  );
}
