import { createAudioFile } from '../../dev/fakes/createFakeFiles'
import { createFakeServices } from '../../dev/fakes/createFakeServices'
import { describeContracts } from './describeContracts'

async function openDevice() {
  const services = createFakeServices()
  const { audioEngine, musicPlayer, recordingPlayer, disk } = services
  const { state } = audioEngine

  async function waitForAudio(durationMs: number) {
    musicPlayer.advanceTime(durationMs)
    recordingPlayer.advanceTime(durationMs)
  }

  /** What the state that unit tests assert on stands for. */
  async function measureOutput(durationMs: number) {
    await waitForAudio(durationMs)
    if (state.isRouteMuted) return { voice: 0, music: 0 }
    const { isMuted, musicVolume } = state.parameters
    const [musicGain, recordingGain] = [musicPlayer, recordingPlayer].map(
      ({ state: { isPlaying, gain } }) => (isPlaying ? gain : 0)
    )
    return {
      voice: Number(state.isMicOpen && !isMuted),
      music: (musicVolume === 0 ? 0 : musicGain) + recordingGain,
    }
  }

  return {
    ...services,
    waitForAudio,
    measureOutput,
    writeSong: async (path: string, durationMs: number) =>
      void disk.files.set(
        path,
        createAudioFile({
          extension: 'wav',
          durationMs: Math.round(durationMs),
        })
      ),
    writeTextFile: services.fileSystem.appendAsciiFile,
    isMicOpen: async () => state.isMicOpen,
    setRouteMuted: async () => audioEngine.setRouteMuted(),
    closeMicNatively: audioEngine.closeMic,
    setHardwareSampleRate: async () => {},
    async openRefusedMic() {
      const { beforeOpen } = state
      state.beforeOpen = () => Promise.reject(new Error('The mic was refused'))
      await audioEngine.openMic().finally(() => (state.beforeOpen = beforeOpen))
    },
    raiseFailure: async () =>
      audioEngine.events.emit('failed', new Error('The device failed')),
    fillStorage: async () => (disk.freeBytes = 0),
    close: async () => {},
  }
}

describeContracts({ openDevice, hasSamples: false })
