import {View} from 'react-native';
import Text from '../Text';
import styles from './style';

/** The header of a tab: a large title, and `children` as its actions. */
export default function TabHeader({title, children}) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}
