import { MeasurementId, MicUsageId, ParameterId } from '../../src/abi'
import { PhraseBuffer } from '../phrase/PhraseBuffer'
import { PhraseRepeater } from '../phrase/PhraseRepeater'
import { copyValues } from '../primitives/arrays'
import { createControlBlock } from '../primitives/ControlClock'
import { clampValue } from '../primitives/math'
import { Ramp } from '../primitives/Ramp'
import { SpeakerTest } from '../speaker-test/SpeakerTest'
import { MAX_INPUT_MAGNITUDE, sanitizeSample } from './sanitizeSample'
import { StereoBuffer } from './StereoBuffer'
import { VoiceChannel } from './VoiceChannel'

const FADE_MS: f32 = 20

/**
 * Puts the voice channel to the selected `MicUsageId`. The usage and the effect change together
 * while the voice is faded out, so the preview's effect never processes the live mic and is never
 * recorded, in whatever order the host sets the parameters.
 */
export class MicUsageController {
  private readonly repeater: PhraseRepeater
  private readonly speakerTest: SpeakerTest
  private readonly fadeGain: Ramp
  private readonly micSamples: StaticArray<f32> = createControlBlock()
  private readonly outputSamples: StaticArray<f32> = createControlBlock()
  private usage: i32 = MicUsageId.Live
  private requestedUsage: i32 = MicUsageId.Live
  private isMicOpen: bool = false
  private isMuted: bool = false
  private isRepeating: bool = false
  private isTesting: bool = false
  private effectNumber: f32 = 0
  private effectIntensity: f32 = 0
  private previewEffectNumber: f32 = 0
  private previewEffectIntensity: f32 = 0
  private phraseNumber: f32 = 0
  private replayNumber: f32 = 0

  constructor(
    sampleRate: f32,
    private readonly voiceChannel: VoiceChannel,
    private readonly phraseBuffer: PhraseBuffer
  ) {
    this.repeater = new PhraseRepeater(sampleRate, phraseBuffer)
    this.speakerTest = new SpeakerTest(sampleRate)
    this.fadeGain = new Ramp(sampleRate, FADE_MS, 1)
  }

  get isVoiceRecorded(): bool {
    return this.usage == MicUsageId.Live || this.usage == MicUsageId.Repeat
  }

  /** Passes the voice channel's own parameters on. */
  setParameter(id: i32, value: f32): void {
    switch (id) {
      case ParameterId.MicUsage:
        this.requestedUsage = i32(
          clampValue(value, 0, f32(MicUsageId.SpeakerTest))
        )
        break
      case ParameterId.EffectNumber:
        this.effectNumber = value
        break
      case ParameterId.EffectIntensity:
        this.effectIntensity = value
        break
      case ParameterId.PreviewEffectNumber:
        this.previewEffectNumber = value
        break
      case ParameterId.PreviewEffectIntensity:
        this.previewEffectIntensity = value
        break
      case ParameterId.PhraseNumber:
        if (value != this.phraseNumber) this.phraseBuffer.discardPhrase()
        this.phraseNumber = value
        break
      case ParameterId.ReplayNumber:
        if (value != this.replayNumber) this.repeater.requestPlayback()
        this.replayNumber = value
        break
      case ParameterId.IsMuted:
        this.isMuted = value != 0
        break
      default:
        if (id == ParameterId.IsMicOpen) this.isMicOpen = value != 0
        this.voiceChannel.setParameter(id, value)
    }
  }

  /** Changes to the requested usage and gains at once. The voice must be silent. */
  applyUsage(): void {
    this.usage = this.requestedUsage
    this.isRepeating = false
    this.isTesting = false
    this.phraseBuffer.reset()
    this.phraseBuffer.isPassingThrough = this.usage == MicUsageId.Live
    this.forwardParameters()
    this.voiceChannel.discardEffectTail()
    this.voiceChannel.applyInitialParameters()
  }

  /** Also answers for the voice channel. */
  getMeasurement(id: i32): f32 {
    switch (id) {
      case MeasurementId.PhraseState:
        return this.isRepeating ? f32(this.repeater.state) : 0
      case MeasurementId.HasPhrase:
        return this.phraseBuffer.hasPhrase ? 1 : 0
      case MeasurementId.SpeakerTestState:
        return this.isTesting ? f32(this.speakerTest.state) : 0
      case MeasurementId.SpeakerTestDelayMs:
        return this.speakerTest.delayMs
      case MeasurementId.SpeakerTestGainDb:
        return this.speakerTest.gainDb
      default:
        return this.voiceChannel.getMeasurement(id)
    }
  }

  /** Call before the voice channel's `updateControl`. */
  updateControl(masterGain: f32): void {
    if (this.usage != this.requestedUsage && this.fadeGain.value == 0)
      this.applyUsage()
    this.forwardParameters()
    const isTestSelected = this.usage == MicUsageId.SpeakerTest
    const isTestSuspended = isTestSelected && (this.isMuted || !this.isMicOpen)
    this.fadeGain.setTarget(
      this.usage != this.requestedUsage || isTestSuspended ? 0 : 1
    )

    const shouldRepeat =
      this.isMicOpen && this.usage != MicUsageId.Live && !isTestSelected
    if (shouldRepeat && !this.isRepeating)
      this.repeater.reset(this.usage == MicUsageId.Preview)
    this.isRepeating = shouldRepeat
    if (shouldRepeat)
      this.repeater.updateControl(this.isMuted, this.voiceChannel.roundTripMs)
    else this.phraseBuffer.discardPhrase()

    const shouldTest =
      isTestSelected && (!isTestSuspended || this.fadeGain.value > 0)
    if (shouldTest && !this.isTesting) this.speakerTest.reset()
    this.isTesting = shouldTest
    if (shouldTest) this.speakerTest.updateControl(masterGain)
  }

  /** Fades the voice channel's latest chunk, which the speaker test replaces with its probe. */
  processChunk(micInput: StaticArray<f32>, offset: i32, frameCount: i32): void {
    const voice = this.voiceChannel.output
    const samples = this.micSamples
    if (this.usage != MicUsageId.Live) {
      for (let index = 0; index < frameCount; index++)
        samples[index] = sanitizeSample(
          micInput[offset + index],
          MAX_INPUT_MAGNITUDE
        )
    }
    if (this.isTesting) {
      this.speakerTest.processBlock(samples, frameCount)
      copyValues(samples, 0, voice.left, 0, frameCount)
      copyValues(samples, 0, voice.right, 0, frameCount)
    }
    for (let index = 0; index < frameCount; index++) {
      const gain = this.fadeGain.advanceValue()
      voice.left[index] *= gain
      voice.right[index] *= gain
    }
  }

  /** Takes what the loudspeaker will play for the chunk just processed. */
  analyzeOutput(output: StereoBuffer, offset: i32, frameCount: i32): void {
    if (!this.isRepeating) return
    for (let index = 0; index < frameCount; index++)
      this.outputSamples[index] =
        0.5 * (output.left[offset + index] + output.right[offset + index])
    this.repeater.analyzeBlock(
      this.micSamples,
      this.voiceChannel.output.left,
      this.outputSamples,
      frameCount
    )
  }

  private forwardParameters(): void {
    // An unmute that comes with a change of usage must not reveal the previous usage.
    if (this.isMuted || this.usage == this.requestedUsage)
      this.voiceChannel.setParameter(ParameterId.IsMuted, this.isMuted ? 1 : 0)
    const isPreview = this.usage == MicUsageId.Preview
    this.voiceChannel.setParameter(
      ParameterId.EffectNumber,
      isPreview ? this.previewEffectNumber : this.effectNumber
    )
    this.voiceChannel.setParameter(
      ParameterId.EffectIntensity,
      isPreview ? this.previewEffectIntensity : this.effectIntensity
    )
  }
}
