import { parseArgs } from 'node:util'
import {
  MAX_SAMPLE_RATE,
  MIN_SAMPLE_RATE,
  type EffectId,
  type PitchMode,
} from '@belter/dsp'
import { createVowel } from '../../tests/support/signals'
import {
  mixToMono,
  openWavWriter,
  readWavBlocks,
} from '../../tests/support/wav'
import { resampleBlocks } from '../browser/audio/codec/resampleBlocks'
import { replaceOutputFile, resolvePathArgument } from './pathArguments'
import {
  createVoiceRenderer,
  renderVoice,
  type RenderOptions,
} from './renderVoice'

const USAGE =
  'usage: npm run render -- --effect ID [--intensity 0..100] [--pitch-mode fixed|adaptive|in-key] [--cleanup] [--tail] INPUT.wav OUTPUT.wav'
const FALLBACK_SAMPLE_RATE = 48000

function parseIntensity(text: string | undefined): number | undefined {
  if (text === undefined) return undefined
  if (text.trim() === '' || Number.isNaN(Number(text))) {
    throw new Error(`intensity must be a number, got ${JSON.stringify(text)}`)
  }
  return Number(text)
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      effect: { type: 'string' },
      intensity: { type: 'string' },
      'pitch-mode': { type: 'string', default: 'fixed' },
      cleanup: { type: 'boolean' },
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
  return {
    inputPath,
    outputPath,
    effectId: values.effect as EffectId,
    intensity: parseIntensity(values.intensity),
    pitchMode: values['pitch-mode'] as PitchMode,
    voiceCleanupEnabled: values.cleanup,
    includesTail: values.tail,
  }
}

/** Returns the file's rate if the DSP module supports it. */
async function selectSampleRate(path: string): Promise<number> {
  const blocks = readWavBlocks(path)
  const { sampleRate } = (await blocks.next()).value!
  await blocks.return()
  const isSupported =
    sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE
  return isSupported ? sampleRate : FALLBACK_SAMPLE_RATE
}

/** The header precedes the samples, so a test signal determines whether the effect is stereo. */
async function countOutputChannels(options: RenderOptions): Promise<number> {
  const { sampleRate } = options
  const vowel = createVowel({ sampleRate, durationSeconds: 1, f0Hz: 150 })
  return (await renderVoice(vowel, options)).length
}

async function* readMonoBlocks(path: string) {
  for await (const { sampleRate, channels } of readWavBlocks(path)) {
    yield { sampleRate, samples: mixToMono(channels) }
  }
}

async function renderFile(): Promise<void> {
  const { inputPath, outputPath, ...effectOptions } = parseOptions()
  const sampleRate = await selectSampleRate(inputPath)
  const options = { ...effectOptions, sampleRate }
  const channelCount = await countOutputChannels(options)
  const renderer = await createVoiceRenderer(options)

  await replaceOutputFile({ inputPath, outputPath }, async (path, signal) => {
    const writer = await openWavWriter(path)
    const writeChannels = (channels: Float32Array[]) =>
      writer.writeBlock({
        sampleRate,
        channels: channels.slice(0, channelCount),
      })
    const blocks = resampleBlocks(readMonoBlocks(inputPath), 1, sampleRate)
    for await (const samples of blocks) {
      signal.throwIfAborted()
      await writeChannels(renderer.renderBlock(samples))
    }
    await writeChannels(renderer.renderTail())
    await writer.close()
  })
}

try {
  await renderFile()
} catch (error) {
  console.error((error as Error).message)
  process.exitCode = 1
}
