import { ControlClock, getControlRate } from '../primitives/ControlClock'
import { Ramp } from '../primitives/Ramp'
import { FeedbackCanceller } from './FeedbackCanceller'
import { HighBandAttenuator } from './HighBandAttenuator'
import {
  CLIPPED_MIC_POWER,
  HowlDetector,
  SATURATED_MIC_POWER,
} from './HowlDetector'
import { DuckResult, HowlSuppressor } from './HowlSuppressor'
import { PowerMeter } from './PowerMeter'

// The weight of the residual feedback rises around the knee, where the loop could oscillate.
const VARIANCE_WEIGHT: f32 = 0.22
const EXTRA_VARIANCE_WEIGHT: f32 = 1
const KNEE_RESIDUAL_POWER: f32 = 8
/** 13 dB of mean loop gain, about 23 dB above the point where an unprotected loop howls. */
const MAX_LOOP_POWER: f32 = 20

const DIVERGED_PATH_POWER: f32 = 1e7
const ATTENUATION_RAMP_MS: f32 = 30
const HINT_HOLD_SECONDS: f32 = 2
/** An attenuation of 12 dB or more raises the hint. */
const MAX_HINT_GAIN: f32 = 0.25
/** After a howl, the loop is assumed to be this much stronger than the filter (20 dB). */
const HOWL_LOOP_POWER: f32 = 100

/** The gain at which the voice and what remains of its feedback have about the voice's own power. */
function computeStableGain(loopPower: f32, residualLoopPower: f32): f32 {
  const weight =
    VARIANCE_WEIGHT +
    (EXTRA_VARIANCE_WEIGHT * residualLoopPower) /
      (residualLoopPower + KNEE_RESIDUAL_POWER)
  return (
    1 /
    Mathf.sqrt(
      (1 + weight * residualLoopPower) *
        Mathf.max(1, loopPower / MAX_LOOP_POWER)
    )
  )
}

/**
 * Keeps the loudspeaker-to-mic loop from howling: an adaptive canceller, then attenuation for what
 * it cannot cancel. Adds no delay, and passes the mic unchanged while it finds no feedback.
 *
 * For each chunk, call `processMicBlock` and then `pushOutputBlock`. Samples must be finite.
 */
export class FeedbackControl {
  private readonly canceller: FeedbackCanceller
  private readonly highBand: HighBandAttenuator
  private readonly howlDetector: HowlDetector
  private readonly suppressor: HowlSuppressor
  private readonly clock: ControlClock = new ControlClock()
  private readonly micPower: PowerMeter
  private readonly voicePower: PowerMeter
  private readonly gain: Ramp
  private readonly controlSeconds: f32

  private remainingHintSeconds: f32 = 0

  constructor(sampleRate: f32) {
    const canceller = new FeedbackCanceller(sampleRate)
    this.canceller = canceller
    this.howlDetector = new HowlDetector(sampleRate, canceller.tracker)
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

  get isDucking(): bool {
    return this.suppressor.isDucking
  }

  /** Call it at a control-block boundary. Keeps the latency and the forward gain. */
  reset(): void {
    this.canceller.reset()
    this.highBand.reset()
    this.howlDetector.reset()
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
    this.canceller.tracker.estimator.dynamics.forwardPower = gain * gain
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
      const voiceFrame = canceller.processFrame(micFrame)
      this.micPower.addFrame(micFrame)
      this.voicePower.addFrame(voiceFrame)
      samples[index] = this.gain.advanceValue() * voiceFrame
    }
    this.highBand.processBlock(samples, frameCount)
  }

  /** @param samples Mono mix of the final output. */
  pushOutputBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.canceller.reference.pushFrames(samples, frameCount)
  }

  /** Without a prediction, the mic holds the whole feedback, which can be louder than the voice. */
  private attenuateUncancelledFrame(): void {
    const tracker = this.canceller.tracker
    if (!tracker.detector.hasFeedback) return
    this.gain.setTarget(
      Mathf.min(this.gain.value, 1 / (1 + tracker.estimator.loopPower))
    )
    this.gain.jumpToTarget()
  }

  private updateControl(): void {
    this.updateSuppressor()
    const tracker = this.canceller.tracker
    const estimator = tracker.estimator
    // Also true for NaN.
    if (!(estimator.meanPower < DIVERGED_PATH_POWER)) this.canceller.reset()
    const hasFeedback = tracker.detector.hasFeedback
    this.highBand.updateControl(
      hasFeedback
        ? Mathf.sqrt(estimator.dynamics.forwardPower * estimator.edgePower)
        : 0
    )
    const stableGain: f32 = hasFeedback
      ? computeStableGain(estimator.loopPower, estimator.residualLoopPower)
      : 1
    this.gain.setTarget(stableGain * this.suppressor.gain)
    const isGainExcessive = hasFeedback && estimator.loopPower > MAX_LOOP_POWER
    if (
      isGainExcessive ||
      this.highBand.isHowling ||
      this.gain.target < MAX_HINT_GAIN
    )
      this.remainingHintSeconds = HINT_HOLD_SECONDS
    else if (this.isHowling) this.remainingHintSeconds -= this.controlSeconds
  }

  private updateSuppressor(): void {
    const tracker = this.canceller.tracker
    const suppressor = this.suppressor
    const micPower = this.micPower.updatePower()
    const voicePower =
      tracker.estimator.dynamics.forwardPower * this.voicePower.updatePower()
    if (
      micPower >
      (suppressor.isDucking ? CLIPPED_MIC_POWER : SATURATED_MIC_POWER)
    )
      tracker.invalidateSamples(0)
    if (
      !suppressor.isDucking &&
      this.howlDetector.detectHowl(
        micPower,
        voicePower,
        this.gain.value,
        suppressor.hasRecentHowl
      )
    ) {
      this.howlDetector.clearTimers()
      suppressor.startDuck(this.canceller.maxLoopDelaySeconds)
    }
    const result = suppressor.updateControl(micPower, tracker.hearsLoudspeaker)
    if (result == DuckResult.Confirmed) {
      tracker.assumeNewPath(HOWL_LOOP_POWER)
      this.howlDetector.confirmHowl()
    } else if (result == DuckResult.FalseAlarm) {
      this.howlDetector.reportFalseAlarm()
    }
  }
}
