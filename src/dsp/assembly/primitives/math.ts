/**
 * Added inside recursive filters. WebAssembly cannot flush denormals to zero, and arithmetic on
 * them is many times slower. The offset is −300 dBFS, and its square is still a normal f32.
 */
export const DENORMAL_OFFSET: f32 = 1e-15

const NEPERS_PER_DECIBEL: f32 = 0.11512925

export function convertDbToGain(decibels: f32): f32 {
  return Mathf.exp(decibels * NEPERS_PER_DECIBEL)
}

export function convertGainToDb(gain: f32): f32 {
  return Mathf.log(gain + DENORMAL_OFFSET) / NEPERS_PER_DECIBEL
}

export function convertMsToFrames(durationMs: f32, sampleRate: f32): i32 {
  return i32(durationMs * 0.001 * sampleRate + 0.5)
}

/** Coefficient `k` of `state += k * (input - state)`, run `updateRate` times per second. */
export function computeSmoothingCoefficient(
  timeConstantMs: f32,
  updateRate: f32
): f32 {
  return -Mathf.expm1(-1000 / (timeConstantMs * updateRate))
}

export function clampValue(value: f32, minimum: f32, maximum: f32): f32 {
  return value < minimum ? minimum : value > maximum ? maximum : value
}

export function clampAround(value: f32, center: f32, maxDistance: f32): f32 {
  return clampValue(value, center - maxDistance, center + maxDistance)
}

export function interpolateLinear(start: f32, end: f32, fraction: f32): f32 {
  return start + (end - start) * fraction
}

/** Equal ratios for equal steps of `fraction`, for frequencies and gains. Both ends are positive. */
export function interpolateExponential(
  start: f32,
  end: f32,
  fraction: f32
): f32 {
  return start * Mathf.pow(end / start, fraction)
}

/** S-curve from 0 to 1 with zero slope at both ends. `fraction` is clamped to [0, 1]. */
export function applySmoothstep(fraction: f32): f32 {
  const clamped = clampValue(fraction, 0, 1)
  return clamped * clamped * (3 - 2 * clamped)
}

export function roundUpToPowerOfTwo(value: i32): i32 {
  return 1 << (32 - clz(value - 1))
}
