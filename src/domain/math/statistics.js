export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the arithmetic mean, or null if `values` is empty. */
export function computeMean(values) {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** Returns the median, or null if `values` is empty. */
export function computeMedian(values) {
  if (values.length === 0) {
    return null;
  }
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}
