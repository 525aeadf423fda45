import type { DspHostParameters } from '@belter/dsp'
import { convertDbToGain } from '../signals'
import { BlockConvolver } from './BlockConvolver'
import { createRoomResponse, type RoomOptions } from './createRoomResponse'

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
  getStatus(): { isHowling: boolean }
  processSignal(
    micSamples: Float32Array,
    options: { music?: readonly [Float32Array, Float32Array] }
  ): { output: readonly [Float32Array, Float32Array] }
}

export interface LoopOptions {
  sampleRate?: number
  /** What the mic would hear with the loudspeaker off. Sets the simulation's length. */
  voice: Float32Array
  /** Played by the app. */
  music?: Float32Array
  /** From the module's output to its input, without the room. Also the default reported latency. */
  loopDelayMs: number
  /** Gain of the room's response. An unprotected loop howls from 0 dB. */
  getGainDb(seconds: number): number
  /** From 0 to 1: how far the reflections have changed into those of another room. */
  getRoomChange?(seconds: number): number
  room?: RoomOptions
  /** Positive if the loop delay grows. */
  clockDriftPpm?: number
  /** The loudspeaker saturates smoothly toward this sample value. */
  loudspeakerCeiling?: number
  /** In order of time. */
  events?: LoopEvent[]
}

export interface LoopResult {
  mic: Float32Array
  output: Float32Array
  /** Start of each block in which the module showed the howl hint. */
  hintSeconds: number[]
}

export const LOOP_SAMPLE_RATE = 48000
const MAX_BLOCK_FRAMES = 2048
const LANCZOS_RADIUS = 8

function readInterpolated(samples: Float32Array, position: number): number {
  const wholePosition = Math.floor(position)
  if (position === wholePosition) return position < 0 ? 0 : samples[position]
  let sum = 0
  for (
    let index = Math.max(0, wholePosition - LANCZOS_RADIUS + 1);
    index <= wholePosition + LANCZOS_RADIUS;
    index++
  ) {
    const angle = Math.PI * (position - index)
    sum +=
      (samples[index] *
        LANCZOS_RADIUS *
        Math.sin(angle) *
        Math.sin(angle / LANCZOS_RADIUS)) /
      angle ** 2
  }
  return sum
}

/** The room is computed a block at a time, so a block must be shorter than the loop ever gets. */
function chooseBlockFrames(
  { voice, events = [], clockDriftPpm = 0 }: LoopOptions,
  delayFrames: number
): number {
  let minDelayFrames = delayFrames
  for (const { slipFrames = 0 } of events)
    minDelayFrames = Math.min(minDelayFrames, (delayFrames -= slipFrames))
  minDelayFrames += Math.min(0, voice.length * clockDriftPpm * 1e-6)
  if (!(minDelayFrames >= 2 * LANCZOS_RADIUS))
    throw new RangeError(
      `the loop delay must stay at least ${2 * LANCZOS_RADIUS} frames, got ${minDelayFrames}`
    )
  return Math.min(
    MAX_BLOCK_FRAMES,
    2 ** Math.floor(Math.log2(minDelayFrames - LANCZOS_RADIUS))
  )
}

/** Runs the DSP module in a closed loop: output → loudspeaker → room → clipping mic → input. */
export function runLoop(mixer: LoopMixer, options: LoopOptions): LoopResult {
  const {
    voice,
    music,
    loopDelayMs,
    room = {},
    sampleRate = LOOP_SAMPLE_RATE,
    clockDriftPpm = 0,
    loudspeakerCeiling,
  } = options
  let delayFrames = Math.round((loopDelayMs * sampleRate) / 1000)
  const blockFrames = chooseBlockFrames(options, delayFrames)
  const { seed = 1 } = room
  const convolver = new BlockConvolver(
    [seed, -seed].map((roomSeed) =>
      createRoomResponse(sampleRate, { ...room, seed: roomSeed })
    ),
    blockFrames
  )
  const [mic, output, roomSound] = [0, 1, 2].map(
    () => new Float32Array(voice.length + blockFrames)
  )
  const pendingEvents = [...(options.events ?? [])]
  const hintSeconds: number[] = []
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
    for (
      let index = Math.max(start, gapEndIndex);
      index < Math.min(end, voice.length);
      index++
    ) {
      const feedback = readInterpolated(
        roomSound,
        index * (1 - clockDriftPpm * 1e-6) - delayFrames
      )
      mic[index] = Math.max(-1, Math.min(1, voice[index] + feedback))
    }

    const musicBlock = music?.subarray(start, end)
    const [left, right] = mixer.processSignal(mic.subarray(start, end), {
      music: musicBlock && [musicBlock, musicBlock],
    }).output
    output.set(left, start)
    if (mixer.getStatus().isHowling) hintSeconds.push(seconds)

    const emitted = left.map((sample, index) => {
      const mono = (sample + right[index]) / 2
      return loudspeakerCeiling
        ? loudspeakerCeiling * Math.tanh(mono / loudspeakerCeiling)
        : mono
    })
    const gain = convertDbToGain(options.getGainDb(seconds))
    const change = options.getRoomChange?.(seconds) ?? 0
    roomSound.set(
      convolver.processBlock(emitted, [gain * (1 - change), gain * change]),
      start
    )
  }
  return {
    mic: mic.subarray(0, voice.length),
    output: output.subarray(0, voice.length),
    hintSeconds,
  }
}
