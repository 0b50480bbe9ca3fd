import {AppError} from '../../errors/AppError';
import {IMPORT_LIMITS} from '../importErrors';
import {resolveEndings} from './resolveEndings';

/** Returns where the To Coda mark is and where it leads. Without one, the first of two coda signs serves. */
function findCodaJump(marks) {
  const toCodaIndex = marks.findIndex(mark => mark.isToCoda);
  const fromIndex =
    toCodaIndex >= 0 ? toCodaIndex : marks.findIndex(mark => mark.isCoda);
  const toIndex = marks.findIndex(
    (mark, index) => mark.isCoda && index > fromIndex,
  );
  return toIndex >= 0 ? {fromIndex, toIndex} : null;
}

/** Returns a function that throws once the measures passed to it add up to more than the limit. */
function createExpansionGuard() {
  let eventCount = 0;
  return function countMeasure({notes, tempoChanges}) {
    // An empty measure counts too, so that repeats of silence also end.
    eventCount += Math.max(1, notes.length, tempoChanges.length);
    if (eventCount > IMPORT_LIMITS.maxNoteCount) {
      throw new AppError(
        'tooManyRepeats',
        `The repeats expand to more than ${IMPORT_LIMITS.maxNoteCount} events`,
      );
    }
  };
}

const SKIPPED_MEASURE = {notes: [], tempoChanges: []};

/**
 * Follows repeats, endings, da capo, dal segno, coda and fine. After a da capo or dal segno, repeats
 * are not taken again and the last ending is played.
 * @param {import('./createPartReader').Measure[]} measures
 * @returns {number[]} Indices of `measures` in the order of play.
 */
export function expandRepeats(measures) {
  const marks = measures.map(measure => measure.marks);
  const endings = resolveEndings(marks);
  const codaJump = findCodaJump(marks);
  const countMeasure = createExpansionGuard();
  const order = [];
  let repeat = {startIndex: 0, pass: 1};
  let segnoIndex = 0;
  // The index of the last da capo or dal segno taken. Measures up to it are being replayed.
  let jumpIndex = -1;

  function isPlayed(index) {
    const ending = endings[index];
    const pass = index <= jumpIndex ? ending?.group.passCount : repeat.pass;
    return !ending || ending.numbers.includes(pass);
  }

  /** Returns the index that follows a played measure if a mark redirects it, otherwise null. */
  function followMarks(index) {
    const {playCount, isDaCapo, isDalSegno, isFine} = marks[index];
    if (index <= jumpIndex) {
      if (isFine) {
        return measures.length;
      }
      return index === codaJump?.fromIndex ? codaJump.toIndex : null;
    }
    const passCount = endings[index]?.group.passCount ?? playCount;
    if (playCount && repeat.pass < passCount) {
      repeat.pass += 1;
      return repeat.startIndex;
    }
    if (isDaCapo || isDalSegno) {
      jumpIndex = index;
      return isDaCapo ? 0 : segnoIndex;
    }
    return null;
  }

  function isRepeatEnd(index) {
    return endings[index]
      ? index === endings[index].group.lastIndex
      : Boolean(marks[index].playCount);
  }

  let index = 0;
  while (index < measures.length) {
    const isAfterReplay =
      jumpIndex >= 0 && repeat.startIndex <= jumpIndex && index > jumpIndex;
    if (
      (marks[index].isRepeatStart && index !== repeat.startIndex) ||
      isAfterReplay
    ) {
      repeat = {startIndex: index, pass: 1};
    }
    segnoIndex = marks[index].isSegno ? index : segnoIndex;

    const shouldPlay = isPlayed(index);
    countMeasure(shouldPlay ? measures[index] : SKIPPED_MEASURE);
    if (shouldPlay) {
      order.push(index);
    }
    const targetIndex = shouldPlay ? followMarks(index) : null;
    if (targetIndex === null && isRepeatEnd(index)) {
      repeat = {startIndex: index + 1, pass: 1};
    }
    index = targetIndex ?? index + 1;
  }
  return order;
}
