import { applySmoothstep, convertMsToFrames } from '../primitives/math'

const DURATION_MS: f32 = 1000
/** Between the fades, the measured response is flat from 130 Hz to 7.8 kHz. */
const FADE_FRACTION: f32 = 0.1
const START_HZ: f32 = 80
const MAX_END_HZ: f32 = 13000
/** −24 dBFS RMS before the master volume, which is 4 dB under nominal speech. */
const AMPLITUDE: f32 = 0.09
/** The level falls 3 dB per octave above this, where the ear is most sensitive. */
const TAPER_CORNER_HZ: f32 = 2000

/**
 * An exponential sine sweep and its inverse filter (Farina, 2000). Clock drift and a moving phone
 * barely disturb it, and the loudspeaker's distortion lands before the response and not in it.
 */
export class Sweep {
  readonly samples: StaticArray<f32>
  /** Convolved with `samples`, it gives a band-limited unit impulse at index `samples.length − 1`. */
  readonly inverseFilter: StaticArray<f32>

  constructor(sampleRate: f32) {
    const frameCount = convertMsToFrames(DURATION_MS, sampleRate)
    const samples = new StaticArray<f32>(frameCount)
    const inverseFilter = new StaticArray<f32>(frameCount)
    const logSpan = Mathf.log(
      Mathf.min(MAX_END_HZ, 0.49 * sampleRate) / START_HZ
    )
    const growth = Math.exp(f64(logSpan) / f64(frameCount))
    let cyclesPerFrame = f64(START_HZ / sampleRate)
    let phase: f64 = 0
    for (let index = 0; index < frameCount; index++) {
      const amplitude =
        AMPLITUDE /
        Mathf.sqrt(1 + (f32(cyclesPerFrame) * sampleRate) / TAPER_CORNER_HZ)
      const sample =
        getFadeGain(f32(index) / f32(frameCount)) *
        Mathf.sin(2 * Mathf.PI * f32(phase))
      samples[index] = amplitude * sample
      // A unit sweep that gains r cycles per frame each frame has a power spectrum of 1 / 4r.
      inverseFilter[frameCount - 1 - index] =
        (f32(4 * cyclesPerFrame * (growth - 1)) * sample) / amplitude
      phase += cyclesPerFrame - Math.floor(phase)
      cyclesPerFrame *= growth
    }
    this.samples = samples
    this.inverseFilter = inverseFilter
  }
}

function getFadeGain(position: f32): f32 {
  return applySmoothstep(Mathf.min(position, 1 - position) / FADE_FRACTION)
}
