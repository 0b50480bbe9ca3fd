import {useSelector} from 'react-redux';
import BarChart from '../../components/feature/charts/BarChart';
import {BAND_CENTERS_HZ} from '../../domain/meter/createSpectrumAnalyzer';
import {convertPowerToUnclampedDb} from '../../domain/meter/soundLevel';
import {useObservable} from '../../hooks/useObservable';
import {selectSettings} from '../../stores/slices/settings';
import ChartCard from './ChartCard';
import styles from './SoundMeter.style';

// A band holds only a part of the total level, so the axis starts below the meter's range.
const Y_DOMAIN_DB = [0, 100];
const X_TICKS = [
  {hz: 20, label: '20'},
  {hz: 100, label: '100'},
  {hz: 1000, label: '1k'},
  {hz: 10000, label: '10k Hz'},
].map(({hz, label}) => ({index: BAND_CENTERS_HZ.indexOf(hz), label}));

function describeSpectrum(bandPowers) {
  const maxPower = Math.max(...bandPowers);
  return maxPower > 0
    ? `Spectrum: strongest around ${BAND_CENTERS_HZ[bandPowers.indexOf(maxPower)]} Hz`
    : 'Spectrum: no sound';
}

export default function Spectrum({levels}) {
  const {meterOffsetDb} = useSelector(selectSettings);
  const bandPowers = useObservable(levels, value => value.bandPowers);
  const levelsDb = bandPowers.map(power =>
    Math.max(Y_DOMAIN_DB[0], convertPowerToUnclampedDb(power, meterOffsetDb)),
  );
  return (
    <ChartCard title="Spectrum">
      <BarChart
        summary={describeSpectrum(bandPowers)}
        series={[{values: levelsDb, color: 'accent'}]}
        yDomain={Y_DOMAIN_DB}
        xTicks={X_TICKS}
        style={styles.chart}
      />
    </ChartCard>
  );
}
