import { Biquad } from '../primitives/Biquad'
import { EnvelopeFollower } from '../primitives/EnvelopeFollower'
import { clampValue } from '../primitives/math'
import { computePeakOffset } from './computePeakOffset'
import { HOP_SIZE, RunningCorrelation } from './RunningCorrelation'

export const MIN_PITCH_HZ: f32 = 55
const MAX_PITCH_HZ: f32 = 1300
const INITIAL_PITCH_HZ: f32 = 150
const ANALYSIS_RATE_HZ: f32 = 6000
/** Above the lowest pitch: a low voice still has its harmonics, and the bass of music is weakened. */
const HIGHPASS_HZ: f32 = 110
const HIGHPASS_Q: f32 = 0.6
const LOWPASS_HZ: f32 = 900
const LOWPASS_Q: f32 = 0.5
const MAX_CANDIDATE_COUNT: i32 = 24
const MIN_CANDIDATE_CORRELATION: f32 = 0.2
const VOICING_ON_CORRELATION: f32 = 0.55
const VOICING_OFF_CORRELATION: f32 = 0.28

// Costs are in units of the correlation coefficient.
/** Per octave of lag: every multiple of the period correlates as well as the period. */
const LAG_COST: f32 = 0.035
/** For a lag that follows a peak above `MULTIPLE_THRESHOLD`, per unit of that peak's excess. */
const MULTIPLE_COST: f32 = 1.2
const MULTIPLE_THRESHOLD: f32 = 0.85
/** Per halving of the energy across the lag: a formant's ringing decays, and a period does not. */
const DECAY_COST: f32 = 0.05
/** Per octave between the lag and the talker's recent mean, beyond `RANGE_OCTAVES`. */
const RANGE_COST: f32 = 0.3
const RANGE_OCTAVES: f32 = 0.4
/** The range cost fades out within this distance of a perfect peak, so a leap or a new talker wins. */
const RANGE_APERIODICITY: f32 = 0.15
/** Per octave between the lags of successive hops, up to one octave. */
const TRANSITION_COST: f32 = 0.6
/** Fraction of a path's cost that is carried into the next hop. */
const PATH_DECAY: f32 = 0.87

const MEAN_MIN_CORRELATION: f32 = 0.85
/** Per hop at the talker's peak level. */
const MEAN_ADAPTATION_RATE: f32 = 0.015

/** The end of each Viterbi path: log₂ of its lag, and its cost above that of the best path. */
class PathSet {
  readonly octaves: StaticArray<f32> = new StaticArray<f32>(MAX_CANDIDATE_COUNT)
  readonly costs: StaticArray<f32> = new StaticArray<f32>(MAX_CANDIDATE_COUNT)
  count: i32 = 0

  findLowestCost(octave: f32): f32 {
    let lowestCost = TRANSITION_COST
    for (let index = 0; index < this.count; index++) {
      const cost =
        this.costs[index] + TRANSITION_COST * abs(octave - this.octaves[index])
      if (cost < lowestCost) lowestCost = cost
    }
    return lowestCost
  }
}

/**
 * Causal pitch tracker. Every 1.3 ms it takes the peaks of a running correlation at about
 * 6 kHz as candidates and selects one by the forward pass of the Viterbi algorithm. It locks about
 * two periods after an onset, at any input level. The input must be low-pass filtered below 3 kHz.
 */
export class PitchTracker {
  /** At the input's sample rate. Keeps the last voiced value while `isVoiced` is false. */
  periodFrames: f32
  isVoiced: bool = false
  /** Correlation coefficient at the period. */
  periodicity: f32 = 0
  private readonly decimationFactor: i32
  private readonly minLag: i32
  private readonly maxLag: i32
  private readonly highpassFilter: Biquad
  private readonly lowpassFilter: Biquad
  private readonly correlation: RunningCorrelation
  private readonly peakPower: EnvelopeFollower
  private paths: PathSet = new PathSet()
  private previousPaths: PathSet = new PathSet()
  private decimationCount: i32 = 0
  private decimationSum: f32 = 0
  private previousPower: f32 = 0
  private meanOctave: f32 = 0
  private meanConfidence: f32 = 0

  constructor(sampleRate: f32) {
    const decimationFactor = Mathf.round(sampleRate / ANALYSIS_RATE_HZ)
    const analysisRate = sampleRate / decimationFactor
    const maxLag = i32(analysisRate / MIN_PITCH_HZ)
    this.periodFrames = sampleRate / INITIAL_PITCH_HZ
    this.decimationFactor = i32(decimationFactor)
    this.minLag = i32(analysisRate / MAX_PITCH_HZ)
    this.maxLag = maxLag
    this.highpassFilter = new Biquad(analysisRate)
    this.lowpassFilter = new Biquad(analysisRate)
    this.correlation = new RunningCorrelation(analysisRate, maxLag + 1)
    this.peakPower = new EnvelopeFollower(analysisRate / f32(HOP_SIZE), 1, 2000)
    this.highpassFilter.setHighpass(HIGHPASS_HZ, HIGHPASS_Q)
    this.lowpassFilter.setLowpass(LOWPASS_HZ, LOWPASS_Q)
  }

  /** Mean square of the last few milliseconds, in the band of the lowest harmonics. */
  get lowBandPower(): f32 {
    return this.correlation.getPower(0)
  }

  @inline
  pushSample(sample: f32): void {
    this.decimationSum += sample
    if (++this.decimationCount == this.decimationFactor)
      this.pushDecimatedSample()
  }

  private pushDecimatedSample(): void {
    const sample = this.lowpassFilter.processSample(
      this.highpassFilter.processSample(
        this.decimationSum / f32(this.decimationFactor)
      )
    )
    this.decimationCount = 0
    this.decimationSum = 0
    if (this.correlation.pushSample(sample)) this.selectCandidate()
  }

  private selectCandidate(): void {
    const coefficients = this.correlation.coefficients
    const previousPaths = this.paths
    const paths = this.previousPaths
    this.paths = paths
    this.previousPaths = previousPaths
    paths.count = 0

    // A rise in power discounts the paths, because they were scored on a weaker signal.
    const power = this.correlation.getPower(this.maxLag)
    const pathWeight = PATH_DECAY * Mathf.min(1, this.previousPower / power)
    this.previousPower = power

    let bestCost = f32.MAX_VALUE
    let bestLag: f32 = 0
    let bestPeak: f32 = 0
    let highestPeak = MULTIPLE_THRESHOLD
    for (let lag = this.minLag, maxLag = this.maxLag; lag <= maxLag; lag++) {
      const center = coefficients[lag]
      if (center < MIN_CANDIDATE_CORRELATION) continue
      const before = coefficients[lag - 1]
      const after = coefficients[lag + 1]
      if (center <= before || center < after) continue

      const offset = computePeakOffset(before, center, after)
      const peak: f32 = center + 0.25 * (after - before) * offset
      const octave = Mathf.log2(f32(lag) + offset)
      const cost =
        pathWeight * previousPaths.findLowestCost(octave) +
        this.computePriorCost(lag, octave, peak) +
        MULTIPLE_COST * (highestPeak - MULTIPLE_THRESHOLD) -
        peak
      if (peak > highestPeak) highestPeak = peak
      if (cost < bestCost) {
        bestCost = cost
        bestLag = f32(lag) + offset
        bestPeak = peak
      }
      paths.octaves[paths.count] = octave
      paths.costs[paths.count] = cost
      if (++paths.count == MAX_CANDIDATE_COUNT) break
    }
    for (let index = 0; index < paths.count; index++)
      paths.costs[index] -= bestCost
    this.updateEstimate(bestLag, bestPeak, power)
  }

  private computePriorCost(lag: i32, octave: f32, peak: f32): f32 {
    const energyRatio = this.correlation.getEnergyRatio(lag)
    const excessOctaves = abs(octave - this.meanOctave) - RANGE_OCTAVES
    let cost = LAG_COST * octave
    if (energyRatio < 1) cost -= DECAY_COST * Mathf.log2(energyRatio)
    if (excessOctaves > 0) {
      const aperiodicity = clampValue((1 - peak) / RANGE_APERIODICITY, 0, 1)
      cost +=
        RANGE_COST *
        this.meanConfidence *
        aperiodicity *
        Mathf.min(excessOctaves, 1)
    }
    return cost
  }

  private updateEstimate(lag: f32, peak: f32, power: f32): void {
    const relativePower = power / this.peakPower.processSample(power)
    this.periodicity = peak
    this.isVoiced =
      peak > (this.isVoiced ? VOICING_OFF_CORRELATION : VOICING_ON_CORRELATION)
    if (this.isVoiced) this.periodFrames = lag * f32(this.decimationFactor)
    if (peak < MEAN_MIN_CORRELATION) return
    const rate = MEAN_ADAPTATION_RATE * Mathf.sqrt(relativePower)
    this.meanConfidence += rate * (1 - this.meanConfidence)
    this.meanOctave +=
      (rate / this.meanConfidence) * (Mathf.log2(lag) - this.meanOctave)
  }
}
