import {View} from 'react-native';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Tools.style';

/** The entry to a tool. `children` is its illustration, which fills the remaining height. */
export default function ToolCard({title, subtitle, onPress, children}) {
  const styles = useStyles(createStyles);
  return (
    <Card
      isTinted
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant="heading">{title}</Text>
          <Text variant="detail" color="mutedText">
            {subtitle}
          </Text>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      </View>
      <View aria-hidden style={styles.illustrationArea}>
        <View style={styles.illustration}>{children}</View>
      </View>
    </Card>
  );
}
