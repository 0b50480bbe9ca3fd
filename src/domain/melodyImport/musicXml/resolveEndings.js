/**
 * @typedef {object} Ending
 * @property {number[]} numbers The passes on which it is played.
 * @property {{passCount: number, lastIndex: number}} group Shared by the endings of one repeat.
 */

const findMax = numbers =>
  numbers.reduce((max, number) => Math.max(max, number), 0);

/** Returns the index of the next alternative to the ending at `startIndex`, or null. */
function findAlternativeIndex(marks, startIndex) {
  for (let index = startIndex + 1; index < marks.length; index++) {
    const {isRepeatStart, endingNumbers} = marks[index];
    if (endingNumbers) {
      return endingNumbers[0] > marks[startIndex].endingNumbers[0]
        ? index
        : null;
    }
    if (isRepeatStart) {
      return null;
    }
  }
  return null;
}

/** Returns the last measure of a final ending, whose stop mark may be missing. */
function findStopIndex(marks, startIndex) {
  // A repeat sign closes a lone first ending, but after a later ending it belongs to the next repeat.
  const isFirstEnding = marks[startIndex].endingNumbers.includes(1);
  const isStop = mark => mark.isEndingStop || (isFirstEnding && mark.playCount);
  let index = startIndex;
  while (!isStop(marks[index])) {
    index += 1;
    if (
      !marks[index] ||
      marks[index].endingNumbers ||
      marks[index].isRepeatStart
    ) {
      return startIndex;
    }
  }
  return index;
}

/**
 * @param {import('./readRepeatMarks').RepeatMarks[]} marks One for each measure.
 * @returns {(Ending | null)[]} The ending that each measure belongs to.
 */
export function resolveEndings(marks) {
  const endings = marks.map(() => null);
  let group = null;

  marks.forEach(({endingNumbers: numbers}, startIndex) => {
    if (!numbers) {
      return;
    }
    const alternativeIndex = findAlternativeIndex(marks, startIndex);
    const lastIndex =
      alternativeIndex === null
        ? findStopIndex(marks, startIndex)
        : alternativeIndex - 1;
    // An ending that repeats implies one more pass, even if that has no ending of its own.
    const passCount = findMax(numbers) + (marks[lastIndex].playCount ? 1 : 0);
    group ??= {passCount, lastIndex};
    group.passCount = Math.max(group.passCount, passCount);
    group.lastIndex = lastIndex;
    endings.fill({numbers, group}, startIndex, lastIndex + 1);
    if (alternativeIndex === null) {
      group = null;
    }
  });
  return endings;
}
