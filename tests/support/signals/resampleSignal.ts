const ZERO_CROSSING_COUNT = 16
const KERNEL_STEPS_PER_CROSSING = 2048
const CUTOFF_FRACTION = 0.95

/** One side of a Hann-windowed sinc. */
function createKernel(): Float32Array {
  return new Float32Array(
    ZERO_CROSSING_COUNT * KERNEL_STEPS_PER_CROSSING + 1
  ).map((_, index) => {
    const angle = (Math.PI * index) / KERNEL_STEPS_PER_CROSSING
    return index === 0
      ? 1
      : (Math.sin(angle) / angle) *
          Math.cos(angle / (2 * ZERO_CROSSING_COUNT)) ** 2
  })
}

/** Band-limited resampling with no delay. */
export function resampleSignal(
  samples: Float32Array,
  inputRate: number,
  outputRate: number
): Float32Array {
  if (inputRate === outputRate) return samples
  const kernel = createKernel()
  const step = inputRate / outputRate
  const cutoff = CUTOFF_FRACTION / Math.max(1, step)
  const halfWidth = ZERO_CROSSING_COUNT / cutoff
  return new Float32Array(Math.round(samples.length / step)).map(
    (_, outputIndex) => {
      const center = outputIndex * step
      const lastIndex = Math.min(samples.length - 1, center + halfWidth)
      let sum = 0
      for (
        let index = Math.max(0, Math.ceil(center - halfWidth));
        index <= lastIndex;
        index++
      ) {
        sum +=
          samples[index] *
          kernel[
            Math.round(
              Math.abs(index - center) * cutoff * KERNEL_STEPS_PER_CROSSING
            )
          ]
      }
      return sum * cutoff
    }
  )
}
