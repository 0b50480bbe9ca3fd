import MeterHistoryScreen from '../../screens/MeterHistory/MeterHistory.screen';
import ProgressScreen from '../../screens/Progress/Progress.screen';
import SoundMeterScreen from '../../screens/SoundMeter/SoundMeter.screen';
import ROUTE_NAME from './routeName';

export default [
  {name: ROUTE_NAME.SoundMeter, component: SoundMeterScreen},
  {name: ROUTE_NAME.MeterHistory, component: MeterHistoryScreen},
  {name: ROUTE_NAME.Progress, component: ProgressScreen},
];
