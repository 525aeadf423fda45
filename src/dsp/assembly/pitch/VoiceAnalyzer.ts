import { Biquad, BUTTERWORTH_Q } from '../primitives/Biquad'
import { DelayLine } from '../primitives/DelayLine'
import { convertMsToFrames, DENORMAL_OFFSET } from '../primitives/math'
import { OnePole } from '../primitives/OnePole'
import { computeSine } from '../primitives/SineOscillator'
import { computePeakOffset } from './computePeakOffset'
import { PitchTracker } from './PitchTracker'

const HISTORY_MS: f32 = 80
const LOWPASS_HZ: f32 = 2500
/** Sums over the low-passed history skip samples down to this rate. */
const SUMMATION_RATE_HZ: f32 = 16000
const POWER_WINDOW_MS: f32 = 4
/** With less of the power in the low band, the sound is a fricative over reverberation or hum. */
const MIN_LOW_BAND_SHARE: f32 = 0.015
/** The correlation window spans two periods, and at least twice this duration. */
const MIN_HALF_WINDOW_MS: f32 = 4.5
/** Largest relative correction of the tracker's period. */
const SEARCH_RANGE: f32 = 0.12
/** Attenuates the fundamental, whose energy is spread over the whole period. */
const PRE_EMPHASIS: f32 = 0.6

/**
 * Follows the voicing and pitch of a voice, and measures the exact period and the position of the
 * glottal pulse at any point of its recent past. Positions are delays in frames. Adds no delay.
 */
export class VoiceAnalyzer {
  isVoiced: bool = false
  private readonly tracker: PitchTracker
  private readonly lowpassFilter: Biquad
  private readonly history: DelayLine
  private readonly meanSquare: OnePole
  private readonly stride: i32
  private readonly minHalfWindowFrames: f32

  constructor(sampleRate: f32) {
    this.tracker = new PitchTracker(sampleRate)
    this.lowpassFilter = new Biquad(sampleRate)
    this.history = new DelayLine(convertMsToFrames(HISTORY_MS, sampleRate))
    this.meanSquare = new OnePole(sampleRate)
    this.stride = i32(Mathf.round(sampleRate / SUMMATION_RATE_HZ))
    this.minHalfWindowFrames = f32(
      convertMsToFrames(MIN_HALF_WINDOW_MS, sampleRate)
    )
    this.lowpassFilter.setLowpass(LOWPASS_HZ, BUTTERWORTH_Q)
    this.meanSquare.setTimeConstant(POWER_WINDOW_MS)
  }

  /** The tracker's estimate, which `measurePeriod` refines. */
  get periodFrames(): f32 {
    return this.tracker.periodFrames
  }

  reset(): void {
    this.tracker.reset()
    this.lowpassFilter.reset()
    this.history.reset()
    this.meanSquare.reset()
    this.isVoiced = false
  }

  /** Returns true when `isVoiced` and `periodFrames` have been updated. */
  @inline
  pushSample(sample: f32): bool {
    const lowpassed = this.lowpassFilter.processSample(sample)
    const power = this.meanSquare.processLowpass(sample * sample)
    const tracker = this.tracker
    this.history.writeSample(lowpassed)
    if (!tracker.pushSample(lowpassed)) return false
    this.isVoiced =
      tracker.isVoiced && tracker.lowBandPower > MIN_LOW_BAND_SHARE * power
    return true
  }

  /**
   * The period centred on `delayFrames`, to a fraction of a frame: the correlation peak that is
   * nearest uphill from the tracker's estimate. For a position in the future, the newest period.
   */
  measurePeriod(delayFrames: f32): f32 {
    const stride = this.stride
    const estimate = this.periodFrames
    const halfWindow = Mathf.max(estimate, this.minHalfWindowFrames)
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

  /**
   * Frames by which the nearest glottal pulse follows `delayFrames`: the circular mean of the
   * energy over one period. It tends to 0 for a waveform with no distinct pulse.
   */
  measurePulseOffset(delayFrames: f32, periodFrames: f32): f32 {
    const history = this.history
    const stride = this.stride
    const firstDelay = max(0, i32(delayFrames - periodFrames / 2))
    let cosineSum: f32 = 0
    let sineSum: f32 = 0
    let totalEnergy = DENORMAL_OFFSET
    for (
      let delay = firstDelay;
      delay < firstDelay + i32(periodFrames);
      delay += stride
    ) {
      const sample =
        history.readSample(delay) -
        PRE_EMPHASIS * history.readSample(delay + stride)
      const energy = sample * sample
      const phase = (delayFrames - f32(delay)) / periodFrames
      cosineSum += energy * computeSine(phase + 0.25)
      sineSum += energy * computeSine(phase)
      totalEnergy += energy
    }
    const concentration = Mathf.hypot(cosineSum, sineSum) / totalEnergy
    return (
      (concentration * periodFrames * Mathf.atan2(sineSum, cosineSum)) /
      (2 * Mathf.PI)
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
    for (let delay = firstDelay; position < 1; delay += stride) {
      const lagged = history.readSample(delay + lag)
      const weighted = lagged * (1 - position * position)
      product += weighted * history.readSample(delay)
      laggedEnergy += weighted * lagged
      position += positionStep
    }
    return product / Mathf.sqrt(laggedEnergy)
  }
}
