import {View} from 'react-native';
import Icon from '../../common/Icon';
import Text from '../../common/Text';
import styles from './style';

export default function ReferenceNote() {
  return (
    <View style={styles.note}>
      <Icon name="information-outline" size={16} color="mutedText" />
      <Text variant="caption" color="mutedText" style={styles.noteText}>
        For reference only. A phone is not a certified meter.
      </Text>
    </View>
  );
}
