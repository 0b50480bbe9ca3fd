import LegalScreen from '../../screens/Legal/Legal.screen';
import PaywallScreen from '../../screens/Paywall/Paywall.screen';
import SettingsScreen from '../../screens/Settings/Settings.screen';
import ROUTE_NAME from './routeName';

export default [
  {name: ROUTE_NAME.Settings, component: SettingsScreen},
  {name: ROUTE_NAME.Legal, component: LegalScreen},
  {
    name: ROUTE_NAME.Paywall,
    component: PaywallScreen,
    options: {animation: 'slide_from_bottom'},
  },
];
