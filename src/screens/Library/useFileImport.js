import {StackActions, useNavigation} from '@react-navigation/native';
import uuid from 'react-native-uuid';
import {useDispatch} from 'react-redux';
import {
  DAMAGED_FILE_TEXT,
  FILE_TOO_LARGE_TEXT,
  SUPPORTED_FORMATS_TEXT,
} from '../../constants/importText';
import {useConfirm} from '../../context/ConfirmContext';
import {useServices} from '../../context/ServicesContext';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useShowImportedLayer} from '../../hooks/useShowImportedLayer';
import ROUTE_NAME from '../../navigator/config/routeName';
import {receiveFile} from '../../services/layerFiles/receiveFile';
import {importLayerFile} from '../../stores/slices/layers/transferThunks';

const ERROR_DIALOGS = {
  fileDamaged: {title: DAMAGED_FILE_TEXT, message: SUPPORTED_FORMATS_TEXT},
  fileTooLarge: {title: 'File too large', message: FILE_TOO_LARGE_TEXT},
  storageWriteFailed: {
    title: 'The layer couldn’t be saved',
    message: 'Free up some space, then import the file again.',
  },
};
const DEFAULT_ERROR_DIALOG = {
  title: 'The file couldn’t be opened',
  message:
    'Check that it has finished downloading and that your phone has free space, then try again.',
};

/**
 * Imports layer files and passes melody files to their screen, behind the premium gate.
 * @returns {{
 *   pickFile: () => void,
 *   openFile: (file: import('../../services/serviceTypes').IncomingFile) => void,
 *   isImporting: boolean,
 * }}
 */
export function useFileImport() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {files, picker} = useServices();
  const confirm = useConfirm();
  const showImportedLayer = useShowImportedLayer();
  const {runPremiumAction} = usePremiumGate();

  function showError(error) {
    confirm({
      ...(ERROR_DIALOGS[error.code] ?? DEFAULT_ERROR_DIALOG),
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  async function processFile(incomingFile) {
    const {kind, bytes, path} = await receiveFile(
      files,
      incomingFile,
      uuid.v4(),
    );
    if (kind === 'layer') {
      showImportedLayer(await dispatch(importLayerFile(bytes)));
      return;
    }
    navigation.dispatch(
      StackActions.push(ROUTE_NAME.MelodyImport, {
        path,
        fileName: incomingFile.name,
      }),
    );
  }

  const [importFile, isImporting] = useExclusiveAction(incomingFile =>
    processFile(incomingFile).catch(showError),
  );

  function showPicker() {
    picker.pickFile().then(file => file && importFile(file), showError);
  }

  return {
    pickFile: () => runPremiumAction('sharing', showPicker),
    openFile: file => runPremiumAction('sharing', () => importFile(file)),
    isImporting,
  };
}
