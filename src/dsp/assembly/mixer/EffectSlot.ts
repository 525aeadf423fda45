import { SpeechLevel } from '../cleanup/SpeechLevel'
import { NOMINAL_SPEECH_RMS } from '../constants'
import { Effect } from '../effects/Effect'
import { createControlBlock, getControlRate } from '../primitives/ControlClock'
import { ControlSignal } from '../primitives/ControlSignal'
import {
  applySmoothstep,
  clampValue,
  convertMsToFrames,
} from '../primitives/math'
import { LoudnessMatcher } from './LoudnessMatcher'
import { StereoBuffer } from './StereoBuffer'

/** A change that arrives during a crossfade waits for it, and still completes within 50 ms. */
const CROSSFADE_MS: f32 = 22
/** The input fades in too, or a delay line would replay its abrupt start after the crossfade. */
const INPUT_FADE_FRACTION: f32 = 0.4
/** The outputs cross only after this share of the time, in which the new effect fills its buffers. */
const PRE_ROLL_FRACTION: f32 = 0.3
/** Keeps up with a dragged slider. Faster, the steps of each control block would be audible. */
const MAX_INTENSITY_CHANGE_PER_SECOND: f32 = 3
/** An intensity change of 0.25 leaves 1/e of the weight of earlier loudness measurements. */
const HISTORY_DECAY_PER_INTENSITY: f32 = 4

/** One effect, or the bypass if `effect` is null, with its scaling, make-up gain and fades. */
export class EffectSlot {
  targetIntensity: f32 = 0
  private readonly samples: StaticArray<f32> = createControlBlock()
  private readonly inputGain: ControlSignal = new ControlSignal()
  private readonly restoringGain: ControlSignal = new ControlSignal()
  private readonly makeUpGain: ControlSignal = new ControlSignal()
  private readonly loudnessMatcher: LoudnessMatcher
  private readonly crossfadeFrames: i32
  private readonly maxIntensityStep: f32
  private remainingFadeFrames: i32 = 0
  private isFadingOut: bool = false
  private intensity: f32 = 0

  constructor(
    sampleRate: f32,
    private readonly effect: Effect | null
  ) {
    this.maxIntensityStep =
      MAX_INTENSITY_CHANGE_PER_SECOND / getControlRate(sampleRate)
    this.loudnessMatcher = new LoudnessMatcher(sampleRate)
    this.crossfadeFrames = convertMsToFrames(CROSSFADE_MS, sampleRate)
  }

  get isFading(): bool {
    return this.remainingFadeFrames > 0
  }

  get delayMs(): f32 {
    const effect = this.effect
    return effect != null ? effect.delayMs : 0
  }

  startFadeIn(intensity: f32): void {
    this.isFadingOut = false
    this.remainingFadeFrames = this.crossfadeFrames
    const effect = this.effect
    if (effect == null) return
    this.targetIntensity = intensity
    this.intensity = intensity
    effect.setIntensity(intensity)
    effect.reset()
    this.loudnessMatcher.reset()
    this.inputGain.jumpToValue(0)
    this.restoringGain.jumpToValue(0)
    this.makeUpGain.jumpToValue(1)
  }

  startFadeOut(): void {
    this.isFadingOut = true
    this.remainingFadeFrames = this.crossfadeFrames
  }

  updateControl(speechLevel: SpeechLevel, restoringGain: f32): void {
    const effect = this.effect
    if (effect == null) return
    if (this.intensity != this.targetIntensity) this.advanceIntensity(effect)
    if (speechLevel.historyWeight < 1)
      this.loudnessMatcher.scaleAdaptation(speechLevel.historyWeight)
    if (speechLevel.isSpeechActive)
      this.loudnessMatcher.adaptGain(
        speechLevel.speechRms,
        speechLevel.isRising
      )
    const inputGain: f32 = effect.isLevelDependent
      ? NOMINAL_SPEECH_RMS / speechLevel.speechRms
      : 1
    effect.pauseThreshold =
      inputGain * speechLevel.speechRms * speechLevel.relativePauseThreshold
    this.inputGain.setTarget(inputGain)
    this.restoringGain.setTarget(effect.isLevelDependent ? restoringGain : 1)
    this.makeUpGain.setTarget(this.loudnessMatcher.gain)
  }

  /** Adds the processed `drySamples` to `output`. */
  mixBlock(
    drySamples: StaticArray<f32>,
    output: StereoBuffer,
    frameCount: i32
  ): void {
    const effect = this.effect
    if (effect != null) this.mixEffect(effect, drySamples, output, frameCount)
    else this.mixBypass(drySamples, output, frameCount)
    this.remainingFadeFrames = max(0, this.remainingFadeFrames - frameCount)
  }

  private mixBypass(
    drySamples: StaticArray<f32>,
    output: StereoBuffer,
    frameCount: i32
  ): void {
    for (let index = 0; index < frameCount; index++) {
      const sample = drySamples[index] * this.getOutputFadeGain(index)
      output.left[index] += sample
      output.right[index] += sample
    }
  }

  private mixEffect(
    effect: Effect,
    drySamples: StaticArray<f32>,
    output: StereoBuffer,
    frameCount: i32
  ): void {
    const samples = this.samples
    for (let index = 0; index < frameCount; index++) {
      const fadeGain: f32 = this.isFadingOut
        ? 1
        : this.getFadeProgress(index, 0, INPUT_FADE_FRACTION)
      samples[index] =
        drySamples[index] * fadeGain * this.inputGain.advanceValue()
    }
    effect.processBlock(samples, frameCount)
    const sideSamples = effect.sideSamples
    for (let index = 0; index < frameCount; index++) {
      const restoringGain = this.restoringGain.advanceValue()
      const side: f32 = sideSamples != null ? sideSamples[index] : 0
      const left = (samples[index] + side) * restoringGain
      const right = (samples[index] - side) * restoringGain
      this.loudnessMatcher.analyzeFrame(drySamples[index], left)
      const gain =
        this.makeUpGain.advanceValue() * this.getOutputFadeGain(index)
      output.left[index] += left * gain
      output.right[index] += right * gain
    }
  }

  @inline
  private getOutputFadeGain(index: i32): f32 {
    const progress = this.getFadeProgress(index, PRE_ROLL_FRACTION, 1)
    return this.isFadingOut ? 1 - progress : progress
  }

  /** At `index` of the current block: rises from 0 to 1 between two fractions of the crossfade. */
  @inline
  private getFadeProgress(
    index: i32,
    startFraction: f32,
    endFraction: f32
  ): f32 {
    if (this.remainingFadeFrames == 0) return 1
    const elapsedFrames =
      this.crossfadeFrames - this.remainingFadeFrames + index
    const fraction = f32(elapsedFrames) / f32(this.crossfadeFrames)
    return applySmoothstep(
      (fraction - startFraction) / (endFraction - startFraction)
    )
  }

  private advanceIntensity(effect: Effect): void {
    const intensity = clampValue(
      this.targetIntensity,
      this.intensity - this.maxIntensityStep,
      this.intensity + this.maxIntensityStep
    )
    const change = Mathf.abs(intensity - this.intensity)
    this.loudnessMatcher.scaleHistory(
      Mathf.exp(-HISTORY_DECAY_PER_INTENSITY * change)
    )
    this.intensity = intensity
    effect.setIntensity(intensity)
  }
}
