/** −160 dBFS. */
const MIN_MAGNITUDE: f32 = 1e-8

/** Clamps `sample` to ±`maxMagnitude`. NaN, infinities and inaudibly small values become 0. */
export function sanitizeSample(sample: f32, maxMagnitude: f32): f32 {
  const magnitude = Mathf.abs(sample)
  if (magnitude <= maxMagnitude) return magnitude < MIN_MAGNITUDE ? 0 : sample
  return isFinite(sample) ? copysign<f32>(maxMagnitude, sample) : 0
}

/** +12 dBFS: float sources may exceed full scale, and the limiter handles that without clipping. */
export const MAX_INPUT_MAGNITUDE: f32 = 4
