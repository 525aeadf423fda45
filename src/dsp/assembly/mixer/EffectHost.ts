import { ParameterId, PitchModeId } from '../../src/abi'
import { SpeechLevel } from '../cleanup/SpeechLevel'
import { NOMINAL_SPEECH_RMS } from '../constants'
import { createEffects } from '../effects/createEffects'
import { PitchContext } from '../pitch/modes/PitchContext'
import { getControlRate } from '../primitives/ControlClock'
import { clampValue, convertMsToFrames } from '../primitives/math'
import { SlidingMinimum } from '../primitives/SlidingMinimum'
import { EffectSlot } from './EffectSlot'
import { StereoBuffer } from './StereoBuffer'

const BYPASS_NUMBER = 0

/**
 * Longest delay of the direct sound in a level-dependent effect. The restoring gain is the
 * lowest of this period, so a sample that was scaled up before the estimate rose is not scaled
 * up a second time.
 */
const MAX_EFFECT_DELAY_MS: f32 = 8

/** Runs the selected effect at the nominal speech level, and crossfades when the selection changes. */
export class EffectHost {
  private readonly pitchContext: PitchContext
  private readonly slots: EffectSlot[]
  private readonly inKeySlots: EffectSlot[]
  private readonly minimumRestoringGain: SlidingMinimum
  private activeSlot: EffectSlot | null = null
  private outgoingSlot: EffectSlot | null = null
  private effectNumber: i32 = BYPASS_NUMBER
  private intensity: f32 = 0

  constructor(sampleRate: f32) {
    const pitchContext = new PitchContext(sampleRate)
    const effects = createEffects(sampleRate, pitchContext)
    const slots = [new EffectSlot(sampleRate, null)]
    const inKeySlots = [slots[BYPASS_NUMBER]]
    for (let index = 0; index < effects.length; index++) {
      const slot = new EffectSlot(sampleRate, effects[index])
      const variant = effects[index].inKeyVariant
      slots.push(slot)
      inKeySlots.push(
        variant != null ? new EffectSlot(sampleRate, variant) : slot
      )
    }
    this.pitchContext = pitchContext
    this.slots = slots
    this.inKeySlots = inKeySlots
    this.minimumRestoringGain = new SlidingMinimum(
      convertMsToFrames(MAX_EFFECT_DELAY_MS, getControlRate(sampleRate))
    )
  }

  get delayMs(): f32 {
    const activeSlot = this.activeSlot
    return activeSlot != null ? activeSlot.delayMs : 0
  }

  /** Discards the effects' tails. */
  reset(): void {
    this.activeSlot = null
    this.outgoingSlot = null
  }

  /** Ignores the `ParameterId`s of other stages. A number beyond the last effect selects the bypass. */
  setParameter(id: i32, value: f32): void {
    const position = clampValue(value, 0, 100)
    if (id == ParameterId.EffectNumber)
      this.effectNumber =
        i32(position) < this.slots.length ? i32(position) : BYPASS_NUMBER
    else if (id == ParameterId.EffectIntensity) this.intensity = position / 100
    else this.pitchContext.setParameter(id, value)
  }

  updateControl(speechLevel: SpeechLevel): void {
    this.pitchContext.updateControl()
    this.updateSelection()
    const restoringGain = this.minimumRestoringGain.pushValue(
      speechLevel.speechRms / NOMINAL_SPEECH_RMS
    )
    this.activeSlot!.updateControl(speechLevel, restoringGain)
    const outgoingSlot = this.outgoingSlot
    if (outgoingSlot != null)
      outgoingSlot.updateControl(speechLevel, restoringGain)
  }

  /** Call once before each `processBlock`, with its samples, or with the mic while those are silent. */
  analyzeVoice(samples: StaticArray<f32>, frameCount: i32): void {
    this.pitchContext.analyzer.analyzeBlock(samples, frameCount)
  }

  /** Adds the processed `drySamples` to `output`. */
  processBlock(
    drySamples: StaticArray<f32>,
    output: StereoBuffer,
    frameCount: i32
  ): void {
    this.activeSlot!.mixBlock(drySamples, output, frameCount)
    const outgoingSlot = this.outgoingSlot
    if (outgoingSlot != null)
      outgoingSlot.mixBlock(drySamples, output, frameCount)
  }

  /** At most two effects run at once, which bounds the cost of a block. */
  private updateSelection(): void {
    const activeSlot = this.activeSlot
    if (activeSlot != null && activeSlot.isFading) return
    this.outgoingSlot = null
    const slots =
      this.pitchContext.mode == PitchModeId.InKey ? this.inKeySlots : this.slots
    const selectedSlot =
      slots[this.intensity > 0 ? this.effectNumber : BYPASS_NUMBER]
    if (selectedSlot == activeSlot) {
      selectedSlot.targetIntensity = this.intensity
      return
    }
    if (activeSlot != null) activeSlot.startFadeOut()
    selectedSlot.startFadeIn(this.intensity)
    this.outgoingSlot = activeSlot
    this.activeSlot = selectedSlot
  }
}
