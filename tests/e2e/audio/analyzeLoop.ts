// A capture starts anywhere in the mic loop, and a loaded machine inserts gaps into the fake
// microphone. Each part of the loop is therefore located by the content of the captured mic signal.
import {
  estimateEnvelopeRatio,
  measureEnvelope,
} from '../../support/signals/estimateEnvelopeRatio'
import type { OutputCapture } from '../../../dev/browser/audio/worklet/protocol'
import {
  computeCents,
  computeEnvelopeDb,
  computeLoudnessDb,
  computePowerSpectrum,
  computeRmsDb,
  concatenateSignals,
  DEFAULT_RMS_DB,
  measureBandDb,
  measureToneDb,
  type PowerSpectrum,
  trackF0,
} from '../../support/signals'
import { PAUSE_SECONDS, type Tone } from '../../support/drivers/micLoop'

const WINDOW_FRAMES = 4096
const HOP_SECONDS = 0.02
/** Above the phrase and below every tone. */
const MAX_VOICE_HZ = 300

/** Analyses the overlapping windows in which the mic's level is within `toleranceDb` of `rmsDb`. */
function findWindows(
  { mic, left, sampleRate }: OutputCapture,
  rmsDb: number,
  toleranceDb: number
) {
  const windows = []
  for (let end = WINDOW_FRAMES; end <= mic.length; end += WINDOW_FRAMES / 4) {
    const channels = [mic, left].map((samples) =>
      samples.subarray(end - WINDOW_FRAMES, end)
    )
    if (Math.abs(computeRmsDb(channels[0]) - rmsDb) > toleranceDb) continue
    const [micSpectrum, spectrum] = channels.map((samples) =>
      computePowerSpectrum(samples, sampleRate, WINDOW_FRAMES)
    )
    windows.push({
      micSpectrum,
      output: { spectrum, rmsDb: computeRmsDb(channels[1]) },
    })
  }
  return windows
}

/** Level and spectrum of the output during `tone`, in the window of median level. */
export function measureToneResponse(capture: OutputCapture, tone: Tone) {
  const windows = findWindows(capture, tone.rmsDb, 0.1).filter(
    ({ micSpectrum }) =>
      Math.abs(measureToneDb(micSpectrum, tone.frequencyHz) - tone.rmsDb) < 0.1
  )
  if (windows.length === 0) {
    throw new Error(`The mic signal lacks the tone ${JSON.stringify(tone)}`)
  }
  windows.sort((first, second) => first.output.rmsDb - second.output.rmsDb)
  return windows[Math.floor(windows.length / 2)].output
}

function sumSpectra(spectra: PowerSpectrum[]): PowerSpectrum {
  return spectra.reduce((sum, { powers }) => ({
    ...sum,
    powers: powers.map((power, bin) => power + sum.powers[bin]),
  }))
}

/** Attenuation of white noise at each frequency, relative to 1 kHz. */
export function measureAttenuationsDb(
  capture: OutputCapture,
  frequenciesHz: number[]
): number[] {
  const windows = findWindows(capture, DEFAULT_RMS_DB, 1.5).filter(
    ({ micSpectrum }) =>
      measureBandDb(micSpectrum, 10_000, 18_000) > DEFAULT_RMS_DB - 5
  )
  const input = sumSpectra(windows.map(({ micSpectrum }) => micSpectrum))
  const output = sumSpectra(windows.map(({ output }) => output.spectrum))
  const measureGainDb = (centreHz: number) =>
    measureBandDb(output, 0.85 * centreHz, 1.15 * centreHz) -
    measureBandDb(input, 0.85 * centreHz, 1.15 * centreHz)
  return frequenciesHz.map((hz) => measureGainDb(1000) - measureGainDb(hz))
}

/** The frames in which the mic holds a vowel of the phrase. */
export function analyzeVowels({ mic, left, sampleRate }: OutputCapture) {
  const options = { hopSeconds: HOP_SECONDS, minHz: 70 }
  const micF0s = trackF0(mic, sampleRate, options)
  const outputF0s = trackF0(left, sampleRate, options)
  const indices = [...micF0s.keys()].filter((i) => micF0s[i] < MAX_VOICE_HZ)
  const hopFrames = HOP_SECONDS * sampleRate
  const [input, output] = [mic, left].map((samples) =>
    concatenateSignals(
      ...indices.map((index) =>
        samples.subarray(index * hopFrames, (index + 1) * hopFrames)
      )
    )
  )
  const voicedIndices = indices.filter((i) => Number.isFinite(outputF0s[i]))
  return {
    micF0s: indices.map((index) => micF0s[index]),
    outputF0s: voicedIndices.map((index) => outputF0s[index]),
    shiftsCents: voicedIndices.map((index) =>
      computeCents(outputF0s[index], micF0s[index])
    ),
    loudnessChangeDb:
      computeLoudnessDb(output, sampleRate) -
      computeLoudnessDb(input, sampleRate),
    measureEnvelopeRatio: () =>
      estimateEnvelopeRatio(
        voicedIndices
          .filter((index) => index % 3 === 0)
          .map((index) => {
            const seconds = (index + 1) * HOP_SECONDS
            return {
              input: measureEnvelope(mic, sampleRate, seconds, micF0s[index]),
              output: measureEnvelope(
                left,
                sampleRate,
                seconds,
                outputF0s[index]
              ),
            }
          })
      ),
  }
}

/** Output level in dBFS every 20 ms of the pause. The capture must last a loop plus a pause. */
export function measurePauseEnvelopeDb(capture: OutputCapture): number[] {
  const [micEnvelope, outputEnvelope] = [capture.mic, capture.left].map(
    (samples) => computeEnvelopeDb(samples, HOP_SECONDS * capture.sampleRate)
  )
  const hopCount = Math.round((0.9 * PAUSE_SECONDS) / HOP_SECONDS)
  const isSilent = (levelDb: number) => levelDb < -80
  const startIndex = micEnvelope.findIndex(
    (_, index) =>
      index > 0 &&
      !isSilent(micEnvelope[index - 1]) &&
      micEnvelope.slice(index, index + hopCount).filter(isSilent).length ===
        hopCount
  )
  if (startIndex < 0) throw new Error('The mic signal lacks a complete pause')
  return outputEnvelope.slice(startIndex, startIndex + hopCount)
}
