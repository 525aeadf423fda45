import { Biquad, BUTTERWORTH_Q } from '../primitives/Biquad'
import { getControlRate } from '../primitives/ControlClock'
import { DelayLine } from '../primitives/DelayLine'
import { EnvelopeFollower } from '../primitives/EnvelopeFollower'
import { convertMsToFrames } from '../primitives/math'

export const LOOK_AHEAD_MS: f32 = 2
const REST_CUTOFF_HZ: f32 = 15
const THUMP_BAND_HZ: f32 = 584
const RUMBLE_BAND_HZ: f32 = 47.6
const VOICE_BAND_HZ: f32 = 352
const ENVELOPE_RELEASE_MS: f32 = 15.3
const RUMBLE_RELEASE_MS: f32 = 29.6
const VOICE_ATTACK_MS: f32 = 3.57
const VOICE_RELEASE_MS: f32 = 30
const THUMP_SPEECH_RATIO: f32 = 5.99
const THUMP_SUSTAINED_RATIO: f32 = 2.84
const THUMP_VOICE_RATIO: f32 = 1.34
const RUMBLE_SPEECH_RATIO: f32 = 1.34
const RUMBLE_THUMP_RATIO: f32 = 0.28
const SUSTAINED_ATTACK_MS: f32 = 54.5
const SUSTAINED_RELEASE_MS: f32 = 400
const MAX_THUMP_CUTOFF_HZ: f32 = 1050
const MAX_RUMBLE_CUTOFF_HZ: f32 = 71
const CUTOFF_ATTACK_MS: f32 = 0.133
const CUTOFF_RELEASE_MS: f32 = 13.3
const MIN_SPEECH_RMS: f32 = 0.015
const FIRST_Q: f32 = 0.972
const SECOND_Q: f32 = 0.611

export class LowCut {
  cutoffHz: f32 = 0
  private readonly firstSection: Biquad
  private readonly secondSection: Biquad
  private readonly thumpFilter: Biquad
  private readonly rumbleFilter: Biquad
  private readonly voiceFilter: Biquad
  private readonly thumpEnvelope: EnvelopeFollower
  private readonly rumbleEnvelope: EnvelopeFollower
  private readonly voiceEnvelope: EnvelopeFollower
  private readonly sustainedEnvelope: EnvelopeFollower
  private readonly cutoffEnvelope: EnvelopeFollower
  private readonly delay: DelayLine = new DelayLine(400)
  private readonly delayFrames: i32

  constructor(sampleRate: f32) {
    const controlRate = getControlRate(sampleRate)
    this.firstSection = new Biquad(sampleRate)
    this.secondSection = new Biquad(sampleRate)
    this.thumpFilter = new Biquad(sampleRate)
    this.rumbleFilter = new Biquad(sampleRate)
    this.voiceFilter = new Biquad(sampleRate)
    this.thumpEnvelope = new EnvelopeFollower(
      sampleRate,
      0,
      ENVELOPE_RELEASE_MS
    )
    this.rumbleEnvelope = new EnvelopeFollower(sampleRate, 0, RUMBLE_RELEASE_MS)
    this.voiceEnvelope = new EnvelopeFollower(
      sampleRate,
      VOICE_ATTACK_MS,
      VOICE_RELEASE_MS
    )
    this.sustainedEnvelope = new EnvelopeFollower(
      controlRate,
      SUSTAINED_ATTACK_MS,
      SUSTAINED_RELEASE_MS
    )
    this.cutoffEnvelope = new EnvelopeFollower(
      controlRate,
      CUTOFF_ATTACK_MS,
      CUTOFF_RELEASE_MS
    )
    this.delayFrames = convertMsToFrames(LOOK_AHEAD_MS, sampleRate)
    this.thumpFilter.setLowpass(THUMP_BAND_HZ, BUTTERWORTH_Q)
    this.rumbleFilter.setLowpass(RUMBLE_BAND_HZ, BUTTERWORTH_Q)
    this.voiceFilter.setHighpass(VOICE_BAND_HZ, BUTTERWORTH_Q)
  }

  reset(): void {
    this.firstSection.reset()
    this.secondSection.reset()
  }

  updateControl(speechRms: f32): void {
    const level = Mathf.max(speechRms, MIN_SPEECH_RMS)
    const thump = this.thumpEnvelope.value
    const thumpThreshold =
      Mathf.max(
        THUMP_SPEECH_RATIO * level,
        THUMP_SUSTAINED_RATIO * this.sustainedEnvelope.value
      ) +
      THUMP_VOICE_RATIO * this.voiceEnvelope.value
    this.sustainedEnvelope.processSample(Mathf.min(thump, 2 * thumpThreshold))
    const rumbleThreshold = Mathf.max(
      RUMBLE_SPEECH_RATIO * level,
      RUMBLE_THUMP_RATIO * thump
    )
    const riseHz = Mathf.max(
      MAX_THUMP_CUTOFF_HZ *
        (1 - thumpThreshold / Mathf.max(thump, thumpThreshold)),
      MAX_RUMBLE_CUTOFF_HZ *
        (1 -
          rumbleThreshold /
            Mathf.max(this.rumbleEnvelope.value, rumbleThreshold))
    )
    const cutoffHz = REST_CUTOFF_HZ + this.cutoffEnvelope.processSample(riseHz)
    this.cutoffHz = cutoffHz
    this.firstSection.setHighpass(cutoffHz, FIRST_Q)
    this.secondSection.setHighpass(cutoffHz, SECOND_Q)
  }

  @inline
  processSample(sample: f32): f32 {
    this.thumpEnvelope.processSample(this.thumpFilter.processSample(sample))
    this.rumbleEnvelope.processSample(this.rumbleFilter.processSample(sample))
    this.voiceEnvelope.processSample(this.voiceFilter.processSample(sample))
    this.delay.writeSample(sample)
    return this.secondSection.processSample(
      this.firstSection.processSample(this.delay.readSample(this.delayFrames))
    )
  }
}
