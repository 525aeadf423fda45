export interface LoudspeakerOptions {
  /** A peak limiter holds the signal at this sample value. */
  limiterThreshold?: number
  /** The driver saturates smoothly toward this sample value. */
  loudspeakerCeiling?: number
}

const ATTACK_SECONDS = 0.0003
/** Not the release that feedback control assumes. */
const RELEASE_SECONDS = 0.09

/** Returns a function from each input sample, in order, to the emitted one. */
export function createLoudspeaker(
  sampleRate: number,
  { limiterThreshold = Infinity, loudspeakerCeiling }: LoudspeakerOptions
) {
  let envelope = 0
  return (sample: number) => {
    const excess = Math.abs(sample) - envelope
    envelope +=
      excess / (sampleRate * (excess > 0 ? ATTACK_SECONDS : RELEASE_SECONDS))
    const limited = sample * Math.min(1, limiterThreshold / envelope)
    return loudspeakerCeiling
      ? loudspeakerCeiling * Math.tanh(limited / loudspeakerCeiling)
      : limited
  }
}
