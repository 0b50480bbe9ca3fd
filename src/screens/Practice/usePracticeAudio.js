import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import uuid from 'react-native-uuid';
import {usePlayhead} from '../../components/feature/pianoRoll/usePlayhead';
import {createTimeline} from '../../domain/sessions/createTimeline';
import {createSessionSnapshot} from '../../domain/sessions/sessionSnapshot';
import {useAudio} from '../../hooks/useAudio';
import {useLatency} from '../../hooks/useLatency';
import {createPitchMonitor} from '../../services/practice/createPitchMonitor';
import {selectSettings} from '../../stores/slices/settings';
import {useReferenceAudibility} from './useReferenceAudibility';
import {useReferencePlayback} from './useReferencePlayback';
import {useSessionRecording} from './useSessionRecording';

/** Moves `playhead` with a monitor's sample count. A null `monitor` leaves it alone. */
function useMonitorClock(monitor, playhead) {
  useEffect(() => {
    if (monitor === null) {
      return undefined;
    }
    playhead.seek(monitor.getTimeMs());
    return monitor.readout.subscribe(({timeMs}) => playhead.advance(timeMs));
  }, [monitor, playhead]);
}

/**
 * Everything that moves on the Practice screen: the live pitch, Listen and recording.
 * @param {object | null} layer
 * @param {import('../../domain/sessions/createTimeline').TimelineSetup} setup
 */
export function usePracticeAudio(layer, setup) {
  const settings = useSelector(selectSettings);
  const {latencyMs} = useLatency();
  const voicePlayhead = usePlayhead();
  const referencePlayhead = usePlayhead();
  const audibility = useReferenceAudibility();
  const playback = useReferencePlayback(
    setup,
    settings.a4Hz,
    referencePlayhead,
  );
  const recording = useSessionRecording();
  const createIdleMonitor = () =>
    createPitchMonitor({
      a4Hz: settings.a4Hz,
      toleranceCents: settings.toleranceCents,
    });
  const [idleMonitor, setIdleMonitor] = useState(createIdleMonitor);
  const contextRef = useRef(null);

  const resetIdleMonitor = () => setIdleMonitor(createIdleMonitor());

  const capture = useAudio({
    mode: 'voice',
    // The microphone would draw the speaker as the singer.
    isEnabled: playback.timeline === null,
    onStart: context => {
      contextRef.current = context;
      resetIdleMonitor();
    },
    onSamples: samples =>
      (recording.getRecorder() ?? idleMonitor).processSamples(
        samples,
        contextRef.current,
      ),
    onStop: reason => {
      resetIdleMonitor();
      recording.stop(reason);
    },
  });

  // Singers connect headphones here for the guide, so a route change needs no tap to resume.
  const {stopReason, restart} = capture;
  const restartCapture = useEffectEvent(() => restart());
  useEffect(() => {
    if (stopReason === 'routeChange') {
      restartCapture();
    }
  }, [stopReason]);

  const monitor = recording.monitor ?? idleMonitor;
  const runningTimeline =
    recording.monitor?.source.timeline ?? playback.timeline;
  const restingTimeline =
    layer && createTimeline({...setup, startMs: 0, loop: null});
  const getRestingTimeMs = positionMs => (positionMs * 100) / setup.speedPct;
  const restingTimeMs = runningTimeline
    ? null
    : getRestingTimeMs(setup.startMs);

  useMonitorClock(monitor, voicePlayhead);
  useMonitorClock(recording.monitor, referencePlayhead);
  useEffect(() => {
    if (restingTimeMs !== null) {
      referencePlayhead.seek(restingTimeMs);
    }
  }, [referencePlayhead, restingTimeMs]);

  function startRecording() {
    playback.stop();
    if (stopReason !== null) {
      restart();
    }
    const snapshot = createSessionSnapshot({
      id: uuid.v4(),
      now: new Date(),
      layer,
      setup,
      settings,
      latencyMs,
    });
    recording.start(snapshot, audibility.isAudible);
  }

  return {
    status: recording.status,
    isPlayingReference: playback.timeline !== null,
    capture,
    audibility,
    monitor,
    voicePlayhead,
    referencePlayhead,
    timeline: runningTimeline ?? restingTimeline,
    previewPosition: positionMs =>
      referencePlayhead.seek(getRestingTimeMs(positionMs)),
    startRecording,
    stopRecording: () => recording.stop('user'),
    toggleReferencePlayback: playback.toggle,
    stopReferencePlayback: playback.stop,
  };
}
