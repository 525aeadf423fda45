import {
  decodeMeasurements,
  encodeParameters,
  type DspParameters,
} from '@belter/dsp'
import { createNanoEvents } from 'nanoevents'
import type {
  AudioEngine,
  AudioEngineEvents,
  EngineStatus,
  InputSharingMode,
} from '@/services/AudioEngine'
import type { Player } from '@/services/Player'

const IDLE_STATUS = decodeMeasurements(() => 0)

/** @param players A `failed` event, which a test emits, pauses them. */
export function createFakeAudioEngine(players: Player[]) {
  const events = createNanoEvents<AudioEngineEvents>()
  const state = {
    parameters: {} as Partial<DspParameters>,
    isMicOpen: false,
    inputSharingMode: 'exclusive' as InputSharingMode,
    isRouteMuted: false,
    routeMuteGeneration: 0,
    openCount: 0,
    restartCount: 0,
    /** Awaited by `openMic`, so that a test can delay or fail it. */
    beforeOpen: async (): Promise<unknown> => undefined,
  }

  function setRouteMuted() {
    state.isRouteMuted = true
    state.routeMuteGeneration++
  }

  events.on('failed', () => {
    state.isMicOpen = false
    for (const player of players) void player.pause()
  })

  const audioEngine = {
    events,
    setParameters(parameters) {
      // Throws on an invalid value.
      encodeParameters(parameters)
      state.parameters = { ...state.parameters, ...parameters }
    },
    async openMic() {
      await state.beforeOpen()
      state.isMicOpen = true
      state.openCount++
    },
    async closeMic() {
      state.isMicOpen = false
    },
    async restartStreams() {
      setRouteMuted()
      state.restartCount++
    },
    async setInputSharingMode(mode) {
      state.inputSharingMode = mode
    },
    getRouteMuteGeneration: () => state.routeMuteGeneration,
    clearRouteMute(generation) {
      if (generation === state.routeMuteGeneration) state.isRouteMuted = false
    },
    readMeter: () => IDLE_STATUS,
  } satisfies AudioEngine

  return {
    ...audioEngine,
    state,
    setRouteMuted,
    emitStatus: (status: Partial<EngineStatus>) =>
      events.emit('status', { ...IDLE_STATUS, ...status }),
  }
}
