// The browser's audio services without the app, which would make calls of its own.
import type { AudioCodec } from '@/services/AudioCodec'
import { createBrowserAudioServices } from '../../../dev/browser/audio/createBrowserAudioServices'
import { createBrowserFileServices } from '../../../dev/browser/files/createBrowserFileServices'
import { connectRpc } from '../../support/connectRpc'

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

export async function createPageServices(micFileUrl: string) {
  const files = createBrowserFileServices()
  const audio = createBrowserAudioServices(files)
  const file = await (await fetch(micFileUrl)).blob()
  await audio.controls.setMicSource({ type: 'file', file })
  return {
    ...audio,
    audioCodec: unwrapWorkerProxies(audio.audioCodec),
    fileSystem: files.fileSystem,
    fileControls: files.controls,
  }
}

Object.assign(globalThis, {
  receiveMessage: connectRpc(sendMessage, createPageServices).receiveText,
})
