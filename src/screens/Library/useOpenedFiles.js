import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../../context/ServicesContext';
import {removeReceivedFiles} from '../../services/layerFiles/receiveFile';
import {useFileImport} from './useFileImport';

/** Imports the files that other apps open with this one. Mount it once, inside the navigator. */
export function useOpenedFiles() {
  const {files, picker} = useServices();
  const {openFile} = useFileImport();
  const handleFile = useEffectEvent(file => openFile(file));

  useEffect(() => {
    // A failure only leaves files in the cache. The file that launched the app waits for the
    // removal, which would otherwise delete its copy.
    const removal = removeReceivedFiles(files).catch(() => {});
    return picker.subscribeToOpenedFiles(file =>
      removal.then(() => handleFile(file)),
    );
  }, [files, picker]);
}
