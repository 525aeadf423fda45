import { readFileSync } from 'node:fs'
import { expect } from 'vitest'
import { CODEC_SAMPLE_RATE } from '@/services/AudioCodec'
import { concatenateSignals, createSine } from '../support/signals'
import { encodeWav } from '../support/wav'
import {
  createContractTest,
  matchGains,
  SONG_PATH,
  type Implementation,
} from './createContractTest'
import { measureGains } from './testSignals'

const readFixture = (name: string) =>
  readFileSync(new URL(`../e2e/fixtures/${name}`, import.meta.url))

/** Consecutive sines, each given as its amplitude in dBFS and its duration in seconds. */
function createToneWav(frequencyHz: number, ...segments: [number, number][]) {
  const sampleRate = 48_000
  const tones = segments.map(([amplitudeDb, durationSeconds]) =>
    createSine({
      sampleRate,
      frequencyHz,
      durationSeconds,
      rmsDb: amplitudeDb - 3.01,
    })
  )
  return encodeWav([concatenateSignals(...tones)], sampleRate)
}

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

  if (!implementation.hasSamples) return

  test('prepareFile gives the player the default track, with its true duration', async ({
    device,
  }) => {
    const { audioCodec, musicPlayer } = device
    const mp3 = readFixture('stereo-44100-vbr-cover.mp3')
    const padding = Buffer.concat([Buffer.from('ID3\x03'), Buffer.alloc(9000)])
    const cases: [name: string, expectedInfo: object, bytes?: Buffer][] = [
      ['opus.webm', { extension: 'ogg' }],
      ['video-aac.mkv', { extension: 'm4a' }],
      ['big-endian-pcm.mov', { extension: 'wav' }],
      ['stream-capture.ogg', { extension: 'ogg' }],
      ['silent-start.aac', {}],
      ['second-track-default.mp4', { extension: 'm4a' }],
      ['duet.flac', { artist: 'First, Second' }],
      [
        'padded.mp3',
        { extension: 'mp3' },
        Buffer.concat([padding, mp3.subarray(mp3.indexOf('fffb', 'hex'))]),
      ],
      [
        'truncated.mp3',
        { title: 'Tagged tone', durationMs: expect.closeTo(1000, -2.8) },
        mp3.subarray(0, mp3.length / 2),
      ],
    ]
    for (const [name, expectedInfo, bytes = readFixture(name)] of cases) {
      await device.writeBinaryFile!(name, bytes)
      const result = await audioCodec.prepareFile(name, 60_000)
      expect(result, name).toMatchObject({
        info: { durationMs: expect.closeTo(2000, -2.4), ...expectedInfo },
      })
      const { durationMs } = await musicPlayer.load(name)
      expect(result, name).toMatchObject({
        info: { durationMs: expect.closeTo(durationMs, -2) },
      })
      const { integratedLufs } = await audioCodec.measureLoudness(name)
      expect(integratedLufs, name).toBeCloseTo(-13, -0.3)
    }
  })

  test('prepareFile refuses an archive that holds an uncompressed MP3 file', async ({
    device,
  }) => {
    const bytes = Buffer.concat([
      Buffer.from('PK\x03\x04'),
      readFixture('mono-8000.mp3'),
    ])
    await device.writeBinaryFile!('song.mp3', bytes)
    expect(await device.audioCodec.prepareFile('song.mp3', 60_000)).toEqual({
      status: 'archive',
      formatName: 'ZIP',
    })
  })

  test('measureLoudness weights and gates as BS.1770 does', async ({
    device,
  }) => {
    for (const [wav, expectedLufs, peakDb] of [
      [createToneWav(1000, [-23, 1]), -23, -23],
      [createToneWav(40, [-23, 1]), -29.25, -23],
      [createToneWav(10_000, [-23, 1]), -19.65, -23],
      // The three blocks that overlap the level change pass the relative gate.
      [createToneWav(1000, [-23, 2], [-45, 2]), -23.33, -23],
      [createToneWav(1000, [-75, 1]), null, -75],
      [createToneWav(1000, [-23, 0.3]), null, -23],
    ] as const) {
      await device.writeBinaryFile!('tone.wav', wav)
      expect(await device.audioCodec.measureLoudness('tone.wav')).toEqual({
        integratedLufs: expectedLufs && expect.closeTo(expectedLufs, 1),
        peak: expect.closeTo(10 ** (peakDb / 20), 2),
      })
    }
  })
}
