import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {flushStore} from '../../stores/flushStore';
import {setEditorBackup} from '../../stores/slices/layers';

/**
 * Keeps unsaved changes in storage while the app is in the background, where the system can
 * terminate it.
 * @param {() => object | null} getUnsavedLayer Returns null if there are no unsaved changes.
 */
export function useEditorBackup(getUnsavedLayer) {
  const dispatch = useDispatch();
  const {appLifecycle} = useServices();

  const handleLifecycleChange = useEffectEvent(isForeground => {
    dispatch(setEditorBackup(isForeground ? null : getUnsavedLayer()));
    dispatch(flushStore({isSilent: true}));
  });

  useEffect(
    () =>
      appLifecycle.subscribe(isForeground =>
        handleLifecycleChange(isForeground),
      ),
    [appLifecycle],
  );
}
