import type { decodeMeasurements, DspHostParameters } from '@belter/dsp'
import type { StereoChannels } from '@belter/dsp/loader'
import {
  AcousticPath,
  computeReachFrames,
  type PathOptions,
} from './AcousticPath'

type Status = ReturnType<typeof decodeMeasurements>

export interface LoopEvent {
  atSeconds: number
  parameters?: Partial<DspHostParameters>
  /** Positive: mic frames are dropped. Negative: zero frames are inserted. */
  slipFrames?: number
  /** Hides the slip from the DSP module, as when a loudspeaker changes its own buffering. */
  isUnreported?: boolean
}

/** The part of the offline mixer that the loop drives. */
interface LoopMixer {
  instance: { reportMicDiscontinuity(frameCount: number): void }
  setParameters(parameters: Partial<DspHostParameters>): void
  getStatus(): Status
  processSignal(
    micSamples: Float32Array,
    options: { music?: StereoChannels }
  ): { output: StereoChannels; recording: StereoChannels }
}

export interface LoopOptions extends PathOptions {
  sampleRate?: number
  /** What the mic would hear with the loudspeaker off. Sets the simulation's length. */
  voice: Float32Array
  /** Played by the app. */
  music?: StereoChannels
  /** Played by the same loudspeakers, unknown to the app. */
  otherAppMusic?: Float32Array
  /** From the module's output to its input, without the room. Also the default reported latency. */
  loopDelayMs: number
  /** Positive if the loop delay grows. */
  clockDriftPpm?: number
  /** In order of time. */
  events?: LoopEvent[]
}

export interface LoopResult {
  mic: Float32Array
  /** The left channel of each bus. */
  output: Float32Array
  recording: Float32Array
  /** After each block. */
  statuses: (Status & { seconds: number })[]
  /** Start of each block in which the module showed the howl hint. */
  hintSeconds: number[]
}

export const LOOP_SAMPLE_RATE = 48000
const MIN_BLOCK_FRAMES = 16
const MAX_BLOCK_FRAMES = 2048

/** The room is computed a block at a time, so a block must be shorter than the loop ever gets. */
function chooseBlockFrames(
  { voice, events = [], clockDriftPpm = 0 }: LoopOptions,
  delayFrames: number
): number {
  let minDelayFrames = delayFrames
  for (const { slipFrames = 0 } of events)
    minDelayFrames = Math.min(minDelayFrames, (delayFrames -= slipFrames))
  minDelayFrames += Math.min(0, voice.length * clockDriftPpm * 1e-6)
  if (!(minDelayFrames >= MIN_BLOCK_FRAMES))
    throw new RangeError(
      `the loop delay must stay at least ${MIN_BLOCK_FRAMES} frames, got ${minDelayFrames}`
    )
  return Math.min(MAX_BLOCK_FRAMES, 2 ** Math.floor(Math.log2(minDelayFrames)))
}

/** Runs the DSP module in a closed loop: output → loudspeakers → room → clipping mic → input. */
export function runLoop(mixer: LoopMixer, options: LoopOptions): LoopResult {
  const {
    voice,
    music,
    otherAppMusic,
    loopDelayMs,
    sampleRate = LOOP_SAMPLE_RATE,
    clockDriftPpm = 0,
  } = options
  let delayFrames = Math.round((loopDelayMs * sampleRate) / 1000)
  const blockFrames = chooseBlockFrames(
    options,
    delayFrames - computeReachFrames(sampleRate, options.swayMetres)
  )
  const path = new AcousticPath({
    ...options,
    sampleRate,
    blockFrames,
  })
  const [mic, output, recording] = [0, 1, 2].map(
    () => new Float32Array(voice.length + blockFrames)
  )
  const pendingEvents = [...(options.events ?? [])]
  const statuses: LoopResult['statuses'] = []
  let gapEndIndex = 0

  for (let start = 0; start < voice.length; start += blockFrames) {
    const seconds = start / sampleRate
    const end = start + blockFrames
    while (pendingEvents[0]?.atSeconds <= seconds) {
      const [{ parameters = {}, slipFrames = 0, isUnreported }] =
        pendingEvents.splice(0, 1)
      mixer.setParameters(parameters)
      if (!isUnreported) mixer.instance.reportMicDiscontinuity(slipFrames)
      delayFrames -= slipFrames
      gapEndIndex = Math.max(gapEndIndex, start - slipFrames)
    }
    const feedback = path.readBlock(
      start,
      (index) => delayFrames + index * clockDriftPpm * 1e-6
    )
    for (
      let index = Math.max(start, gapEndIndex);
      index < Math.min(end, voice.length);
      index++
    )
      mic[index] = Math.max(
        -1,
        Math.min(1, voice[index] + feedback[index - start])
      )

    const buses = mixer.processSignal(mic.subarray(start, end), {
      music: music && [
        music[0].subarray(start, end),
        music[1].subarray(start, end),
      ],
    })
    output.set(buses.output[0], start)
    recording.set(buses.recording[0], start)
    statuses.push({ ...mixer.getStatus(), seconds })
    path.pushBlock(
      start,
      buses.output.map((channel) =>
        channel.map(
          (sample, index) => sample + (otherAppMusic?.[start + index] ?? 0)
        )
      )
    )
  }
  return {
    mic: mic.subarray(0, voice.length),
    output: output.subarray(0, voice.length),
    recording: recording.subarray(0, voice.length),
    statuses,
    hintSeconds: statuses
      .filter((status) => status.isHowling)
      .map((status) => status.seconds),
  }
}
