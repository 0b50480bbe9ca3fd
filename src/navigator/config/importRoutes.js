import MelodyImportScreen from '../../screens/MelodyImport/MelodyImport.screen';
import ROUTE_NAME from './routeName';

export default [
  {
    name: ROUTE_NAME.MelodyImport,
    component: MelodyImportScreen,
    options: {animation: 'slide_from_bottom'},
  },
];
