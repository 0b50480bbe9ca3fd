import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {useConfirm} from '../../context/ConfirmContext';
import {useOpenPractice} from '../../hooks/useOpenPractice';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import ROUTE_NAME from '../../navigator/config/routeName';
import {deleteLayer} from '../../stores/slices/layers/thunks';
import {
  duplicateLayer,
  shareLayer,
} from '../../stores/slices/layers/transferThunks';

const ERROR_TEXT = {
  layerUnreadable: 'This layer couldn’t be read. Please try again.',
  storageWriteFailed:
    'Your Library couldn’t be changed. Free up some space and try again.',
  diskFull: 'There isn’t enough space to make the file.',
};
const DEFAULT_ERROR_TEXT = 'That didn’t work. Please try again.';

function showError(error) {
  showToast(ERROR_TEXT[error.code] ?? DEFAULT_ERROR_TEXT, 'error');
}

/** Returns the Library's actions. Each but `create` takes a LayerSummary. */
export function useLayerActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const openPractice = useOpenPractice();
  const {runLayerCreation, runPremiumAction} = usePremiumGate();

  const openEditor = ({id}) =>
    navigation.navigate(ROUTE_NAME.LayerEditor, {layerId: id});

  function saveCopy({id}) {
    dispatch(duplicateLayer(id)).then(
      ({title}) => showToast(`Added “${title}”`, 'success'),
      showError,
    );
  }

  async function confirmDeletion({id, title}) {
    const isConfirmed = await confirm({
      title: `Delete “${title}”?`,
      message: 'This can’t be undone. Your recordings of it stay in History.',
      confirmLabel: 'Delete layer',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(deleteLayer(id)).then(
        () => showToast('Layer deleted', 'success'),
        showError,
      );
    }
  }

  return {
    create: () =>
      runLayerCreation(() => navigation.navigate(ROUTE_NAME.LayerEditor)),
    practice: ({id}) => openPractice(id),
    view: openEditor,
    edit: openEditor,
    share: ({id}) =>
      runPremiumAction('sharing', () =>
        dispatch(shareLayer(id)).catch(showError),
      ),
    duplicate: layer => runLayerCreation(() => saveCopy(layer)),
    delete: confirmDeletion,
  };
}
