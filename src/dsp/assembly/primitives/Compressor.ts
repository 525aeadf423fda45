import { NOMINAL_SPEECH_RMS } from '../constants'
import { ControlClock, getControlRate } from './ControlClock'
import { ControlSignal } from './ControlSignal'
import { EnvelopeFollower } from './EnvelopeFollower'
import { convertDbToGain, convertGainToDb, interpolateLinear } from './math'
import { OnePole } from './OnePole'

const DETECTOR_MS: f32 = 6
const ATTACK_MS: f32 = 1
/** Relative to the nominal speech level. */
const THRESHOLD_DB: f32 = -12
/** Above it the gain recovers at once, so a plosive or a first onset does not duck the next vowel. */
const MAX_HELD_RMS: f32 = 2 * NOMINAL_SPEECH_RMS

/**
 * Feed-forward RMS compressor with unity gain at the nominal speech level. It withdraws its boost
 * in pauses, so that room noise does not come up. Adds no delay.
 */
export class Compressor {
  ratio: f32 = 1
  /** Gain in pauses. A negative value offsets the small-signal gain of a later overdrive. */
  pauseGainDb: f32 = 0
  private readonly clock: ControlClock = new ControlClock()
  private readonly gain: ControlSignal = new ControlSignal()
  private readonly meanSquare: OnePole
  private readonly envelope: EnvelopeFollower

  constructor(sampleRate: f32, releaseMs: f32) {
    this.meanSquare = new OnePole(sampleRate)
    this.envelope = new EnvelopeFollower(
      getControlRate(sampleRate),
      ATTACK_MS,
      releaseMs
    )
    this.meanSquare.setTimeConstant(DETECTOR_MS)
  }

  reset(): void {
    this.clock.reset()
    this.gain.jumpToValue(1)
    this.meanSquare.reset()
    this.envelope.reset()
  }

  /** @param speechPresence From a `PauseDetector` on the effect's unfiltered input. */
  processBlock(
    samples: StaticArray<f32>,
    frameCount: i32,
    speechPresence: f32
  ): void {
    if (this.clock.advanceFrames(frameCount)) this.updateGain(speechPresence)
    this.meanSquare.accumulateSquares(samples, frameCount)
    for (let index = 0; index < frameCount; index++)
      samples[index] *= this.gain.advanceValue()
  }

  private updateGain(speechPresence: f32): void {
    const rms = Mathf.sqrt(this.meanSquare.value)
    const level = Mathf.max(
      rms,
      this.envelope.processSample(Mathf.min(rms, MAX_HELD_RMS))
    )
    const levelDb = Mathf.max(
      convertGainToDb(level / NOMINAL_SPEECH_RMS),
      THRESHOLD_DB
    )
    const speechGainDb = levelDb / this.ratio - levelDb
    this.gain.setTarget(
      convertDbToGain(
        interpolateLinear(this.pauseGainDb, speechGainDb, speechPresence)
      )
    )
  }
}
