import { OnePole } from '../primitives/OnePole'
import {
  BLOCK_SAMPLES,
  getDecimatedRate,
  getDecimationFactor,
  KERNEL_TAPS,
} from './dimensions'
import { Decimator, evaluateKernel } from './resampling'
import { SampleHistory } from './SampleHistory'

const CAPACITY_SAMPLES: i32 = 65536
const ALIGNED_CAPACITY_SAMPLES: i32 = 8192
/** Nothing identifies the path near DC, where an error of the filter would make it oscillate. */
const BASS_CUTOFF_HZ: f32 = 80

/** 3.6 s: the slowest route and a mic backlog of one second. */
export const MAX_DELAY_SAMPLES: i32 =
  CAPACITY_SAMPLES - ALIGNED_CAPACITY_SAMPLES

/** The decimated loudspeaker signal, and a copy that is delayed to line up with the mic stream. */
export class ReferenceSignal {
  readonly undelayed: SampleHistory = new SampleHistory(CAPACITY_SAMPLES)
  /** `aligned[index] = undelayed[index - lagSamples]`, where `index` counts mic samples. */
  readonly aligned: SampleHistory = new SampleHistory(ALIGNED_CAPACITY_SAMPLES)
  /** Fractional, because it follows the drift between the input and output clocks. */
  lagSamples: f64 = 0
  private readonly decimator: Decimator
  private readonly delayKernel: StaticArray<f32> = new StaticArray<f32>(
    KERNEL_TAPS
  )
  private readonly bassFilter: OnePole
  private readonly factor: i32
  private phase: i32 = 0
  private sampleCount: i32 = 0

  constructor(sampleRate: f32) {
    const factor = getDecimationFactor(sampleRate)
    this.factor = factor
    this.bassFilter = new OnePole(getDecimatedRate(sampleRate))
    this.decimator = new Decimator(factor, 1)
    this.bassFilter.setCutoff(BASS_CUTOFF_HZ)
  }

  reset(): void {
    this.undelayed.reset()
    this.aligned.reset()
    this.decimator.reset()
    this.bassFilter.reset()
    this.phase = 0
    this.sampleCount = 0
  }

  pushFrames(frames: StaticArray<f32>, frameCount: i32): void {
    for (let index = 0; index < frameCount; index++) {
      this.decimator.pushFrame(frames[index])
      if (++this.phase < this.factor) continue
      this.phase = 0
      this.undelayed.setSample(
        this.sampleCount++,
        this.bassFilter.processHighpass(this.decimator.computeSample())
      )
    }
  }

  /** Computes the block of `aligned` that starts at `startIndex`. */
  alignBlock(startIndex: i32): void {
    const kernel = this.delayKernel
    const wholeLag = Math.floor(this.lagSamples)
    const fraction = f32(this.lagSamples - wholeLag)
    for (let tap = 0; tap < KERNEL_TAPS; tap++)
      kernel[tap] = evaluateKernel(f32(tap - KERNEL_TAPS / 2) + fraction)
    const sourceIndex = startIndex - i32(wholeLag) - KERNEL_TAPS / 2
    for (let offset = 0; offset < BLOCK_SAMPLES; offset++)
      this.aligned.setSample(
        startIndex + offset,
        this.undelayed.applyKernel(kernel, sourceIndex + offset)
      )
  }
}
