import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {useConfirm} from '../../context/ConfirmContext';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useShowImportedLayer} from '../../hooks/useShowImportedLayer';
import {importLayer} from '../../stores/slices/layers/transferThunks';
import {getCutDialog} from './melodyImportText';

function showFailure() {
  showToast('Couldn’t save. Free up some space and try again.', 'error');
}

/**
 * @returns {[(draft: object, excessNoteCount: number) => Promise<void>, boolean]} The function that
 *   imports a valid draft and shows the result, and whether it is running.
 */
export function useImportAction() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showImportedLayer = useShowImportedLayer();

  return useExclusiveAction(async (draft, excessNoteCount) => {
    // The screen still takes taps during its closing animation.
    if (!navigation.isFocused()) {
      return;
    }
    if (
      excessNoteCount === 0 ||
      (await confirm(getCutDialog(excessNoteCount)))
    ) {
      await dispatch(importLayer({...draft, locked: false})).then(
        showImportedLayer,
        showFailure,
      );
    }
  });
}
