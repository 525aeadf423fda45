/** A1. Pitches are semitones above it, so whole numbers are the equal-tempered notes. */
const REFERENCE_HZ: f32 = 55

export function convertSemitonesToRatio(semitones: f32): f32 {
  return Mathf.pow(2, semitones / 12)
}

export function convertHzToPitch(frequencyHz: f32): f32 {
  return 12 * Mathf.log2(frequencyHz / REFERENCE_HZ)
}

export function convertPitchToHz(pitch: f32): f32 {
  return REFERENCE_HZ * convertSemitonesToRatio(pitch)
}
