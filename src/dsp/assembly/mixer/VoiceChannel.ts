import {
  MAX_ROUND_TRIP_LATENCY_MS,
  MeasurementId,
  MIC_FADE_MS,
  ParameterId,
} from '../../src/abi'
import { convertMicGainToGain } from '../../src/gainTaper'
import { VoiceCleanup } from '../cleanup/VoiceCleanup'
import { CONTROL_BLOCK_FRAMES, GAIN_RAMP_MS } from '../constants'
import { FeedbackControl } from '../feedback/FeedbackControl'
import { SlowStart } from '../feedback/SlowStart'
import { PhraseBuffer } from '../phrase/PhraseBuffer'
import { createControlBlock } from '../primitives/ControlClock'
import { clampValue } from '../primitives/math'
import { OnePole } from '../primitives/OnePole'
import { Ramp } from '../primitives/Ramp'
import { MinimumPhaseFilter } from '../spectral/MinimumPhaseFilter'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { SpectrumAnalyzer } from '../spectral/SpectrumAnalyzer'
import { EffectHost } from './EffectHost'
import { LevelMeter } from './LevelMeter'
import { MicInput } from './MicInput'
import { StereoBuffer } from './StereoBuffer'

/** The fade starts at a control-block boundary and passes the limiter, within `MIC_FADE_MS`. */
const FADE_MARGIN_MS: f32 = 4
const DC_CUTOFF_HZ: f32 = 5

/**
 * mic → feedback control → cleanup → phrase buffer → effect → mic gain, mute and fade.
 * The meter reads the voice before cleanup's leveller.
 * While the mic is closed the channel only stores the output, and it reopens with no earlier tail.
 */
export class VoiceChannel {
  /** The latest chunk. */
  readonly output: StereoBuffer = new StereoBuffer(CONTROL_BLOCK_FRAMES)
  private readonly effectHost: EffectHost
  private readonly micGain: Ramp
  private readonly muteGain: Ramp
  private readonly samples: StaticArray<f32> = createControlBlock()
  private readonly micInput: MicInput
  private readonly feedbackControl: FeedbackControl
  private readonly slowStart: SlowStart
  private readonly dcFilter: OnePole
  private readonly cleanup: VoiceCleanup
  private readonly analyzer: SpectrumAnalyzer
  private readonly spectralGains: StaticArray<f32>
  private readonly spectralFilter: MinimumPhaseFilter
  private readonly meter: LevelMeter
  private readonly fadeGain: Ramp
  private isMicOpen: bool = false
  private isFeedbackControlEnabled: bool = true
  private reportedLatencyMs: f32 = 0
  private isDucking: bool = false
  private isRunning: bool = false

  constructor(
    sampleRate: f32,
    private readonly phraseBuffer: PhraseBuffer
  ) {
    this.effectHost = new EffectHost(sampleRate)
    this.micGain = new Ramp(sampleRate, GAIN_RAMP_MS, 1)
    this.muteGain = new Ramp(sampleRate, GAIN_RAMP_MS, 1)
    this.micInput = new MicInput(sampleRate)
    const grid = new SpectralGrid(sampleRate)
    this.feedbackControl = new FeedbackControl(grid)
    this.slowStart = new SlowStart(sampleRate)
    this.dcFilter = new OnePole(sampleRate)
    this.cleanup = new VoiceCleanup(grid)
    this.analyzer = new SpectrumAnalyzer(grid)
    this.spectralGains = grid.createBinArray()
    this.spectralFilter = new MinimumPhaseFilter(grid)
    this.meter = new LevelMeter(sampleRate)
    this.fadeGain = new Ramp(sampleRate, f32(MIC_FADE_MS) - FADE_MARGIN_MS, 0)
    this.dcFilter.setCutoff(DC_CUTOFF_HZ)
  }

  /** From the mixer's output, through the room, to this channel's output. */
  get roundTripMs(): f32 {
    const measuredMs = this.feedbackControl.measuredRoundTripMs
    return (
      (measuredMs > 0 ? measuredMs : this.reportedLatencyMs) +
      this.cleanup.delayMs +
      this.effectHost.delayMs
    )
  }

  setParameter(id: i32, value: f32): void {
    switch (id) {
      case ParameterId.MicGain:
        this.micGain.setTarget(
          f32(convertMicGainToGain(clampValue(value, 0, 100)))
        )
        break
      case ParameterId.IsMuted:
        this.muteGain.setTarget(value == 0 ? 1 : 0)
        break
      case ParameterId.RoundTripLatencyMs:
        this.reportedLatencyMs = clampValue(
          value,
          0,
          f32(MAX_ROUND_TRIP_LATENCY_MS)
        )
        this.feedbackControl.setReportedLatencyMs(this.reportedLatencyMs)
        break
      case ParameterId.IsMicOpen:
        this.isMicOpen = value != 0
        break
      case ParameterId.IsVoiceCleanupEnabled:
        this.cleanup.setEnabled(value != 0)
        break
      case ParameterId.IsFeedbackControlEnabled:
        this.isFeedbackControlEnabled = value != 0
        break
      default:
        this.effectHost.setParameter(id, value)
    }
  }

  applyInitialParameters(): void {
    this.micGain.jumpToTarget()
    this.muteGain.jumpToTarget()
  }

  discardEffectTail(): void {
    this.effectHost.reset()
  }

  reportDiscontinuity(frameCount: i32): void {
    if (this.isRunning) this.feedbackControl.reportDiscontinuity(frameCount)
  }

  getMeasurement(id: i32): f32 {
    if (!this.isRunning) return 0
    switch (id) {
      case MeasurementId.Level:
        return this.meter.level
      case MeasurementId.PeakLevel:
        return this.meter.peakLevel
      case MeasurementId.IsClipping:
        return this.micInput.isClipping ? 1 : 0
      case MeasurementId.IsHowling:
        return this.isLoopClosed && this.feedbackControl.isHowling ? 1 : 0
      case MeasurementId.ZeroInputMs:
        return this.micInput.zeroInputMs
      case MeasurementId.MeasuredRoundTripMs:
        return this.feedbackControl.measuredRoundTripMs
      case MeasurementId.FeedbackMargin:
        return f32(this.feedbackControl.margin)
      default:
        return 0
    }
  }

  /** Stages start and stop only here, which keeps their own frame counts on the control grid. */
  updateControl(masterGain: f32): void {
    const shouldRun = this.isMicOpen || this.fadeGain.value > 0
    if (shouldRun && !this.isRunning) this.startStages()
    this.isRunning = shouldRun
    if (!shouldRun) return
    // An echo or reverb would repeat a howl, so the effect is faded out and cleared.
    const isOverloaded = this.isLoopClosed && this.feedbackControl.isOverloaded
    if (isOverloaded) this.isDucking = true
    else if (this.isDucking && this.fadeGain.value == 0) {
      this.isDucking = false
      this.effectHost.reset()
    }
    this.fadeGain.setTarget(
      this.isMicOpen && !this.isDucking ? this.slowStart.advanceGain() : 0
    )
    this.feedbackControl.setForwardGain(
      this.micGain.value * masterGain,
      this.cleanup.levellerGain
    )
    if (this.analyzer.updatePowers()) this.updateSpectralFilter()
    this.meter.updateControl(this.micGain.value)
    this.cleanup.updateControl(this.voiceFraction)
    this.effectHost.updateControl(this.cleanup.outputLevel)
  }

  processChunk(
    micSamples: StaticArray<f32>,
    offset: i32,
    frameCount: i32
  ): void {
    const output = this.output
    output.clearSamples()
    if (this.isRunning) this.runStages(micSamples, offset, frameCount)
    else if (this.isFeedbackControlEnabled)
      this.feedbackControl.skipMicBlock(frameCount)
    for (let index = 0; index < frameCount; index++) {
      const gain =
        this.micGain.advanceValue() *
        this.muteGain.advanceValue() *
        this.fadeGain.advanceValue()
      output.left[index] *= gain
      output.right[index] *= gain
    }
  }

  /** Gives the feedback canceller what the loudspeaker will play for the chunk just processed. */
  pushFeedbackReference(
    finalOutput: StereoBuffer,
    offset: i32,
    frameCount: i32
  ): void {
    if (this.isFeedbackControlEnabled)
      this.feedbackControl.pushOutputBlock(
        finalOutput.left,
        finalOutput.right,
        offset,
        frameCount
      )
  }

  /** Whether the voice can come back to the mic and go round again, under feedback control. */
  private get isLoopClosed(): bool {
    return this.isFeedbackControlEnabled && this.phraseBuffer.isPassingThrough
  }

  /** The talker's part of the mic's power. A replayed phrase is not the talker. */
  private get voiceFraction(): f32 {
    if (this.phraseBuffer.isPlaybackAudible) return 0
    return this.isLoopClosed ? this.feedbackControl.voiceFraction : 1
  }

  private startStages(): void {
    this.micInput.reset()
    this.feedbackControl.reopenMic()
    this.dcFilter.reset()
    this.cleanup.reset()
    this.analyzer.reset()
    this.spectralFilter.reset()
    this.meter.reset()
    this.effectHost.reset()
    this.slowStart.reset(
      this.phraseBuffer.isPassingThrough ? this.reportedLatencyMs : 0
    )
  }

  private runStages(
    micSamples: StaticArray<f32>,
    offset: i32,
    frameCount: i32
  ): void {
    const samples = this.samples
    for (let index = 0; index < frameCount; index++)
      samples[index] = this.micInput.processSample(micSamples[offset + index])
    if (this.isFeedbackControlEnabled)
      this.feedbackControl.processMicBlock(samples, frameCount)
    for (let index = 0; index < frameCount; index++)
      samples[index] = this.dcFilter.processHighpass(samples[index])
    this.analyzer.pushBlock(samples, frameCount)
    this.cleanup.processInput(samples, frameCount)
    this.spectralFilter.processBlock(samples, frameCount)
    this.meter.analyzeBlock(samples, frameCount)
    this.cleanup.applyGain(samples, frameCount)
    // The effects learn the talker while a phrase is stored, so its first replay fits them.
    const isReplaying = this.phraseBuffer.isPlaybackAudible
    if (!isReplaying) this.effectHost.analyzeVoice(samples, frameCount)
    this.phraseBuffer.processBlock(samples, frameCount)
    if (isReplaying) this.effectHost.analyzeVoice(samples, frameCount)
    this.cleanup.outputLevel.analyzeBlock(samples, frameCount)
    this.effectHost.processBlock(samples, this.output, frameCount)
    this.feedbackControl.pushVoiceBlock(this.output.left, frameCount)
  }

  private updateSpectralFilter(): void {
    const feedbackControl = this.feedbackControl
    const isLoopClosed = this.isLoopClosed
    const gains = this.spectralGains.fill(1)
    this.cleanup.setMaxBoost(isLoopClosed ? feedbackControl.maxBoost : Infinity)
    this.cleanup.setSuppressionDepth(
      isLoopClosed ? feedbackControl.maxSuppressionDepth : 1
    )
    this.cleanup.multiplySpectralGains(this.analyzer.powers, gains)
    if (isLoopClosed)
      feedbackControl.multiplySpectralGains(this.analyzer.powers, gains)
    this.spectralFilter.startHop(gains)
  }
}
