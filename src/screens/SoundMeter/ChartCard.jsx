import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import styles from './SoundMeter.style';

/** A card that shares the screen's free height. The chart's own summary repeats `title`. */
export default function ChartCard({title, children}) {
  return (
    <Card style={styles.chartCard}>
      <Text aria-hidden variant="caption" color="mutedText">
        {title}
      </Text>
      {children}
    </Card>
  );
}
