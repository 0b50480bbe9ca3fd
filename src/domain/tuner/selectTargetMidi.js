// A pitch midway between two targets must not alternate between them.
const HYSTERESIS_SEMITONES = 0.2;

function findNearestMidi(midi, stringMidis) {
  if (stringMidis.length === 0) {
    return Math.round(midi);
  }
  return stringMidis.reduce((nearestMidi, stringMidi) =>
    Math.abs(stringMidi - midi) < Math.abs(nearestMidi - midi)
      ? stringMidi
      : nearestMidi,
  );
}

/**
 * Returns the nearest string, or the nearest semitone if `stringMidis` is empty.
 * @param {number} midi Fractional.
 * @param {number[]} stringMidis
 * @param {number} [previousTargetMidi] Kept unless another target is clearly nearer.
 */
export function selectTargetMidi(midi, stringMidis, previousTargetMidi) {
  const nearestMidi = findNearestMidi(midi, stringMidis);
  const isPreviousNear =
    previousTargetMidi !== undefined &&
    Math.abs(previousTargetMidi - midi) <
      Math.abs(nearestMidi - midi) + HYSTERESIS_SEMITONES;
  return isPreviousNear ? previousTargetMidi : nearestMidi;
}
