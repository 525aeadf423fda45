// The browser's audio services without the app, which would make calls of its own.
import type { AudioCodec } from '@/services/AudioCodec'
import { createBrowserAudioServices } from '../../../dev/browser/audio/createBrowserAudioServices'
import { createBrowserFileServices } from '../../../dev/browser/files/createBrowserFileServices'
import { connectRpc } from '../../support/connectRpc'
import { measureGains } from '../testSignals'

declare function sendMessage(text: string): void

/** A Comlink proxy has no enumerable methods for `connectRpc` to copy. */
function unwrapWorkerProxies(audioCodec: AudioCodec): AudioCodec {
  return {
    ...audioCodec,
    async openReader(path) {
      const reader = await audioCodec.openReader(path)
      return {
        readFrames: (frameCount) => reader.readFrames(frameCount),
        close: () => reader.close(),
      }
    },
    async openWriter(path) {
      const writer = await audioCodec.openWriter(path)
      return {
        writeFrames: (pcm) => writer.writeFrames(pcm),
        close: () => writer.close(),
      }
    },
  }
}

export async function createPageServices() {
  const files = createBrowserFileServices()
  const audio = createBrowserAudioServices(files)
  const { captureOutput, setMicSource } = audio.controls
  await setMicSource({
    type: 'file',
    file: await (await fetch('mic.wav')).blob(),
  })
  return {
    ...audio,
    audioCodec: unwrapWorkerProxies(audio.audioCodec),
    fileSystem: files.fileSystem,
    fillStorage: () => files.controls.setFreeBytes(0),
    waitForAudio: async (durationMs: number) =>
      void (await captureOutput(durationMs)),
    measureOutput: (durationMs: number) =>
      captureOutput(durationMs).then(measureGains),
  }
}

Object.assign(globalThis, {
  receiveMessage: connectRpc(sendMessage, createPageServices).receiveText,
})
