import { expect, test } from 'vitest'
import { createOfflineMixer } from '../../../../dev/offline/createOfflineProcessor'
import {
  addFanNoise,
  applyCleanup,
  CLEANUP_CHAIN_DELAY_MS,
  createPause,
  createPhrase,
} from '../../../../tests/dsp-probes/probeCleanup'
import { sampleRate } from '../../../../tests/dsp-probes/probeEffect'
import {
  computeEnvelopeDb,
  computeLoudnessDb,
  computePeak,
  computeRmsDb,
  concatenateSignals,
  createSine,
} from '../../../../tests/support/signals'

const createMixer = (voiceCleanupEnabled: boolean) =>
  createOfflineMixer({ sampleRate, effectId: 'none', voiceCleanupEnabled })

const findPeakIndex = (samples: Float32Array) =>
  samples.indexOf(computePeak(samples))

test('delays the voice by 3 ms in all, and the recorded music with it', async () => {
  const impulseIndex = sampleRate / 5
  const impulse = createPause(0.3).fill(0.01, impulseIndex, impulseIndex + 1)
  const voice = (await createMixer(true)).processSignal(impulse)
  const music = (await createMixer(true)).processSignal(createPause(0.3), {
    music: [impulse, impulse],
  })
  const expectedIndex =
    impulseIndex + (CLEANUP_CHAIN_DELAY_MS * sampleRate) / 1000
  for (const [samples] of [voice.output, voice.recording, music.recording])
    expect(findPeakIndex(samples)).toBe(expectedIndex)
})

test('changes no sample once it is switched off', async () => {
  const input = addFanNoise(
    concatenateSignals(
      createPause(2),
      createPhrase({ durationSeconds: 1, rmsDb: -20 })
    ),
    -40
  )
  const [switched, expected] = await Promise.all(
    [true, false].map(async (isInitiallyEnabled) => {
      const mixer = await createMixer(isInitiallyEnabled)
      mixer.processSignal(input)
      mixer.setParameters({ isVoiceCleanupEnabled: false })
      return mixer.processSignal(input).output[0].subarray(sampleRate / 4)
    })
  )
  expect(
    computePeak(switched.map((sample, index) => sample - expected[index]))
  ).toBe(0)
})

test('switches off and on without a click', async () => {
  // The look-ahead inverts 250 Hz, and each change falls on a crest.
  const tone = createSine({
    sampleRate,
    durationSeconds: 0.6,
    frequencyHz: 250,
    rmsDb: -15,
  }).subarray(48, 48 + sampleRate / 2)
  const mixer = await createMixer(false)
  const parts = [false, true, false, true].map((isVoiceCleanupEnabled) => {
    mixer.setParameters({ isVoiceCleanupEnabled })
    return mixer.processSignal(tone).output[0]
  })
  const measureCurvature = (samples: Float32Array) =>
    computePeak(
      samples
        .subarray(2)
        .map(
          (sample, index) => sample - 2 * samples[index + 1] + samples[index]
        )
    )
  expect(computeRmsDb(parts[2]) - computeRmsDb(parts[3])).toBeGreaterThan(10)
  expect(
    measureCurvature(concatenateSignals(...parts).subarray(sampleRate / 4))
  ).toBeLessThan(1.5 * measureCurvature(tone))
})

test('leaves the meter to show the level before the leveller', async () => {
  const mixer = await createMixer(true)
  const { recording } = mixer.processSignal(
    createSine({
      sampleRate,
      durationSeconds: 1,
      frequencyHz: 1000,
      rmsDb: -18,
    })
  )
  expect(mixer.getStatus().level).toBeCloseTo(0.7, 2)
  expect(computeRmsDb(recording[0].subarray(sampleRate / 2))).toBeLessThan(-30)
})

test.each([-15, -42])(
  'gives an effect the level after the leveller, for a talker at %i dBFS',
  async (rmsDb) => {
    const phrase = createPhrase({ rmsDb })
    const dry = await applyCleanup(phrase)
    const wet = await applyCleanup(phrase, { effectId: 'fighter-pilot' })
    expect(
      Math.abs(
        computeLoudnessDb(wet.output, sampleRate) -
          computeLoudnessDb(dry.output, sampleRate)
      )
    ).toBeLessThan(3)
  }
)

test('keeps the level of a replayed phrase, whatever the mic hears meanwhile', async () => {
  const [expectedDb, actualDb] = await Promise.all(
    [
      createPause(1),
      createPhrase({ durationSeconds: 1, rmsDb: -6, seed: 3 }),
    ].map(async (micSamples) => {
      const mixer = await createMixer(true)
      mixer.setParameters({
        micUsage: 'repeat',
        effectId: 'fighter-pilot',
        effectIntensity: 80,
      })
      mixer.processSignal(
        concatenateSignals(
          createPause(0.5),
          createPhrase({ rmsDb: -40 }),
          createPause(1.2)
        )
      )
      expect(mixer.getStatus().phraseState).toBe('playing')
      return computeEnvelopeDb(
        mixer.processSignal(micSamples).output[0],
        sampleRate / 10
      )
    })
  )
  expect(actualDb).toEqual(
    expectedDb.map((levelDb) => expect.closeTo(levelDb, 1))
  )
})
