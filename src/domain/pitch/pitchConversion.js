export const DEFAULT_A4_HZ = 440;
export const CENTS_PER_SEMITONE = 100;
export const SEMITONES_PER_OCTAVE = 12;

export const A4_MIDI = 69;

/** Returns a fractional MIDI note number. */
export function convertHzToMidi(hz, a4Hz) {
  return A4_MIDI + SEMITONES_PER_OCTAVE * Math.log2(hz / a4Hz);
}

export function convertMidiToHz(midi, a4Hz) {
  return a4Hz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

/** Returns the deviation of `midi` from `targetMidi`; positive is sharp. */
export function computeCents(midi, targetMidi) {
  return CENTS_PER_SEMITONE * (midi - targetMidi);
}
