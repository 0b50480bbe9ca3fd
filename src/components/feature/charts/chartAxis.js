/**
 * Returns the `yDomain` and three `yTicks` of an axis that contains `min` and `max`.
 * @param {number} step The spacing of the ticks is a multiple of it.
 */
export function createValueAxis(min, max, step) {
  const low = Math.floor(min / step) * step;
  const spacing = Math.max(1, Math.ceil((max - low) / (2 * step))) * step;
  const values = [low, low + spacing, low + 2 * spacing];
  return {
    yDomain: [values[0], values[2]],
    yTicks: values.map(value => ({value, label: String(value)})),
  };
}

/** Returns an axis that ends at 100 and starts at a multiple of 20, at most 60, under `minPct`. */
export function createPercentAxis(minPct) {
  const lowPct = Math.min(60, Math.floor(minPct / 20) * 20);
  return createValueAxis(lowPct, 100, 10);
}

/**
 * Returns at most `maxTickCount` evenly spaced `xTicks`. A longer series is labelled at the centres
 * of equal groups, which keeps the labels away from the edges.
 * @param {(index: number) => string} formatLabel
 */
export function createColumnTicks(valueCount, maxTickCount, formatLabel) {
  const stride = Math.ceil(valueCount / maxTickCount);
  const ticks = [];
  for (
    let index = valueCount - 1 - Math.floor(stride / 2);
    index >= 0;
    index -= stride
  ) {
    ticks.unshift({index, label: formatLabel(index)});
  }
  return ticks;
}
