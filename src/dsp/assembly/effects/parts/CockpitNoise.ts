import {
  computeNoiseNormalization,
  NoiseGenerator,
} from '../../primitives/NoiseGenerator'
import { Biquad } from '../../primitives/Biquad'
import { OnePole } from '../../primitives/OnePole'
import { SineOscillator } from '../../primitives/SineOscillator'

const AIRFLOW_CUTOFF_HZ: f32 = 900
/** The airflow's equivalent bandwidth within the radio's band. */
const AIRFLOW_BANDWIDTH_HZ: f32 = 800
const TURBINE_HZ: f32 = 2350
const TURBINE_Q: f32 = 40
const TURBINE_GAIN: f32 = 1
/** Aircraft AC power runs at 400 Hz and leaks into the intercom. */
const POWER_HZ: f32 = 400
const POWER_GAIN: f32 = 0.4

/** Airflow, turbine whine and electrical hum, with an RMS of about 1 within the radio's band. */
export class CockpitNoise {
  private readonly noise: NoiseGenerator = new NoiseGenerator(3)
  private readonly airflowFilter: OnePole
  private readonly turbineFilter: Biquad
  private readonly powerHum: SineOscillator
  private readonly noiseGain: f32

  constructor(sampleRate: f32) {
    this.airflowFilter = new OnePole(sampleRate)
    this.turbineFilter = new Biquad(sampleRate)
    this.powerHum = new SineOscillator(sampleRate, POWER_HZ)
    this.noiseGain = computeNoiseNormalization(sampleRate, AIRFLOW_BANDWIDTH_HZ)
    this.airflowFilter.setCutoff(AIRFLOW_CUTOFF_HZ)
    this.turbineFilter.setBandpass(TURBINE_HZ, TURBINE_Q)
  }

  reset(): void {
    this.noise.reset()
    this.airflowFilter.reset()
    this.turbineFilter.reset()
    this.powerHum.reset()
  }

  generateSample(): f32 {
    const noise = this.noiseGain * this.noise.generateSample()
    return (
      this.airflowFilter.processLowpass(noise) +
      TURBINE_GAIN * this.turbineFilter.processSample(noise) +
      POWER_GAIN * this.powerHum.generateSample()
    )
  }
}
