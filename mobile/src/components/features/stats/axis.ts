const MIN_STEP = 10;

/** Returns an upper bound of `values` whose half is round too, because the axis labels both. */
export function getAxisMaximum(values: number[]): number {
  const largestValue = Math.max(1, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(largestValue));
  const step = Math.max(MIN_STEP, magnitude / 5);
  return Math.ceil(largestValue / step) * step;
}
