import {convertMidiToHz} from '../../src/domain/pitch/pitchConversion';
import {FRAME_INTERVAL_MS} from '../../src/domain/pitch/pitchFrame';

/**
 * Returns the frames that an exact tracker would give for a sequence of pitches, with A4 at 440 Hz.
 * @param {[midi: number | ((elapsedMs: number) => number), durationMs: number][]} segments
 *   A `midi` of 0 is unvoiced.
 * @returns {import('../../src/domain/pitch/pitchFrame').PitchFrame[]}
 */
export function synthesizePitchFrames(segments) {
  return segments
    .flatMap(([midi, durationMs]) =>
      Array.from({length: durationMs / FRAME_INTERVAL_MS}, (_, index) =>
        typeof midi === 'function' ? midi(index * FRAME_INTERVAL_MS) : midi,
      ),
    )
    .map((midi, index) => ({
      tMs: index * FRAME_INTERVAL_MS,
      hz: midi === 0 ? 0 : convertMidiToHz(midi, 440),
    }));
}
