/**
 * A voice effect. The effect host supplies everything that effects share: input scaled so that
 * speech has `NOMINAL_SPEECH_RMS`, the inverse scaling and loudness make-up after the effect,
 * intensity smoothing, the bypass at intensity 0, and the crossfade between effects.
 */
export abstract class Effect {
  /**
   * False for an effect that sounds the same at any level. The host then leaves its input unscaled,
   * because a changing scale would modulate its tail.
   */
  isLevelDependent: bool = true

  /** Nominal delay of the direct sound. The group delay of filters is not counted. */
  delayMs: f32 = 0

  /**
   * Input RMS below which the talker is pausing. The host keeps it above the room noise, and
   * updates it at control-block boundaries.
   */
  pauseThreshold: f32 = 0

  /** A stereo effect writes (left − right) / 2 here, and (left + right) / 2 to `samples`. */
  sideSamples: StaticArray<f32> | null = null

  /** Takes the place of this effect in the `in-key` pitch mode. */
  inKeyVariant: Effect | null = null

  /**
   * Clears all signal state. Called on the audio thread at a control-block boundary, after
   * `setIntensity` and before the effect becomes audible.
   */
  abstract reset(): void

  /** @param intensity In [0, 1]. Called before `reset`, and at control-block boundaries while it changes. */
  abstract setIntensity(intensity: f32): void

  /** Processes mono `samples` in place. `frameCount` is in [1, `CONTROL_BLOCK_FRAMES`]. */
  abstract processBlock(samples: StaticArray<f32>, frameCount: i32): void
}
