import { NOMINAL_SPEECH_RMS } from '../../constants'
import { EnvelopeFollower } from '../../primitives/EnvelopeFollower'
import { convertMsToFrames } from '../../primitives/math'
import {
  computeNoiseNormalization,
  NoiseGenerator,
} from '../../primitives/NoiseGenerator'
import { OnePole } from '../../primitives/OnePole'
import { SineOscillator } from '../../primitives/SineOscillator'

const BANDWIDTH_HZ: f32 = 2800
const BURST_RMS: f32 = 0.5 * NOMINAL_SPEECH_RMS
const OPENING_BURST_MS: f32 = 12
const CLOSING_BURST_MS: f32 = 130
const BURST_ATTACK_MS: f32 = 1
/** A squelch circuit cuts the noise off; it does not fade it. */
const BURST_RELEASE_MS: f32 = 4
const CLICK_AMPLITUDE: f32 = 5 * NOMINAL_SPEECH_RMS
const CLICK_DECAY_MS: f32 = 2.5
const CLICK_RESONANCE_HZ: f32 = 1700

/** What a receiver plays when a carrier appears (a click) and after it drops (a burst of noise). */
export class SquelchSounds {
  private readonly noise: NoiseGenerator = new NoiseGenerator(4)
  private readonly burstEnvelope: EnvelopeFollower
  private readonly clickEnvelope: OnePole
  private readonly clickResonance: SineOscillator
  private readonly burstGain: f32
  private remainingBurstFrames: i32 = 0

  constructor(private readonly sampleRate: f32) {
    this.burstEnvelope = new EnvelopeFollower(
      sampleRate,
      BURST_ATTACK_MS,
      BURST_RELEASE_MS
    )
    this.clickEnvelope = new OnePole(sampleRate)
    this.clickResonance = new SineOscillator(sampleRate, CLICK_RESONANCE_HZ)
    this.burstGain =
      BURST_RMS * computeNoiseNormalization(sampleRate, BANDWIDTH_HZ)
    this.clickEnvelope.setTimeConstant(CLICK_DECAY_MS)
  }

  reset(): void {
    this.noise.reset()
    this.burstEnvelope.reset()
    this.clickEnvelope.reset()
    this.clickResonance.reset()
    this.remainingBurstFrames = 0
  }

  triggerClick(): void {
    this.clickEnvelope.value = CLICK_AMPLITUDE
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
      this.clickEnvelope.processLowpass(0) *
        this.clickResonance.generateSample()
    )
  }
}
