import { applySmoothstep } from '../primitives/math'

/** From −3 dB to +2 dB of an amplitude threshold. */
const RELATIVE_KNEE_WIDTH: f32 = 0.6

/**
 * A continuous comparison, which rises from 0 to 1 around a positive `threshold`. With it a small
 * change of the input, such as a residual echo, cannot flip a decision.
 */
export function applySoftThreshold(value: f32, threshold: f32): f32 {
  return applySmoothstep(0.5 + (value / threshold - 1) / RELATIVE_KNEE_WIDTH)
}
