import { NOMINAL_SPEECH_RMS } from '../constants'
import { ControlClock, getControlRate } from './ControlClock'
import { ControlSignal } from './ControlSignal'
import { EnvelopeFollower } from './EnvelopeFollower'
import {
  applySmoothstep,
  convertDbToGain,
  convertGainToDb,
  interpolateLinear,
} from './math'
import { RmsDetector } from './RmsDetector'

const DETECTOR_MS: f32 = 6
const ATTACK_MS: f32 = 1
const EXPANDER_RELEASE_MS: f32 = 50
/** Relative to the nominal speech level. */
const THRESHOLD_DB: f32 = -14
/** The expander's knee spans 6 dB, centred on the pause threshold. */
const EXPANDER_KNEE_START: f32 = 0.7

/**
 * Feed-forward RMS compressor with unity gain at the nominal speech level, and an expander that
 * withdraws the boost in pauses so that room noise does not come up. Adds no delay.
 */
export class Compressor {
  ratio: f32 = 1
  /** Gain in pauses. A negative value offsets the small-signal gain of a later overdrive. */
  pauseGainDb: f32 = 0
  /** From 0 in a pause to 1 during speech. */
  speechPresence: f32 = 0
  /** Short-term RMS of the input at the latest control-block boundary. */
  inputRms: f32 = 0
  private readonly clock: ControlClock = new ControlClock()
  private readonly gain: ControlSignal = new ControlSignal()
  private readonly detector: RmsDetector
  private readonly expanderEnvelope: EnvelopeFollower
  private readonly envelope: EnvelopeFollower

  constructor(sampleRate: f32, releaseMs: f32) {
    const controlRate = getControlRate(sampleRate)
    this.detector = new RmsDetector(sampleRate, DETECTOR_MS)
    this.envelope = new EnvelopeFollower(controlRate, ATTACK_MS, releaseMs)
    this.expanderEnvelope = new EnvelopeFollower(
      controlRate,
      ATTACK_MS,
      EXPANDER_RELEASE_MS
    )
  }

  reset(): void {
    this.clock.reset()
    this.gain.jumpToValue(1)
    this.detector.reset()
    this.expanderEnvelope.reset()
    this.envelope.reset()
  }

  processBlock(
    samples: StaticArray<f32>,
    frameCount: i32,
    pauseThreshold: f32
  ): void {
    if (this.clock.advanceFrames(frameCount)) this.updateGain(pauseThreshold)
    this.detector.analyzeBlock(samples, frameCount)
    for (let index = 0; index < frameCount; index++)
      samples[index] *= this.gain.advanceValue()
  }

  private updateGain(pauseThreshold: f32): void {
    this.inputRms = this.detector.rms
    const level = this.envelope.processSample(this.inputRms)
    const levelDb = Mathf.max(
      convertGainToDb(level / NOMINAL_SPEECH_RMS),
      THRESHOLD_DB
    )
    const speechGainDb = levelDb / this.ratio - levelDb
    const expanderLevel = this.expanderEnvelope.processSample(this.inputRms)
    this.speechPresence = applySmoothstep(
      expanderLevel / (EXPANDER_KNEE_START * pauseThreshold) - 1
    )
    this.gain.setTarget(
      convertDbToGain(
        interpolateLinear(this.pauseGainDb, speechGainDb, this.speechPresence)
      )
    )
  }
}
