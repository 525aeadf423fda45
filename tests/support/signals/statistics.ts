export function computeMean(values: ArrayLike<number>): number {
  let sum = 0
  for (let index = 0; index < values.length; index++) sum += values[index]
  return sum / values.length
}

/** @param fraction In [0, 1]. Interpolates linearly between ranks. */
export function computeQuantile(
  values: ArrayLike<number>,
  fraction: number
): number {
  const sorted = Float64Array.from(values).sort()
  const rank = fraction * (sorted.length - 1)
  const [lower, upper] = [sorted[Math.floor(rank)], sorted[Math.ceil(rank)]]
  return lower === upper ? lower : lower + (upper - lower) * (rank % 1)
}

export const computeMedian = (values: ArrayLike<number>) =>
  computeQuantile(values, 0.5)
