import HistoryScreen from '../../screens/History/History.screen';
import SessionResultScreen from '../../screens/SessionResult/SessionResult.screen';
import ROUTE_NAME from './routeName';

export default [
  {name: ROUTE_NAME.SessionResult, component: SessionResultScreen},
  {name: ROUTE_NAME.History, component: HistoryScreen},
];
