/**
 * A voice effect. The effect host supplies everything that effects share: input scaled so that
 * speech has `NOMINAL_SPEECH_RMS`, the inverse scaling and loudness make-up after the effect,
 * intensity smoothing, the bypass at intensity 0, and the crossfade between effects.
 */
export abstract class Effect {
  /** Clears all signal state. Called on the audio thread before the effect becomes audible. */
  abstract reset(): void

  /** @param intensity In [0, 1]. Called at control-block boundaries, only when the value changes. */
  abstract setIntensity(intensity: f32): void

  /** Processes mono `samples` in place. `frameCount` is in [1, `CONTROL_BLOCK_FRAMES`]. */
  abstract processBlock(samples: StaticArray<f32>, frameCount: i32): void
}
