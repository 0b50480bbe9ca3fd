import {View} from 'react-native';
import {useStyles} from '../../../hooks/useStyles';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';
import createStyles from './style';

/**
 * An inline message with an optional action.
 * @param {{icon?: string, message: string, actionLabel?: string, onAction?: () => void}} props
 */
export default function Notice({
  icon = 'information-outline',
  message,
  actionLabel,
  onAction,
  style,
}) {
  const styles = useStyles(createStyles);
  return (
    <View aria-live="polite" style={[styles.notice, style]}>
      <Icon name={icon} size={20} color="accentText" />
      <Text variant="detail" style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Button
          variant="plain"
          isCompact
          label={actionLabel}
          onPress={onAction}
        />
      )}
    </View>
  );
}
