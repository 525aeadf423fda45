import { ControlClock, getControlRate } from './ControlClock'
import { EnvelopeFollower } from './EnvelopeFollower'
import { applySmoothstep } from './math'
import { RmsDetector } from './RmsDetector'

const DETECTOR_MS: f32 = 6
const ATTACK_MS: f32 = 1
const RELEASE_MS: f32 = 50
/** The knee spans 6 dB, centred on the pause threshold. */
const KNEE_START: f32 = 0.7

/** Tells words from the room noise between them. Its outputs change at control-block boundaries. */
export class PauseDetector {
  /** From 0 in a pause to 1 during speech. */
  speechPresence: f32 = 0
  inputRms: f32 = 0
  private readonly clock: ControlClock = new ControlClock()
  private readonly detector: RmsDetector
  private readonly envelope: EnvelopeFollower

  constructor(sampleRate: f32) {
    this.detector = new RmsDetector(sampleRate, DETECTOR_MS)
    this.envelope = new EnvelopeFollower(
      getControlRate(sampleRate),
      ATTACK_MS,
      RELEASE_MS
    )
  }

  reset(): void {
    this.clock.reset()
    this.detector.reset()
    this.envelope.reset()
  }

  /** Returns whether the outputs were updated. */
  analyzeBlock(
    samples: StaticArray<f32>,
    frameCount: i32,
    pauseThreshold: f32
  ): bool {
    const isUpdateDue = this.clock.advanceFrames(frameCount)
    if (isUpdateDue) {
      this.inputRms = this.detector.rms
      const level = this.envelope.processSample(this.inputRms)
      this.speechPresence = applySmoothstep(
        level / (KNEE_START * pauseThreshold) - 1
      )
    }
    this.detector.analyzeBlock(samples, frameCount)
    return isUpdateDue
  }
}
