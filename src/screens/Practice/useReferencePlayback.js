import {useState} from 'react';
import {showToast} from '../../components/common/Toast/showToast';
import {createTimeline} from '../../domain/sessions/createTimeline';
import {useAudio} from '../../hooks/useAudio';
import {startMelodyPlayback} from '../../services/audio/startMelodyPlayback';

/**
 * Plays the melody with `playhead` following. It stops at the end, and when `setup` changes.
 * @param {import('../../domain/sessions/createTimeline').TimelineSetup} setup
 * @returns {{timeline: object | null, toggle: () => void, stop: () => void}} `timeline` is null unless it plays.
 */
export function useReferencePlayback(setup, a4Hz, playhead) {
  const [playback, setPlayback] = useState(null);
  const stop = () => setPlayback(null);

  if (playback !== null && playback.setup !== setup) {
    stop();
  }
  const timeline = playback?.timeline ?? null;

  useAudio({
    mode: 'playback',
    isEnabled: timeline !== null,
    onStart: context => {
      playhead.seek(0);
      return startMelodyPlayback(context, {
        getNotes: timeline?.getNotes,
        a4Hz,
        onPosition: timeMs =>
          timeMs < timeline?.endMs ? playhead.advance(timeMs) : stop(),
      });
    },
    onStop: reason => {
      stop();
      if (reason === 'failure') {
        showToast(
          'The melody could not be played. Another app may be using the sound.',
          'error',
        );
      }
    },
  });

  const toggle = () =>
    setPlayback(timeline ? null : {setup, timeline: createTimeline(setup)});
  return {timeline, toggle, stop};
}
