import { DEFAULT_INTENSITIES } from '@belter/dsp'
import { expect as baseExpect } from '@playwright/test'
import type { OutputCapture } from '../../../dev/browser/audio/worklet/protocol'
import {
  computeCents,
  computeLoudnessDb,
  computeMedian,
  computePeak,
  computeQuantile,
  convertGainToDb,
  measureBandDb,
  measureThd,
  measureToneDb,
} from '../../support/signals'
import {
  analyzeVowels,
  measureAttenuationsDb,
  measurePauseEnvelopeDb,
  measureToneResponse,
} from './analyzeLoop'
import {
  DISTORTION_TONE,
  NOMINAL_TONE,
  PRE_STEP_TONE,
  QUIET_TONE,
} from '../../support/drivers/micLoop'

// One effect's failure must not hide the results of the later ones.
const expect = baseExpect.configure({ soft: true })

function expectBandLimits(
  capture: OutputCapture,
  frequenciesHz: number[],
  minAttenuationDb: number
) {
  measureAttenuationsDb(capture, frequenciesHz).forEach(
    (attenuationDb, index) =>
      expect(
        attenuationDb,
        `dB down at ${frequenciesHz[index]} Hz`
      ).toBeGreaterThan(minAttenuationDb)
  )
}

function analyzeShiftedVowels(capture: OutputCapture) {
  const vowels = analyzeVowels(capture)
  expect(
    vowels.outputF0s.length / vowels.micF0s.length,
    'voiced fraction'
  ).toBeGreaterThan(0.7)
  return vowels
}

function expectPitchShift(
  capture: OutputCapture,
  semitones: number,
  formantRatio: number
) {
  const { shiftsCents, measureEnvelopeRatio } = analyzeShiftedVowels(capture)
  expect(
    Math.abs(computeMedian(shiftsCents) - 100 * semitones),
    'pitch error in cents'
  ).toBeLessThan(10)
  expect(
    Math.abs(measureEnvelopeRatio() / formantRatio - 1),
    'formant ratio error'
  ).toBeLessThan(0.05)
}

type Range = [minimum: number, maximum: number]

function expectInRange(value: number, [minimum, maximum]: Range, name: string) {
  expect(value, name).toBeGreaterThan(minimum)
  expect(value, name).toBeLessThan(maximum)
}

function expectAdaptiveShift(
  capture: OutputCapture,
  pitchRangeHz: Range,
  formantRatioRange: Range
) {
  const { outputF0s, measureEnvelopeRatio } = analyzeShiftedVowels(capture)
  expectInRange(computeMedian(outputF0s), pitchRangeHz, 'median pitch')
  expectInRange(measureEnvelopeRatio(), formantRatioRange, 'formant ratio')
}

function measureMonotoneFraction(f0s: number[]): number {
  const medianHz = computeMedian(f0s)
  const isNearMedian = (f0Hz: number) =>
    Math.abs(computeCents(f0Hz, medianHz)) <= 50
  return f0s.filter(isNearMedian).length / f0s.length
}

/** The assertions on one captured mic loop, by the name on the effect's tile. */
export const EFFECT_SIGNATURES: Record<
  string,
  (capture: OutputCapture) => void
> = {
  Robot(capture) {
    const { micF0s, outputF0s } = analyzeVowels(capture)
    expect(measureMonotoneFraction(micF0s), 'monotone input').toBeLessThan(0.7)
    expect(
      measureMonotoneFraction(outputF0s),
      'monotone output'
    ).toBeGreaterThanOrEqual(0.9)
  },

  Chipmunk(capture) {
    const intensity = DEFAULT_INTENSITIES.chipmunk / 100
    expectPitchShift(capture, 12 * intensity, 2 ** intensity)
  },

  Deep: (capture) => expectAdaptiveShift(capture, [68, 135], [0.78, 0.92]),

  Girl: (capture) => expectAdaptiveShift(capture, [200, 320], [1.1, 1.26]),

  Megaphone(capture) {
    expectBandLimits(capture, [150, 9000], 15)
    const { spectrum } = measureToneResponse(capture, DISTORTION_TONE)
    expect(
      measureThd(spectrum, DISTORTION_TONE.frequencyHz),
      'THD'
    ).toBeGreaterThan(0.08)
  },

  Telephone: (capture) => expectBandLimits(capture, [120, 6000], 30),

  'Old Radio'(capture) {
    expectBandLimits(capture, [100, 8000], 15)
    const { spectrum } = measureToneResponse(capture, DISTORTION_TONE)
    const [fundamentalDb, secondHarmonicDb, noiseDb] = [1, 2, 2.5].map(
      (multiple) =>
        measureToneDb(spectrum, multiple * DISTORTION_TONE.frequencyHz)
    )
    expect(secondHarmonicDb - fundamentalDb, 'second harmonic').toBeGreaterThan(
      -40
    )
    expect(
      secondHarmonicDb - noiseDb,
      'harmonic above the hiss'
    ).toBeGreaterThan(10)
  },

  '8-Bit Retro'(capture) {
    for (const tone of [NOMINAL_TONE, QUIET_TONE]) {
      const { spectrum } = measureToneResponse(capture, tone)
      expect(
        measureBandDb(spectrum, 3000, 20_000) -
          measureToneDb(spectrum, tone.frequencyHz),
        `images at ${tone.rmsDb} dBFS`
      ).toBeGreaterThan(-25)
    }
  },

  'Fighter Pilot'(capture) {
    expectBandLimits(capture, [150, 6000], 20)
    const [beforeStep, afterStep] = [PRE_STEP_TONE, NOMINAL_TONE].map((tone) =>
      measureToneResponse(capture, tone)
    )
    expect(
      afterStep.rmsDb - beforeStep.rmsDb,
      'response to a 12 dB step'
    ).toBeLessThan(6)
    const pauseDb = measurePauseEnvelopeDb(capture)
    // Cockpit noise fills the start of the pause, and the burst rises above it.
    const thresholdDb = computeMedian(pauseDb.slice(0, 10)) + 6
    const burstOnsets = pauseDb.filter(
      (levelDb, index) =>
        levelDb > thresholdDb && pauseDb[index - 1] <= thresholdDb
    )
    expect(burstOnsets, 'squelch bursts in the pause').toHaveLength(1)
    expect(pauseDb.at(-1), 'level after the burst').toBeLessThan(-60)
  },
}

export function expectInKey(capture: OutputCapture, octaveCount: number) {
  const errorsCents = analyzeShiftedVowels(capture).shiftsCents.map((cents) =>
    Math.abs(cents - 1200 * octaveCount)
  )
  expect(
    computeQuantile(errorsCents, 0.9),
    'cents from the octave'
  ).toBeLessThan(60)
}

export function expectSafeLevel({ mic, left, sampleRate }: OutputCapture) {
  const loudnessChangeDb =
    computeLoudnessDb(left, sampleRate) - computeLoudnessDb(mic, sampleRate)
  expect(Math.abs(loudnessChangeDb), 'loudness change').toBeLessThan(3)
  expect(convertGainToDb(computePeak(left)), 'peak').toBeLessThanOrEqual(-1)
}
