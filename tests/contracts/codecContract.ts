import { expect } from 'vitest'
import { CODEC_SAMPLE_RATE } from '@/services/AudioCodec'
import {
  createContractTest,
  matchGains,
  SONG_PATH,
  type Implementation,
} from './createContractTest'
import { measureGains } from './testSignals'

export function defineCodecContract(implementation: Implementation) {
  const test = createContractTest(implementation)

  test('probeFile goes by the content, and rejects a missing file', async ({
    device,
  }) => {
    const { audioCodec } = device
    await device.writeSong('wave.mp3', 1500)
    await device.writeTextFile('text.mp3', 'Set list')
    expect(await audioCodec.probeFile('wave.mp3')).toEqual({
      status: 'ok',
      info: { extension: 'wav', durationMs: 1500, title: null, artist: null },
    })
    expect(await audioCodec.probeFile('text.mp3')).toMatchObject({
      status: 'not-audio',
    })
    await expect(audioCodec.probeFile('missing.mp3')).rejects.toThrow()
  })

  test('a reader returns full blocks until the end, and refuses a file without audio', async ({
    device,
  }) => {
    const { audioCodec } = device
    await device.writeSong('short.wav', 1000)
    const reader = await audioCodec.openReader('short.wav')
    for (const expectedCount of [30_000, CODEC_SAMPLE_RATE - 30_000, 0]) {
      const [left, right] = await reader.readFrames(30_000)
      expect([left.length, right.length]).toEqual([
        expectedCount,
        expectedCount,
      ])
    }
    await reader.close()

    await device.writeTextFile('text.mp3', 'Set list')
    await expect(audioCodec.openReader('text.mp3')).rejects.toThrow()
  })

  test('a written file has the duration of its frames', async ({ device }) => {
    const { audioCodec } = device
    const reader = await audioCodec.openReader(SONG_PATH)
    const writer = await audioCodec.openWriter('copy.m4a')
    await writer.writeFrames(await reader.readFrames(CODEC_SAMPLE_RATE))
    await Promise.all([reader.close(), writer.close()])
    expect(await audioCodec.probeFile('copy.m4a')).toMatchObject({
      status: 'ok',
      info: { extension: 'm4a', durationMs: 1000 },
    })
    if (!implementation.hasSamples) return

    const copyReader = await audioCodec.openReader('copy.m4a')
    const [left, right] = await copyReader.readFrames(CODEC_SAMPLE_RATE)
    await copyReader.close()
    expect(measureGains({ left, right })).toEqual(
      matchGains({ voice: 0, music: 1 })
    )
  })

  test('a writer refuses channels of unequal lengths', async ({ device }) => {
    const writer = await device.audioCodec.openWriter('copy.m4a')
    await expect(
      writer.writeFrames([new Float32Array(2), new Float32Array(3)])
    ).rejects.toThrow('got 2 and 3')
  })
}
