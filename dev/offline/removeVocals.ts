import { accessSync, constants, statSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { parseArgs } from 'node:util'
import { removeVocals } from '@/features/vocal-removal/pipeline/removeVocals'
import { createNodeInferenceRuntime } from '../fakes/separation/createNodeInferenceRuntime'
import { wavCodec } from './wav-codec/wavCodec'
import { assertDistinctFiles, resolvePathArgument } from './pathArguments'

const USAGE =
  'usage: npm run remove-vocals -- [--guide-level 0..100] [--generated-model] INPUT.wav OUTPUT.wav'

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'guide-level': { type: 'string', default: '15' },
      'generated-model': { type: 'boolean', default: false },
    },
  })
  const guideLevelText = values['guide-level']
  const guideVocalLevel = Number(guideLevelText)
  if (!/^\d+(\.\d+)?$/.test(guideLevelText) || guideVocalLevel > 100) {
    throw new Error(
      `--guide-level must be a number in [0, 100], got "${guideLevelText}"`
    )
  }
  if (positionals.length !== 2) {
    throw new Error(`expected 2 file paths, got ${positionals.length}`)
  }
  const [inputPath, outputPath] = positionals.map(resolvePathArgument)
  return {
    inputPath,
    outputPath,
    guideVocalLevel,
    useGeneratedModel: values['generated-model'],
  }
}

function assertReplaceableOutput(inputPath: string, outputPath: string): void {
  assertDistinctFiles(inputPath, outputPath)
  const output = statSync(outputPath, { throwIfNoEntry: false })
  accessSync(dirname(outputPath), constants.W_OK)
  if (output && !output.isFile()) {
    throw new Error(`the output must be a regular file, got ${outputPath}`)
  }
}

async function convertFile(): Promise<void> {
  const { inputPath, outputPath, guideVocalLevel, useGeneratedModel } =
    parseOptions()
  assertReplaceableOutput(inputPath, outputPath)
  const interruption = new AbortController()
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () =>
      interruption.abort(new Error(`interrupted by ${signal}`))
    )
  }

  const temporaryPath = join(
    dirname(outputPath),
    `.remove-vocals-${process.pid}.tmp`
  )
  try {
    await removeVocals(
      {
        audioCodec: wavCodec,
        inferenceRuntime: createNodeInferenceRuntime(
          useGeneratedModel ? 'generated' : 'spleeter'
        ),
      },
      {
        inputPath,
        outputPath: temporaryPath,
        guideVocalLevel,
        beforeSegment: async () => interruption.signal.throwIfAborted(),
      }
    )
    await rename(temporaryPath, outputPath)
  } finally {
    await rm(temporaryPath, { force: true })
  }
}

await convertFile().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`)
  process.exitCode = 1
})
