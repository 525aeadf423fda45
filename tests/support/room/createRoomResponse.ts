import FFT from 'fft.js'
import {
  computeRms,
  convertDbToGain,
  createRandom,
  mixSignals,
} from '../signals'

export interface RoomOptions {
  /** Selects the reflections. The direct sound is the same for every seed. */
  seed?: number
  /** Time for a 60 dB decay. */
  reverberationSeconds?: number
  directToReverberantDb?: number
  /** Travel time of the direct sound. */
  distanceMs?: number
  /** Time in which the reflections rise from a third of their level, as through a doorway. */
  buildUpMs?: number
  /** The loudspeaker and mic fall 12 dB per octave outside this band. */
  lowHz?: number
  highHz?: number
}

/** The response ends when it has decayed by 45 dB. */
const LENGTH_PER_REVERBERATION_TIME = 0.75
const PEAK_SEARCH_FFT_SIZE = 2 ** 17

export function applyOnePoleLowpass(
  samples: Float32Array,
  normalizedCutoff: number
) {
  const pole = Math.exp(-2 * Math.PI * normalizedCutoff)
  let state = 0
  return samples.map((sample) => (state = sample + pole * (state - sample)))
}

export function computePeakGain(response: Float32Array): number {
  const padded = new Float64Array(PEAK_SEARCH_FFT_SIZE)
  const spectrum = new Float64Array(2 * PEAK_SEARCH_FFT_SIZE)
  padded.set(response)
  new FFT(PEAK_SEARCH_FFT_SIZE).realTransform(spectrum, padded)
  let peakPower = 0
  for (let index = 0; index < PEAK_SEARCH_FFT_SIZE; index += 2)
    peakPower = Math.max(
      peakPower,
      spectrum[index] ** 2 + spectrum[index + 1] ** 2
    )
  return Math.sqrt(peakPower)
}

/** The loudspeaker and the mic, as two first-order sections at each edge of their band. */
function limitBand(
  response: Float32Array,
  normalizedLow: number,
  normalizedHigh: number
): Float32Array {
  return [1, 2].reduce((samples) => {
    const bass = applyOnePoleLowpass(samples, normalizedLow)
    return applyOnePoleLowpass(
      samples.map((sample, index) => sample - bass[index]),
      normalizedHigh
    )
  }, response)
}

/**
 * A loudspeaker-to-mic impulse response by direction of arrival: the direct sound, and then
 * `reflectionCount` independent parts of exponentially decaying noise. Their sum's frequency
 * response peaks at 1, so an unprotected loop through it starts to howl at 0 dB.
 */
export function createRoomArrivals(
  sampleRate: number,
  reflectionCount: number,
  {
    seed = 1,
    reverberationSeconds = 0.4,
    directToReverberantDb = 0,
    distanceMs = 5,
    buildUpMs = 0,
    lowHz = 140,
    highHz = 6500,
  }: RoomOptions = {}
): Float32Array[] {
  const getRandom = createRandom(seed)
  const reverberationFrames = reverberationSeconds * sampleRate
  const directIndex = Math.round((distanceMs * sampleRate) / 1000)
  const buildUpFrames = (buildUpMs * sampleRate) / 1000
  const direct = new Float32Array(
    directIndex +
      Math.round(LENGTH_PER_REVERBERATION_TIME * reverberationFrames)
  )
  const reflections = Array.from({ length: reflectionCount }, () =>
    direct.map((_, index) =>
      index > directIndex
        ? (getRandom() - getRandom()) *
          Math.min(1, (1 + (2 * (index - directIndex)) / buildUpFrames) / 3) *
          convertDbToGain((-60 * index) / reverberationFrames)
        : 0
    )
  )
  direct[directIndex] =
    convertDbToGain(directToReverberantDb) *
    computeRms(mixSignals(direct, ...reflections)) *
    Math.sqrt(direct.length)
  const [first, ...others] = [direct, ...reflections].map((response) =>
    limitBand(response, lowHz / sampleRate, highHz / sampleRate)
  )
  const peakGain = computePeakGain(mixSignals(first, ...others))
  return [first, ...others].map((response) =>
    response.map((sample) => sample / peakGain)
  )
}

/** The whole response, for a mic that does not move. */
export function createRoomResponse(
  sampleRate: number,
  options?: RoomOptions
): Float32Array {
  const [direct, reflections] = createRoomArrivals(sampleRate, 1, options)
  return mixSignals(direct, reflections)
}
