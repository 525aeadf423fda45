import { MAX_DELAY_SAMPLES } from './DelayEstimator'
import { REFERENCE_SPAN_SAMPLES } from './PathEstimator'
import { Decimator, KERNEL_DELAY } from './resampling'
import { SampleHistory } from './SampleHistory'

const CAPACITY: i32 = MAX_DELAY_SAMPLES + 2 * REFERENCE_SPAN_SAMPLES

/** What the loudspeakers have been sent, as decimated mid and side channels. */
export class OutputHistory {
  readonly mid: SampleHistory = new SampleHistory(CAPACITY)
  readonly side: SampleHistory = new SampleHistory(CAPACITY)
  private readonly midDecimator: Decimator
  private readonly sideDecimator: Decimator
  private sampleIndex: i32 = -KERNEL_DELAY
  private phase: i32 = 0

  constructor(private readonly factor: i32) {
    this.midDecimator = new Decimator(factor, 1)
    this.sideDecimator = new Decimator(factor, 2)
  }

  @inline
  pushFrame(left: f32, right: f32): void {
    this.midDecimator.pushFrame(0.5 * (left + right))
    this.sideDecimator.pushFrame(0.5 * (left - right))
    if (++this.phase < this.factor) return
    this.phase = 0
    this.mid.setSample(++this.sampleIndex, this.midDecimator.computeSample())
    this.side.setSample(this.sampleIndex, this.sideDecimator.computeSample())
  }
}
