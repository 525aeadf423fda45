import { expect, test } from 'vitest'
import { measureSineSpectrum } from '../../../../tests/dsp-probes/probeEffect'
import { measureBandDb, measureToneDb } from '../../../../tests/support/signals'

test.each([-20, -40])(
  'gives a 1 kHz sine at %i dBFS images and 4–6 bit quantisation noise',
  async (rmsDb) => {
    const spectrum = await measureSineSpectrum('8-bit-retro', 1000, rmsDb)
    const toneDb = measureToneDb(spectrum, 1000)
    const noiseDb = measureBandDb(spectrum, 1100, 2800)
    expect(Math.abs(toneDb - rmsDb)).toBeLessThan(3)
    expect(measureBandDb(spectrum, 3000, 6000)).toBeGreaterThan(toneDb - 25)
    expect(toneDb - noiseDb).toBeGreaterThan(24)
    expect(toneDb - noiseDb).toBeLessThan(38)
  }
)
