import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterEach, beforeEach, expect, test } from 'vitest'
import wavefile from 'wavefile'
import { readMonoWav, readWav, writeWav } from './wavFiles'

const SAMPLES = [0, 0.5, -0.5, 0.25, -0.75, 0.125]
let directory: string
let path: string

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'wav-files-'))
  path = join(directory, '100% голос #1.WAV')
})
afterEach(() => rm(directory, { recursive: true }))

function createWav(
  bitDepth: string,
  channelCount = 1,
  container = 'RIFF'
): any {
  const wav = new wavefile.WaveFile()
  wav.fromScratch(
    channelCount,
    22050,
    '64',
    Array(channelCount).fill(SAMPLES),
    { container }
  )
  if (bitDepth === '8a') wav.toALaw()
  else if (bitDepth === '8m') wav.toMuLaw()
  else wav.toBitDepth(bitDepth)
  return wav
}

async function expectSamples(bytes: Uint8Array, expected = SAMPLES) {
  await writeFile(path, bytes)
  const { samples, sampleRate } = await readMonoWav(path)
  expect(sampleRate).toBe(22050)
  expect([...samples]).toEqual(
    expected.map((sample) => expect.closeTo(sample, 1.3))
  )
}

test.each(['8', '8a', '8m', '16', '24', '32', '32f', '64'])(
  'reads bit depth %s in mono and stereo',
  async (bitDepth) => {
    await expectSamples(createWav(bitDepth, 1).toBuffer())
    await expectSamples(createWav(bitDepth, 2).toBuffer())
  }
)

test('reads 20-bit samples', () =>
  expectSamples(createWav('24').toBuffer().fill(20, 34, 35)))

test('reads big-endian files', () =>
  expectSamples(createWav('16', 1, 'RIFX').toBuffer()))

test('reads floats under an extensible header', async () => {
  const wav = createWav('32f', 6)
  wav.fmt.subformat[0] = 3
  await expectSamples(wav.toBuffer())
})

test('reads the complete frames of a truncated file', () =>
  expectSamples(
    createWav('24', 2).toBuffer().subarray(0, -2),
    SAMPLES.slice(0, -1)
  ))

test.each([
  ['the file is empty', new Uint8Array()],
  ['not a WAV file', Buffer.from('ID3 and then MPEG audio frames')],
  ['the file has no samples', createWav('16').toBuffer().subarray(0, 44)],
  [
    'Unsupported WAVE codec (format tag 85)',
    createWav('16').toBuffer().fill(85, 20, 21),
  ],
  ['non-finite sample near 0.0 s', createWav('32f').toBuffer().fill(255, -4)],
])('names the file and the cause: %s', async (cause, bytes) => {
  await writeFile(path, bytes)
  await expect(readWav(path)).rejects.toThrow(`cannot read ${path}: ${cause}`)
})

test('writes samples exactly', async () => {
  const audio = {
    sampleRate: 96000,
    channels: [Float32Array.of(0.1, -1e-6), Float32Array.of(1, 0)],
  }
  await writeWav(path, audio)
  expect(await readWav(path)).toEqual(audio)
})
