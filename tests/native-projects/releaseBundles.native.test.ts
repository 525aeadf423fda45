import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { createServer } from 'node:net'
import { availableParallelism, tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { expect, onTestFinished, test } from 'vitest'
import { listBundledPackages } from '../../bin/listBundledPackages'
import licences from '../../src/mobile/src/assets/licences.json'
import {
  MOBILE_DIRECTORY,
  REPOSITORY_DIRECTORY,
  resolvePackagePath,
} from './projectFiles'

const RELEASE_ENVIRONMENT = {
  BELTER_BACKEND_URL: 'https://backend.invalid',
  BELTER_PRIVACY_CONTACT: 'privacy@belter.invalid',
  BELTER_SENTRY_DSN: 'https://key@sentry.invalid/1',
}
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f'
const HERMESC_PATH = resolvePackagePath(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`
)
/** On two cores Metro would use one, and so does Vitest. */
const WORKER_ARGUMENT = `--max-workers=${availableParallelism()}`

const runProgram = promisify(execFile)
const isDevelopmentModule = (modulePath: string) =>
  /^(dev|tests)\//.test(modulePath)

/** Bundles as the Xcode and Gradle release builds do: Hermes minifies, not Metro. */
async function buildBundle(platform: string, entryFile: string) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'belter-bundle-'))
  onTestFinished(() => rm(outputDirectory, { recursive: true }))
  const bundlePath = path.join(outputDirectory, 'main.js')
  await runProgram(
    process.execPath,
    [
      resolvePackagePath('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      '--dev=false',
      '--minify=false',
      WORKER_ARGUMENT,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, ...RELEASE_ENVIRONMENT, NODE_ENV: 'production' },
    }
  )
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'))
  const modulePaths = (sourceMap.sources as string[]).map((source) =>
    path.relative(REPOSITORY_DIRECTORY, source)
  )
  return { bundlePath, modulePaths }
}

test.each(['ios', 'android'])(
  'the %s release bundle compiles to Hermes bytecode, and has no module from dev/ and no unlisted package',
  async (platform) => {
    const { bundlePath, modulePaths } = await buildBundle(platform, 'index.js')
    expect(modulePaths).toContain('src/mobile/index.js')
    expect(modulePaths.filter(isDevelopmentModule)).toEqual([])
    // A second copy of React breaks every hook at run time.
    expect(
      modulePaths.filter((item) => item.endsWith('node_modules/react/index.js'))
    ).toHaveLength(1)

    const packageNames = [...listBundledPackages(modulePaths).keys()]
    expect(packageNames).toContain('react-native')
    expect(
      packageNames.filter((name) => !licences.some(({ id }) => id === name)),
      'packages missing from licences.json; run bin/generateLicences.ts'
    ).toEqual([])

    const bundle = await readFile(bundlePath, 'utf8')
    for (const [name, value] of Object.entries(RELEASE_ENVIRONMENT)) {
      expect(bundle.includes(value), `${name} is inlined`).toBe(true)
    }

    const bytecodePath = `${bundlePath}.hbc`
    await runProgram(HERMESC_PATH, [
      '-emit-binary',
      '-O',
      '-w',
      `-out=${bytecodePath}`,
      bundlePath,
    ])
    const bytecode = await readFile(bytecodePath)
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC)
  }
)

test('a release bundle refuses the development entry point', async () => {
  await expect(
    buildBundle('android', '../../dev/phone/index.js')
  ).rejects.toThrow('unset ENTRY_FILE')
})

/** Returns the URL of a Metro server that stops when the current test ends. */
async function startMetro() {
  const portProbe = createServer().listen(0, '127.0.0.1')
  await once(portProbe, 'listening')
  const { port } = portProbe.address()
  await once(portProbe.close(), 'close')
  const metro = spawn(
    process.execPath,
    [
      resolvePackagePath('react-native/cli.js'),
      'start',
      '--host=127.0.0.1',
      `--port=${port}`,
      '--no-interactive',
      WORKER_ARGUMENT,
    ],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'development' },
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  )
  onTestFinished(() => void metro.kill())
  const url = `http://127.0.0.1:${port}`
  await expect
    .poll(() => fetch(`${url}/status`), { timeout: 120_000, interval: 500 })
    .toHaveProperty('ok', true)
  return url
}

test.each([
  ['ios', 'index'],
  ['android', '[metro-watchFolders]/1/dev/phone/index'],
])(
  'the %s debug bundle contains the modules that are imported lazily',
  async (platform, entry) => {
    const url = await startMetro()
    // As a debug build requests it. The multipart response starts at once, with progress reports.
    const response = await fetch(
      `${url}/${entry}.bundle?platform=${platform}&dev=true&lazy=true&minify=false`,
      {
        headers: { accept: 'multipart/mixed' },
      }
    )
    const bundle = await response.text()
    for (const modulePath of [
      'onnxruntime-react-native/lib/binding.ts',
      'music-metadata/lib/mp4/AtomToken.js',
    ]) {
      expect(bundle.includes(modulePath), `${platform}: ${modulePath}`).toBe(
        true
      )
    }
  }
)
