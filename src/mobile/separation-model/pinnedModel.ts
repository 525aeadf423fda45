import { resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import {
  downloadVerifiedFile,
  type PinnedFile,
  readVerifiedFile,
} from './verifiedFile'

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url))
const DEFAULT_CACHE_DIRECTORY = '.cache/separation-model'

/** Deezer's Spleeter 2-stems (MIT), in sherpa-onnx's ONNX export. */
const DEFAULT_BASE_URL =
  'https://huggingface.co/csukuangfj/sherpa-onnx-spleeter-2stems/resolve/7001ba316a615cacddb3f9ef3ec416661a277e26'

export const PINNED_MODEL_FILES = {
  vocals: {
    name: 'vocals.onnx',
    sizeBytes: 39_318_336,
    sha256: 'bdc16ab6bf6117ddd4842c19e80e40e2be188fc555295064d424616b0224ac97',
  },
  accompaniment: {
    name: 'accompaniment.onnx',
    sizeBytes: 39_318_343,
    sha256: '671ace17acd3720674a2bc14de32ac6292453dec20d9eb0ba4255d4ad8e3d8c0',
  },
} satisfies Record<string, PinnedFile>

/** Reads `file` from SEPARATION_MODEL_DIRECTORY if that is set, and otherwise downloads it once. */
export function readPinnedModelFile(file: PinnedFile): Promise<Buffer> {
  const {
    SEPARATION_MODEL_DIRECTORY,
    SEPARATION_MODEL_URL,
    SEPARATION_MODEL_CACHE,
  } = process.env
  if (SEPARATION_MODEL_DIRECTORY) {
    return readVerifiedFile(
      file,
      resolve(REPOSITORY_DIRECTORY, SEPARATION_MODEL_DIRECTORY)
    )
  }
  return downloadVerifiedFile(
    file,
    SEPARATION_MODEL_URL || DEFAULT_BASE_URL,
    resolve(
      REPOSITORY_DIRECTORY,
      SEPARATION_MODEL_CACHE || DEFAULT_CACHE_DIRECTORY
    )
  ).catch((error: Error) => {
    error.message += '; set SEPARATION_MODEL_DIRECTORY to use a local copy'
    throw error
  })
}
