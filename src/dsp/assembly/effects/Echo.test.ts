import { expect, test } from 'vitest'
import {
  measureImpulseResponse,
  measureSegmentDb,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computePowerSpectrum,
  measureBandDb,
} from '../../../../tests/support/signals'

test('repeats every 200 ms, each time quieter and duller', async () => {
  const [response] = await measureImpulseResponse('echo')
  const repeats = [0.2, 0.4, 0.6].map((seconds) => {
    const center = Math.round(seconds * sampleRate)
    const spectrum = computePowerSpectrum(
      response.subarray(center - 1024, center + 1024),
      sampleRate,
      2048
    )
    const levelDb = measureBandDb(spectrum, 500, 1500)
    expect(
      measureSegmentDb(response, seconds + 0.03, seconds + 0.19)
    ).toBeLessThan(levelDb - 40)
    return {
      levelDb,
      brightnessDb: measureBandDb(spectrum, 6000, 7000) - levelDb,
    }
  })
  for (const index of [1, 2]) {
    expect(repeats[index].levelDb).toBeLessThan(repeats[index - 1].levelDb - 4)
    expect(repeats[index].levelDb).toBeGreaterThan(
      repeats[index - 1].levelDb - 12
    )
    expect(repeats[index].brightnessDb).toBeLessThan(
      repeats[index - 1].brightnessDb - 3
    )
  }
})
