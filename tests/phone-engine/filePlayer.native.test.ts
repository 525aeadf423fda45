import { writeFileSync } from 'node:fs'
import { beforeAll, expect, test } from 'vitest'
import { computePeak, computeRms, createSine } from '../support/signals'
import {
  createParameterCommands,
  createScratchPath,
  createWavFile,
  decodeWithFfmpeg,
  findLargestStep,
  renderOutput,
  setUpHarness,
} from './testHarness'

setUpHarness()

const RECORDING_PLAYER = 1
/** Longer than the player's buffer. The amplitude rises, so each position has its own samples. */
const SONG = createSine({
  sampleRate: 48_000,
  durationSeconds: 8,
  frequencyHz: 310,
}).map((sample, index, { length }) => (sample * index) / length)

let songPath: string
beforeAll(async () => {
  songPath = await createWavFile(48_000, SONG)
})

const runPlaying = (...[commands, options]: Parameters<typeof renderOutput>) =>
  renderOutput(
    [
      ['load', RECORDING_PLAYER, songPath],
      ['open-output', 48_000],
      ['play', RECORDING_PLAYER],
      ...commands,
    ],
    options
  )

test('a file plays unchanged to its end, which is reported once, and then plays again', () => {
  const { getEvents, segments } = runPlaying([
    ['advance', 9000],
    ['read-device'],
    ['play', RECORDING_PLAYER],
    ['advance', 1000],
  ])
  const fadeInFrames = 512
  expect(getEvents('load')).toMatchObject([{ durationMs: 8000 }])
  expect(
    SONG.findLastIndex((sample, index) => sample !== segments[0][index])
  ).toBeLessThan(fadeInFrames)
  expect(getEvents('end')).toMatchObject([
    { playerIndex: RECORDING_PLAYER, timeMs: expect.closeTo(8050, -2.1) },
  ])
  expect(segments[1][30_000]).toBe(SONG[30_000])
})

test('pause, seek and unload fade, and a seek is exact to the frame', () => {
  const { getEvents, output, segments } = runPlaying([
    ['advance', 3001],
    ['pause', RECORDING_PLAYER],
    ['advance', 500],
    ['play', RECORDING_PLAYER],
    ['advance', 500],
    ['seek', RECORDING_PLAYER, 6500],
    ['read-device'],
    ['advance', 500],
    ['unload', RECORDING_PLAYER],
    ['read-device'],
    ['advance', 2000],
  ])
  expect(findLargestStep(output[0])).toBeLessThan(findLargestStep(SONG))
  expect(segments[1][1000]).toBe(SONG[6.5 * 48_000 + 1000])
  expect(computePeak(segments[2])).toBe(0)
  expect(getEvents('end')).toEqual([])
})

test('a seek past the end ends the file, and one before the start restarts it', () => {
  const { getEvents } = runPlaying([
    ['seek', RECORDING_PLAYER, -500],
    ['advance', 150],
    ['seek', RECORDING_PLAYER, 1e9],
    ['advance', 500],
  ])
  expect(
    getEvents('progress').map(({ positionMs }) => Math.round(positionMs / 100))
  ).toEqual([1, 80])
  expect(getEvents('end')).toHaveLength(1)
})

test('a failed load stops the previous file and names the cause', () => {
  const textPath = createScratchPath('notes.mp3')
  writeFileSync(textPath, 'set list')
  const { getEvents, segments } = runPlaying(
    [
      ['advance', 1000],
      ['load', RECORDING_PLAYER, textPath],
      ['read-device'],
      ['play', RECORDING_PLAYER],
      ['advance', 500],
    ],
    { expectsRejection: true }
  )
  expect(getEvents('rejection').map(({ message }) => message)).toEqual([
    'file is not playable: not-audio',
    'the player has no file loaded',
  ])
  expect(computePeak(segments[1])).toBe(0)
})

test('the recording player is outside the music volume and the recording bus', () => {
  const recordingPath = createScratchPath('take.m4a')
  const { output } = runPlaying([
    ...createParameterCommands({ musicVolume: 0 }),
    ['start-recording', recordingPath],
    ['advance', 8000],
    ['stop-recording'],
  ])
  expect(computeRms(output[1])).toBeCloseTo(computeRms(SONG), 5)
  expect(computePeak(decodeWithFfmpeg(recordingPath)[0])).toBe(0)
})
