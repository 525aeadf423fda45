import {
  MAX_BLOCK_FRAMES,
  MAX_ROUND_TRIP_LATENCY_MS,
  ParameterId,
} from '../../src/abi'
import { convertVolumeToGain } from '../../src/gainTaper'
import { GAIN_RAMP_MS } from '../constants'
import { PhraseBuffer } from '../phrase/PhraseBuffer'
import { ControlClock } from '../primitives/ControlClock'
import { clampValue } from '../primitives/math'
import { Ramp } from '../primitives/Ramp'
import { CrossfadingDelay } from './CrossfadingDelay'
import { Limiter } from './Limiter'
import { MicUsageController } from './MicUsageController'
import { MAX_INPUT_MAGNITUDE, sanitizeSample } from './sanitizeSample'
import { StereoBuffer } from './StereoBuffer'
import { VoiceChannel } from './VoiceChannel'

/**
 * Mixes the voice and the music to two buses:
 *
 *     output    = limiter(master volume × (voice + music))
 *     recording = limiter(voice + music delayed by the round-trip latency)
 *
 * The singer follows music that is one round trip old, so that delay aligns the two in a recording.
 */
export class Mixer {
  readonly micInput: StaticArray<f32> = new StaticArray<f32>(MAX_BLOCK_FRAMES)
  readonly musicInput: StereoBuffer = new StereoBuffer(MAX_BLOCK_FRAMES)
  readonly output: StereoBuffer = new StereoBuffer(MAX_BLOCK_FRAMES)
  readonly recording: StereoBuffer = new StereoBuffer(MAX_BLOCK_FRAMES)
  private readonly voiceChannel: VoiceChannel
  private readonly micUsage: MicUsageController
  private readonly clock: ControlClock = new ControlClock()
  private readonly musicGain: Ramp
  private readonly masterGain: Ramp
  private readonly leftMusicDelay: CrossfadingDelay
  private readonly rightMusicDelay: CrossfadingDelay
  private readonly outputLimiter: Limiter
  private readonly recordingLimiter: Limiter
  private hasStarted: bool = false

  constructor(sampleRate: f32) {
    const maxDelayMs = f32(MAX_ROUND_TRIP_LATENCY_MS)
    const phraseBuffer = new PhraseBuffer(sampleRate)
    const voiceChannel = new VoiceChannel(sampleRate, phraseBuffer)
    this.voiceChannel = voiceChannel
    this.micUsage = new MicUsageController(
      sampleRate,
      voiceChannel,
      phraseBuffer
    )
    this.musicGain = new Ramp(sampleRate, GAIN_RAMP_MS, 1)
    this.masterGain = new Ramp(sampleRate, GAIN_RAMP_MS, 1)
    this.leftMusicDelay = new CrossfadingDelay(sampleRate, maxDelayMs)
    this.rightMusicDelay = new CrossfadingDelay(sampleRate, maxDelayMs)
    this.outputLimiter = new Limiter(sampleRate)
    this.recordingLimiter = new Limiter(sampleRate)
  }

  setParameter(id: i32, value: f32): void {
    const position = clampValue(value, 0, 100)
    switch (id) {
      case ParameterId.MusicVolume:
        this.musicGain.setTarget(f32(convertVolumeToGain(position)))
        break
      case ParameterId.MasterVolume:
        this.masterGain.setTarget(f32(convertVolumeToGain(position)))
        break
      default:
        this.micUsage.setParameter(id, value)
    }
  }

  getMeasurement(id: i32): f32 {
    return this.micUsage.getMeasurement(id)
  }

  reportMicDiscontinuity(frameCount: i32): void {
    this.voiceChannel.reportDiscontinuity(frameCount)
  }

  processBlock(frameCount: i32): void {
    if (!this.hasStarted && frameCount > 0) this.applyInitialParameters()
    for (let offset = 0; offset < frameCount;) {
      const chunkFrames = min(frameCount - offset, this.clock.remainingFrames)
      if (this.clock.advanceFrames(chunkFrames)) this.updateControl()
      this.voiceChannel.processChunk(this.micInput, offset, chunkFrames)
      this.micUsage.processChunk(this.micInput, offset, chunkFrames)
      this.mixChunk(offset, chunkFrames)
      this.micUsage.analyzeOutput(this.output, offset, chunkFrames)
      this.voiceChannel.pushFeedbackReference(this.output, offset, chunkFrames)
      offset += chunkFrames
    }
  }

  /** A new instance must not ramp down from its default gains to the host's settings. */
  private applyInitialParameters(): void {
    this.hasStarted = true
    this.micUsage.applyUsage()
    this.alignRecordedMusic()
    this.musicGain.jumpToTarget()
    this.masterGain.jumpToTarget()
    this.leftMusicDelay.jumpToTarget()
    this.rightMusicDelay.jumpToTarget()
  }

  private updateControl(): void {
    this.micUsage.updateControl(this.masterGain.value)
    this.voiceChannel.updateControl(this.masterGain.value)
    this.alignRecordedMusic()
  }

  private alignRecordedMusic(): void {
    const delayMs = Mathf.min(
      this.voiceChannel.roundTripMs,
      f32(MAX_ROUND_TRIP_LATENCY_MS)
    )
    this.leftMusicDelay.setDelayMs(delayMs)
    this.rightMusicDelay.setDelayMs(delayMs)
  }

  private mixChunk(offset: i32, frameCount: i32): void {
    const voice = this.voiceChannel.output
    const recordedVoiceGain: f32 = this.micUsage.isVoiceRecorded ? 1 : 0
    for (let index = 0; index < frameCount; index++) {
      const blockIndex = offset + index
      const musicGain = this.musicGain.advanceValue()
      const masterGain = this.masterGain.advanceValue()
      const leftMusic =
        musicGain *
        sanitizeSample(this.musicInput.left[blockIndex], MAX_INPUT_MAGNITUDE)
      const rightMusic =
        musicGain *
        sanitizeSample(this.musicInput.right[blockIndex], MAX_INPUT_MAGNITUDE)
      const leftVoice = voice.left[index]
      const rightVoice = voice.right[index]
      this.outputLimiter.processFrame(
        masterGain * (leftVoice + leftMusic),
        masterGain * (rightVoice + rightMusic),
        this.output,
        blockIndex
      )
      this.recordingLimiter.processFrame(
        recordedVoiceGain * leftVoice +
          this.leftMusicDelay.processSample(leftMusic),
        recordedVoiceGain * rightVoice +
          this.rightMusicDelay.processSample(rightMusic),
        this.recording,
        blockIndex
      )
    }
  }
}
