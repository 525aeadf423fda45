/** Writes `left` and `right` into `target` as alternating samples, without allocating. */
export function interleaveStereo(
  left: Float32Array,
  right: Float32Array,
  target: Float32Array
): Float32Array {
  for (let frame = 0; frame < target.length / 2; frame++) {
    target[frame * 2] = left[frame]
    target[frame * 2 + 1] = right[frame]
  }
  return target
}
