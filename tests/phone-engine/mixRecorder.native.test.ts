import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { beforeAll, expect, test } from 'vitest'
import {
  computePowerSpectrum,
  createNoise,
  createSine,
  measureToneDb,
  mixSignals,
} from '../support/signals'
import {
  createMicCommand,
  createParameterCommands,
  createScratchPath,
  createWavFile,
  decodeWithFfmpeg,
  renderOutput,
  runFfmpegTool,
  runHarness,
  setUpHarness,
  type Command,
} from './testHarness'

setUpHarness()

const VOICE_HZ = 500
const MUSIC_HZ = 2000
const SIGNAL = { sampleRate: 48_000, durationSeconds: 20 }

let liveCommands: Command[]
beforeAll(async () => {
  // The noise makes the encoder use its full bit rate.
  const song = mixSignals(
    createSine({ ...SIGNAL, frequencyHz: MUSIC_HZ }),
    createNoise(SIGNAL)
  )
  liveCommands = [
    createMicCommand(createSine({ ...SIGNAL, frequencyHz: VOICE_HZ })),
    ...createParameterCommands({
      musicVolume: 80,
      masterVolume: 50,
      isFeedbackControlEnabled: false,
    }),
    ['load', 0, await createWavFile(48_000, song)],
    ['open-mic', 48_000],
    ['play', 0],
    ['advance', 400],
  ]
})

function recordTake(commands: Command[]) {
  const path = createScratchPath('take.m4a')
  return {
    path,
    ...renderOutput([...liveCommands, ['start-recording', path], ...commands]),
  }
}

function measureTones(samples: Float32Array, sampleRate: number) {
  const spectrum = computePowerSpectrum(samples, sampleRate)
  const voiceDb = measureToneDb(spectrum, VOICE_HZ)
  return { voiceDb, balanceDb: voiceDb - measureToneDb(spectrum, MUSIC_HZ) }
}

/** Checks that the app's decoder and the FFmpeg command agree on the length. */
function measurePlayableSeconds(path: string): number {
  const [{ durationMs }] = runHarness([['probe', path]]).getEvents('probe')
  const decodedSeconds = decodeWithFfmpeg(path)[0].length / 44_100
  expect(Math.abs(durationMs / 1000 - decodedSeconds)).toBeLessThan(0.1)
  return durationMs / 1000
}

const isFragmented = (path: string) => readFileSync(path).includes('mvex')
const recoverFiles = (...paths: string[]) =>
  runHarness(paths.map((path) => ['recover-recording', path]))
    .getEvents('recovery')
    .map(({ hasAudio }) => hasAudio)

test('a recording is indexed 44.1 kHz AAC with the heard balance, before master volume', () => {
  const { path, output } = recordTake([
    ['advance', 10_000],
    ['stop-recording'],
    ['stop-recording'],
  ])
  const { streams } = JSON.parse(
    runFfmpegTool('ffprobe', '-of', 'json', '-show_streams', path)
  )
  expect(streams).toMatchObject([
    { codec_name: 'aac', profile: 'LC', sample_rate: '44100', channels: 2 },
  ])
  expect(isFragmented(path)).toBe(false)
  expect(measurePlayableSeconds(path)).toBeCloseTo(10, 2)

  const heard = measureTones(output[0], 48_000)
  const recorded = measureTones(decodeWithFfmpeg(path)[0], 44_100)
  expect(recorded.balanceDb).toBeCloseTo(heard.balanceDb, 0)
  expect(recorded.voiceDb).toBeGreaterThan(heard.voiceDb + 10)
})

test('a recording continues at the right pitch across a sample-rate change', () => {
  const { path } = recordTake([
    ['advance', 2000],
    ['restart-streams', 24_000],
    ['advance', 2000],
    ['stop-recording'],
  ])
  const [samples] = decodeWithFfmpeg(path)
  const [firstDb, secondDb] = [
    samples.subarray(0, 66_000),
    samples.subarray(-66_000),
  ].map((part) => measureToneDb(computePowerSpectrum(part, 44_100), MUSIC_HZ))
  expect(measurePlayableSeconds(path)).toBeCloseTo(4, 1)
  expect(secondDb).toBeCloseTo(firstDb, 0)
})

test.each([1000, 2290, 5470])(
  'a kill after %i ms loses less than 1 s',
  (durationMs) => {
    const path = createScratchPath('killed.m4a')
    runHarness([
      ...liveCommands,
      ['start-recording', path],
      ['advance', durationMs],
      ['kill-process'],
    ])
    // A kill during an earlier recovery leaves this file.
    writeFileSync(`${path}.tmp`, 'partial copy')

    expect(recoverFiles(path, path)).toEqual([true, true])
    expect(isFragmented(path)).toBe(false)
    expect(existsSync(`${path}.tmp`)).toBe(false)
    expect(durationMs / 1000 - measurePlayableSeconds(path)).toBeLessThan(1)
  }
)

test('a file cut at any byte is recovered as playable, or removed', () => {
  const path = createScratchPath('killed.m4a')
  runHarness([
    ...liveCommands,
    ['start-recording', path],
    ['advance', 2000],
    ['kill-process'],
  ])
  const bytes = readFileSync(path)
  const secondFragmentOffset = bytes.indexOf('moof', bytes.indexOf('mdat')) - 4

  for (const size of [
    0,
    3,
    20,
    400,
    ...[-1, 0, 2, 6, 50, 2000].map((offset) => secondFragmentOffset + offset),
  ]) {
    const hasCompleteFragment = size >= secondFragmentOffset
    writeFileSync(path, bytes.subarray(0, size))
    expect(recoverFiles(path)).toEqual([hasCompleteFragment])
    expect(existsSync(path)).toBe(hasCompleteFragment)
    if (hasCompleteFragment)
      expect(measurePlayableSeconds(path)).toBeGreaterThan(0.4)
  }
  expect(recoverFiles(createScratchPath('missing.m4a'))).toEqual([false])
})

test('a full disk is reported once and keeps a playable partial file', () => {
  const { path, getEvents } = recordTake([
    ['limit-file-size', 100_000],
    ['advance', 8000],
    // No space is left for the indexed copy either.
    ['limit-file-size', 0],
    ['stop-recording'],
  ])
  const aborts = getEvents('abort')
  expect(aborts).toMatchObject([{ isStorageFull: true }])
  expect(existsSync(`${path}.tmp`)).toBe(false)
  expect(isFragmented(path)).toBe(true)
  expect(measurePlayableSeconds(path)).toBeGreaterThan(
    (aborts[0].timeMs - 1400) / 1000
  )
})

test('a writer that falls behind the buffer aborts and keeps the audio before the gap', () => {
  const { path, getEvents } = recordTake([
    ['advance-without-ticks', 12_000],
    ['advance', 1000],
    ['stop-recording'],
  ])
  expect(getEvents('abort')).toMatchObject([{ isStorageFull: false }])
  expect(measurePlayableSeconds(path)).toBeCloseTo(10.92, 1)
})

test('a failed start and an empty recording leave no file, and the next one works', () => {
  const [emptyPath, nextPath] = ['empty.m4a', 'next.m4a'].map(createScratchPath)
  const { getEvents } = runHarness(
    [
      ...liveCommands,
      ['start-recording', createScratchPath('missing/take.m4a')],
      ['start-recording', emptyPath],
      ['stop-recording'],
      ['start-recording', nextPath],
      ['advance', 200],
      ['stop-recording'],
    ],
    { expectsRejection: true }
  )
  expect(getEvents('rejection')).toMatchObject([
    { message: 'avio_open failed: No such file or directory' },
  ])
  expect(existsSync(emptyPath)).toBe(false)
  expect(measurePlayableSeconds(nextPath)).toBeCloseTo(0.2, 2)
})
