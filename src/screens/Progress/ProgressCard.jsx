import {View} from 'react-native';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import styles from './Progress.style';

/**
 * A card whose header is the readout of its chart.
 * @param {{title: string, subtitle: string, figures?: {label: string, value: string, icon?: string, color?: string}[]}} props
 *   A figure with `icon` and `color` is also the legend of a series.
 */
export default function ProgressCard({
  title,
  subtitle,
  figures = [],
  children,
}) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="detail" color="mutedText">
            {subtitle}
          </Text>
        </View>
        {figures.map(({label, value, icon, color}) => (
          <View key={label} style={styles.figure}>
            <Text variant="heading" isTabular>
              {value}
            </Text>
            <View style={styles.legend}>
              {icon && <Icon name={icon} size={9} color={color} />}
              <Text variant="caption" color="mutedText">
                {label}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}
