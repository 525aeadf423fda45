import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { DSP_DIRECTORY, DSP_WASM_PATH } from './dspPaths'

const SOURCE_HASH_PATH = `${DSP_WASM_PATH}.source-hash`
const SOURCE_PATTERN = /^(?!build|node_modules).*(?<!\.test)\.(ts|json)$/

async function computeSourceHash(): Promise<string> {
  const paths = await readdir(DSP_DIRECTORY, { recursive: true })
  const hash = createHash('sha256')
  for (const path of paths.filter((path) => SOURCE_PATTERN.test(path)).sort()) {
    hash.update(path).update(await readFile(join(DSP_DIRECTORY, path)))
  }
  return hash.digest('hex')
}

const sourceHash = await computeSourceHash()
const isUpToDate =
  existsSync(DSP_WASM_PATH) &&
  existsSync(SOURCE_HASH_PATH) &&
  (await readFile(SOURCE_HASH_PATH, 'utf8')) === sourceHash

if (!isUpToDate) {
  // Importing the compiler takes a second, which an up-to-date build avoids.
  const { compileDsp } = await import('./compileDsp')
  const binary = await compileDsp('release')
  // The rename is atomic, so a running dev server or test never reads a partial module.
  const temporaryPath = `${DSP_WASM_PATH}.${process.pid}.tmp`
  await mkdir(dirname(DSP_WASM_PATH), { recursive: true })
  await writeFile(temporaryPath, binary)
  await rename(temporaryPath, DSP_WASM_PATH)
  await writeFile(SOURCE_HASH_PATH, sourceHash)
}
