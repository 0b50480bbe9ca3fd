import {useSelector} from 'react-redux';
import LevelChart from '../../components/feature/meter/LevelChart';
import {LIVE_CURVE_DURATION_S} from '../../domain/meter/createLevelAnalyzer';
import {convertPowerToLevelDb} from '../../domain/meter/soundLevel';
import {useObservable} from '../../hooks/useObservable';
import {selectSettings} from '../../stores/slices/settings';
import ChartCard from './ChartCard';
import styles from './SoundMeter.style';

const TITLE = `Last ${LIVE_CURVE_DURATION_S} seconds`;

export default function LiveCurve({levels}) {
  const {meterOffsetDb} = useSelector(selectSettings);
  const curvePowers = useObservable(levels, value => value.curvePowers);
  const levelsDb = curvePowers.map(power =>
    power === null ? null : convertPowerToLevelDb(power, meterOffsetDb),
  );
  return (
    <ChartCard title={TITLE}>
      <LevelChart title={TITLE} levelsDb={levelsDb} style={styles.chart} />
    </ChartCard>
  );
}
