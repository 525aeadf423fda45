import { spawnSync } from 'node:child_process'
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { encodeParameters, type DspHostParameters } from '@belter/dsp'
import { afterAll, beforeAll } from 'vitest'
import { writeWav } from '../support/wav/wavFiles'

/** A command of harness/*Commands.cpp, followed by its arguments. */
export type Command = [name: string, ...values: (string | number)[]]
export type Stereo = [left: Float32Array, right: Float32Array]

/** `frame` and `timeMs` are the simulated time. The other fields depend on `type`. */
export type HarnessEvent = { type: string; message?: string } & Record<
  string,
  number
>

export const BUILD_DIRECTORY = join(import.meta.dirname, 'build')

let scratchDirectory: string
let scratchFileCount = 0

/** The environment with the FFmpeg release that react-native-audio-api ships, and with folly. */
function getNativePrefix(): string {
  const prefix = process.env.LINUX_ENGINE_PREFIX
  if (prefix && existsSync(join(prefix, 'lib/libavcodec.so.62')))
    return resolve(prefix)
  throw new Error(
    `LINUX_ENGINE_PREFIX must be a directory with FFmpeg 8.0 (see docs/phone-audio.md), got ${prefix}`
  )
}

function runProgram(command: string, commandArguments: string[], input = '') {
  const { status, signal, stdout, stderr, error } = spawnSync(
    command,
    commandArguments,
    {
      input,
      encoding: 'utf8',
      maxBuffer: Infinity,
    }
  )
  const isExpectedKill = signal === 'SIGKILL' && input.includes('kill-process')
  if (status === 0 || isExpectedKill) return stdout
  throw new Error(
    `${command} ended with ${error ?? signal ?? status}\n${stdout?.slice(-8000)}${stderr}`
  )
}

/** Test files run in parallel and share the build directory, hence the lock. */
export function buildTargets(...targets: string[]) {
  mkdirSync(BUILD_DIRECTORY, { recursive: true })
  const runCmake = (...cmakeArguments: string[]) =>
    runProgram('flock', [BUILD_DIRECTORY, 'cmake', ...cmakeArguments])
  runCmake(
    '-GNinja',
    `-S${import.meta.dirname}`,
    `-B${BUILD_DIRECTORY}`,
    `-DNATIVE_PREFIX=${getNativePrefix()}`
  )
  runCmake('--build', BUILD_DIRECTORY, '--target', ...targets)
}

/** Builds the harness and provides a scratch directory for the calling test file. */
export function setUpHarness() {
  beforeAll(() => {
    scratchDirectory = mkdtempSync(join(tmpdir(), 'belter-engine-'))
    buildTargets('harness', 'trapping-harness')
  })
  afterAll(() => rmSync(scratchDirectory, { recursive: true }))
}

export function createScratchPath(fileName: string): string {
  return join(scratchDirectory, `${++scratchFileCount}-${fileName}`)
}

export function runFfmpegTool(
  name: 'ffmpeg' | 'ffprobe',
  ...toolArguments: string[]
) {
  return runProgram(join(getNativePrefix(), 'bin', name), [
    '-v',
    'error',
    ...toolArguments,
  ])
}

export function readStereoPcm(path: string): Stereo {
  const samples = new Float32Array(new Uint8Array(readFileSync(path)).buffer)
  const readChannel = (channel: number) =>
    new Float32Array(samples.length / 2).map(
      (_, frame) => samples[2 * frame + channel]
    )
  return [readChannel(0), readChannel(1)]
}

/** Decodes with the FFmpeg command, independently of the app's decoder. */
export function decodeWithFfmpeg(path: string): Stereo {
  const pcmPath = createScratchPath('decoded.f32')
  runFfmpegTool('ffmpeg', '-xerror', '-i', path, '-f', 'f32le', pcmPath)
  return readStereoPcm(pcmPath)
}

export async function createWavFile(
  sampleRate: number,
  ...channels: Float32Array[]
) {
  const path = createScratchPath('audio.wav')
  await writeWav(path, { sampleRate, channels })
  return path
}

export function createMicCommand(samples: Float32Array): Command {
  const path = createScratchPath('mic.f32')
  writeFileSync(path, samples)
  return ['set-mic-file', path]
}

export function createParameterCommands(
  parameters: Partial<DspHostParameters>
): Command[] {
  return encodeParameters(parameters).map((parameter) => [
    'set-parameter',
    ...parameter,
  ])
}

/** Runs `commands` in a new process. A command that throws fails the run unless it is expected to. */
export function runHarness(
  commands: Command[],
  { executable = 'harness', expectsRejection = false } = {}
) {
  const script = commands.map(
    (command) => command.map((value) => JSON.stringify(value)).join(' ') + '\n'
  )
  const events = runProgram(
    join(BUILD_DIRECTORY, executable),
    [],
    script.join('')
  )
    .split('\n')
    .filter(Boolean)
    .map((line): HarnessEvent => JSON.parse(line))
  const getEvents = (type: string) =>
    events.filter((event) => event.type === type)
  const [rejection] = getEvents('rejection')
  if (rejection && !expectsRejection) throw new Error(rejection.message)
  return { getEvents }
}

/** Like `runHarness`, and also captures what the device plays. */
export function renderOutput(
  ...[commands, options]: Parameters<typeof runHarness>
) {
  const outputPath = createScratchPath('output.f32')
  const { getEvents } = runHarness(
    [['set-output-file', outputPath], ...commands],
    options
  )
  const output = readStereoPcm(outputPath)
  const boundaries = [0, ...getEvents('device').map(({ frame }) => frame)]
  return {
    getEvents,
    output,
    /** The left channel, split at each `read-device` command. */
    segments: boundaries.map((frame, index) =>
      output[0].subarray(frame, boundaries[index + 1])
    ),
  }
}

/** The largest difference between adjacent samples, which a click raises. */
export function findLargestStep(samples: Float32Array): number {
  return samples.reduce(
    (largest, sample, index) =>
      Math.max(largest, Math.abs(sample - (samples[index - 1] ?? 0))),
    0
  )
}
