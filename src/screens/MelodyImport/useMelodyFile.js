import {useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {AppError} from '../../domain/errors/AppError';
import {readMelodyFile} from '../../domain/melodyImport/readMelodyFile';
import {runInTimeSlices} from '../../services/async/runInTimeSlices';

async function consumeFile(files, path) {
  try {
    return await files.readBytes(path);
  } catch (cause) {
    throw new AppError('fileUnreadable', `Reading ${path} failed`, {cause});
  } finally {
    // The system clears the cache eventually, so a failure needs no report.
    files.remove(path).catch(() => {});
  }
}

/**
 * Reads and removes the temporary file at `path`. Unmounting cancels the work.
 * @returns {{progress: number, file?: import('../../domain/melodyImport/melodyTypes').MelodyFile, error?: Error}}
 */
export function useMelodyFile(path) {
  const {files} = useServices();
  const [state, setState] = useState({progress: 0});

  useEffect(() => {
    const controller = new AbortController();
    consumeFile(files, path)
      .then(bytes =>
        runInTimeSlices(readMelodyFile(bytes), {
          signal: controller.signal,
          onProgress: progress => setState({progress}),
        }),
      )
      .then(
        file => setState({progress: 1, file}),
        error => setState({progress: 1, error}),
      );
    return () => controller.abort();
  }, [files, path]);

  return state;
}
