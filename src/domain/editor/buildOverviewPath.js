import {getNoteEndMs} from '../layers/layerRules';
import {getMidiRange} from '../layers/noteQueries';

const MAX_SEGMENT_COUNT = 120;
const MIN_SPAN_SEMITONES = 8;
const SEGMENT_GAP = 1;
const PADDING = 10;

/**
 * Returns an SVG path with a dash per note. A long melody is sampled, so the cost is bounded.
 * @param {import('../layers/layerRules').LayerNote[]} notes
 * @param {{durationMs: number, width: number, height: number}} frame `durationMs` fills `width`.
 */
export function buildOverviewPath(notes, {durationMs, width, height}) {
  if (notes.length === 0) {
    return '';
  }
  const stride = Math.ceil(notes.length / MAX_SEGMENT_COUNT);
  const samples = Array.from(
    {length: Math.ceil(notes.length / stride)},
    (_, index) => notes[index * stride],
  );
  const {minMidi, maxMidi} = getMidiRange(samples);
  const rowHeight =
    (height - 2 * PADDING) / Math.max(MIN_SPAN_SEMITONES, maxMidi - minMidi);
  const getX = timeMs => Math.round((10 * timeMs * width) / durationMs) / 10;

  return samples
    .map(note => {
      const startX = getX(note.startMs);
      const endX = Math.max(
        startX + 1.5,
        getX(getNoteEndMs(note)) - SEGMENT_GAP,
      );
      const y = height / 2 + ((minMidi + maxMidi) / 2 - note.midi) * rowHeight;
      return `M${startX} ${Math.round(y)}H${endX}`;
    })
    .join('');
}
