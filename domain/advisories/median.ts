/** Returns the median of `values`, or NaN if it is empty. */
export function computeMedian(values: readonly number[]): number {
  // A typed array sorts numerically in native code; a comparator is slow without a JIT.
  const sortedValues = new Float64Array(values).sort();
  const lower = sortedValues[Math.floor((values.length - 1) / 2)] ?? NaN;
  const upper = sortedValues[Math.floor(values.length / 2)] ?? NaN;
  return (lower + upper) / 2;
}
