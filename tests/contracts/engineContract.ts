import { expect } from 'vitest'
import { createContractTest, type Implementation } from './createContractTest'

export function defineEngineContract(implementation: Implementation) {
  const test = createContractTest(implementation)

  test('openMic and closeMic are idempotent, and leave the music playing', async ({
    device,
  }) => {
    const { audioEngine } = device
    await device.playSong()
    await audioEngine.openMic()
    await audioEngine.openMic()
    expect(await device.isMicOpen()).toBe(true)
    await device.waitForOutput({ voice: 1, music: 1 })

    await audioEngine.closeMic()
    expect(await device.isMicOpen()).toBe(false)
    await audioEngine.closeMic()
    await device.expectSteadyOutput({ voice: 0, music: 1 })
  })

  test('the mic reopens after a system surface has closed it', async ({
    device,
  }) => {
    await device.audioEngine.openMic()
    await device.closeMicNatively()
    await device.waitUntil(async () =>
      expect(await device.isMicOpen()).toBe(false)
    )
    await device.audioEngine.openMic()
    await device.waitForOutput({ voice: 1, music: 0 })
  })

  test('parameters outlast the streams, and an invalid value changes none', async ({
    device,
  }) => {
    const { audioEngine } = device
    await audioEngine.openMic()
    await audioEngine.setParameters({ isMuted: true })
    await audioEngine.closeMic()
    await expect(async () =>
      audioEngine.setParameters({ isMuted: false, micGain: 140 })
    ).rejects.toThrow('micGain must be in [0, 100], got 140')
    await audioEngine.openMic()
    await device.expectSteadyOutput({ voice: 0, music: 0 })
    await audioEngine.setParameters({ isMuted: false })
    await device.waitForOutput({ voice: 1, music: 0 })
  })

  test('the route mute silences the voice and both players until its own generation is cleared', async ({
    device,
  }) => {
    const { audioEngine } = device
    await audioEngine.openMic()
    await device.setRouteMuted()
    const staleGeneration = await audioEngine.getRouteMuteGeneration()
    await device.setRouteMuted()
    await audioEngine.clearRouteMute(staleGeneration)
    await device.playSong(device.musicPlayer)
    await device.playSong(device.recordingPlayer)
    await device.expectSteadyOutput({ voice: 0, music: 0 })

    await device.musicPlayer.pause()
    await device.clearRouteMute()
    await audioEngine.clearRouteMute(staleGeneration)
    await device.expectSteadyOutput({ voice: 1, music: 1 })
  })

  test.for([48_000, 44_100])(
    'restartStreams at %i Hz sets the route mute, and keeps the mic and the song',
    async (sampleRate, { device }) => {
      const { audioEngine, musicPlayer } = device
      await audioEngine.openMic()
      await device.playSong(musicPlayer, { gain: 0.5 })
      await musicPlayer.seek(10_000)
      await device.setHardwareSampleRate(sampleRate)
      await audioEngine.restartStreams()
      const positions = await device.collectEvents(musicPlayer, 'progress')
      await device.expectSteadyOutput({ voice: 0, music: 0 })

      await device.clearRouteMute()
      await device.waitForOutput({ voice: 1, music: 0.5 })
      await device.waitUntil(() => expect(positions).not.toEqual([]))
      expect(positions[0]).toBeGreaterThanOrEqual(10_000)
    }
  )

  test('a change of the input sharing mode keeps the mic state and the song', async ({
    device,
  }) => {
    const { audioEngine } = device
    await audioEngine.setInputSharingMode('shared')
    expect(await device.isMicOpen()).toBe(false)
    await audioEngine.openMic()
    await device.playSong()
    await audioEngine.setInputSharingMode('exclusive')
    await device.expectSteadyOutput({ voice: 1, music: 1 })
  })

  test('a refused mic start rejects, the song continues and the next start works', async ({
    device,
  }) => {
    const failures = await device.collectEvents(device.audioEngine, 'failed')
    await device.playSong()
    await expect(device.openRefusedMic()).rejects.toThrow()
    expect(await device.isMicOpen()).toBe(false)
    await device.expectSteadyOutput({ voice: 0, music: 1 })

    await device.audioEngine.openMic()
    await device.waitForOutput({ voice: 1, music: 1 })
    expect(failures).toEqual([])
  })

  test('a failure is reported once, closes the mic and pauses the players; all start again', async ({
    device,
  }) => {
    const { audioEngine, musicPlayer } = device
    const failures = await device.collectEvents(audioEngine, 'failed')
    await audioEngine.openMic()
    await device.playSong(musicPlayer)
    await device.playSong(device.recordingPlayer)
    await device.raiseFailure()
    await device.waitUntil(async () =>
      expect(await device.isMicOpen()).toBe(false)
    )

    await audioEngine.openMic()
    await device.expectSteadyOutput({ voice: 1, music: 0 })
    await musicPlayer.play()
    await device.waitForOutput({ voice: 1, music: 1 })
    expect(failures).toEqual([expect.any(Error)])
  })

  if (!implementation.hasSamples) return

  test('the status and the meter follow the voice, and end with the mic', async ({
    device,
  }) => {
    const { audioEngine } = device
    // −26 dBFS on a scale of 60 dB.
    const expectedReading = { level: expect.closeTo(1 - 26 / 60, 1) }
    const statuses = await device.collectEvents(audioEngine, 'status')
    await device.playSong()
    await audioEngine.openMic()
    await device.waitUntil(() =>
      expect(statuses.at(-1)).toMatchObject(expectedReading)
    )
    expect(await audioEngine.readMeter()).toMatchObject(expectedReading)

    await audioEngine.closeMic()
    const laterStatuses = await device.collectEvents(audioEngine, 'status')
    await device.waitForAudio(250)
    await device.waitUntil(async () =>
      expect(await audioEngine.readMeter()).toMatchObject({ level: 0 })
    )
    expect(laterStatuses).toEqual([])
  })
}
