import {findChild, listChildren} from './xmlElements';

/**
 * The marks of one measure that control the order of play.
 * @typedef {object} RepeatMarks
 * @property {boolean} [isRepeatStart]
 * @property {number} [playCount] Present at the end of a repeat.
 * @property {number[]} [endingNumbers] Present where an ending starts.
 * @property {boolean} [isEndingStop]
 * @property {boolean} [isSegno]
 * @property {boolean} [isCoda]
 * @property {boolean} [isDaCapo]
 * @property {boolean} [isDalSegno]
 * @property {boolean} [isToCoda]
 * @property {boolean} [isFine]
 */

const DEFAULT_PLAY_COUNT = 2;

// A mark is a sound attribute, or only printed: as a sign of the same name, or as words.
const JUMP_MARKS = [
  {key: 'isToCoda', name: 'tocoda', words: /^(to|al) coda/i},
  {key: 'isDaCapo', name: 'dacapo', words: /^(D\.\s?C\b|da capo)/i},
  {key: 'isDalSegno', name: 'dalsegno', words: /^(D\.\s?S\b|dal segno)/i},
  {key: 'isFine', name: 'fine', words: /^fine\.?$/i},
  {key: 'isSegno', name: 'segno', words: /^segno$/i},
  {key: 'isCoda', name: 'coda', words: /^coda$/i},
];

function readJumpMarks(element) {
  const {attributes} = findChild(element, 'sound') ?? element;
  const printed = listChildren(element, 'direction-type')
    .flatMap(type => type.children)
    .concat(element.children);
  const soundedMarks = JUMP_MARKS.filter(
    ({name}) => (attributes[name] ?? 'no') !== 'no',
  );
  const printedMarks = JUMP_MARKS.filter(({name, words}) =>
    printed.some(
      child =>
        child.name === name ||
        (child.name === 'words' && words.test(child.text)),
    ),
  );
  // The first printed mark suffices: the coda sign in "To Coda" and "D.S. al Coda" is no target.
  const marks =
    soundedMarks.length > 0 ? soundedMarks : printedMarks.slice(0, 1);
  return Object.fromEntries(marks.map(({key}) => [key, true]));
}

function readBarlineMarks(barline) {
  const repeat = findChild(barline, 'repeat')?.attributes;
  const ending = findChild(barline, 'ending')?.attributes;
  const marks = {};
  if (repeat?.direction === 'forward') {
    marks.isRepeatStart = true;
  } else if (repeat?.direction === 'backward') {
    marks.playCount = parseInt(repeat.times, 10) || DEFAULT_PLAY_COUNT;
  }
  const numbers = ending?.number?.match(/\d+/g);
  if (ending?.type === 'start' && numbers) {
    marks.endingNumbers = numbers.map(Number);
  } else if (ending) {
    marks.isEndingStop = true;
  }
  return marks;
}

/** @returns {RepeatMarks} The marks in a barline, direction or sound element. */
export const readRepeatMarks = element => ({
  ...readJumpMarks(element),
  ...readBarlineMarks(element),
});
