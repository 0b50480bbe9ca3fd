import {useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {advanceClock} from '../../components/feature/pianoRoll/rollClock';
import {createTimeline} from '../../domain/sessions/createTimeline';
import {useAudio} from '../../hooks/useAudio';
import {createObservable} from '../../services/async/createObservable';
import {startMelodyPlayback} from '../../services/audio/startMelodyPlayback';

/**
 * Plays `notes` from their start.
 * @returns {{reference: object, isPlaying: boolean, togglePlayback: () => void}} `reference` is for PianoRoll.
 */
export function usePreviewPlayback(notes) {
  const a4Hz = useSelector(state => state.settings.a4Hz);
  const [isPlaying, setIsPlaying] = useState(false);
  const [time] = useState(() => createObservable(0));
  const clock = useSharedValue(0);
  const timeline = createTimeline({
    notes,
    startMs: 0,
    loop: null,
    speedPct: 100,
    transposeSemitones: 0,
  });

  function handlePosition(positionMs) {
    if (positionMs < timeline.endMs) {
      time.set(positionMs);
      advanceClock(clock, positionMs);
    } else {
      setIsPlaying(false);
    }
  }

  useAudio({
    mode: 'playback',
    isEnabled: isPlaying,
    onStart: context =>
      startMelodyPlayback(context, {
        a4Hz,
        getNotes: timeline.getNotes,
        onPosition: handlePosition,
      }),
    onStop: reason => {
      setIsPlaying(false);
      time.set(0);
      clock.set(0);
      if (reason === 'failure') {
        showToast('Couldn’t play sound. Try again in a moment.', 'error');
      }
    },
  });

  return {
    reference: {timeline, clock, time},
    isPlaying,
    togglePlayback: () => setIsPlaying(!isPlaying),
  };
}
