import {convertMidiToHz} from '../../domain/pitch/pitchConversion';
import {createSourcePool} from './createSourcePool';
import {scheduleTone} from './scheduleTone';

const TICK_INTERVAL_MS = 60;
const LOOK_AHEAD_MS = 600;
// Leaves time to build the first nodes before they are due.
export const START_DELAY_MS = 30;
const MIN_TONE_DURATION_MS = 30;

/**
 * Plays notes by scheduling them in a moving window.
 * @param {AudioContext} context
 * @param {object} options
 * @param {(fromMs: number, toMs: number) => {startMs: number, durationMs: number, midi: number}[]} options.getNotes
 *   Returns the notes that overlap the interval, in order.
 * @param {number} options.a4Hz
 * @param {number} [options.startMs] The position at which playback begins.
 * @param {(positionMs: number) => void} [options.onPosition] Called about 15 times a second.
 * @returns {() => void} The function that stops playback. It never stops by itself.
 */
export function startMelodyPlayback(
  context,
  {getNotes, a4Hz, startMs = 0, onPosition},
) {
  const pool = createSourcePool(context);
  const originS = context.currentTime + (START_DELAY_MS - startMs) / 1000;
  let lastNoteStartMs = -Infinity;

  function scheduleNotes() {
    const positionMs = Math.max(
      startMs,
      (context.currentTime - originS) * 1000,
    );
    for (const note of getNotes(positionMs, positionMs + LOOK_AHEAD_MS)) {
      // A note that has already begun sounds for its remaining time.
      const toneStartMs = Math.max(note.startMs, positionMs);
      const durationMs = note.startMs + note.durationMs - toneStartMs;
      if (
        note.startMs > lastNoteStartMs &&
        durationMs >= MIN_TONE_DURATION_MS
      ) {
        lastNoteStartMs = note.startMs;
        scheduleTone(context, pool, {
          hz: convertMidiToHz(note.midi, a4Hz),
          startS: originS + toneStartMs / 1000,
          durationS: durationMs / 1000,
        });
      }
    }
    return positionMs;
  }

  scheduleNotes();
  const intervalId = setInterval(() => {
    const positionMs = scheduleNotes();
    onPosition?.(positionMs);
  }, TICK_INTERVAL_MS);

  return function stopPlayback() {
    clearInterval(intervalId);
    pool.stopAll();
  };
}
