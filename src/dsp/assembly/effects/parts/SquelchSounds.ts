import { NOMINAL_SPEECH_RMS } from '../../constants'
import { EnvelopeFollower } from '../../primitives/EnvelopeFollower'
import { convertMsToFrames } from '../../primitives/math'
import {
  computeNoiseNormalization,
  NoiseGenerator,
} from '../../primitives/NoiseGenerator'
import { OnePole } from '../../primitives/OnePole'

const BANDWIDTH_HZ: f32 = 2800
const BURST_RMS: f32 = 0.5 * NOMINAL_SPEECH_RMS
const OPENING_BURST_MS: f32 = 12
const CLOSING_BURST_MS: f32 = 130
const BURST_ATTACK_MS: f32 = 1
/** A squelch circuit cuts the noise off; it does not fade it. */
const BURST_RELEASE_MS: f32 = 4
const CLICK_AMPLITUDE: f32 = 9 * NOMINAL_SPEECH_RMS
const CLICK_DECAY_MS: f32 = 0.4

/** What a receiver plays when a carrier appears (a click) and after it drops (a burst of noise). */
export class SquelchSounds {
  private readonly noise: NoiseGenerator = new NoiseGenerator(4)
  private readonly burstEnvelope: EnvelopeFollower
  private readonly clickPulse: OnePole
  private readonly burstGain: f32
  private remainingBurstFrames: i32 = 0

  constructor(private readonly sampleRate: f32) {
    this.burstEnvelope = new EnvelopeFollower(
      sampleRate,
      BURST_ATTACK_MS,
      BURST_RELEASE_MS
    )
    this.clickPulse = new OnePole(sampleRate)
    this.burstGain =
      BURST_RMS * computeNoiseNormalization(sampleRate, BANDWIDTH_HZ)
    this.clickPulse.setTimeConstant(CLICK_DECAY_MS)
  }

  reset(): void {
    this.noise.reset()
    this.burstEnvelope.reset()
    this.clickPulse.reset()
    this.remainingBurstFrames = 0
  }

  triggerClick(): void {
    this.clickPulse.value = CLICK_AMPLITUDE
    this.remainingBurstFrames = convertMsToFrames(
      OPENING_BURST_MS,
      this.sampleRate
    )
  }

  triggerBurst(): void {
    this.remainingBurstFrames = convertMsToFrames(
      CLOSING_BURST_MS,
      this.sampleRate
    )
  }

  generateSample(): f32 {
    const isBurstActive = this.remainingBurstFrames > 0
    if (isBurstActive) this.remainingBurstFrames--
    const noiseGain = this.burstEnvelope.processSample(
      isBurstActive ? this.burstGain : 0
    )
    return (
      noiseGain * this.noise.generateSample() +
      this.clickPulse.processLowpass(0)
    )
  }
}
