import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {showToast} from '../../components/common/Toast/showToast';
import {usePlayhead} from '../../components/feature/pianoRoll/usePlayhead';
import {useServices} from '../../context/ServicesContext';
import {clamp} from '../../domain/math/clamp';
import {useAudio} from '../../hooks/useAudio';
import {startRecordingPlayback} from '../../services/sessions/startRecordingPlayback';

// Play starts over from this close to the end.
const END_MARGIN_MS = 200;

/**
 * Plays a recording with a playhead in session time, which is the file's time minus the latency.
 * @param {{filePath: string, durationMs: number} | null} audio Without it, only seeking works.
 */
export function useRecordingPlayer(audio, latencyMs) {
  const {files} = useServices();
  const navigation = useNavigation();
  const playhead = usePlayhead();
  // The part of the file that is playing, or null.
  const [range, setRange] = useState(null);
  const durationMs = audio?.durationMs ?? 0;

  function pause() {
    setRange(null);
  }

  function reportFailure() {
    pause();
    showToast('This recording could not be played.', 'error');
  }

  const {restart} = useAudio({
    mode: 'playback',
    isEnabled: range !== null,
    onStart: context => {
      const stopPlayback = startRecordingPlayback(context, files, {
        ...range,
        filePath: audio?.filePath,
        onPosition: positionMs => playhead.advance(positionMs - latencyMs),
        onEnd: pause,
        onError: reportFailure,
      });
      return () => {
        stopPlayback();
        playhead.seek(playhead.time.get());
      };
    },
    onStop: reason => {
      if (reason === 'failure') {
        reportFailure();
      } else if (reason !== 'closed' || !navigation.isFocused()) {
        // While the screen is focused, 'closed' means a pause or a restart for a new range.
        pause();
      }
    },
  });

  function play(fromMs, toMs = Infinity) {
    const convertToFileMs = timeMs => clamp(timeMs + latencyMs, 0, durationMs);
    playhead.seek(fromMs);
    if (convertToFileMs(fromMs) < durationMs) {
      setRange({
        startMs: convertToFileMs(fromMs),
        endMs: convertToFileMs(toMs),
      });
      restart();
    }
  }

  function toggle() {
    const timeMs = playhead.time.get();
    if (range) {
      pause();
    } else {
      play(timeMs + latencyMs >= durationMs - END_MARGIN_MS ? 0 : timeMs);
    }
  }

  return {playhead, isPlaying: range !== null, play, pause, toggle};
}
