// The browser's audio services without the app, which would make calls of its own.
import type { DspHostParameters } from '@belter/dsp'
import dspModuleUrl from '@belter/dsp/dsp.wasm?url'
import type { AudioCodec, PcmWriter } from '@/services/AudioCodec'
import { createBrowserAudioServices } from '../../../dev/browser/audio/createBrowserAudioServices'
import { createBrowserFileServices } from '../../../dev/browser/files/createBrowserFileServices'
import { OfflineMixer } from '../../../dev/offline/OfflineMixer'
import { connectRpc } from '../../support/connectRpc'
import { measureGains, MIC_SAMPLE_RATE } from '../testSignals'

declare function sendMessage(text: string): void

const files = createBrowserFileServices()
const audio = createBrowserAudioServices(files)
const { audioEngine, controls } = audio
const openWriters = new Set<PcmWriter>()

/** A Comlink proxy has no enumerable methods for `connectRpc` to copy. */
const audioCodec: AudioCodec = {
  ...audio.audioCodec,
  async openReader(path) {
    const reader = await audio.audioCodec.openReader(path)
    return {
      readFrames: (frameCount) => reader.readFrames(frameCount),
      close: () => reader.close(),
    }
  },
  async openWriter(path) {
    const writer = await audio.audioCodec.openWriter(path)
    openWriters.add(writer)
    return {
      writeFrames: (pcm) => writer.writeFrames(pcm),
      close: () => writer.close().finally(() => openWriters.delete(writer)),
    }
  },
}

/** Returns to the idle state and to empty storage. */
async function resetServices() {
  await audio.mixRecorder.stop()
  await Promise.all([
    audioEngine.closeMic(),
    audio.musicPlayer.unload(),
    audio.recordingPlayer.unload(),
  ])
  await Promise.allSettled([...openWriters].map((writer) => writer.close()))
  openWriters.clear()
  controls.setHardwareSampleRate(MIC_SAMPLE_RATE)
  await audioEngine.restartStreams()
  audioEngine.clearRouteMute(audioEngine.getRouteMuteGeneration())
  files.controls.setFreeBytes(null)
  const root = await navigator.storage.getDirectory()
  for await (const name of root.keys())
    await root.removeEntry(name, { recursive: true })
}

/** The output of the DSP module on the browser's WebAssembly engine. */
async function processSignal(
  parameters: Partial<DspHostParameters>,
  micSamples: Float32Array
) {
  const module = await WebAssembly.compileStreaming(fetch(dspModuleUrl))
  const mixer = new OfflineMixer(module, MIC_SAMPLE_RATE)
  mixer.setParameters(parameters)
  return mixer.processSignal(micSamples).output
}

export async function getPageServices() {
  const file = await (await fetch('mic.wav')).blob()
  await controls.setMicSource({ type: 'file', file })
  return {
    ...audio,
    audioCodec,
    fileSystem: files.fileSystem,
    resetServices,
    processSignal,
    fillStorage: () => files.controls.setFreeBytes(0),
    waitForAudio: async (durationMs: number) =>
      void (await controls.captureOutput(durationMs)),
    measureOutput: (durationMs: number) =>
      controls.captureOutput(durationMs).then(measureGains),
  }
}

Object.assign(globalThis, {
  receiveMessage: connectRpc(sendMessage, getPageServices).receiveText,
})
