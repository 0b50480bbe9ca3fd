import {assertNoteCount} from '../importErrors';
import {createPartReader} from './createPartReader';
import {listChildren} from './xmlElements';

/** Yields the content of each part in each measure, for a partwise or a timewise score. */
function* listPartMeasures({score, parseMeasure}) {
  for (const part of listChildren(score, 'part')) {
    for (const [index, measure] of listChildren(part, 'measure').entries()) {
      yield {part, index, elements: parseMeasure(measure).children};
    }
  }
  for (const [index, measure] of listChildren(score, 'measure').entries()) {
    for (const part of listChildren(parseMeasure(measure), 'part')) {
      yield {part, index, elements: part.children};
    }
  }
}

function mergeParts(partMeasures) {
  // A whole-measure rest may be longer than the pickup that the other parts play.
  const sounding = partMeasures.filter(({notes}) => notes.length > 0);
  return {
    beatCount: (sounding.length > 0 ? sounding : partMeasures).reduce(
      (max, {beatCount}) => Math.max(max, beatCount),
      0,
    ),
    notes: partMeasures.flatMap(measure => measure.notes),
    tempoChanges: partMeasures.flatMap(measure => measure.tempoChanges),
    // Some programs write repeat marks in the top part only.
    marks: partMeasures.reduce(
      (marks, measure) => ({...measure.marks, ...marks}),
      {},
    ),
    hasDrums: partMeasures.some(measure => measure.hasDrums),
  };
}

/**
 * Reads the measures in written order, each with the notes of all parts.
 * @param {ReturnType<import('./splitScore').splitScore>} outline
 * @returns {import('../melodyTypes').ImportTask<import('./createPartReader').Measure[]>}
 */
export function* collectMeasures(outline) {
  const readers = new Map();
  const partMeasuresByIndex = new Map();
  const isTimewise = outline.score.name === 'score-timewise';
  let readCount = 0;
  let noteCount = 0;

  for (const {part, index, elements} of listPartMeasures(outline)) {
    yield (isTimewise ? index : readCount++) / (outline.measureCount || 1);
    const partId = part.attributes.id;
    if (!readers.has(partId)) {
      readers.set(partId, createPartReader(partId));
    }
    if (!partMeasuresByIndex.has(index)) {
      partMeasuresByIndex.set(index, []);
    }
    const measure = readers.get(partId)(elements);
    noteCount += measure.notes.length;
    assertNoteCount(noteCount);
    partMeasuresByIndex.get(index).push(measure);
  }
  return Array.from(partMeasuresByIndex.values(), mergeParts);
}
