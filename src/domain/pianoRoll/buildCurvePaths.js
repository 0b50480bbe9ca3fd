import {getNoteEndMs} from '../layers/layerRules';
import {CENTS_PER_SEMITONE} from '../pitch/pitchConversion';
import {FRAME_INTERVAL_MS} from '../pitch/pitchFrame';

// A larger step between two frames is a detection error, and a line across it would mislead.
const MAX_CONNECTED_SEMITONES = 7;

/**
 * @typedef {object} CurveSource
 * @property {import('../pitch/createPitchCurve').PitchCurve} curve
 * @property {import('../sessions/createTimeline').Timeline | null} timeline Null targets the nearest semitone.
 * @property {number} toleranceCents
 */

function createClassifier({timeline, toleranceCents}, fromMs, toMs) {
  const notes = timeline?.getNotes(fromMs, toMs);
  const toleranceSemitones = toleranceCents / CENTS_PER_SEMITONE;

  return function classifyFrame(midi, timeMs) {
    const targetMidi = notes
      ? notes.find(
          note => note.startMs <= timeMs && timeMs < getNoteEndMs(note),
        )?.midi
      : Math.round(midi);
    if (targetMidi === undefined) {
      return 'unscored';
    }
    return Math.abs(midi - targetMidi) <= toleranceSemitones
      ? 'inTune'
      : 'offPitch';
  };
}

const roundToTenth = value => Math.round(value * 10) / 10;

/**
 * Builds the SVG paths of a part of a curve, one for each way in which a frame can score.
 * @param {CurveSource} source
 * @param {{startIndex: number, endIndex: number}} range The paths join the frame before `startIndex`.
 * @param {{getX: (timeMs: number) => number, getY: (midi: number) => number}} scale
 * @returns {{paths: {inTune: string, offPitch: string, unscored: string}, minY: number, maxY: number} | null}
 *   Null if there is nothing to draw.
 */
export function buildCurvePaths(source, {startIndex, endIndex}, {getX, getY}) {
  const {curve} = source;
  const classifyFrame = createClassifier(
    source,
    startIndex * FRAME_INTERVAL_MS,
    endIndex * FRAME_INTERVAL_MS,
  );
  const getPoint = index =>
    `${roundToTenth(getX(index * FRAME_INTERVAL_MS))} ${roundToTenth(getY(curve[index]))}`;
  const paths = {inTune: '', offPitch: '', unscored: ''};
  let previousKind = null;
  let minMidi = Infinity;
  let maxMidi = -Infinity;

  for (let index = Math.max(1, startIndex); index < endIndex; index++) {
    const midi = curve[index];
    const previousMidi = curve[index - 1];
    if (midi === 0 || Math.abs(midi - previousMidi) > MAX_CONNECTED_SEMITONES) {
      previousKind = null;
      continue;
    }
    const kind = classifyFrame(midi, index * FRAME_INTERVAL_MS);
    if (kind !== previousKind) {
      paths[kind] += `M${getPoint(index - 1)}`;
    }
    paths[kind] += `L${getPoint(index)}`;
    previousKind = kind;
    minMidi = Math.min(minMidi, midi, previousMidi);
    maxMidi = Math.max(maxMidi, midi, previousMidi);
  }
  return minMidi === Infinity
    ? null
    : {paths, minY: getY(maxMidi), maxY: getY(minMidi)};
}
