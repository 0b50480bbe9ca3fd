import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../../../context/ThemeContext';
import Text from '../Text';
import styles from './style';

export default function LoadingState({message}) {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessibilityLabel={message}
        size="large"
        color={colors.accent}
      />
      <Text color="mutedText" isCentered>
        {message}
      </Text>
    </View>
  );
}
