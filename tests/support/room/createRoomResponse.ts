import FFT from 'fft.js'
import { computeRms, convertDbToGain, createRandom } from '../signals'

export interface RoomOptions {
  /** Selects the reflections. The direct sound is the same for every seed. */
  seed?: number
  /** Time for a 60 dB decay. */
  reverberationSeconds?: number
  directToReverberantDb?: number
  /** Travel time of the direct sound. */
  distanceMs?: number
  /** The loudspeaker and mic fall 12 dB per octave outside this band. */
  lowHz?: number
  highHz?: number
}

/** The response ends when it has decayed by 45 dB. */
const LENGTH_PER_REVERBERATION_TIME = 0.75
const PEAK_SEARCH_FFT_SIZE = 2 ** 17

function applyOnePoleLowpass(samples: Float32Array, normalizedCutoff: number) {
  const pole = Math.exp(-2 * Math.PI * normalizedCutoff)
  let state = 0
  return samples.map((sample) => (state = sample + pole * (state - sample)))
}

function computePeakGain(response: Float32Array): number {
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

/**
 * A loudspeaker-to-mic impulse response: direct sound and exponentially decaying noise. Its
 * frequency response peaks at 1, so an unprotected loop through it starts to howl at 0 dB.
 */
export function createRoomResponse(
  sampleRate: number,
  {
    seed = 1,
    reverberationSeconds = 0.4,
    directToReverberantDb = 0,
    distanceMs = 5,
    lowHz = 140,
    highHz = 6500,
  }: RoomOptions = {}
): Float32Array {
  const getRandom = createRandom(seed)
  const reverberationFrames = reverberationSeconds * sampleRate
  const directIndex = Math.round((distanceMs * sampleRate) / 1000)
  let response = new Float32Array(
    directIndex +
      Math.round(LENGTH_PER_REVERBERATION_TIME * reverberationFrames)
  )
  for (let index = directIndex + 1; index < response.length; index++)
    response[index] =
      (getRandom() - getRandom()) *
      convertDbToGain((-60 * index) / reverberationFrames)
  response[directIndex] =
    convertDbToGain(directToReverberantDb) *
    computeRms(response) *
    Math.sqrt(response.length)

  for (let order = 0; order < 2; order++) {
    const bass = applyOnePoleLowpass(response, lowHz / sampleRate)
    response = applyOnePoleLowpass(
      response.map((sample, index) => sample - bass[index]),
      highHz / sampleRate
    )
  }
  const peakGain = computePeakGain(response)
  return response.map((sample) => sample / peakGain)
}
