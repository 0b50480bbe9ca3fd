import {useRef, useState} from 'react';
import uuid from 'react-native-uuid';
import {useDispatch, useStore} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {useAudio} from '../../hooks/useAudio';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {createObservable} from '../../services/async/createObservable';
import {createLevelMonitor} from '../../services/meter/createLevelMonitor';
import {startReading} from '../../services/meter/startReading';
import {saveLevelReading} from '../../stores/slices/levelReadings/thunks';
import {selectSettings} from '../../stores/slices/settings';

/**
 * @typedef {import('../../services/meter/startReading').ReadingResult & {
 *   reason: 'user' | 'limit' | 'audioStopped',
 *   isSaved: boolean,
 * }} FinishedReading
 */

/** Measures while the screen is in front, and takes and saves readings. */
export function useSoundMeter() {
  const dispatch = useDispatch();
  const store = useStore();
  const [monitor] = useState(createLevelMonitor);
  const [summary] = useState(() => createObservable(null));
  const [isReading, setIsReading] = useState(false);
  const [finishedReading, setFinishedReading] = useState(null);
  const activeReadingRef = useRef(null);

  async function saveResult(result) {
    const isSaved = await dispatch(saveLevelReading(result));
    setFinishedReading({...result, isSaved});
    if (isSaved && result.reason === 'audioStopped') {
      showToast('Your reading was stopped and saved.', 'success');
    }
  }

  async function finishReading(reason) {
    if (activeReadingRef.current === null) {
      return;
    }
    const result = activeReadingRef.current.stop();
    activeReadingRef.current = null;
    setIsReading(false);
    if (result === null) {
      summary.set(null);
      showToast('Not saved. A reading needs at least 5 seconds.');
    } else {
      await saveResult({...result, reason});
    }
  }

  function beginReading() {
    summary.set(null);
    setIsReading(true);
    activeReadingRef.current = startReading(monitor, {
      id: uuid.v4(),
      getCalibration: () => selectSettings(store.getState()),
      onProgress: summary.set,
      onCheckpoint: result => dispatch(saveLevelReading(result)),
      onLimit: () => finishReading('limit'),
    });
  }

  // A double tap on Stop must not start a reading behind the result's sheet.
  const [toggleReading] = useExclusiveAction(() =>
    activeReadingRef.current ? finishReading('user') : beginReading(),
  );

  const audio = useAudio({
    mode: 'measurement',
    onSamples: monitor.processSamples,
    onStop: () => {
      finishReading('audioStopped');
      monitor.reset();
    },
  });

  return {
    audio,
    levels: monitor.levels,
    /** Holds the ReadingSummary of the running or last reading, or null. */
    summary,
    isReading,
    /** @type {FinishedReading | null} */
    finishedReading,
    toggleReading,
    retrySave: () => saveResult(finishedReading),
  };
}
