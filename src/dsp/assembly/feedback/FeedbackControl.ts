import { ControlClock, getControlRate } from '../primitives/ControlClock'
import { Ramp } from '../primitives/Ramp'
import { FeedbackCanceller } from './FeedbackCanceller'
import { HighBandAttenuator } from './HighBandAttenuator'
import { HowlSuppressor } from './HowlSuppressor'
import { PowerMeter } from './PowerMeter'

const VARIANCE_WEIGHT: f32 = 0.5
const CHANGE_WEIGHT: f32 = 0.3
const ATTENUATION_RAMP_MS: f32 = 30
const HINT_HOLD_SECONDS: f32 = 2
const MAX_HINT_GAIN: f32 = 0.4
const SATURATED_MIC_POWER: f32 = 0.4
const SATURATED_OUTPUT_POWER: f32 = 0.1

/**
 * Keeps the loudspeaker-to-mic loop from howling: an adaptive canceller, then attenuation for what
 * it cannot cancel. Adds no delay, and passes the mic unchanged while it finds no feedback.
 *
 * For each chunk, call `processMicBlock` and then `pushOutputBlock`. Samples must be finite.
 */
export class FeedbackControl {
  readonly canceller: FeedbackCanceller
  readonly highBand: HighBandAttenuator
  readonly suppressor: HowlSuppressor
  private readonly clock: ControlClock = new ControlClock()
  private readonly micPower: PowerMeter
  private readonly voicePower: PowerMeter
  readonly gain: Ramp
  private readonly controlSeconds: f32
  private forwardPower: f32 = 1
  private remainingHintSeconds: f32 = 0

  constructor(sampleRate: f32) {
    this.canceller = new FeedbackCanceller(sampleRate)
    this.highBand = new HighBandAttenuator(sampleRate)
    this.suppressor = new HowlSuppressor(sampleRate)
    this.micPower = new PowerMeter(sampleRate)
    this.voicePower = new PowerMeter(sampleRate)
    this.gain = new Ramp(sampleRate, ATTENUATION_RAMP_MS, 1)
    this.controlSeconds = 1 / getControlRate(sampleRate)
    this.reset()
  }

  /** Stays set for `HINT_HOLD_SECONDS` after a howl, so that a slowly polling host sees it. */
  get isHowling(): bool {
    return this.remainingHintSeconds > 0
  }

  /** Call it at a control-block boundary. Keeps the latency and the forward gain. */
  reset(): void {
    this.canceller.reset()
    this.highBand.reset()
    this.suppressor.reset()
    this.clock.reset()
    this.micPower.reset()
    this.voicePower.reset()
    this.gain.setTarget(1)
    this.gain.jumpToTarget()
    this.remainingHintSeconds = 0
  }

  /** @param latencyMs As the operating system reports it; 0 if unknown. */
  setRoundTripLatencyMs(latencyMs: f32): void {
    this.canceller.setLatencyHintMs(latencyMs)
  }

  /**
   * The loop gain is the acoustic path times this gain, so the mixer must report it.
   *
   * @param gain Linear mic gain times master volume, without mute and fade.
   */
  setForwardGain(gain: f32): void {
    this.forwardPower = gain * gain
    this.canceller.tracker.estimator.dynamics.priorScale =
      1 / Mathf.max(0.1, gain * gain)
  }

  /** @param frameCount Positive: mic frames dropped. Negative: zero frames about to be inserted. */
  shiftReference(frameCount: i32): void {
    if (frameCount != 0) this.canceller.shiftMicStream(frameCount)
  }

  processMicBlock(samples: StaticArray<f32>, frameCount: i32): void {
    if (this.clock.advanceFrames(frameCount)) this.updateControl()
    const canceller = this.canceller
    for (let index = 0; index < frameCount; index++) {
      if (!canceller.isPredicting) this.attenuateUncancelledFrame()
      const micFrame = samples[index]
      const voiceFrame =
        this.gain.advanceValue() * canceller.processFrame(micFrame)
      this.micPower.addFrame(micFrame)
      this.voicePower.addFrame(voiceFrame)
      samples[index] = voiceFrame
    }
    this.highBand.processBlock(samples, frameCount)
  }

  /** @param samples Mono mix of the final output. */
  pushOutputBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.canceller.reference.pushFrames(samples, frameCount)
  }

  private attenuateUncancelledFrame(): void {
    const tracker = this.canceller.tracker
    if (!tracker.detector.hasFeedback) return
    this.gain.setTarget(
      Mathf.min(
        this.gain.value,
        1 / (1 + this.forwardPower * tracker.estimator.meanPower)
      )
    )
    this.gain.jumpToTarget()
  }

  private updateControl(): void {
    const tracker = this.canceller.tracker
    const estimator = tracker.estimator
    const hasFeedback = tracker.detector.hasFeedback
    const forwardPower: f32 = hasFeedback ? this.forwardPower : 0
    const micPower = this.micPower.updatePower()
    const outputPower = forwardPower * this.voicePower.updatePower()
    const isMicSaturated = micPower > SATURATED_MIC_POWER
    if (isMicSaturated) tracker.invalidateSamples(0)
    if (
      this.suppressor.updateControl(
        isMicSaturated || outputPower > SATURATED_OUTPUT_POWER,
        hasFeedback,
        micPower,
        (1.5 * this.canceller.delayMs) / 1000
      )
    )
      estimator.raiseVariance(0.5)
    this.highBand.updateControl(Mathf.sqrt(forwardPower * estimator.edgePower))
    const residualPower =
      VARIANCE_WEIGHT * estimator.meanVariance +
      CHANGE_WEIGHT * estimator.dynamics.changeRate * estimator.meanPower
    const stableGain: f32 = 1 / Mathf.sqrt(1 + forwardPower * residualPower)
    this.gain.setTarget(stableGain * this.suppressor.gain)
    if (
      this.suppressor.isHowling ||
      this.highBand.isHowling ||
      stableGain < MAX_HINT_GAIN
    )
      this.remainingHintSeconds = HINT_HOLD_SECONDS
    else if (this.isHowling) this.remainingHintSeconds -= this.controlSeconds
  }
}
