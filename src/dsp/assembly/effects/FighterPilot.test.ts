import { expect, test } from 'vitest'
import {
  applyEffect,
  measureAttenuationDb,
  measureLevelStepDb,
  measureSegmentDb,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computeEnvelopeDb,
  computePeak,
  concatenateSignals,
  createNoise,
  createSilence,
  createSine,
  createVowel,
  mixSignals,
  sliceSeconds,
} from '../../../../tests/support/signals'

const WINDOW_SECONDS = 0.02

const createPause = (durationSeconds: number) =>
  createSilence({ sampleRate, durationSeconds })

/** Start times of the loud passages of `output` that lie in silent passages of `voice`. */
function findBurstTimes(
  voice: Float32Array,
  output: Float32Array,
  thresholdDb: number
): number[] {
  const voiceDb = computeEnvelopeDb(voice, WINDOW_SECONDS * sampleRate)
  const isBurst = computeEnvelopeDb(output, WINDOW_SECONDS * sampleRate).map(
    (levelDb, index) =>
      levelDb > thresholdDb &&
      voiceDb[index] === -Infinity &&
      voiceDb[index - 1] === -Infinity
  )
  return isBurst.flatMap((isActive, index) =>
    isActive && !isBurst[index - 1] ? index * WINDOW_SECONDS : []
  )
}

test.each([150, 6000])('attenuates %i Hz by 20 dB', async (frequencyHz) => {
  expect(
    await measureAttenuationDb('fighter-pilot', frequencyHz)
  ).toBeGreaterThan(20)
})

test('turns a 12 dB step into less than 6 dB', async () => {
  expect(await measureLevelStepDb('fighter-pilot')).toBeLessThan(6)
})

test.each([
  { rmsDb: -20, noiseDb: -100 },
  { rmsDb: -40, noiseDb: -75 },
  { rmsDb: -15, noiseDb: -50 },
])(
  'plays one burst after each phrase and none between words, at $rmsDb dBFS over noise at $noiseDb',
  async ({ rmsDb, noiseDb }) => {
    const word = createVowel({ sampleRate, durationSeconds: 0.3, rmsDb })
    const phrase = concatenateSignals(
      word,
      createPause(0.1),
      word,
      createPause(0.3),
      word,
      createPause(1.2)
    )
    const voice = concatenateSignals(createPause(0.5), phrase, phrase)
    const noise = createNoise({
      sampleRate,
      durationSeconds: 6,
      rmsDb: noiseDb,
      cutoffHz: 400,
    })
    const output = await applyEffect('fighter-pilot', mixSignals(voice, noise))
    expect(findBurstTimes(voice, output, rmsDb - 13)).toEqual([
      expect.closeTo(2.17, 1),
      expect.closeTo(4.67, 1),
    ])
  }
)

test('clicks when it keys, and plays cockpit noise only while keyed', async () => {
  const tone = createSine({ sampleRate, durationSeconds: 1, frequencyHz: 700 })
  const output = await applyEffect(
    'fighter-pilot',
    concatenateSignals(createPause(1), tone, createPause(1), tone)
  )
  const measurePeak = (startSeconds: number) =>
    computePeak(
      sliceSeconds(output, sampleRate, startSeconds, startSeconds + 0.02)
    )
  for (const onsetSeconds of [1, 3]) {
    expect(measurePeak(onsetSeconds + 0.02)).toBeGreaterThan(
      1.5 * measurePeak(onsetSeconds + 0.1)
    )
  }
  expect(measureSegmentDb(output, 2.1, 2.3)).toBeGreaterThan(-50)
  expect(measureSegmentDb(output, 2.7, 3)).toBeLessThan(-100)
})

test('does not answer the room echo of its burst with another burst', async () => {
  const echo = createNoise({ sampleRate, durationSeconds: 0.13, rmsDb: -32 })
  const voice = concatenateSignals(
    createVowel({ sampleRate, durationSeconds: 1.5 }),
    createPause(0.6),
    echo,
    createPause(1)
  )
  expect(
    findBurstTimes(voice, await applyEffect('fighter-pilot', voice), -33)
  ).toHaveLength(1)
})
