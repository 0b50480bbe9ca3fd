import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {MIN_FREE_SPACE_BYTES} from '../../constants/limits';
import {useServices} from '../../context/ServicesContext';
import ROUTE_NAME from '../../navigator/config/routeName';
import {createSessionRecorder} from '../../services/sessions/createSessionRecorder';
import {
  finalizeSession,
  recoverSessions,
} from '../../stores/slices/sessions/thunks';
import {
  describeRecovery,
  describeSessionEnd,
  LOW_SPACE_MESSAGE,
  SAVE_FAILED_MESSAGE,
} from './sessionMessages';

// A second tap this soon after Record is a double tap, not Stop.
const DOUBLE_TAP_MS = 400;

const IDLE = {status: 'idle', monitor: null};

/**
 * Starts, stops and saves sessions, and recovers at launch those that a kill cut off.
 * `status` is 'idle', 'starting', 'recording' or 'saving'; `monitor` is set in the last two.
 */
export function useSessionRecording() {
  const {files} = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [state, setState] = useState(IDLE);
  // The session from the tap on Record until it is saved. Audio callbacks cannot wait for a render.
  const activeRef = useRef(null);

  useEffect(() => {
    dispatch(recoverSessions()).then(
      count => count > 0 && showToast(describeRecovery(count), 'success'),
      () => showToast(SAVE_FAILED_MESSAGE, 'error'),
    );
  }, [dispatch]);

  function reset() {
    activeRef.current = null;
    setState(IDLE);
  }

  async function saveSession(recorder, reason) {
    await recorder.stop();
    const isSaved = await dispatch(finalizeSession(recorder.sessionId));
    const message = describeSessionEnd(reason, isSaved);
    if (message) {
      showToast(message);
    }
    if (isSaved && navigation.isFocused()) {
      navigation.navigate(ROUTE_NAME.SessionResult, {
        sessionId: recorder.sessionId,
      });
    }
  }

  function stop(reason) {
    const active = activeRef.current;
    if (!active || active.isSaving) {
      return;
    }
    if (
      reason === 'user' &&
      performance.now() - active.requestedAtMs < DOUBLE_TAP_MS
    ) {
      return;
    }
    if (!active.recorder) {
      reset();
      return;
    }
    active.isSaving = true;
    setState(current => ({...current, status: 'saving'}));
    saveSession(active.recorder, reason)
      .catch(() => showToast(SAVE_FAILED_MESSAGE, 'error'))
      .finally(reset);
  }

  async function start(snapshot, isReferenceAudible) {
    if (activeRef.current) {
      return;
    }
    const active = {
      requestedAtMs: performance.now(),
      recorder: null,
      isSaving: false,
    };
    activeRef.current = active;
    setState({status: 'starting', monitor: null});

    // If the free space is unknown, a failed write still stops and saves the session.
    const freeBytes = await files.getFreeSpace().catch(() => Infinity);
    if (activeRef.current !== active) {
      return;
    }
    if (freeBytes < MIN_FREE_SPACE_BYTES) {
      showToast(LOW_SPACE_MESSAGE, 'error');
      reset();
      return;
    }
    active.recorder = createSessionRecorder(files, {
      snapshot,
      isReferenceAudible,
      onStart: () =>
        setState({status: 'recording', monitor: active.recorder.monitor}),
      onStopRequest: stop,
    });
  }

  const getRecorder = () => activeRef.current?.recorder ?? null;

  return {...state, start, stop, getRecorder};
}
