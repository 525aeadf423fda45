import { computeRmsDb } from './levels'
import { computeMean, computeMedian } from './statistics'

const ANALYSIS_RATE = 16000
const WINDOW_SECONDS = 0.025
const APERIODICITY_THRESHOLD = 0.15
const MIN_VOICED_RMS_DB = -65

export interface PitchOptions {
  minHz?: number
  maxHz?: number
  hopSeconds?: number
}

export const computeCents = (frequencyHz: number, referenceHz: number) =>
  1200 * Math.log2(frequencyHz / referenceHz)

/** Returns the period in frames of the start of `samples`, or NaN if it is not periodic. */
function estimatePeriod(
  samples: Float32Array,
  windowFrames: number,
  minLag: number,
  maxLag: number
): number {
  const differences = new Float64Array(maxLag + 1)
  let differenceSum = 0
  for (let lag = 1; lag <= maxLag; lag++) {
    let after = 0
    for (let index = 0; index < windowFrames; index++) {
      after += (samples[index] - samples[index + lag]) ** 2
    }
    const candidate = lag - 1
    const center = differences[candidate]
    if (
      candidate >= minLag &&
      center <= after &&
      center * candidate < APERIODICITY_THRESHOLD * differenceSum
    ) {
      const before = differences[candidate - 1]
      return (
        candidate + (0.5 * (before - after)) / (before - 2 * center + after)
      )
    }
    differences[lag] = after
    differenceSum += after
  }
  return NaN
}

/** The fundamental frequency in Hz at each hop, by the YIN method. NaN marks an unvoiced frame. */
export function trackF0(
  samples: Float32Array,
  sampleRate: number,
  { minHz = 40, maxHz = 1500, hopSeconds = 0.02 }: PitchOptions = {}
): number[] {
  const factor = Math.max(1, Math.round(sampleRate / ANALYSIS_RATE))
  const rate = sampleRate / factor
  const decimated = new Float32Array(Math.floor(samples.length / factor)).map(
    (_, index) =>
      computeMean(samples.subarray(index * factor, (index + 3) * factor))
  )
  const windowFrames = Math.round(WINDOW_SECONDS * rate)
  const maxLag = Math.ceil(rate / minHz) + 1
  const track = []
  for (
    let start = 0;
    start + windowFrames + maxLag <= decimated.length;
    start += Math.round(hopSeconds * rate)
  ) {
    const segment = decimated.subarray(start, start + windowFrames + maxLag)
    const isAudible = computeRmsDb(segment) > MIN_VOICED_RMS_DB
    track.push(
      isAudible
        ? rate / estimatePeriod(segment, windowFrames, rate / maxHz, maxLag)
        : NaN
    )
  }
  return track
}

/** Median fundamental frequency in Hz of the voiced frames; NaN if there are none. */
export function estimateF0(
  samples: Float32Array,
  sampleRate: number,
  options?: PitchOptions
): number {
  return (
    computeMedian(
      trackF0(samples, sampleRate, options).filter(Number.isFinite)
    ) ?? NaN
  )
}
