import { decodeMeasurements, encodeParameters } from '@belter/dsp'
import { createNanoEvents } from 'nanoevents'
import NativeAudioEngine from '@/native/specs/NativeAudioEngine'
import type { AudioEngine, AudioEngineEvents } from '@/services/AudioEngine'
import type { DeviceStreams } from './createDeviceStreams'

export function createAudioEngine(streams: DeviceStreams): AudioEngine {
  const events = createNanoEvents<AudioEngineEvents>()
  const readStatus = () =>
    decodeMeasurements((id) => NativeAudioEngine.getMeasurement(id))

  function releaseIfIdle() {
    streams.releaseIfIdle().catch((error) => events.emit('failed', error))
  }

  NativeAudioEngine.onStatus(() => events.emit('status', readStatus()))
  NativeAudioEngine.onStreamsRestarted(() => events.emit('streamsRestarted'))
  NativeAudioEngine.onIdle(releaseIfIdle)
  NativeAudioEngine.onFailure((message) => {
    releaseIfIdle()
    events.emit('failed', new Error(message))
  })

  return {
    setParameters(parameters) {
      for (const [id, value] of encodeParameters(parameters)) {
        NativeAudioEngine.setParameter(id, value)
      }
    },
    openMic: streams.openMic,
    closeMic: streams.closeMic,
    restartStreams: streams.restartStreams,
    setInputSharingMode: (mode) => streams.setInputShared(mode === 'shared'),
    getRouteMuteGeneration: () => NativeAudioEngine.getRouteMuteGeneration(),
    clearRouteMute: (generation) =>
      NativeAudioEngine.clearRouteMute(generation),
    readMeter: readStatus,
    events,
  }
}
