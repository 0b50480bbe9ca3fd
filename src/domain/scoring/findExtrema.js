/** Locates the vertex of the parabola through `index` and its neighbours. */
function interpolateExtremum(values, index) {
  const left = values[index - 1];
  const right = values[index + 1];
  const curvature = left - 2 * values[index] + right;
  const offset = curvature === 0 ? 0 : (left - right) / (2 * curvature);
  return {
    position: index + offset,
    value: values[index] - ((left - right) * offset) / 4,
  };
}

/**
 * Finds alternating maxima and minima, ignoring turns smaller than `minSwing`.
 * @param {number[]} values
 * @returns {{position: number, value: number}[]} `position` is a fractional index. The two ends of
 *   `values` are never extrema.
 */
export function findExtrema(values, minSwing) {
  const count = values.length;
  const indices = [];
  let maxIndex = 0;
  let minIndex = 0;
  let direction = 0;

  for (let index = 1; index < count; index++) {
    const value = values[index];
    maxIndex = value > values[maxIndex] ? index : maxIndex;
    minIndex = value < values[minIndex] ? index : minIndex;
    if (direction >= 0 && values[maxIndex] - value >= minSwing) {
      indices.push(maxIndex);
      direction = -1;
      minIndex = index;
    } else if (direction <= 0 && value - values[minIndex] >= minSwing) {
      indices.push(minIndex);
      direction = 1;
      maxIndex = index;
    }
  }
  // The values may end before they have turned by `minSwing`.
  if (direction !== 0) {
    indices.push(direction > 0 ? maxIndex : minIndex);
  }
  return indices
    .filter(index => index > 0 && index < count - 1)
    .map(index => interpolateExtremum(values, index));
}
