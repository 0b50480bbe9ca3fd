import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {advanceClock} from '../../components/feature/pianoRoll/rollClock';
import {
  findNoteIndexFrom,
  findNotesBetween,
  getMelodyDurationMs,
} from '../../domain/layers/noteQueries';
import {convertMidiToHz} from '../../domain/pitch/pitchConversion';
import {useAudio} from '../../hooks/useAudio';
import {createSourcePool} from '../../services/audio/createSourcePool';
import {scheduleTone} from '../../services/audio/scheduleTone';
import {startMelodyPlayback} from '../../services/audio/startMelodyPlayback';

const TONE_DELAY_S = 0.01;
const TONE_DURATION_S = 0.35;
// The output stays open between tones, since opening it delays the sound.
const IDLE_TIMEOUT_MS = 20_000;

/**
 * Plays single pitches and the melody. A new sound replaces the current one.
 * @param {(midi: number) => void} onPlayingPitch Called repeatedly with the current or next pitch.
 */
export function useEditorAudio(notes, onPlayingPitch) {
  const a4Hz = useSelector(state => state.settings.a4Hz);
  const [context, setContext] = useState(null);
  // {midi} for a tone, {startMs} for the melody, or null.
  const [sound, setSound] = useState(null);
  const playheadMs = useSharedValue(0);
  const positionMsRef = useRef(0);
  const isPlaying = sound?.startMs !== undefined;

  useAudio({
    mode: 'playback',
    isEnabled: sound !== null,
    onStart: audioContext => {
      setContext(audioContext);
      return () => setContext(null);
    },
    onStop: reason => {
      setSound(null);
      if (reason === 'failure' && isPlaying) {
        showToast('Couldn’t play sound. Try again in a moment.', 'error');
      }
    },
  });

  const getNotes = useEffectEvent((fromMs, toMs) =>
    findNotesBetween(notes, fromMs, toMs),
  );
  const handlePosition = useEffectEvent(positionMs => {
    const note = notes[findNoteIndexFrom(notes, positionMs)];
    positionMsRef.current = note ? positionMs : 0;
    if (note) {
      advanceClock(playheadMs, positionMs);
      onPlayingPitch(note.midi);
    } else {
      setSound(null);
    }
  });

  useEffect(() => {
    if (!context || !sound) {
      return undefined;
    }
    if (sound.midi !== undefined) {
      const pool = createSourcePool(context);
      scheduleTone(context, pool, {
        hz: convertMidiToHz(sound.midi, a4Hz),
        startS: context.currentTime + TONE_DELAY_S,
        durationS: TONE_DURATION_S,
      });
      const timeoutId = setTimeout(() => setSound(null), IDLE_TIMEOUT_MS);
      return () => {
        clearTimeout(timeoutId);
        pool.stopAll();
      };
    }
    const stopPlayback = startMelodyPlayback(context, {
      a4Hz,
      startMs: sound.startMs,
      getNotes: (fromMs, toMs) => getNotes(fromMs, toMs),
      onPosition: positionMs => handlePosition(positionMs),
    });
    return () => {
      stopPlayback();
      playheadMs.set(positionMsRef.current);
    };
  }, [a4Hz, context, playheadMs, sound]);

  function setPosition(positionMs) {
    positionMsRef.current = positionMs;
    playheadMs.set(positionMs);
  }

  function play() {
    if (positionMsRef.current >= getMelodyDurationMs(notes)) {
      setPosition(0);
    }
    setSound({startMs: positionMsRef.current});
  }

  function seek(positionMs) {
    setPosition(positionMs);
    if (isPlaying) {
      setSound({startMs: positionMs});
    }
  }

  return {
    isPlaying,
    playheadMs,
    play,
    pause: () => isPlaying && setSound(null),
    seek,
    playPitch: midi => setSound({midi}),
  };
}
