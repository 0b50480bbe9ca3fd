import {View} from 'react-native';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import IconBadge from '../../components/common/IconBadge';
import Slider from '../../components/common/Slider';
import Text from '../../components/common/Text';
import {LATENCY_RANGE_MS} from '../../constants/limits';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './LatencyCalibration.style';

const SPEAKER_TEXT = {
  icon: 'volume-high',
  title: 'Speaker or wired',
  subtitle: 'Bluetooth has its own delay',
};
const BLUETOOTH_TEXT = {
  icon: 'bluetooth-audio',
  title: 'Bluetooth',
  subtitle: 'The speaker has its own delay',
};

/**
 * @param {object} props
 * @param {ReturnType<import('../../hooks/useLatency').useLatency>} props.latency
 * @param {(latencyMs: number | null) => void} props.onChange Null selects the device's default.
 */
export default function ManualLatencyCard({
  latency: {latencyMs, isBluetooth, isDefault},
  onChange,
}) {
  const styles = useStyles(createStyles);
  const {icon, title, subtitle} = isBluetooth ? BLUETOOTH_TEXT : SPEAKER_TEXT;

  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <IconBadge icon={icon} />
        <View style={styles.cardTitle}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="mutedText">
            {subtitle}
          </Text>
        </View>
        <Text variant="heading" isTabular>
          {latencyMs} ms
        </Text>
      </View>
      <Slider
        {...LATENCY_RANGE_MS}
        label="Delay"
        value={latencyMs}
        valueText={`${latencyMs} milliseconds`}
        onChange={value => value !== latencyMs && onChange(value)}
      />
      {isDefault ? (
        <View style={styles.defaultNote}>
          <Text variant="detail" color="mutedText" isCentered>
            Typical for this kind of phone
          </Text>
        </View>
      ) : (
        <Button
          variant="plain"
          isCompact
          label="Reset to the phone’s default"
          onPress={() => onChange(null)}
        />
      )}
    </Card>
  );
}
