import { getControlRate } from '../primitives/ControlClock'
import { ControlSignal } from '../primitives/ControlSignal'
import { convertDbToGain, interpolateLinear } from '../primitives/math'
import { Ramp } from '../primitives/Ramp'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { Leveller } from './Leveller'
import { LOOK_AHEAD_MS, LowCut } from './LowCut'
import { NoiseEstimator } from './NoiseEstimator'
import { NoiseGate } from './NoiseGate'
import { NoiseSuppressor } from './NoiseSuppressor'
import { SpeechLevel } from './SpeechLevel'
import { SpeechLevelEstimator } from './SpeechLevelEstimator'
import { VoiceActivityDetector } from './VoiceActivityDetector'
import { VoicingDetector } from './VoicingDetector'

/** Long enough that the leveller's largest cut comes and goes without a click. */
const SWITCH_MS: f32 = 200

/**
 * processInput: low cut → the caller's spectral filter → applyGain: gate and leveller.
 *
 * While it is off it adds no delay and changes no sample and no gain, and only its estimates run.
 * They also outlast `reset`, because the talker and the room are probably the same.
 */
export class VoiceCleanup {
  /** For the effects. The caller passes their input to its `analyzeBlock`. */
  readonly outputLevel: SpeechLevel
  private readonly lowCut: LowCut
  private readonly voicingDetector: VoicingDetector
  private readonly noiseEstimator: NoiseEstimator
  private readonly levelEstimator: SpeechLevelEstimator
  private readonly activityDetector: VoiceActivityDetector
  private readonly suppressor: NoiseSuppressor
  private readonly gate: NoiseGate
  private readonly leveller: Leveller
  /** 0 while off and 1 while on. */
  private readonly amount: Ramp
  private readonly suppressionDepth: Ramp
  private readonly outputGain: ControlSignal = new ControlSignal()
  private isRunning: bool = false
  private appliedLevellerGain: f32 = 1

  constructor(grid: SpectralGrid) {
    const sampleRate = grid.sampleRate
    this.outputLevel = new SpeechLevel(sampleRate)
    this.lowCut = new LowCut(sampleRate)
    this.voicingDetector = new VoicingDetector(grid)
    this.noiseEstimator = new NoiseEstimator(grid)
    this.levelEstimator = new SpeechLevelEstimator(sampleRate)
    this.activityDetector = new VoiceActivityDetector(grid)
    this.suppressor = new NoiseSuppressor(grid)
    this.gate = new NoiseGate(sampleRate)
    this.leveller = new Leveller(sampleRate)
    this.amount = new Ramp(sampleRate, SWITCH_MS, 0)
    this.suppressionDepth = new Ramp(getControlRate(sampleRate), SWITCH_MS, 1)
  }

  get delayMs(): f32 {
    return this.amount.target * LOOK_AHEAD_MS
  }

  /** Linear. The gate and the suppressor only attenuate, so this is the stage's highest gain. */
  get levellerGain(): f32 {
    return this.appliedLevellerGain
  }

  setEnabled(isEnabled: bool): void {
    this.amount.setTarget(isEnabled ? 1 : 0)
  }

  /** @param maxBoost Linear; 1 or less allows no boost. Takes effect within 50 ms. */
  setMaxBoost(maxBoost: f32): void {
    this.leveller.setMaxBoost(maxBoost)
  }

  /** @param depth In [0, 1]. Scales the attenuation, in decibels, of the gate and the suppressor. */
  setSuppressionDepth(depth: f32): void {
    this.suppressionDepth.setTarget(depth)
  }

  /** Call when the mic opens. */
  reset(): void {
    this.lowCut.reset()
    this.amount.jumpToTarget()
    this.outputGain.jumpToValue(1)
  }

  /** Call once per hop, with the analyser's `powers` of the signal before `processInput`. */
  multiplySpectralGains(
    powers: StaticArray<f32>,
    gains: StaticArray<f32>
  ): void {
    const noisePowers = this.noiseEstimator.powers
    this.voicingDetector.updateVoicing(powers, noisePowers)
    this.noiseEstimator.updateEstimate(powers, this.voicingDetector.voicing)
    if (!this.isRunning) return
    this.activityDetector.analyzeSpectrum(
      powers,
      noisePowers,
      this.levelEstimator.speechRms,
      this.voicingDetector.voicing
    )
    this.suppressor.multiplyGains(
      powers,
      noisePowers,
      this.amount.value * this.suppressionDepth.value * this.gate.openness,
      gains
    )
  }

  /** @param voiceFraction The talker's part of the input's power. At 0, the level estimate is held. */
  updateControl(voiceFraction: f32): void {
    const levelEstimator = this.levelEstimator
    const voicing = this.voicingDetector.voicing
    const amount = this.amount.value
    const depth = this.suppressionDepth.advanceValue()
    this.isRunning = amount > 0 || this.amount.target > 0
    if (voiceFraction == 0) levelEstimator.holdEstimate()
    else
      levelEstimator.updateEstimate(
        this.noiseEstimator.rms,
        voicing,
        voiceFraction
      )
    this.leveller.updateControl(levelEstimator, voicing)
    if (this.isRunning) {
      this.lowCut.updateControl(levelEstimator.speechRms)
      this.gate.updateControl(
        this.activityDetector.getActivity(this.noiseEstimator.rms)
      )
    }
    this.appliedLevellerGain = convertDbToGain(amount * this.leveller.gainDb)
    this.outputGain.setTarget(
      this.appliedLevellerGain *
        convertDbToGain(amount * depth * this.gate.gainDb)
    )
    this.outputLevel.updateControl(levelEstimator, this.appliedLevellerGain)
  }

  processInput(samples: StaticArray<f32>, frameCount: i32): void {
    if (this.isRunning) {
      this.activityDetector.analyzeBlock(samples, frameCount)
      for (let index = 0; index < frameCount; index++)
        samples[index] = interpolateLinear(
          samples[index],
          this.lowCut.processSample(samples[index]),
          this.amount.advanceValue()
        )
    } else {
      this.lowCut.skipBlock(samples, frameCount)
    }
    this.levelEstimator.analyzeBlock(samples, frameCount)
  }

  applyGain(samples: StaticArray<f32>, frameCount: i32): void {
    for (let index = 0; index < frameCount; index++)
      samples[index] *= this.outputGain.advanceValue()
  }
}
