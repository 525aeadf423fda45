// Compiled both as TypeScript and as AssemblyScript, so every volume slider has the same taper.

/** Mic gain slider position that gives 0 dB. */
export const UNITY_MIC_GAIN: number = 70

const MIC_GAIN_DB_PER_STEP: number = 0.6
const VOLUME_DB_PER_STEP: number = 0.4

/** Below this position the gain also falls linearly, to reach silence without a jump. */
const ROLL_OFF_POSITION: number = 10

function applyTaper(position: number, gainDb: number): number {
  return Math.pow(10, gainDb / 20) * Math.min(1, position / ROLL_OFF_POSITION)
}

/** Linear gain of a music or master volume `position` in [0, 100]: silence to 0 dB. */
export function convertVolumeToGain(position: number): number {
  return applyTaper(position, (position - 100) * VOLUME_DB_PER_STEP)
}

/** Linear gain of a mic gain `position` in [0, 100]: silence to +18 dB. */
export function convertMicGainToGain(position: number): number {
  return applyTaper(
    position,
    (position - UNITY_MIC_GAIN) * MIC_GAIN_DB_PER_STEP
  )
}
