import { spawnSync } from 'node:child_process'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { beforeEach, expect, it } from 'vitest'
import { createTestDirectory } from '../../tests/support/testFixtures'
import { computeRms, createSine } from '../../tests/support/signals'
import { readWav, writeWav } from '../../tests/support/wav'

const INPUT_NAME = 'Für Elise (100% live).wav'
const vocals = createSine({
  sampleRate: 48_000,
  frequencyHz: 1000,
  durationSeconds: 0.2,
})
let directory: string

beforeEach(async () => {
  directory = await createTestDirectory()
  await writeWav(join(directory, INPUT_NAME), {
    sampleRate: 48_000,
    channels: [vocals],
  })
  await writeFile(join(directory, 'output.wav'), 'previous output')
})

function runCommand(commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/offline/removeVocals.ts', ...commandArguments],
    {
      cwd: join(import.meta.dirname, '../..'),
      encoding: 'utf8',
      env: {
        ...process.env,
        INIT_CWD: directory,
        UNPINNED_SEPARATION_MODEL_DIRECTORY: directory,
      },
    }
  )
}

it('converts a mono 48 kHz file at the given guide level', async () => {
  const result = runCommand([
    '--generated-model',
    '--guide-level',
    '30',
    INPUT_NAME,
    'output.wav',
  ])
  expect(result).toMatchObject({ status: 0, stderr: '' })

  const { sampleRate, channels } = await readWav(join(directory, 'output.wav'))
  expect(channels.map(({ length }) => length / sampleRate)).toEqual([0.2, 0.2])
  expect(computeRms(channels[0]) / computeRms(vocals)).toBeCloseTo(0.3)
})

it.each([
  ['a missing model', [INPUT_NAME, 'output.wav'], 'vocals.onnx'],
  [
    'an input that is not WAV',
    ['output.wav', 'new.wav'],
    'output.wav: not a WAV file',
  ],
  [
    'the input as output',
    [INPUT_NAME, `./${INPUT_NAME}`],
    'would overwrite the input',
  ],
  [
    'an empty guide level',
    ['--guide-level=', INPUT_NAME, 'output.wav'],
    'must be a number in [0, 100], got ""',
  ],
])(
  'rejects %s and changes no file',
  async (_, commandArguments, expectedMessage) => {
    expect(runCommand(commandArguments)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    })
    expect((await readdir(directory)).sort()).toEqual([
      INPUT_NAME,
      'output.wav',
    ])
    expect(await readFile(join(directory, 'output.wav'), 'utf8')).toBe(
      'previous output'
    )
  }
)
