import { decodeMeasurements, type DspParameters } from '@belter/dsp'
import { createNanoEvents } from 'nanoevents'
import type {
  AudioEngine,
  AudioEngineEvents,
  EngineStatus,
} from '@/services/AudioEngine'

const IDLE_STATUS = decodeMeasurements(() => 0)

export function createFakeAudioEngine() {
  const events = createNanoEvents<AudioEngineEvents>()
  const state = {
    parameters: {} as Partial<DspParameters>,
    isMicOpen: false,
    isRouteMuted: false,
    openCount: 0,
    restartCount: 0,
    /** Awaited by `openMic`, so that a test can delay or fail it. */
    beforeOpen: async (): Promise<unknown> => undefined,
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
      state.isRouteMuted = true
      state.restartCount++
    },
    clearRouteMute() {
      state.isRouteMuted = false
    },
    readMeter: () => IDLE_STATUS,
  } satisfies AudioEngine

  return {
    ...audioEngine,
    state,
    emitStatus: (status: Partial<EngineStatus>) =>
      events.emit('status', { ...IDLE_STATUS, ...status }),
  }
}
