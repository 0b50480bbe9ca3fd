import SongListScreen from '../../screens/Discover/SongList.screen';
import TipScreen from '../../screens/Discover/Tip.screen';
import TipListScreen from '../../screens/Discover/TipList.screen';
import ROUTE_NAME from './routeName';

export default [
  {name: ROUTE_NAME.SongList, component: SongListScreen},
  {name: ROUTE_NAME.TipList, component: TipListScreen},
  {name: ROUTE_NAME.Tip, component: TipScreen},
];
