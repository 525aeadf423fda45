import { describe, expect, test } from 'vitest'
import {
  addFanNoise,
  applyCleanup,
  createPause,
  createPhrase,
  createVoiceOptions,
} from '../../../../tests/dsp-probes/probeCleanup'
import { sampleRate } from '../../../../tests/dsp-probes/probeEffect'
import {
  computeEnvelopeDb,
  computePowerSpectrum,
  computeRmsDb,
  concatenateSignals,
  convertDbToGain,
  createBeatbox,
  createCrowd,
  createLaughter,
  createSine,
  createSinging,
  createVowel,
  measureBandDb,
  mixSignals,
  resampleSignal,
  sliceSeconds,
} from '../../../../tests/support/signals'

/** The noise estimate needs most of this time. */
const LEAD_SECONDS = 3
const FAN_RMS_DB = -48

const addLeadAndFan = (...signals: Float32Array[]) =>
  addFanNoise(
    concatenateSignals(createPause(LEAD_SECONDS), ...signals),
    FAN_RMS_DB
  )

describe('removes', () => {
  test.each([16000, 44100, 96000])(
    'a fan from a pause at %i Hz',
    async (rate) => {
      const input = resampleSignal(
        addLeadAndFan(createPhrase({ durationSeconds: 1 }), createPause(1)),
        sampleRate,
        rate
      )
      const { measureGainDb } = await applyCleanup(input, { sampleRate: rate })
      expect(measureGainDb(3, 1)).toBeGreaterThan(-3)
      expect(measureGainDb(4.4, 0.6)).toBeLessThan(-35)
    }
  )

  test('a fan from above the harmonics of a note', async () => {
    const input = addLeadAndFan(
      createVowel({ ...createVoiceOptions(1), vowel: 'u' })
    )
    const { output } = await applyCleanup(input)
    const [inputDb, outputDb] = [input, output].map((samples) =>
      measureBandDb(
        computePowerSpectrum(
          sliceSeconds(samples, sampleRate, 3.2, 3.9),
          sampleRate
        ),
        5000,
        16000
      )
    )
    expect(outputDb - inputDb).toBeLessThan(-4)
  })

  test('a fan that starts later, within 2 s', async () => {
    const { measureGainDb } = await applyCleanup(
      concatenateSignals(
        addFanNoise(createPause(2), -80),
        addFanNoise(createPause(3), -40)
      )
    )
    expect(measureGainDb(4, 1)).toBeLessThan(-30)
  })

  test('a fan that swells by 2 dB per second', async () => {
    const input = addLeadAndFan(createPause(1.5)).map(
      (sample, index) =>
        sample *
        convertDbToGain(2 * Math.max(0, index / sampleRate - LEAD_SECONDS))
    )
    expect((await applyCleanup(input)).measureGainDb(3, 1.5)).toBeLessThan(-20)
  })

  test('a crowd from a pause', async () => {
    const crowd = createCrowd({ sampleRate, durationSeconds: 10, rmsDb: -46 })
    const { measureGainDb } = await applyCleanup(
      mixSignals(crowd, concatenateSignals(createPause(6), createPhrase()))
    )
    expect(measureGainDb(8.5, 1.5) - measureGainDb(6, 2)).toBeLessThan(-12)
  })

  test('a hum that outlasts any breath', async () => {
    const rate = 16000
    const hum = createSine({
      sampleRate: rate,
      durationSeconds: 33,
      frequencyHz: 300,
      rmsDb: -50,
    })
    expect(
      (await applyCleanup(hum, { sampleRate: rate })).measureGainDb(32, 0.9)
    ).toBeLessThan(-30)
  })
})

describe('keeps', () => {
  const options = createVoiceOptions(4)

  test.each(
    Object.entries({
      'a whisper': () =>
        createPhrase({ ...options, isWhispered: true, rmsDb: -42 }),
      "a child's pitch": () =>
        createPhrase({ ...options, f0Hz: 450, formantRatio: 1.35 }),
      laughter: () => createLaughter(options),
      beatboxing: () => createBeatbox(options),
      'two voices at once': () =>
        mixSignals(
          createSinging({ ...options, f0Hz: 147 }),
          createSinging({ ...options, f0Hz: 233, seed: 2 })
        ),
    })
  )('%s beside a fan', async (_, createSound) => {
    const sound = createSound()
    const { output } = await applyCleanup(addLeadAndFan(sound))
    const result = sliceSeconds(output, sampleRate, LEAD_SECONDS)
    const [soundEnvelopeDb, resultEnvelopeDb] = [sound, result].map((samples) =>
      computeEnvelopeDb(samples, sampleRate / 20)
    )
    const meanGainDb = computeRmsDb(result) - computeRmsDb(sound)
    const audibleGainsDb = soundEnvelopeDb.flatMap((levelDb, index) =>
      levelDb > FAN_RMS_DB ? resultEnvelopeDb[index] - levelDb : []
    )
    expect(meanGainDb).toBeGreaterThan(-4)
    expect(Math.min(...audibleGainsDb) - meanGainDb).toBeGreaterThan(-6)
  })

  test.each(
    Object.entries({
      note: () => createVowel({ ...createVoiceOptions(8), f0Hz: 220 }),
      whistle: () =>
        createSine({ ...createVoiceOptions(8), frequencyHz: 1500 }),
    })
  )('a steady %s for 8 s', async (_, createSound) => {
    const { measureGainDb } = await applyCleanup(addLeadAndFan(createSound()))
    expect(measureGainDb(10.4, 0.5)).toBeGreaterThan(-0.5)
  })

  test('a note that fades to the level of the fan', async () => {
    const note = createVowel({ ...createVoiceOptions(2.1), f0Hz: 260 }).map(
      (sample, index) =>
        sample * convertDbToGain(-16 * Math.max(0, index / sampleRate - 1))
    )
    const { measureGainDb } = await applyCleanup(addLeadAndFan(note))
    const gainDb = measureGainDb(
      4.9,
      0.1,
      concatenateSignals(createPause(LEAD_SECONDS), note)
    )
    expect(Math.abs(gainDb)).toBeLessThan(1.5)
  })

  test('the first 10 ms of an abrupt note', async () => {
    const { measureGainDb } = await applyCleanup(
      addLeadAndFan(
        createSine({ ...createVoiceOptions(0.2), frequencyHz: 440 })
      )
    )
    expect(measureGainDb(2.9, 0.09)).toBeLessThan(-35)
    expect(measureGainDb(3, 0.01)).toBeGreaterThan(-1.5)
  })
})
