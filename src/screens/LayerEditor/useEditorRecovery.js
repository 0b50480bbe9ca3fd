import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectEditorBackup, setEditorBackup} from '../../stores/slices/layers';

/** Reopens the editor with the changes that a terminated process left. Mount it once, inside the navigator. */
export function useEditorRecovery() {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    const recoveredLayer = selectEditorBackup(store.getState());
    if (recoveredLayer) {
      store.dispatch(setEditorBackup(null));
      navigation.navigate(ROUTE_NAME.LayerEditor, {recoveredLayer});
      showToast('Your unsaved changes are still here');
    }
  }, [navigation, store]);
}
