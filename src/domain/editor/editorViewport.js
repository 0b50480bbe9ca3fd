import {LAYER_LIMITS} from '../layers/layerRules';
import {getMelodyDurationMs, getMidiRange} from '../layers/noteQueries';
import {clamp} from '../math/clamp';
import {
  BEATS_PER_BAR,
  DEFAULT_STEPS_PER_BEAT,
  FINE_STEPS_PER_BEAT,
  getBeatMs,
} from './snapGrid';

// Lengths are in points. The time axis is in beats, so that a tempo change does not move the view.
export const ROW_HEIGHT = 32;
export const BEAT_WIDTH_RANGE = {min: 14, initial: 56, max: 448};

const MIN_LINE_SPACING = 10;
const MIN_TILE_WIDTH = 100;
const EDGE_WIDTH_RATIO = 0.15;
const SPARE_BAR_COUNT = 2;
const MIN_BAR_COUNT = 4;
export const BLANK_CENTER_MIDI = 66;
const OPENING_NOTE_COUNT = 6;
const {minMidi: MIN_MIDI, maxMidi: MAX_MIDI} = LAYER_LIMITS;

/** Returns the scrollable length: the melody and room to continue it, in whole bars. */
export function getScrollableBeats({notes, tempoBpm}) {
  const barMs = BEATS_PER_BAR * getBeatMs(tempoBpm);
  const barCount = Math.ceil(getMelodyDurationMs(notes) / barMs);
  return BEATS_PER_BAR * Math.max(MIN_BAR_COUNT, barCount + SPARE_BAR_COUNT);
}

/** Returns the scroll position that shows the first notes. */
export function getInitialScroll({notes, tempoBpm}) {
  if (notes.length === 0) {
    return {scrollBeat: 0, centerMidi: BLANK_CENTER_MIDI};
  }
  const {minMidi, maxMidi} = getMidiRange(notes.slice(0, OPENING_NOTE_COUNT));
  const firstBeat = notes[0].startMs / getBeatMs(tempoBpm);
  return {
    scrollBeat: firstBeat < BEATS_PER_BAR ? 0 : Math.floor(firstBeat),
    centerMidi: (minMidi + maxMidi) / 2,
  };
}

export function getStepsPerBeat(beatWidth) {
  'worklet';
  return beatWidth / FINE_STEPS_PER_BEAT >= MIN_LINE_SPACING
    ? FINE_STEPS_PER_BEAT
    : DEFAULT_STEPS_PER_BEAT;
}

/** @returns {[number, number]} The range of `centerMidi` that shows no row outside the layer range. */
export function getCenterMidiBounds(plotHeight) {
  'worklet';
  const radius = Math.min(plotHeight / ROW_HEIGHT - 1, MAX_MIDI - MIN_MIDI) / 2;
  return [MIN_MIDI + radius, MAX_MIDI - radius];
}

/**
 * Returns the beats to mount: the visible ones and a spare tile on each side, which covers the time
 * that a render takes. It changes once per tile while the view scrolls.
 * @returns {{firstBeat: number, endBeat: number, linesPerBeat: number}}
 */
export function getMountedRange(scrollBeat, beatWidth, plotWidth) {
  'worklet';
  const tileBeats = 2 ** Math.ceil(Math.log2(MIN_TILE_WIDTH / beatWidth));
  const firstTile = Math.floor(scrollBeat / tileBeats);
  const tileCount = Math.ceil(plotWidth / beatWidth / tileBeats) + 1;
  const stepsPerBeat = getStepsPerBeat(beatWidth);
  return {
    firstBeat: Math.max(0, firstTile - 1) * tileBeats,
    endBeat: (firstTile + tileCount + 1) * tileBeats,
    linesPerBeat:
      beatWidth / stepsPerBeat >= MIN_LINE_SPACING ? stepsPerBeat : 1,
  };
}

/**
 * Returns a scroll position that shows a note. It is `scrollBeat` for a visible note, unless the
 * melody ends at the right edge and so leaves no room to draw the next note.
 * @param {{startBeat: number, endBeat: number, isLast: boolean}} note
 */
export function getRevealingScrollBeat(scrollBeat, visibleBeats, note) {
  const startRatio = (note.startBeat - scrollBeat) / visibleBeats;
  const endRatio = (note.endBeat - scrollBeat) / visibleBeats;
  if (endRatio <= 0 || startRatio > 1 - EDGE_WIDTH_RATIO / 2) {
    return Math.max(0, note.startBeat - visibleBeats / 4);
  }
  return note.isLast && Math.abs(endRatio - 1) < EDGE_WIDTH_RATIO
    ? note.endBeat - visibleBeats / 2
    : scrollBeat;
}

/** Returns the `centerMidi` nearest to the given one that shows the whole row of `midi`. */
export function getRevealingCenterMidi(centerMidi, plotHeight, midi) {
  const radius = Math.max(0, plotHeight / ROW_HEIGHT / 2 - 1);
  const [min, max] = getCenterMidiBounds(plotHeight);
  return clamp(clamp(centerMidi, midi - radius, midi + radius), min, max);
}
