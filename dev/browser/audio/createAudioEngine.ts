import {
  MAX_SAMPLE_RATE,
  MIC_FADE_MS,
  MIN_SAMPLE_RATE,
  requireInRange,
} from '@belter/dsp'
import { createNanoEvents } from 'nanoevents'
import pLimit from 'p-limit'
import type { AudioEngine, AudioEngineEvents } from '@/services/AudioEngine'
import type { AudioDevice } from './graph/AudioDevice'
import {
  connectMicSource,
  type MicSource,
  prepareMicSource,
} from './graph/connectMicSource'

/** What a phone's operating system does to the engine, for the developer panel and tests. */
export interface EngineControls {
  getMicSource(): MicSource
  /** Also applies while live. If it rejects, the previous source stays selected. */
  setMicSource(source: MicSource): Promise<void>
  /** The platform's mute on route loss, which `clearRouteMute` clears. */
  setRouteMuted(): void
  /** A Stop from a system surface: closes the mic without informing the session. */
  closeMicNatively(): Promise<void>
  failNextStart(): void
  /** Has the effect of a trap in the DSP module. */
  raiseFailure(): void
  /** Applied by the next `restartStreams`. */
  setHardwareSampleRate(sampleRate: number): void
  isMicOpen(): boolean
}

/** The margin covers the device buffer, which is rendered in one burst. */
const waitForVoiceFade = () =>
  new Promise((resolve) => setTimeout(resolve, MIC_FADE_MS * 1.5))

export function createAudioEngine(device: AudioDevice) {
  const events = createNanoEvents<AudioEngineEvents>()
  // The session serialises its own calls, but controls and failures can arrive between them.
  const runExclusive = pLimit(1)
  let micSource: MicSource = { type: 'microphone' }
  let disconnectMic: (() => void) | null = null
  let shouldFailNextStart = false

  /** Replaces the current connection only after the new one has succeeded. */
  async function connectMic() {
    const graph = await device.acquireGraph('mic')
    const disconnect = await connectMicSource(micSource, graph, () =>
      device.failGraph(new Error('The microphone track ended'))
    )
    disconnectMic?.()
    disconnectMic = disconnect
  }

  async function openMic() {
    if (disconnectMic) return
    if (shouldFailNextStart) {
      shouldFailNextStart = false
      throw new Error('Simulated failure to start the audio engine')
    }
    try {
      await connectMic()
    } catch (error) {
      device.releaseGraph('mic')
      throw error
    }
    device.setParameters({ isMicOpen: true })
  }

  async function closeMic() {
    const disconnect = disconnectMic
    if (!disconnect) return
    disconnectMic = null
    device.setParameters({ isMicOpen: false })
    await waitForVoiceFade()
    disconnect()
    device.releaseGraph('mic')
  }

  async function restartStreams() {
    device.setRouteMuted(true)
    const isGraphReplaced = await device.applyHardwareSampleRate()
    if (!disconnectMic) return
    await (isGraphReplaced ? connectMic() : waitForVoiceFade())
  }

  device.events.on('statusUpdated', () => {
    if (disconnectMic) events.emit('status', device.readStatus())
  })
  device.events.on('failed', (error) => {
    void runExclusive(closeMic)
    events.emit('failed', error)
  })

  const audioEngine: AudioEngine = {
    events,
    setParameters: (parameters) => device.setParameters(parameters),
    openMic: () => runExclusive(openMic),
    closeMic: () => runExclusive(closeMic),
    restartStreams: () => runExclusive(restartStreams),
    setInputSharingMode: async () => {},
    getRouteMuteGeneration: () => device.routeMuteGeneration,
    clearRouteMute(generation) {
      if (generation === device.routeMuteGeneration) device.setRouteMuted(false)
    },
    readMeter: () =>
      disconnectMic
        ? device.readStatus()
        : { level: 0, peakLevel: 0, isClipping: false },
  }

  const controls: EngineControls = {
    getMicSource: () => micSource,
    async setMicSource(source) {
      const previousSource = micSource
      micSource = source
      try {
        await runExclusive(async () => {
          await prepareMicSource(source, (await device.getGraph()).context)
          if (disconnectMic) await connectMic()
        })
      } catch (error) {
        if (micSource === source) micSource = previousSource
        throw error
      }
    },
    setRouteMuted: () => device.setRouteMuted(true),
    closeMicNatively: () => runExclusive(closeMic),
    failNextStart() {
      shouldFailNextStart = true
    },
    raiseFailure: () =>
      device.failGraph(new Error('Simulated failure of the audio engine')),
    setHardwareSampleRate(sampleRate) {
      device.hardwareSampleRate = requireInRange(
        'sampleRate',
        sampleRate,
        MIN_SAMPLE_RATE,
        MAX_SAMPLE_RATE
      )
    },
    isMicOpen: () => disconnectMic !== null,
  }

  return { audioEngine, controls }
}
