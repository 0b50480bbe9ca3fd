import {View} from 'react-native';
import {useStyles} from '../../../hooks/useStyles';
import IconBadge from '../IconBadge';
import Text from '../Text';
import createStyles from './style';

/**
 * Fills its parent with an explanation and, as `children`, the buttons that lead on. It serves
 * empty, error and locked states.
 * @param {{icon?: string, illustration?: React.ReactNode, title: string, message: string}} props
 */
export default function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      {illustration ?? <IconBadge icon={icon} size={96} style={styles.badge} />}
      <View style={styles.text}>
        <Text role="heading" variant="figure" isCentered>
          {title}
        </Text>
        <Text color="mutedText" isCentered>
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
