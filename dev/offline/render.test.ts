import { spawnSync } from 'node:child_process'
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, expect, test } from 'vitest'
import {
  computeCents,
  computeRmsDb,
  createSine,
  createSpeech,
  createVowel,
  estimateF0,
} from '../../tests/support/signals'
import { renderVoice } from './renderVoice'
import { readWav, writeWav } from '../../tests/support/wav'

const directory = mkdtempSync(join(tmpdir(), 'render-'))
const inputName = 'my voice.wav'

beforeAll(() => {
  const vowel = createVowel({
    sampleRate: 192000,
    durationSeconds: 0.5,
    f0Hz: 150,
  })
  return writeWav(join(directory, inputName), {
    sampleRate: 192000,
    channels: [vowel, vowel],
  })
})
afterAll(() => rmSync(directory, { recursive: true }))

function runRender(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    [
      '--import=tsx',
      join(import.meta.dirname, 'render.ts'),
      ...commandArguments,
    ],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: directory },
    }
  )
}

test("renders a 192 kHz stereo file, with paths relative to the caller's directory", async () => {
  expect(
    runRender(
      '--effect',
      'chipmunk',
      '--intensity',
      '100',
      inputName,
      'output.wav'
    )
  ).toMatchObject({ status: 0 })
  const { sampleRate, channels } = await readWav(join(directory, 'output.wav'))
  expect(channels.map((channel) => channel.length / sampleRate)).toEqual([0.5])
  expect(
    Math.abs(computeCents(estimateF0(channels[0], sampleRate), 300))
  ).toBeLessThan(10)
})

test.each([
  [
    ['--effect', 'robot', '--intensity', '140'],
    'intensity must be in [0, 100], got 140',
  ],
  [['--effect', 'alien'], 'got "alien"'],
  [['--effect', 'girl', '--pitch-mode', 'auto'], 'got "auto"'],
])('refuses %j and writes nothing', (options, expectedMessage) => {
  expect(runRender(...options, inputName, 'refused.wav')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  })
  expect(existsSync(join(directory, 'refused.wav'))).toBe(false)
})

test('streams the samples of a whole-clip render, with every option applied', async () => {
  const sampleRate = 16000
  const samples = createSpeech({ sampleRate, durationSeconds: 2 })
  await writeWav(join(directory, 'speech.wav'), {
    sampleRate,
    channels: [samples],
  })
  for (const effectId of ['girl', 'reverb'] as const) {
    const options = `--effect ${effectId} --cleanup --pitch-mode in-key --tail`
    runRender(...options.split(' '), 'speech.wav', 'output.wav')
    const { channels } = await readWav(join(directory, 'output.wav'))
    expect(channels).toEqual(
      await renderVoice(samples, {
        sampleRate,
        effectId,
        voiceCleanupEnabled: true,
        pitchMode: 'in-key',
        includesTail: true,
      })
    )
  }
})

test('refuses a non-finite sample late in the file and leaves no file', async () => {
  const channels = [new Float32Array(16000).fill(NaN, -1)]
  await writeWav(join(directory, 'nan.wav'), { sampleRate: 16000, channels })
  const expectedNames = readdirSync(directory)
  expect(
    runRender('--effect', 'robot', 'nan.wav', 'refused.wav')
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('non-finite sample near 0.9 s'),
  })
  expect(readdirSync(directory)).toEqual(expectedNames)
})

test('refuses to overwrite its input', () => {
  const expected = readFileSync(join(directory, inputName))
  expect(
    runRender('--effect', 'robot', inputName, `./${inputName}`).stderr
  ).toContain('would overwrite the input')
  expect(readFileSync(join(directory, inputName)).equals(expected)).toBe(true)
})

test('renderVoice keeps the first milliseconds, and appends a stereo tail on request', async () => {
  const sampleRate = 16000
  const tone = createSine({
    sampleRate,
    durationSeconds: 0.2,
    frequencyHz: 1000,
  })
  const channels = await renderVoice(tone, {
    sampleRate,
    effectId: 'reverb',
    includesTail: true,
  })
  expect(channels).toHaveLength(2)
  expect(computeRmsDb(channels[0].subarray(16, 80))).toBeGreaterThan(-22)
  expect(channels[0].length / sampleRate).toBeGreaterThan(1)
  expect(channels[0].length / sampleRate).toBeLessThan(3)
})
