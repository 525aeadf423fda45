import {
  computeNoiseNormalization,
  NoiseGenerator,
} from '../../primitives/NoiseGenerator'
import { OnePole } from '../../primitives/OnePole'
import { SineOscillator } from '../../primitives/SineOscillator'

const BANDWIDTH_HZ: f32 = 4000
const MAINS_HZ: f32 = 60
const HUM_GAIN: f32 = 6
const CRACKLES_PER_SECOND: f32 = 14
const CRACKLE_DECAY_MS: f32 = 0.8
/** Of the strongest crackle, relative to the hiss. */
const MAX_CRACKLE_GAIN: f32 = 30

/** Hiss with an RMS of 1 in the AM band, crackle at random instants, and rectifier hum. */
export class RadioStatic {
  private readonly hissNoise: NoiseGenerator = new NoiseGenerator(1)
  private readonly crackleNoise: NoiseGenerator = new NoiseGenerator(2)
  private readonly crackleEnvelope: OnePole
  private readonly mains: SineOscillator
  private readonly hissGain: f32
  private readonly crackleProbability: f32

  constructor(sampleRate: f32) {
    this.crackleEnvelope = new OnePole(sampleRate)
    this.mains = new SineOscillator(sampleRate, MAINS_HZ)
    this.hissGain = computeNoiseNormalization(sampleRate, BANDWIDTH_HZ)
    this.crackleProbability = CRACKLES_PER_SECOND / sampleRate
    this.crackleEnvelope.setTimeConstant(CRACKLE_DECAY_MS)
  }

  reset(): void {
    this.hissNoise.reset()
    this.crackleNoise.reset()
    this.crackleEnvelope.reset()
    this.mains.reset()
  }

  generateSample(): f32 {
    if (
      Mathf.abs(this.crackleNoise.generateSample()) < this.crackleProbability
    ) {
      // The cube makes most crackles faint and a few loud.
      const strength = Mathf.abs(this.hissNoise.generateSample())
      this.crackleEnvelope.value =
        MAX_CRACKLE_GAIN * strength * strength * strength
    }
    const noiseGain =
      this.hissGain * (1 + this.crackleEnvelope.processLowpass(0))
    return (
      noiseGain * this.hissNoise.generateSample() +
      HUM_GAIN * this.generateHum()
    )
  }

  /** A rectifier conducts at the crests of the mains. A small loudspeaker plays only the harmonics. */
  private generateHum(): f32 {
    let pulse: f32 = 0.5 + 0.5 * this.mains.generateSample()
    // The floor keeps the 32nd power out of the denormal range.
    if (pulse < 0.5) return 0
    for (let squaringCount = 0; squaringCount < 5; squaringCount++)
      pulse *= pulse
    return pulse
  }
}
