import { expect } from 'vitest'
import {
  createContractTest,
  SONG_DURATION_MS,
  SONG_PATH,
  type Implementation,
} from './createContractTest'

const SILENT = { voice: 0, music: 0 }
const PLAYING = { voice: 0, music: 1 }

export function definePlayerContract(implementation: Implementation) {
  const test = createContractTest(implementation)

  test('load resolves to the duration in whole milliseconds', async ({
    device,
  }) => {
    await device.writeSong('short.wav', 1234.25)
    expect(await device.musicPlayer.load('short.wav')).toEqual({
      durationMs: 1234,
    })
  })

  test('load replaces a playing file, paused at 0 and with no end event', async ({
    device,
  }) => {
    const { musicPlayer } = device
    const ends = await device.collectEvents(musicPlayer, 'ended')
    await device.playSong()
    await musicPlayer.seek(20_000)
    await musicPlayer.load(SONG_PATH)
    const positions = await device.collectEvents(musicPlayer, 'progress')
    await device.expectSteadyOutput(SILENT)
    expect(positions).toEqual([])

    await musicPlayer.play()
    await device.waitUntil(() => expect(positions).not.toEqual([]))
    expect(positions[0]).toBeLessThan(20_000)
    expect(ends).toEqual([])
  })

  test('pause stops the sound and the progress, and a seek keeps it paused', async ({
    device,
  }) => {
    const { musicPlayer } = device
    await device.playSong()
    await device.waitForOutput(PLAYING)
    await musicPlayer.pause()
    const positions = await device.collectEvents(musicPlayer, 'progress')
    await musicPlayer.seek(20_000)
    await device.expectSteadyOutput(SILENT)
    expect(positions).toEqual([])

    await musicPlayer.play()
    await device.waitUntil(() =>
      expect(positions.at(-1)).toBeGreaterThan(20_100)
    )
    expect(positions[0]).toBeGreaterThanOrEqual(20_000)
  })

  test('the end is reported once, and play then starts again', async ({
    device,
  }) => {
    const { musicPlayer } = device
    const ends = await device.collectEvents(musicPlayer, 'ended')
    await device.playSong()
    await musicPlayer.seek(SONG_DURATION_MS - 200)
    await device.waitUntil(() => expect(ends).toHaveLength(1))
    await device.expectSteadyOutput(SILENT)

    await musicPlayer.play()
    await device.expectSteadyOutput(PLAYING)
    expect(ends).toHaveLength(1)
  })

  test('a seek is limited to the file, and NaN is refused', async ({
    device,
  }) => {
    const { musicPlayer } = device
    const ends = await device.collectEvents(musicPlayer, 'ended')
    await device.playSong()
    await expect(musicPlayer.seek(NaN)).rejects.toThrow()
    await musicPlayer.seek(-5000)
    const positions = await device.collectEvents(musicPlayer, 'progress')
    await device.waitUntil(() => expect(positions).not.toEqual([]))
    expect(positions[0]).toBeGreaterThanOrEqual(0)

    await musicPlayer.seek(2 * SONG_DURATION_MS)
    await device.waitUntil(() => expect(ends).toHaveLength(1))
  })

  test('a seek to the end does not end a paused file', async ({ device }) => {
    const { musicPlayer } = device
    const ends = await device.collectEvents(musicPlayer, 'ended')
    await device.playSong()
    await musicPlayer.pause()
    await musicPlayer.seek(SONG_DURATION_MS)
    await device.expectSteadyOutput(SILENT)
    expect(ends).toEqual([])
  })

  test('the gain applies across a seek, and only to its own file', async ({
    device,
  }) => {
    const { musicPlayer } = device
    await device.playSong(musicPlayer, { gain: 2 })
    await musicPlayer.seek(20_000)
    await device.expectSteadyOutput({ voice: 0, music: 2 })
    await device.playSong(musicPlayer)
    await device.expectSteadyOutput(PLAYING)
  })

  test('after unload, play and seek reject, and pause and unload do nothing', async ({
    device,
  }) => {
    const { musicPlayer } = device
    await device.playSong()
    await musicPlayer.unload()
    await expect(musicPlayer.play()).rejects.toThrow('no file loaded')
    await expect(musicPlayer.seek(0)).rejects.toThrow('no file loaded')
    await device.expectSteadyOutput(SILENT)
    await musicPlayer.pause()
    await musicPlayer.unload()
  })

  test.for(['missing.mp3', 'text.mp3'])(
    'a failed load of %s unloads the playing file',
    async (path, { device }) => {
      const { musicPlayer } = device
      const failures = await device.collectEvents(musicPlayer, 'failed')
      await device.writeTextFile('text.mp3', 'Set list')
      await device.playSong()
      await expect(musicPlayer.load(path)).rejects.toThrow()
      await expect(musicPlayer.play()).rejects.toThrow('no file loaded')
      await device.expectSteadyOutput(SILENT)
      expect(failures).toEqual([])
    }
  )

  test('the music volume applies to the music player and not to the recording player', async ({
    device,
  }) => {
    await device.audioEngine.setParameters({ musicVolume: 0 })
    await device.playSong(device.musicPlayer, { gain: 4 })
    await device.playSong(device.recordingPlayer)
    await device.expectSteadyOutput(PLAYING)
  })
}
