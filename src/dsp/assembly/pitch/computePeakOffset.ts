/** Offset in [−0.5, 0.5] of the vertex of the parabola through a local maximum and its neighbours. */
export function computePeakOffset(before: f32, peak: f32, after: f32): f32 {
  const curvature = before - peak + (after - peak)
  return curvature < 0 ? (0.5 * (before - after)) / curvature : 0
}
