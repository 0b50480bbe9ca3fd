import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {useConfirm} from '../../context/ConfirmContext';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import ROUTE_NAME from '../../navigator/config/routeName';
import {saveLayer} from '../../stores/slices/layers/thunks';
import {getCutDialog} from './melodyImportText';

/**
 * @returns {[(draft: object, excessNoteCount: number) => Promise<void>, boolean]} The function that
 *   saves a valid draft and shows the Library, and whether it is running.
 */
export function useImportAction() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();

  function showLibrary({title}) {
    if (navigation.isFocused()) {
      navigation.navigate(
        ROUTE_NAME.Tabs,
        {screen: ROUTE_NAME.Library},
        {pop: true},
      );
    }
    showToast(`Added “${title}”`, 'success');
  }

  function showFailure() {
    showToast('Couldn’t save. Free up some space and try again.', 'error');
  }

  return useExclusiveAction(async (draft, excessNoteCount) => {
    if (
      excessNoteCount === 0 ||
      (await confirm(getCutDialog(excessNoteCount)))
    ) {
      const layer = {...draft, origin: 'imported', locked: false};
      await dispatch(saveLayer(layer)).then(showLibrary, showFailure);
    }
  });
}
