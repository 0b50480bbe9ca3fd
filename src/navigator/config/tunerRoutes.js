import TunerScreen from '../../screens/Tuner/Tuner.screen';
import ROUTE_NAME from './routeName';

export default [{name: ROUTE_NAME.Tuner, component: TunerScreen}];
