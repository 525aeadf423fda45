import { roundUpToPowerOfTwo } from '../primitives/math'
import { NoiseGenerator } from '../primitives/NoiseGenerator'
import { KERNEL_TAPS } from './dimensions'
import { SampleHistory } from './SampleHistory'

/** Gives 54 dB of stop-band attenuation and 0.2% of ripple. */
const KAISER_BETA: f32 = 5

/** −160 dBFS. Keeps every recursion of the adaptive filter above the denormal range in silence. */
const DITHER_AMPLITUDE: f32 = 1e-8

function computeBesselI0(squaredArgument: f32): f32 {
  let sum: f32 = 1
  for (let order: f32 = 9; order > 0; order--)
    sum = 1 + (sum * squaredArgument) / (4 * order * order)
  return sum
}

/** Kaiser-windowed sinc at `offset` samples from its centre, within ±`KERNEL_TAPS` / 2. */
export function evaluateKernel(offset: f32): f32 {
  const angle = Mathf.PI * offset
  if (Mathf.abs(angle) < 1e-4) return 1
  const position = offset / f32(KERNEL_TAPS / 2)
  const squaredBeta = KAISER_BETA * KAISER_BETA
  const weight =
    computeBesselI0(squaredBeta * (1 - position * position)) /
    computeBesselI0(squaredBeta)
  return (weight * Mathf.sin(angle)) / angle
}

function evaluateFrameKernel(frameIndex: i32, factor: i32): f32 {
  return evaluateKernel(
    (f32(frameIndex) + 0.5) / f32(factor) - f32(KERNEL_TAPS / 2)
  )
}

/** Linear-phase anti-aliasing filter. The caller reads one sample after every `factor` frames. */
export class Decimator {
  private readonly kernel: StaticArray<f32>
  private readonly frames: SampleHistory
  private readonly dither: NoiseGenerator
  private frameCount: i32 = 0

  constructor(factor: i32, ditherSeed: u32) {
    const kernel = new StaticArray<f32>(KERNEL_TAPS * factor)
    for (let index = 0; index < kernel.length; index++)
      kernel[index] = evaluateFrameKernel(index, factor) / f32(factor)
    this.kernel = kernel
    this.frames = new SampleHistory(roundUpToPowerOfTwo(kernel.length))
    this.dither = new NoiseGenerator(ditherSeed)
  }

  reset(): void {
    this.frames.reset()
    this.dither.reset()
  }

  @inline
  pushFrame(frame: f32): void {
    this.frames.setSample(this.frameCount++, frame)
  }

  computeSample(): f32 {
    return (
      this.frames.applyKernel(
        this.kernel,
        this.frameCount - this.kernel.length
      ) +
      DITHER_AMPLITUDE * this.dither.generateSample()
    )
  }
}

/** Polyphase inverse of `Decimator`. It reads ahead by the delay of both filters. */
export class Interpolator {
  private readonly kernels: StaticArray<StaticArray<f32>>

  constructor(factor: i32) {
    this.kernels = new StaticArray<StaticArray<f32>>(factor)
    for (let phase = 0; phase < factor; phase++) {
      const kernel = new StaticArray<f32>(KERNEL_TAPS)
      for (let tap = 0; tap < KERNEL_TAPS; tap++)
        kernel[KERNEL_TAPS - 1 - tap] = evaluateFrameKernel(
          tap * factor + phase,
          factor
        )
      this.kernels[phase] = kernel
    }
  }

  /** Returns frame `sampleIndex * factor + phase`, from `KERNEL_TAPS` samples at `sampleIndex`. */
  @inline
  computeFrame(samples: SampleHistory, sampleIndex: i32, phase: i32): f32 {
    return samples.applyKernel(this.kernels[phase], sampleIndex)
  }
}
