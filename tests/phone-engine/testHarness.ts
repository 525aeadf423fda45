import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { encodeParameters, type DspHostParameters } from '@belter/dsp'
import { afterAll, beforeAll } from 'vitest'
import { writeWav } from '../support/wav/wavFiles'
import {
  buildTargets,
  getBuildDirectory,
  getNativePrefix,
} from './buildTargets'
import { formatCommands, runProgram, type Command } from './runProgram'

export type { Command }
export type Stereo = [left: Float32Array, right: Float32Array]

/** `frame` and `timeMs` are the simulated time. The other fields depend on `type`. */
export type HarnessEvent = { type: string; message?: string } & Record<
  string,
  number
>

let scratchDirectory: string
let scratchFileCount = 0

/** Builds the harness and provides a scratch directory for the calling test file. */
export function setUpHarness() {
  beforeAll(() => {
    scratchDirectory = mkdtempSync(join(tmpdir(), 'belter-engine-'))
    buildTargets(['harness', 'trapping-harness'])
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
  const events = runProgram(
    join(getBuildDirectory(), executable),
    [],
    formatCommands(commands)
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
