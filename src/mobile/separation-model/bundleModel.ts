/** Build step of both phone apps: writes the verified model files to `--output-directory`. */
import { mkdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { PINNED_MODEL_FILES, readPinnedModelFile } from './pinnedModel'

const { 'output-directory': outputDirectory, 'build-type': buildType } =
  parseArgs({
    options: {
      'output-directory': { type: 'string' },
      'build-type': { type: 'string', default: 'release' },
    },
  }).values
if (!outputDirectory) throw new Error('--output-directory is required')

// Xcode shows lines that start with "warning:" or "error:" as build issues.
const isDebugBuild = buildType.toLowerCase() === 'debug'
const severity = isDebugBuild ? 'warning' : 'error'

await mkdir(outputDirectory, { recursive: true })
for (const file of Object.values(PINNED_MODEL_FILES)) {
  const outputPath = join(outputDirectory, file.name)
  try {
    await writeFile(outputPath, await readPinnedModelFile(file))
  } catch (error) {
    await rm(outputPath, { force: true })
    console.error(
      `${severity}: vocal removal needs ${file.name} (see docs/vocal-removal.md): ${(error as Error).message}`
    )
    if (!isDebugBuild) process.exitCode = 1
  }
}
