import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {measureHeldNote} from '../../domain/vocalRange/measureHeldNote';
import {useAudio} from '../../hooks/useAudio';
import {createObservable} from '../../services/async/createObservable';
import {createPitchMonitor} from '../../services/practice/createPitchMonitor';
import {selectSettings} from '../../stores/slices/settings';

const NO_INPUT = {note: null, isTooQuiet: false};

/**
 * Listens for held notes.
 * @returns {{audio: object, liveInput: object, heldMidi: number | null, clearHeldNote: () => void}}
 *   `liveInput` is an observable of `{note, isTooQuiet}`, where `note` comes from `measureHeldNote`.
 *   `heldMidi` is the last note that was held, so holding another corrects a mistake.
 */
export function useHeldNote() {
  const {haptics} = useServices();
  const {a4Hz, toleranceCents} = useSelector(selectSettings);
  const [liveInput] = useState(() => createObservable(NO_INPUT));
  const [heldMidi, setHeldMidi] = useState(null);
  const monitorRef = useRef(null);

  function handleNote(note, isTooQuiet) {
    const wasHeld = liveInput.get().note?.heldFraction === 1;
    liveInput.set({note, isTooQuiet});
    if (note?.heldFraction !== 1) {
      return;
    }
    setHeldMidi(note.midi);
    if (!wasHeld) {
      haptics.trigger('success');
    }
  }

  function resetMonitor() {
    const monitor = createPitchMonitor({a4Hz, toleranceCents});
    monitor.readout.subscribe(({isTooQuiet}) =>
      handleNote(measureHeldNote(monitor.source.curve), isTooQuiet),
    );
    monitorRef.current = monitor;
    liveInput.set(NO_INPUT);
  }

  const audio = useAudio({
    mode: 'voice',
    onStart: resetMonitor,
    onSamples: samples => monitorRef.current?.processSamples(samples),
    onStop: () => liveInput.set(NO_INPUT),
  });

  function clearHeldNote() {
    resetMonitor();
    setHeldMidi(null);
  }

  return {audio, liveInput, heldMidi, clearHeldNote};
}
