import LatencyCalibrationScreen from '../../screens/LatencyCalibration/LatencyCalibration.screen';
import MetronomeScreen from '../../screens/Metronome/Metronome.screen';
import ROUTE_NAME from './routeName';

export default [
  {name: ROUTE_NAME.Metronome, component: MetronomeScreen},
  {name: ROUTE_NAME.LatencyCalibration, component: LatencyCalibrationScreen},
];
