import {createDamagedFileError} from '../importErrors';
import {findChild, parseXml} from './xmlElements';

const COMMENT = /<!--[^]*?(-->|$)/g;
const MEASURE_START_TAG = /<measure(\s[^<>]*[^<>/]|\s)?>/;
const MEASURE_END_TAG = /<\/measure\s*>/;
const SCORE_END_TAG = /<\/score-(partwise|timewise)\s*>/;

/**
 * Parses a score except for its measures, which are the bulk of it, so that they can be parsed one
 * at a time. The parser has no incremental mode, and a large score would block the UI for seconds.
 * @returns {{score: import('./xmlElements').XmlElement, measureCount: number,
 *   parseMeasure: (placeholder: import('./xmlElements').XmlElement) => import('./xmlElements').XmlElement}}
 *   Each measure in `score` is a placeholder for `parseMeasure`.
 */
export function splitScore(xml) {
  const segments = xml.replace(COMMENT, '').split(MEASURE_END_TAG);
  const ending = segments.pop();
  if (!SCORE_END_TAG.test(ending)) {
    throw createDamagedFileError('The score has no end tag');
  }

  const measureSources = [];
  const outline = segments.map((segment, index) => {
    const start = segment.search(MEASURE_START_TAG);
    if (start < 0) {
      throw createDamagedFileError(`Measure ${index} has no start tag`);
    }
    measureSources.push(`${segment.slice(start)}</measure>`);
    return `${segment.slice(0, start)}<measure>${index}</measure>`;
  });

  const document = parseXml(outline.join('') + ending);
  const score =
    findChild(document, 'score-partwise') ??
    findChild(document, 'score-timewise');
  if (!score) {
    throw createDamagedFileError('The root element is not a score');
  }

  function parseMeasure(placeholder) {
    // A self-closing measure has no source.
    const source = measureSources[parseInt(placeholder.text, 10)];
    return (source && findChild(parseXml(source), 'measure')) ?? placeholder;
  }

  return {score, measureCount: measureSources.length, parseMeasure};
}
