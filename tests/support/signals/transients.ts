import { scaleToRmsDb } from './levels'
import {
  concatenateSignals,
  createNoise,
  createSilence,
  type SignalOptions,
} from './testSignals'

type TransientOptions = Required<SignalOptions>

const BEAT_SECONDS = 0.25

const computeDampedSine = (
  seconds: number,
  frequencyHz: number,
  decaySeconds: number
) =>
  Math.exp(-seconds / decaySeconds) *
  Math.sin(2 * Math.PI * frequencyHz * seconds)

/** @param getSample Receives white noise with an RMS of 1. */
function renderTransient(
  options: TransientOptions,
  getSample: (seconds: number, noise: number) => number
) {
  const samples = createNoise({ ...options, rmsDb: 0 }).map((noise, index) =>
    getSample(index / options.sampleRate, noise)
  )
  return scaleToRmsDb(samples, options.rmsDb)
}

/** The puff of air of a "p" on the mic: one slow swing of pressure. */
export const createPop = (options: TransientOptions) =>
  renderTransient(
    options,
    (seconds) =>
      Math.tanh(seconds / 0.005) * computeDampedSine(seconds, 35, 0.025)
  )

/** A knock on the phone, which rings in two low modes. */
export const createThump = (options: TransientOptions) =>
  renderTransient(
    options,
    (seconds) =>
      computeDampedSine(seconds, 75, 0.018) +
      0.6 * computeDampedSine(seconds, 190, 0.007)
  )

/** A bar of kick, hi-hat, snare and hi-hat, once per second. */
export function createBeatbox(options: TransientOptions) {
  const renderBeat = (
    rmsDb: number,
    getSample: (seconds: number, noise: number) => number
  ) =>
    renderTransient(
      { ...options, durationSeconds: BEAT_SECONDS, rmsDb },
      getSample
    )
  const kick = renderBeat(
    0,
    (seconds, noise) =>
      computeDampedSine(seconds, 70 + 60 * Math.exp(-seconds / 0.04), 0.06) +
      0.3 * noise * Math.exp(-seconds / 0.004)
  )
  const hiHat = renderBeat(
    -14,
    (seconds, noise) => noise * Math.exp(-seconds / 0.02)
  )
  const snare = renderBeat(
    -3,
    (seconds, noise) =>
      noise * Math.exp(-seconds / 0.05) + computeDampedSine(seconds, 220, 0.02)
  )
  const bar = concatenateSignals(kick, hiHat, snare, hiHat)
  return scaleToRmsDb(
    createSilence(options).map((_, index) => bar[index % bar.length]),
    options.rmsDb
  )
}
