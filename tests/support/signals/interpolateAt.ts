/** Linear interpolation at a fractional index. NaN outside `values` and next to a NaN. */
export function interpolateAt(values: number[], position: number): number {
  const lower = values[Math.floor(position)]
  return lower + (values[Math.ceil(position)] - lower) * (position % 1)
}
