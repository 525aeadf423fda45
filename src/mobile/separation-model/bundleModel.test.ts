import { spawnSync } from 'node:child_process'
import { readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import { createTestDirectory } from '../../../tests/support/testFixtures'
import { PINNED_MODEL_FILES } from './pinnedModel'

it.each([
  { buildType: 'Release', exitCode: 1, severity: 'error' },
  { buildType: 'staging', exitCode: 1, severity: 'error' },
  { buildType: 'Debug', exitCode: 0, severity: 'warning' },
])(
  'bundles no unpinned file in a $buildType build, and exits with $exitCode',
  async ({ buildType, exitCode, severity }) => {
    const sourceDirectory = await createTestDirectory()
    const outputDirectory = await createTestDirectory()
    await writeFile(join(sourceDirectory, 'vocals.onnx'), 'unpinned weights')
    await writeFile(join(outputDirectory, 'vocals.onnx'), 'previous build')

    const { status, stderr } = spawnSync(
      process.execPath,
      [
        '--import',
        'tsx',
        'bundleModel.ts',
        '--build-type',
        buildType,
        '--output-directory',
        outputDirectory,
      ],
      {
        cwd: import.meta.dirname,
        encoding: 'utf8',
        env: {
          ...process.env,
          SEPARATION_MODEL_DIRECTORY: sourceDirectory,
          UNPINNED_SEPARATION_MODEL_DIRECTORY: sourceDirectory,
        },
      }
    )
    expect(stderr).toContain(
      `${severity}: vocal removal needs accompaniment.onnx`
    )
    expect(stderr).toContain(PINNED_MODEL_FILES.vocals.sha256)
    expect(status).toBe(exitCode)
    expect(await readdir(outputDirectory)).toEqual([])
  }
)
