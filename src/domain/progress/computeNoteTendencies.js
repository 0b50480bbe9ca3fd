/**
 * @typedef {object} NoteTendency
 * @property {number} midi
 * @property {number} noteCount
 * @property {number} meanCents Negative is flat.
 * @property {'flat' | 'sharp' | 'centered' | null} direction Null if too few notes support one.
 */

const MIDI_VALUE_COUNT = 128;
const MIN_LISTED_NOTE_COUNT = 3;
// With a typical scatter of 20 cents, the mean of 10 notes has a standard error of about 6 cents.
const MIN_CLASSIFIED_NOTE_COUNT = 10;
const MIN_TENDENCY_CENTS = 15;

function classifyDeviation(meanCents, noteCount) {
  if (noteCount < MIN_CLASSIFIED_NOTE_COUNT) {
    return null;
  }
  if (Math.abs(meanCents) < MIN_TENDENCY_CENTS) {
    return 'centered';
  }
  return meanCents < 0 ? 'flat' : 'sharp';
}

/**
 * @param {{noteDeviations?: [midi: number, noteCount: number, centsSum: number][]}[]} logs
 * @returns {NoteTendency[]} From the lowest pitch to the highest.
 */
export function computeNoteTendencies(logs) {
  const noteCounts = new Array(MIDI_VALUE_COUNT).fill(0);
  const centsSums = new Array(MIDI_VALUE_COUNT).fill(0);
  for (const {noteDeviations = []} of logs) {
    // Iterators and array destructuring would dominate this loop's time on Hermes.
    for (let index = 0; index < noteDeviations.length; index++) {
      const row = noteDeviations[index];
      const midi = row[0];
      noteCounts[midi] += row[1];
      centsSums[midi] += row[2];
    }
  }
  return noteCounts.flatMap((noteCount, midi) => {
    if (noteCount < MIN_LISTED_NOTE_COUNT) {
      return [];
    }
    const meanCents = centsSums[midi] / noteCount;
    const direction = classifyDeviation(meanCents, noteCount);
    return {midi, noteCount, meanCents, direction};
  });
}
