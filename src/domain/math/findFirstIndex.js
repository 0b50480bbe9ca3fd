/**
 * Binary search in an array for which `isMatch` is false up to some index and true from there on.
 * @returns {number} The first matching index, or `items.length` if there is none.
 */
export function findFirstIndex(items, isMatch) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isMatch(items[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
