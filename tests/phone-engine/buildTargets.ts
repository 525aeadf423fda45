import { existsSync, mkdirSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { runProgram } from './runProgram'

export type Sanitizer = 'address' | 'thread'

export const getBuildDirectory = (sanitizer?: Sanitizer) =>
  join(import.meta.dirname, 'build', sanitizer ?? '')

/** The environment with the FFmpeg release that react-native-audio-api ships, and with folly. */
export function getNativePrefix(): string {
  const prefix =
    process.env.LINUX_ENGINE_PREFIX ??
    join(import.meta.dirname, '../../.cache/linux-engine')
  if (existsSync(join(prefix, 'lib/libavcodec.so.62'))) return resolve(prefix)
  throw new Error(
    `LINUX_ENGINE_PREFIX must be a directory with FFmpeg 8.0 (see docs/phone-audio.md), got ${prefix}`
  )
}

/** Test files run in parallel and share the build directory, hence the lock. */
export function buildTargets(targets: string[], sanitizer?: Sanitizer) {
  const buildDirectory = getBuildDirectory(sanitizer)
  mkdirSync(buildDirectory, { recursive: true })
  const runCmake = (...cmakeArguments: string[]) =>
    runProgram('flock', [buildDirectory, 'cmake', ...cmakeArguments])
  runCmake(
    '-GNinja',
    `-S${import.meta.dirname}`,
    `-B${buildDirectory}`,
    `-DNATIVE_PREFIX=${getNativePrefix()}`,
    `-DSANITIZER=${sanitizer ?? ''}`
  )
  runCmake('--build', buildDirectory, '--target', ...targets)
}
