import { UNITY_MIC_GAIN, type DspHostParameters } from '@belter/dsp'
import { expect, test, vi } from 'vitest'
import type { LoadOptions } from '@/services/Player'
import type { Services } from '@/services/Services'
import type { Remote } from '../support/connectRpc'

type Gains = { voice: number; music: number }
type ServiceName =
  | 'audioEngine'
  | 'musicPlayer'
  | 'recordingPlayer'
  | 'mixRecorder'
  | 'audioCodec'
  | 'fileSystem'

/** One implementation's services, on empty storage, and the device that they run on. */
export interface TestDevice extends Remote<Pick<Services, ServiceName>> {
  writeSong(path: string, durationMs: number): Promise<void>
  writeTextFile(path: string, text: string): Promise<void>
  /** Absent from the fakes. */
  writeBinaryFile?(path: string, bytes: Uint8Array): Promise<void>
  /** Waits on the device's clock. */
  waitForAudio(durationMs: number): Promise<unknown>
  /** The gains of the mic signal and of the song in the next `durationMs` of output. */
  measureOutput(durationMs: number): Promise<Gains>
  isMicOpen(): Promise<boolean>
  setRouteMuted(): Promise<void>
  closeMicNatively(): Promise<void>
  setHardwareSampleRate(sampleRate: number): Promise<void>
  /** Calls `openMic` while the device refuses to open its input. */
  openRefusedMic(): Promise<void>
  /** Makes the device fail while the mic is open. */
  raiseFailure(): Promise<void>
  fillStorage(): Promise<unknown>
  close(): Promise<void>
}

export interface Implementation {
  openDevice(): Promise<TestDevice>
  /** False for the fakes, which keep state and process no audio. */
  hasSamples: boolean
}

export const SONG_PATH = 'song.wav'
export const SONG_DURATION_MS = 60_000

const UNITY_PARAMETERS: Partial<DspHostParameters> = {
  micGain: UNITY_MIC_GAIN,
  musicVolume: 100,
  masterVolume: 100,
  isMuted: false,
  // The howl detector would attenuate the mic's steady sine.
  isFeedbackControlEnabled: false,
}

export const matchGains = ({ voice, music }: Gains) => ({
  voice: expect.closeTo(voice, 1),
  music: expect.closeTo(music, 1),
})

function addSteps(device: TestDevice) {
  /** Runs the device until `assert` passes. */
  const waitUntil = (assert: () => unknown) =>
    vi.waitFor(() => device.waitForAudio(50).then(assert), {
      timeout: 30_000,
      interval: 1,
    })

  return {
    ...device,
    waitUntil,

    waitForOutput: (gains: Gains) =>
      waitUntil(async () =>
        expect(await device.measureOutput(50)).toEqual(matchGains(gains))
      ),

    /** Unlike `waitForOutput`, it leaves time for an unexpected change to be heard. */
    async expectSteadyOutput(gains: Gains) {
      await device.waitForAudio(250)
      await this.waitForOutput(gains)
    },

    async playSong(player = device.musicPlayer, options?: LoadOptions) {
      await player.load(SONG_PATH, options)
      await player.play()
    },

    /** Resolves to an array that receives the value of each later event. */
    async collectEvents<Name extends string>(
      { events }: { events: { on(name: Name, listener: never): unknown } },
      name: Name
    ) {
      const values: unknown[] = []
      await events.on(
        name,
        ((value: unknown) => void values.push(value)) as never
      )
      return values
    },

    async clearRouteMute() {
      const { audioEngine } = device
      await audioEngine.clearRouteMute(
        await audioEngine.getRouteMuteGeneration()
      )
    },
  }
}

/** Adds the `device` fixture, which holds the song at `SONG_PATH` and has every volume at unity. */
export function createContractTest({ openDevice }: Implementation) {
  return test.extend<{ device: ReturnType<typeof addSteps> }>({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
    async device({}, use) {
      const device = await openDevice()
      await device.audioEngine.setParameters(UNITY_PARAMETERS)
      await device.writeSong(SONG_PATH, SONG_DURATION_MS)
      await use(addSteps(device))
      await device.close()
    },
  })
}
