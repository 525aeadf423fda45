import { parseArgs } from 'node:util'
import { removeVocals } from '@/features/vocal-removal/pipeline/removeVocals'
import { createNodeInferenceRuntime } from '../fakes/separation/createNodeInferenceRuntime'
import { replaceOutputFile, resolvePathArgument } from './pathArguments'
import { wavCodec } from './wavCodec'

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

async function convertFile(): Promise<void> {
  const { inputPath, outputPath, guideVocalLevel, useGeneratedModel } =
    parseOptions()
  const inferenceRuntime = createNodeInferenceRuntime(
    useGeneratedModel ? 'generated' : 'spleeter'
  )
  await replaceOutputFile({ inputPath, outputPath }, (temporaryPath, signal) =>
    removeVocals(
      { audioCodec: wavCodec, inferenceRuntime },
      {
        inputPath,
        outputPath: temporaryPath,
        guideVocalLevel,
        beforeSegment: async () => signal.throwIfAborted(),
      }
    )
  )
}

await convertFile().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`)
  process.exitCode = 1
})
