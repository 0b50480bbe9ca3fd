import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import DiscoverScreen from '../screens/Discover/Discover.screen';
import {useEditorRecovery} from '../screens/LayerEditor/useEditorRecovery';
import LibraryScreen from '../screens/Library/Library.screen';
import {useOpenedFiles} from '../screens/Library/useOpenedFiles';
import PracticeScreen from '../screens/Practice/Practice.screen';
import ProfileScreen from '../screens/Profile/Profile.screen';
import ToolsScreen from '../screens/Tools/Tools.screen';
import ROUTE_NAME from './config/routeName';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  [ROUTE_NAME.Practice, PracticeScreen, 'microphone'],
  [ROUTE_NAME.Tools, ToolsScreen, 'tune'],
  [ROUTE_NAME.Library, LibraryScreen, 'music-box-multiple'],
  [ROUTE_NAME.Discover, DiscoverScreen, 'compass'],
  [ROUTE_NAME.Profile, ProfileScreen, 'account'],
];

const renderTabBar = props => <TabBar {...props} />;

export default function TabNavigator() {
  useOpenedFiles();
  useEditorRecovery();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(([name, component, iconName]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{iconName}}
        />
      ))}
    </Tab.Navigator>
  );
}
