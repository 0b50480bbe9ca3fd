import {StackActions, useNavigation} from '@react-navigation/native';
import {showToast} from '../components/common/Toast/showToast';
import {useConfirm} from '../context/ConfirmContext';
import ROUTE_NAME from '../navigator/config/routeName';
import {useOpenPractice} from './useOpenPractice';

/**
 * @returns {(result: import('../stores/slices/layers/transferThunks').ImportResult) => void}
 *   Confirms a new layer and shows the Library, or offers the existing layer.
 */
export function useShowImportedLayer() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const openPractice = useOpenPractice();

  function showLibraryOrEditor() {
    const {routes} = navigation.getState();
    // Closing an open editor would ask to discard its changes.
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
  }

  async function offerExistingLayer({id, title}) {
    const isConfirmed = await confirm({
      title: 'Already in your Library',
      message: `You already have “${title}”, so nothing was added.`,
      confirmLabel: 'Practise it',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      openPractice(id);
    }
  }

  return function showImportedLayer({summary, isNew}) {
    if (isNew) {
      showLibraryOrEditor();
      showToast(`Added “${summary.title}”`, 'success');
    } else {
      offerExistingLayer(summary);
    }
  };
}
