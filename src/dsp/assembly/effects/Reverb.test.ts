import { expect, test } from 'vitest'
import {
  measureImpulseResponse,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computeEnvelopeDb,
  computeMean,
  computePeak,
  computePowerSpectrum,
  computeRms,
  measureBandDb,
  sliceSeconds,
} from '../../../../tests/support/signals'

test.each([
  { intensity: 1, expectedSeconds: 0.8 },
  { intensity: 100, expectedSeconds: 2.8 },
])(
  'decays by 60 dB in $expectedSeconds s at intensity $intensity',
  async ({ intensity, expectedSeconds }) => {
    const [response] = await measureImpulseResponse('reverb', intensity)
    const [earlyDb, lateDb] = [0.15, 0.15 + expectedSeconds / 2].map(
      (seconds) =>
        measureBandDb(
          computePowerSpectrum(
            sliceSeconds(response, sampleRate, seconds, seconds + 0.3),
            sampleRate
          ),
          250,
          1000
        )
    )
    expect(Math.abs(earlyDb - lateDb - 30)).toBeLessThan(3)
  }
)

test('has a dense, smooth tail that is uncorrelated between the channels', async () => {
  const [left, right] = (await measureImpulseResponse('reverb')).map(
    (channel) => sliceSeconds(channel, sampleRate, 0.2, 0.4)
  )
  const envelopeDb = computeEnvelopeDb(left, 0.02 * sampleRate)
  const correlation =
    computeMean(left.map((sample, index) => sample * right[index])) /
    (computeRms(left) * computeRms(right))
  expect(computePeak(left) / computeRms(left)).toBeLessThan(7)
  expect(
    Math.max(
      ...envelopeDb
        .slice(1)
        .map((levelDb, index) => Math.abs(levelDb - envelopeDb[index]))
    )
  ).toBeLessThan(4)
  expect(Math.abs(correlation)).toBeLessThan(0.2)
})
