import { Biquad, BUTTERWORTH_Q } from '../primitives/Biquad'
import { getControlRate } from '../primitives/ControlClock'
import { EnvelopeFollower } from '../primitives/EnvelopeFollower'

// These values were tuned together, for the most reduction of pops and thumps from 8 dB under to
// 7 dB over the voice while clean voices keep an SDR of 45 dB.
const THUMP_BAND_HZ: f32 = 380
const RUMBLE_BAND_HZ: f32 = 50
const VOICE_BAND_HZ: f32 = 260
const VOICE_ATTACK_MS: f32 = 2.4
const BAND_RELEASE_MS: f32 = 28
const SUSTAINED_ATTACK_MS: f32 = 20
const SUSTAINED_RELEASE_MS: f32 = 400
/** A thump's peak exceeds the speech level and the band's sustained peaks by these ratios. */
const THUMP_SPEECH_RATIO: f32 = 3.2
const THUMP_SUSTAINED_RATIO: f32 = 1.9
/** A rumble's peak exceeds these multiples of the speech level and of the thump band's peak. */
const RUMBLE_SPEECH_RATIO: f32 = 1.2
const RUMBLE_THUMP_RATIO: f32 = 0.28
/** Relative to the threshold. Limits what one thump adds to the sustained level. */
const MAX_SUSTAINED_RATIO: f32 = 2

/** −36 dBFS, a quiet talker. Before the first word the estimate may be that of a noise. */
const MIN_SPEECH_RMS: f32 = 0.015

function computeExcessFraction(value: f32, threshold: f32): f32 {
  return value > threshold ? 1 - threshold / value : 0
}

/** Finds low-frequency peaks that the voice does not explain. Each result is the fraction in excess. */
export class ThumpDetector {
  /** A sudden peak: a pop or a knock. */
  thumpExcess: f32 = 0
  /** A peak below any pitch, however long it lasts: wind, or the tail of a pop. */
  rumbleExcess: f32 = 0
  private readonly thumpFilter: Biquad
  private readonly rumbleFilter: Biquad
  private readonly voiceFilter: Biquad
  private readonly thumpEnvelope: EnvelopeFollower
  private readonly rumbleEnvelope: EnvelopeFollower
  private readonly voiceEnvelope: EnvelopeFollower
  private readonly sustainedEnvelope: EnvelopeFollower

  constructor(sampleRate: f32) {
    this.thumpFilter = new Biquad(sampleRate)
    this.rumbleFilter = new Biquad(sampleRate)
    this.voiceFilter = new Biquad(sampleRate)
    this.thumpEnvelope = new EnvelopeFollower(sampleRate, 0, BAND_RELEASE_MS)
    this.rumbleEnvelope = new EnvelopeFollower(sampleRate, 0, BAND_RELEASE_MS)
    this.voiceEnvelope = new EnvelopeFollower(
      sampleRate,
      VOICE_ATTACK_MS,
      BAND_RELEASE_MS
    )
    this.sustainedEnvelope = new EnvelopeFollower(
      getControlRate(sampleRate),
      SUSTAINED_ATTACK_MS,
      SUSTAINED_RELEASE_MS
    )
    this.thumpFilter.setLowpass(THUMP_BAND_HZ, BUTTERWORTH_Q)
    this.rumbleFilter.setLowpass(RUMBLE_BAND_HZ, BUTTERWORTH_Q)
    this.voiceFilter.setHighpass(VOICE_BAND_HZ, BUTTERWORTH_Q)
  }

  @inline
  analyzeSample(sample: f32): void {
    this.thumpEnvelope.processSample(this.thumpFilter.processSample(sample))
    this.rumbleEnvelope.processSample(this.rumbleFilter.processSample(sample))
    this.voiceEnvelope.processSample(this.voiceFilter.processSample(sample))
  }

  updateControl(speechRms: f32): void {
    const referenceRms = Mathf.max(speechRms, MIN_SPEECH_RMS)
    const thumpPeak = this.thumpEnvelope.value
    // A loud syllable brings its upper harmonics with it, and a thump does not.
    const thumpThreshold =
      this.voiceEnvelope.value +
      Mathf.max(
        THUMP_SPEECH_RATIO * referenceRms,
        THUMP_SUSTAINED_RATIO * this.sustainedEnvelope.value
      )
    const rumbleThreshold = Mathf.max(
      RUMBLE_SPEECH_RATIO * referenceRms,
      RUMBLE_THUMP_RATIO * thumpPeak
    )
    this.sustainedEnvelope.processSample(
      Mathf.min(thumpPeak, MAX_SUSTAINED_RATIO * thumpThreshold)
    )
    this.thumpExcess = computeExcessFraction(thumpPeak, thumpThreshold)
    this.rumbleExcess = computeExcessFraction(
      this.rumbleEnvelope.value,
      rumbleThreshold
    )
  }
}
