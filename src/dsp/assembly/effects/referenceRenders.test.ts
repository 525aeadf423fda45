import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { EFFECT_IDS } from '@belter/dsp'
import { expect, test } from 'vitest'
import { renderVoice } from '../../../../dev/offline/renderVoice'
import { sampleRate } from '../../../../tests/dsp-probes/probeEffect'
import {
  computePowerSpectrum,
  concatenateSignals,
  createSilence,
  createSpeech,
  measureBandDb,
} from '../../../../tests/support/signals'

const BAND_EDGES_HZ = [40, 160, 400, 800, 1600, 3200, 6400, 16000]
const WINDOW_FRAMES = sampleRate / 10
const FLOOR_DB = -75
const TOLERANCE_DB = 1

const phrase = concatenateSignals(
  createSpeech({ sampleRate, durationSeconds: 1, rmsDb: -22 }),
  createSilence({ sampleRate, durationSeconds: 0.7 })
)

/** One row for each 100 ms, and one column for each band, in dBFS. */
function measureBandLevels(samples: Float32Array): number[][] {
  return Array.from({ length: samples.length / WINDOW_FRAMES }, (_, index) => {
    const spectrum = computePowerSpectrum(
      samples.subarray(index * WINDOW_FRAMES, (index + 1) * WINDOW_FRAMES),
      sampleRate,
      2048
    )
    return BAND_EDGES_HZ.slice(1).map((highHz, band) =>
      Math.max(FLOOR_DB, measureBandDb(spectrum, BAND_EDGES_HZ[band], highHz))
    )
  })
}

function readReference(path: string): number[][] {
  if (!existsSync(path)) return []
  return readFileSync(path, 'utf8')
    .split('\n')
    .map((line) => line.split(' ').map(Number))
}

// After an intended change of sound: npx vitest run referenceRenders --update
test.each(EFFECT_IDS)('%s matches its reference render', async (effectId) => {
  const path = join(import.meta.dirname, `reference-renders/${effectId}.txt`)
  const reference = readReference(path)
  const [output] = await renderVoice(phrase, { sampleRate, effectId })
  const lines = measureBandLevels(output).map((levelsDb, row) => {
    // A level within the tolerance keeps its reference value, so the diff shows only real changes.
    const cells = levelsDb.map((levelDb, band) =>
      Math.abs(levelDb - reference[row]?.[band]) <= TOLERANCE_DB
        ? reference[row][band]
        : levelDb
    )
    return `${cells.map((levelDb) => levelDb.toFixed(1)).join(' ')}\n`
  })
  await expect(lines.join('')).toMatchFileSnapshot(path)
})
