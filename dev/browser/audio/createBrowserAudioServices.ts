import type { BrowserFileServices } from '../files/createBrowserFileServices'
import { createAudioCodec } from './createAudioCodec'
import { createAudioEngine, type EngineControls } from './createAudioEngine'
import { createFilePlayer } from './createFilePlayer'
import { createMediaSessionControls } from './createMediaSessionControls'
import { createMicPermissions } from './createMicPermissions'
import { createMixRecorder } from './createMixRecorder'
import { AudioDevice } from './graph/AudioDevice'
import { captureOutput } from './graph/captureOutput'
import type { OutputCapture } from './worklet/protocol'

export type { MicSource } from './graph/connectMicSource'
export type { OutputCapture }

export interface BrowserAudioControls extends EngineControls {
  /** Resolves after `durationMs` of audio. Rejects if the graph is replaced meanwhile. */
  captureOutput(durationMs: number): Promise<OutputCapture>
  /** For its clock and playback statistics. */
  getAudioContext(): Promise<AudioContext>
  subscribeToGraph: AudioDevice['subscribeToGraph']
}

/**
 * The app's audio services on Web Audio. The page must be cross-origin isolated. The graph starts
 * loading at once, and the codec workers when they are first needed.
 */
export function createBrowserAudioServices(fileServices: BrowserFileServices) {
  const device = new AudioDevice()
  const { audioEngine, controls: engineControls } = createAudioEngine(device)
  const controls: BrowserAudioControls = {
    ...engineControls,
    captureOutput: (durationMs) => captureOutput(device, durationMs),
    getAudioContext: async () => (await device.getGraph()).context,
    subscribeToGraph: (listener) => device.subscribeToGraph(listener),
  }
  return {
    audioEngine,
    musicPlayer: createFilePlayer(device, 'musicInput'),
    recordingPlayer: createFilePlayer(device, 'output'),
    playbackControls: createMediaSessionControls(),
    mixRecorder: createMixRecorder(device, fileServices),
    audioCodec: createAudioCodec(fileServices.diskQuota),
    permissions: createMicPermissions(
      () => controls.getMicSource().type === 'microphone'
    ),
    controls,
  }
}
