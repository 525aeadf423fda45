import { expect } from 'vitest'
import { CODEC_SAMPLE_RATE } from '@/services/AudioCodec'
import {
  createContractTest,
  matchGains,
  type Implementation,
  type TestDevice,
} from './createContractTest'
import { measureGains } from './testSignals'

const DIRECTORY = 'recordings'
const PATH = `${DIRECTORY}/first.m4a`
const SECOND_PATH = `${DIRECTORY}/second.m4a`

async function startRecording(device: TestDevice) {
  await device.fileSystem.createDirectory(DIRECTORY)
  await device.audioEngine.openMic()
  await device.mixRecorder.start(PATH)
}

async function expectOneRecording({ fileSystem, audioCodec }: TestDevice) {
  expect(await fileSystem.listFiles(DIRECTORY)).toEqual([PATH])
  expect(await audioCodec.probeFile(PATH)).toMatchObject({
    status: 'ok',
    info: { extension: 'm4a' },
  })
}

export function defineRecorderContract(implementation: Implementation) {
  const test = createContractTest(implementation)

  test('a second start is refused, and a second stop does nothing', async ({
    device,
  }) => {
    const { mixRecorder, fileSystem } = device
    await startRecording(device)
    await expect(mixRecorder.start(SECOND_PATH)).rejects.toThrow()
    await device.waitForAudio(300)
    await mixRecorder.stop()
    await expectOneRecording(device)

    await fileSystem.deleteFile(PATH)
    await mixRecorder.stop()
    expect(await fileSystem.listFiles(DIRECTORY)).toEqual([])
  })

  test('stop saves a recording whose engine has failed', async ({ device }) => {
    await startRecording(device)
    await device.waitForAudio(300)
    await device.raiseFailure()
    await device.mixRecorder.stop()
    await expectOneRecording(device)
  })

  test('recover keeps a finished file, and deletes one without audio', async ({
    device,
  }) => {
    const { mixRecorder, fileSystem } = device
    await startRecording(device)
    await device.waitForAudio(300)
    await mixRecorder.stop()
    const probeResult = await device.audioCodec.probeFile(PATH)
    expect(await mixRecorder.recover(PATH)).toBe(true)
    expect(await device.audioCodec.probeFile(PATH)).toEqual(probeResult)

    expect(await mixRecorder.recover(SECOND_PATH)).toBe(false)
    await device.writeTextFile(SECOND_PATH, '')
    expect(await mixRecorder.recover(SECOND_PATH)).toBe(false)
    expect(await fileSystem.listFiles(DIRECTORY)).toEqual([PATH])
  })

  if (!implementation.hasSamples) return

  test('a failed start allows the next, and an immediate stop leaves no unplayable file', async ({
    device,
  }) => {
    const { mixRecorder, fileSystem } = device
    await expect(mixRecorder.start(PATH)).rejects.toThrow()
    await fileSystem.createDirectory(DIRECTORY)
    // Only some of these stop before the first block of audio.
    for (let index = 0; index < 12; index++) {
      await mixRecorder.start(`${DIRECTORY}/${index}.m4a`)
      await mixRecorder.stop()
    }
    for (const path of await fileSystem.listFiles(DIRECTORY)) {
      expect(await device.audioCodec.probeFile(path)).toMatchObject({
        status: 'ok',
      })
    }
  })

  test('the file has the voice and the music before the master volume, and not the recording player', async ({
    device,
  }) => {
    const { audioEngine, audioCodec } = device
    await audioEngine.openMic()
    await device.playSong(device.musicPlayer, { gain: 0.5 })
    await device.waitForOutput({ voice: 1, music: 0.5 })
    await audioEngine.setParameters({ masterVolume: 0 })
    await device.playSong(device.recordingPlayer, { gain: 4 })
    await startRecording(device)
    await device.waitForAudio(1000)
    await device.mixRecorder.stop()

    // On a loaded machine the song can have gaps, so each block is measured alone.
    const reader = await audioCodec.openReader(PATH)
    const blockGains = []
    for (let blockIndex = 0; blockIndex < 8; blockIndex++) {
      const [left, right] = await reader.readFrames(CODEC_SAMPLE_RATE / 10)
      blockGains.push(measureGains({ left, right }))
    }
    await reader.close()
    expect(blockGains).toContainEqual(matchGains({ voice: 1, music: 0.5 }))
  })

  test('full storage aborts once, and stop keeps what was written', async ({
    device,
  }) => {
    const causes = await device.collectEvents(device.mixRecorder, 'aborted')
    await startRecording(device)
    await device.waitUntil(async () =>
      expect(await device.fileSystem.getFileSize(PATH)).toBeGreaterThan(10_000)
    )
    await device.fillStorage()
    await device.waitUntil(() => expect(causes).not.toEqual([]))
    await device.mixRecorder.stop()
    expect(causes).toEqual(['storage-full'])
    await expectOneRecording(device)
  })
}
