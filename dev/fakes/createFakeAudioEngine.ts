import { decodeMeasurements, type DspParameters } from '@belter/dsp'
import { createNanoEvents } from 'nanoevents'
import type {
  AudioEngine,
  AudioEngineEvents,
  EngineStatus,
  InputSharingMode,
} from '@/services/AudioEngine'

const IDLE_STATUS = decodeMeasurements(() => 0)

export function createFakeAudioEngine() {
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

  const audioEngine = {
    events,
    setParameters(parameters) {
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
    clearRouteMute(generation = state.routeMuteGeneration) {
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
