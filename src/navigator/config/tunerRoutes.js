import TunerScreen from '../../screens/Tuner/Tuner.screen';
import VocalRangeScreen from '../../screens/VocalRange/VocalRange.screen';
import ROUTE_NAME from './routeName';

export default [
  {name: ROUTE_NAME.Tuner, component: TunerScreen},
  {name: ROUTE_NAME.VocalRange, component: VocalRangeScreen},
];
