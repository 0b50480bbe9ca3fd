import {findFirstIndex} from '../math/findFirstIndex';

export const DEFAULT_TEMPO_BPM = 120;

const MS_PER_MINUTE = 60_000;

export const isValidTempo = bpm => bpm > 0 && Number.isFinite(bpm);

/**
 * Converts positions in beats to time. Changes with an invalid `bpm` are ignored.
 * @param {{beat: number, bpm: number}[]} changes Of those at the same beat, the last one applies.
 * @returns {{convertToMs: (beat: number) => number, getBpm: (beat: number) => number}}
 */
export function createTempoMap(changes, initialBpm = DEFAULT_TEMPO_BPM) {
  const segments = [{beat: 0, bpm: initialBpm, startMs: 0}];
  const computeMs = (segment, beat) =>
    segment.startMs + ((beat - segment.beat) * MS_PER_MINUTE) / segment.bpm;

  changes
    .filter(({bpm}) => isValidTempo(bpm))
    .sort((left, right) => left.beat - right.beat)
    .forEach(({beat, bpm}) => {
      segments.push({beat, bpm, startMs: computeMs(segments.at(-1), beat)});
    });

  function findSegment(beat) {
    const nextIndex = findFirstIndex(segments, segment => segment.beat > beat);
    return segments[Math.max(0, nextIndex - 1)];
  }

  return {
    convertToMs: beat => computeMs(findSegment(beat), beat),
    getBpm: beat => findSegment(beat).bpm,
  };
}
