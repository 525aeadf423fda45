import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import wavefile from 'wavefile'
import { CODEC_SAMPLE_RATE } from '@/services/AudioCodec'
import { readWav } from '../../tests/support/wav'
import {
  computePeak,
  concatenateSignals,
  createSine,
} from '../../tests/support/signals'
import { createTestDirectory } from '../../tests/support/testFixtures'
import { wavCodec } from './wavCodec'

const createTone = (sampleRate: number) =>
  createSine({ sampleRate, frequencyHz: 440, durationSeconds: 0.5 })
const createWavPath = async () => join(await createTestDirectory(), 'song.wav')

it.each([
  {
    sampleRate: 44_100,
    bitDepth: '16',
    channelGains: [1, -1],
    expectedGains: [1, -1],
  },
  {
    sampleRate: 48_000,
    bitDepth: '24',
    channelGains: [1],
    expectedGains: [1, 1],
  },
  {
    sampleRate: 8_000,
    bitDepth: '16',
    channelGains: [1],
    expectedGains: [1, 1],
  },
  {
    sampleRate: 96_000,
    bitDepth: '32',
    channelGains: [1, 0, 1],
    expectedGains: [1.39385, 0.57735],
  },
  {
    sampleRate: 352_800,
    bitDepth: '24',
    channelGains: [1],
    expectedGains: [1, 1],
  },
])(
  'reads $bitDepth-bit PCM at $sampleRate Hz as stereo at 44.1 kHz',
  async ({ sampleRate, bitDepth, channelGains, expectedGains }) => {
    const fullScale = 2 ** (Number(bitDepth) - 1)
    const channels = channelGains.map((gain) =>
      createTone(sampleRate).map((sample) =>
        Math.round(sample * gain * fullScale)
      )
    )
    const wav = new wavefile.WaveFile()
    wav.fromScratch(channels.length, sampleRate, bitDepth, channels)
    const path = await createWavPath()
    await writeFile(path, wav.toBuffer())

    const reader = await wavCodec.openReader(path)
    const chunks = [
      await reader.readFrames(5001),
      await reader.readFrames(CODEC_SAMPLE_RATE),
    ]
    await reader.close()

    const tone = createTone(CODEC_SAMPLE_RATE)
    expect(chunks.map(([left]) => left.length)).toEqual([
      5001,
      tone.length - 5001,
    ])
    expectedGains.forEach((gain, channelIndex) => {
      const samples = concatenateSignals(
        ...chunks.map((chunk) => chunk[channelIndex])
      )
      const error = samples.map((sample, index) => sample - gain * tone[index])
      // The resampler's filter rings at the abrupt ends of the tone.
      expect(computePeak(error.subarray(500, -500))).toBeLessThan(1e-4)
    })
  }
)

it('writes consecutive chunks without clipping', async () => {
  const path = await createWavPath()
  const writer = await wavCodec.openWriter(path)
  await writer.writeFrames([
    Float32Array.of(1.5, 0.25),
    Float32Array.of(-1.5, 0),
  ])
  await writer.writeFrames([Float32Array.of(0.5), Float32Array.of(1)])
  await writer.close()
  expect(await readWav(path)).toEqual({
    sampleRate: CODEC_SAMPLE_RATE,
    channels: [Float32Array.of(1.5, 0.25, 0.5), Float32Array.of(-1.5, 0, 1)],
  })
})
