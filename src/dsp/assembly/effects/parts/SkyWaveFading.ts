import { DelayLine } from '../../primitives/DelayLine'
import { SineOscillator } from '../../primitives/SineOscillator'

/** The two rates have no short common period, so the fading does not sound like a tremolo. */
const SLOW_FADE_HZ: f32 = 0.37
const FAST_FADE_HZ: f32 = 0.89
const MAX_FADE_DEPTH: f32 = 0.36
const PATH_DIFFERENCE_MS: f32 = 0.6
const PATH_VARIATION: f32 = 0.4
const MAX_SKY_WAVE_GAIN: f32 = 0.25

/** Long-distance AM reception: the level drifts, and a second path sweeps shallow notches. */
export class SkyWaveFading {
  /** In [0, 1]. */
  depth: f32 = 0
  /** The latest gain, around 1. */
  signalStrength: f32 = 1
  private readonly slowFade: SineOscillator
  private readonly fastFade: SineOscillator
  private readonly skyWave: DelayLine
  private readonly pathDifferenceFrames: f32

  constructor(sampleRate: f32) {
    const pathDifferenceFrames = PATH_DIFFERENCE_MS * 0.001 * sampleRate
    this.slowFade = new SineOscillator(sampleRate, SLOW_FADE_HZ)
    this.fastFade = new SineOscillator(sampleRate, FAST_FADE_HZ)
    this.skyWave = new DelayLine(2 * i32(pathDifferenceFrames))
    this.pathDifferenceFrames = pathDifferenceFrames
  }

  reset(): void {
    this.slowFade.reset()
    this.fastFade.reset()
    this.skyWave.reset()
  }

  processSample(sample: f32): f32 {
    const slowFade = this.slowFade.generateSample()
    const fade: f32 = 0.6 * slowFade - 0.4 * this.fastFade.generateSample()
    this.signalStrength = 1 + this.depth * MAX_FADE_DEPTH * fade
    this.skyWave.writeSample(sample)
    const delayed = this.skyWave.readCubic(
      this.pathDifferenceFrames * (1 + PATH_VARIATION * slowFade)
    )
    return (
      this.signalStrength * (sample + this.depth * MAX_SKY_WAVE_GAIN * delayed)
    )
  }
}
