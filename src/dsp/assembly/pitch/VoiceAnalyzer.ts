import { Biquad, BUTTERWORTH_Q } from '../primitives/Biquad'
import { DelayLine } from '../primitives/DelayLine'
import { convertMsToFrames, DENORMAL_OFFSET } from '../primitives/math'
import { OnePole } from '../primitives/OnePole'
import { computeSine } from '../primitives/SineOscillator'
import { computePeakOffset } from './computePeakOffset'
import { Phasor } from './Phasor'
import { PitchTracker } from './PitchTracker'

const HISTORY_MS: f32 = 80
const LOWPASS_HZ: f32 = 2500
/** Sums over the low-passed history skip samples down to this rate. */
const SUMMATION_RATE_HZ: f32 = 16000
const POWER_WINDOW_MS: f32 = 4
/** With less of the power in the low band, the sound is a fricative over reverberation or hum. */
const MIN_LOW_BAND_FRACTION: f32 = 0.015
/** The correlation window of a higher voice is sized for this period. */
const MIN_WINDOW_PERIOD_MS: f32 = 4.5
/** Largest relative correction of the tracker's period. */
const SEARCH_RANGE: f32 = 0.12
/** Attenuates the fundamental, whose energy is spread over the whole period. */
const PRE_EMPHASIS: f32 = 0.6

/**
 * Follows the voicing and pitch of a voice, and measures the exact period and the position of the
 * glottal pulse at any point of its recent past. Positions are delays in frames. Adds no delay.
 */
export class VoiceAnalyzer {
  // These four change only at control-block boundaries.
  isVoiced: bool = false
  /** The tracker's estimate, which `measurePeriod` refines. */
  periodFrames: f32 = 0
  /** Correlation coefficient at `periodFrames`. */
  periodicity: f32 = 0
  /** Mean square of the last few milliseconds. */
  power: f32 = 0
  /** Circular mean of the energy: the phase of the glottal pulse, and how distinct it is, in [0, 1]. */
  readonly pulse: Phasor = new Phasor()
  readonly fundamental: Phasor = new Phasor()
  private readonly tracker: PitchTracker
  private readonly lowpassFilter: Biquad
  private readonly history: DelayLine
  private readonly meanSquare: OnePole
  private readonly stride: i32
  private readonly minWindowPeriodFrames: f32
  private blockFrames: i32 = 0
  /** Delay in `history` of the selected frame. */
  private originFrames: i32 = 0

  constructor(sampleRate: f32) {
    this.tracker = new PitchTracker(sampleRate)
    this.lowpassFilter = new Biquad(sampleRate)
    this.history = new DelayLine(convertMsToFrames(HISTORY_MS, sampleRate))
    this.meanSquare = new OnePole(sampleRate)
    this.stride = i32(Mathf.round(sampleRate / SUMMATION_RATE_HZ))
    this.minWindowPeriodFrames = f32(
      convertMsToFrames(MIN_WINDOW_PERIOD_MS, sampleRate)
    )
    this.lowpassFilter.setLowpass(LOWPASS_HZ, BUTTERWORTH_Q)
    this.meanSquare.setTimeConstant(POWER_WINDOW_MS)
  }

  analyzeBlock(samples: StaticArray<f32>, frameCount: i32): void {
    const lowpassFilter = this.lowpassFilter
    const meanSquare = this.meanSquare
    const history = this.history
    const tracker = this.tracker
    for (let index = 0; index < frameCount; index++) {
      const lowpassed = lowpassFilter.processSample(samples[index])
      meanSquare.accumulateSquare(samples[index])
      history.writeSample(lowpassed)
      tracker.pushSample(lowpassed)
    }
    this.blockFrames = frameCount
  }

  updateControl(): void {
    const tracker = this.tracker
    this.periodFrames = tracker.periodFrames
    this.periodicity = tracker.periodicity
    this.power = this.meanSquare.value
    this.isVoiced =
      tracker.isVoiced &&
      tracker.lowBandPower > MIN_LOW_BAND_FRACTION * this.power
    this.originFrames = 0
  }

  /**
   * Counts delays from `index` of the latest block, and hides the frames after it, so that a
   * measurement does not depend on the block size.
   */
  selectFrame(index: i32): void {
    this.originFrames = this.blockFrames - 1 - index
  }

  /**
   * The period centred on `delayFrames`, to a fraction of a frame: the correlation peak that is
   * nearest uphill from the tracker's estimate. For a position in the future, the newest period.
   */
  measurePeriod(delayFrames: f32, windowPeriods: f32 = 2): f32 {
    const stride = this.stride
    const estimate = this.periodFrames
    const halfWindow =
      (windowPeriods / 2) * Mathf.max(estimate, this.minWindowPeriodFrames)
    // The newer half of the window may not have arrived; `correlateWindow` then truncates it.
    const center = Mathf.max(delayFrames - estimate / 2, 0)
    let lag = i32(estimate + 0.5)
    let before = this.correlateWindow(center, halfWindow, lag - stride)
    let peak = this.correlateWindow(center, halfWindow, lag)
    let after = this.correlateWindow(center, halfWindow, lag + stride)
    while (before > peak || after > peak) {
      if (abs(f32(lag) - estimate) > SEARCH_RANGE * estimate) return estimate
      if (before > after) {
        lag -= stride
        after = peak
        peak = before
        before = this.correlateWindow(center, halfWindow, lag - stride)
      } else {
        lag += stride
        before = peak
        peak = after
        after = this.correlateWindow(center, halfWindow, lag + stride)
      }
    }
    return f32(lag) + f32(stride) * computePeakOffset(before, peak, after)
  }

  /** Sets `pulse` and `fundamental` from the period around `delayFrames`, which has phase 0. */
  analyzePeriod(delayFrames: f32, periodFrames: f32): void {
    const history = this.history
    const stride = this.stride
    const firstDelay = max(0, i32(delayFrames - periodFrames / 2))
    const sampleCount = i32(Mathf.round(periodFrames / f32(stride)))
    const phaseStep = f32(stride) / periodFrames
    let phase = (delayFrames - f32(firstDelay)) / periodFrames
    let delay = this.originFrames + firstDelay
    let sample = history.readSample(delay)
    let sampleCosine: f32 = 0
    let sampleSine: f32 = 0
    let energyCosine: f32 = 0
    let energySine: f32 = 0
    let totalEnergy = DENORMAL_OFFSET
    for (let index = 0; index < sampleCount; index++) {
      delay += stride
      const olderSample = history.readSample(delay)
      const emphasized = sample - PRE_EMPHASIS * olderSample
      const energy = emphasized * emphasized
      const cosine = computeSine(phase + 0.25)
      const sine = computeSine(phase)
      sampleCosine += sample * cosine
      sampleSine += sample * sine
      energyCosine += energy * cosine
      energySine += energy * sine
      totalEnergy += energy
      sample = olderSample
      phase -= phaseStep
    }
    const scale: f32 = 2 / f32(sampleCount)
    this.fundamental.setComponents(scale * sampleCosine, scale * sampleSine)
    this.pulse.setComponents(
      energyCosine / totalEnergy,
      energySine / totalEnergy
    )
  }

  /** Proportional to the normalised correlation at `lag`, under a Welch window. */
  private correlateWindow(centerDelay: f32, halfWindow: f32, lag: i32): f32 {
    const history = this.history
    const stride = this.stride
    const firstDelay = max(0, i32(Mathf.ceil(centerDelay - halfWindow)))
    const positionStep = f32(stride) / halfWindow
    let position = (f32(firstDelay) - centerDelay) / halfWindow
    let product: f32 = 0
    let laggedEnergy = DENORMAL_OFFSET
    for (
      let delay = this.originFrames + firstDelay;
      position < 1;
      delay += stride
    ) {
      const lagged = history.readSample(delay + lag)
      const weighted = lagged * (1 - position * position)
      product += weighted * history.readSample(delay)
      laggedEnergy += weighted * lagged
      position += positionStep
    }
    return product / Mathf.sqrt(laggedEnergy)
  }
}
