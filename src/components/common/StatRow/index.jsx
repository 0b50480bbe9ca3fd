import {View} from 'react-native';
import Card from '../Card';
import Text from '../Text';
import styles from './style';

/**
 * A row of equal tiles, each with one figure.
 * @param {{stats: {label: string, value: string | number, unit?: string, detail?: string, onPress?: () => void}[]}} props
 */
export default function StatRow({stats}) {
  return (
    <View style={styles.row}>
      {stats.map(({label, value, unit, detail, onPress}) => (
        <Card
          key={label}
          accessible
          role={onPress ? 'button' : 'group'}
          aria-label={[label, unit ? `${value} ${unit}` : String(value), detail]
            .filter(Boolean)
            .join(', ')}
          onPress={onPress}
          style={styles.tile}>
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {label}
          </Text>
          <View style={styles.figure}>
            <Text
              variant="heading"
              maxFontSizeMultiplier={1.2}
              style={styles.value}>
              {value}
            </Text>
            {unit ? (
              <Text variant="caption" color="mutedText">
                {unit}
              </Text>
            ) : null}
          </View>
          {detail ? (
            <Text variant="caption" color="mutedText">
              {detail}
            </Text>
          ) : null}
        </Card>
      ))}
    </View>
  );
}
