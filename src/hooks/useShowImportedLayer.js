import {StackActions, useNavigation} from '@react-navigation/native';
import {showToast} from '../components/common/Toast/showToast';
import ROUTE_NAME from '../navigator/config/routeName';

/**
 * @returns {(summary: {title: string}) => void} Confirms an import and shows the Library. An open
 *   editor is shown instead, since closing it would ask to discard its changes.
 */
export function useShowImportedLayer() {
  const navigation = useNavigation();

  return function showImportedLayer({title}) {
    const {routes} = navigation.getState();
    if (routes.some(({name}) => name === ROUTE_NAME.LayerEditor)) {
      navigation.dispatch(
        StackActions.popTo(ROUTE_NAME.LayerEditor, undefined, {merge: true}),
      );
    } else {
      navigation.navigate(
        ROUTE_NAME.Tabs,
        {screen: ROUTE_NAME.Library},
        {pop: true},
      );
    }
    showToast(`Added “${title}”`, 'success');
  };
}
