import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {useConfirm} from '../../context/ConfirmContext';
import {
  buildEditedLayer,
  findSaveViolation,
  hasUnsavedChanges,
} from '../../domain/editor/editedLayer';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useOpenPractice} from '../../hooks/useOpenPractice';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {setEditorBackup} from '../../stores/slices/layers';
import {saveLayer} from '../../stores/slices/layers/thunks';
import {updateSettings} from '../../stores/slices/settings';
import {SAVE_FAILED_MESSAGE} from './editorText';
import {useEditorBackup} from './useEditorBackup';

const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you changed in this layer hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Validates, saves and leaves the editor, and asks before any other exit drops changes.
 * @param {object} options
 * @param {(violation: import('../../domain/layers/layerRules').LayerViolation) => void} options.onViolation
 */
export function useLayerSaving({
  original,
  isRecovered,
  details,
  melody,
  onViolation,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const openPractice = useOpenPractice();
  const {runLayerCreation} = usePremiumGate();
  const isSavedRef = useRef(false);
  const isDirty = isRecovered || hasUnsavedChanges(original, details, melody);
  const buildLayer = () => buildEditedLayer(original, details, melody);

  useEditorBackup(() => (isDirty && !isSavedRef.current ? buildLayer() : null));

  usePreventRemove(isDirty, async ({data}) => {
    Keyboard.dismiss();
    if (isSavedRef.current || (await confirm(DISCARD_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  /** Resolves with the layer's id, or with null if it was not stored. */
  async function storeLayer() {
    const layer = buildLayer();
    const violation = findSaveViolation(layer);
    if (violation) {
      onViolation(violation);
      return null;
    }
    const summary = await dispatch(saveLayer(layer)).catch(() => null);
    if (!summary) {
      showToast(SAVE_FAILED_MESSAGE, 'error');
      return null;
    }
    isSavedRef.current = true;
    // The app may have gone to the background during the save.
    dispatch(setEditorBackup(null));
    if (layer.author !== original.author) {
      dispatch(updateSettings({authorName: layer.author}));
    }
    showToast(`Saved “${layer.title}”`, 'success');
    return summary.id;
  }

  const [saveAndLeave, isSaving] = useExclusiveAction(async leaveEditor => {
    // The screen still takes taps during its closing animation.
    if (isSavedRef.current) {
      return;
    }
    const layerId = original.id && !isDirty ? original.id : await storeLayer();
    if (layerId && navigation.isFocused()) {
      leaveEditor(layerId);
    }
  });

  function requestSave(leaveEditor) {
    if (original.id || isSavedRef.current) {
      saveAndLeave(leaveEditor);
    } else {
      // The subscription may have ended since the editor opened.
      runLayerCreation(() => saveAndLeave(leaveEditor));
    }
  }

  return {
    isSaving,
    saveAndClose: () => requestSave(() => navigation.goBack()),
    saveAndPractise: () => requestSave(openPractice),
  };
}
