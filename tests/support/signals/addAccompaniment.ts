import {
  computeRmsDb,
  createSilence,
  mixSignals,
  scaleToRmsDb,
  type SignalOptions,
} from './index'

const BEAT_SECONDS = 0.5
const DECAY_SECONDS = 0.4
const HARMONICS = [1, 2, 3, 4]
/** MIDI notes of a bass and a triad: C, G, A minor and F, two beats each. */
const CHORDS = [
  [36, 60, 64, 67],
  [43, 59, 62, 67],
  [45, 60, 64, 69],
  [41, 60, 65, 69],
]

/** Struck chords over a bass. */
export function createAccompaniment(
  options: SignalOptions & { rmsDb: number }
) {
  const { sampleRate, rmsDb } = options
  const samples = createSilence(options).map((_, index) => {
    const beatIndex = Math.floor(index / sampleRate / BEAT_SECONDS)
    const seconds = index / sampleRate - beatIndex * BEAT_SECONDS
    let sum = 0
    for (const note of CHORDS[(beatIndex >> 1) % CHORDS.length]) {
      const phase = 2 * Math.PI * 440 * 2 ** ((note - 69) / 12) * seconds
      for (const harmonic of HARMONICS)
        sum += Math.sin(harmonic * phase) / harmonic
    }
    return sum * Math.exp(-seconds / DECAY_SECONDS)
  })
  return scaleToRmsDb(samples, rmsDb)
}

/** Mixes the accompaniment into `samples`, `relativeDb` above their RMS. */
export function addAccompaniment(
  samples: Float32Array,
  sampleRate: number,
  relativeDb: number
) {
  return mixSignals(
    samples,
    createAccompaniment({
      sampleRate,
      durationSeconds: samples.length / sampleRate,
      rmsDb: computeRmsDb(samples) + relativeDb,
    })
  )
}
