import { parseArgs } from 'node:util'
import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE, type EffectId } from '@belter/dsp'
import { assertDistinctFiles, resolvePathArgument } from './pathArguments'
import { renderVoice } from './renderVoice'
import { resampleSignal } from '../../tests/support/signals'
import { readMonoWav, writeWav } from '../../tests/support/wav/wavFiles'

const USAGE =
  'usage: npm run render -- --effect ID [--intensity 0..100] [--tail] INPUT.wav OUTPUT.wav'
const FALLBACK_SAMPLE_RATE = 48000

function parseIntensity(text: string | undefined): number | undefined {
  if (text === undefined) return undefined
  if (text.trim() === '' || Number.isNaN(Number(text))) {
    throw new Error(`intensity must be a number, got ${JSON.stringify(text)}`)
  }
  return Number(text)
}

async function renderFile(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      effect: { type: 'string' },
      intensity: { type: 'string' },
      tail: { type: 'boolean' },
    },
  })
  if (values.effect === undefined)
    throw new Error(`--effect is required\n${USAGE}`)
  if (positionals.length !== 2)
    throw new Error(
      `expected 2 file paths, got ${positionals.length}\n${USAGE}`
    )

  const [inputPath, outputPath] = positionals.map(resolvePathArgument)
  const input = await readMonoWav(inputPath)
  assertDistinctFiles(inputPath, outputPath)

  const isRateSupported =
    input.sampleRate >= MIN_SAMPLE_RATE && input.sampleRate <= MAX_SAMPLE_RATE
  const sampleRate = isRateSupported ? input.sampleRate : FALLBACK_SAMPLE_RATE
  const channels = await renderVoice(
    resampleSignal(input.samples, input.sampleRate, sampleRate),
    {
      sampleRate,
      effectId: values.effect as EffectId,
      intensity: parseIntensity(values.intensity),
      includesTail: values.tail,
    }
  )
  await writeWav(outputPath, { sampleRate, channels })
}

try {
  await renderFile()
} catch (error) {
  console.error((error as Error).message)
  process.exitCode = 1
}
