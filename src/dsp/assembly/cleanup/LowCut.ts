import { Biquad, BUTTERWORTH_Q } from '../primitives/Biquad'
import { getControlRate } from '../primitives/ControlClock'
import { DelayLine } from '../primitives/DelayLine'
import { EnvelopeFollower } from '../primitives/EnvelopeFollower'
import { convertMsToFrames } from '../primitives/math'
import { ThumpDetector } from './ThumpDetector'

/** The rise time of a thump. Without look-ahead, pops and thumps are reduced 6–9 dB less. */
export const LOOK_AHEAD_MS: f32 = 2
/** A higher cutoff would delay a low voice's fundamental against its harmonics. */
const MIN_CUTOFF_HZ: f32 = 15
// Tuned together with the values of `ThumpDetector`.
const THUMP_CUTOFF_RANGE_HZ: f32 = 1400
const RUMBLE_CUTOFF_RANGE_HZ: f32 = 100
const CUTOFF_RELEASE_MS: f32 = 8

/** Fourth-order high-pass whose cutoff rises for the length of a pop or thump. Adds `LOOK_AHEAD_MS` of delay. */
export class LowCut {
  private readonly detector: ThumpDetector
  private readonly cutoffRise: EnvelopeFollower
  private readonly delay: DelayLine
  private readonly delayFrames: i32
  private readonly firstSection: Biquad
  private readonly secondSection: Biquad

  constructor(sampleRate: f32) {
    const delayFrames = convertMsToFrames(LOOK_AHEAD_MS, sampleRate)
    this.detector = new ThumpDetector(sampleRate)
    this.cutoffRise = new EnvelopeFollower(
      getControlRate(sampleRate),
      0,
      CUTOFF_RELEASE_MS
    )
    this.delay = new DelayLine(delayFrames)
    this.delayFrames = delayFrames
    this.firstSection = new Biquad(sampleRate)
    this.secondSection = new Biquad(sampleRate)
  }

  reset(): void {
    this.delay.reset()
    this.firstSection.reset()
    this.secondSection.reset()
  }

  updateControl(speechRms: f32): void {
    const detector = this.detector
    detector.updateControl(speechRms)
    const riseHz = Mathf.max(
      THUMP_CUTOFF_RANGE_HZ * detector.thumpExcess,
      RUMBLE_CUTOFF_RANGE_HZ * detector.rumbleExcess
    )
    const cutoffHz = MIN_CUTOFF_HZ + this.cutoffRise.processSample(riseHz)
    this.firstSection.setHighpass(cutoffHz, BUTTERWORTH_Q)
    this.secondSection.setHighpass(cutoffHz, BUTTERWORTH_Q)
  }

  /** Replaces `processSample` while cleanup is off, so that the output resumes without a step. */
  skipBlock(samples: StaticArray<f32>, frameCount: i32): void {
    for (let index = 0; index < frameCount; index++)
      this.delay.writeSample(samples[index])
  }

  @inline
  processSample(sample: f32): f32 {
    this.detector.analyzeSample(sample)
    this.delay.writeSample(sample)
    return this.secondSection.processSample(
      this.firstSection.processSample(this.delay.readSample(this.delayFrames))
    )
  }
}
