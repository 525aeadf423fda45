// The canceller runs at a decimated rate. In this directory "frames" count the host's rate, and
// "samples" and "taps" count the decimated rate. Durations in comments assume 16 kHz.

const MAX_DECIMATED_RATE: f32 = 16000

/** Length of the resampling and fractional-delay kernels. They are flat up to `BAND_EDGE`. */
export const KERNEL_TAPS: i32 = 24

/** Highest cancelled frequency, as a fraction of the decimated rate (6.9 kHz). */
export const BAND_EDGE: f32 = 0.43

/** Feedback is predicted one block (4 ms) at a time, which bounds the shortest loop delay. */
export const BLOCK_SAMPLES: i32 = 64

/** The analysis window (64 ms) resolves the harmonics of a low voice. */
export const WINDOW_SAMPLES: i32 = 1024
export const BIN_COUNT: i32 = WINDOW_SAMPLES / 2 + 1

/** The filter adapts once per hop (16 ms). */
export const HOP_SAMPLES: i32 = 256

/** The work of one hop is divided into steps of this length, which evens out the CPU load. */
export const STEP_SAMPLES: i32 = 8

/** The filter (320 ms) adapts in partitions, each with its own uncertainty per bin. */
export const PARTITION_TAPS: i32 = 512
export const PARTITION_COUNT: i32 = 10
export const FILTER_TAPS: i32 = PARTITION_COUNT * PARTITION_TAPS

/** Bin power of white noise at −115 dBFS. Weaker signals count as silence. */
export const MIN_BIN_POWER: f32 = 1e-9

export function getDecimationFactor(sampleRate: f32): i32 {
  return i32(Mathf.ceil(sampleRate / MAX_DECIMATED_RATE))
}

export function getDecimatedRate(sampleRate: f32): f32 {
  return sampleRate / f32(getDecimationFactor(sampleRate))
}

/** Interleaved real and imaginary parts of `BIN_COUNT` bins. */
export function createSpectrum(): StaticArray<f32> {
  return new StaticArray<f32>(2 * BIN_COUNT)
}

export function computeBinPower(spectrum: StaticArray<f32>, bin: i32): f32 {
  const real = spectrum[2 * bin]
  const imag = spectrum[2 * bin + 1]
  return real * real + imag * imag
}

/** Weight of a bin in averages over frequency. Voices excite the low bins more reliably. */
export function getBinWeight(bin: i32): f32 {
  return 0.786 / f32(bin + 200)
}

export function createArrays(
  arrayCount: i32,
  length: i32
): StaticArray<StaticArray<f32>> {
  const arrays = new StaticArray<StaticArray<f32>>(arrayCount)
  for (let index = 0; index < arrayCount; index++)
    arrays[index] = new StaticArray<f32>(length)
  return arrays
}
