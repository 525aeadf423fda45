import { beforeEach, expect, test } from 'vitest'
import { createOfflineMixer } from '../../../../dev/offline/createOfflineProcessor'
import type { OfflineMixer } from '../../../../dev/offline/OfflineMixer'
import { createSine } from '../../../../tests/support/signals'

const sampleRate = 44100
let mixer: OfflineMixer

beforeEach(async () => {
  mixer = await createOfflineMixer({ sampleRate, effectId: 'megaphone' })
})

function playSine(rmsDb: number, durationSeconds: number, frequencyHz = 1000) {
  mixer.processSignal(
    createSine({ sampleRate, durationSeconds, frequencyHz, rmsDb })
  )
  return mixer.getStatus()
}

const playSilence = (durationSeconds: number) =>
  playSine(-Infinity, durationSeconds)

test.each([
  { rmsDb: -30, frequencyHz: 1000, expected: 0.5 },
  { rmsDb: -30, frequencyHz: 80, expected: 0.5 },
  { rmsDb: -6, frequencyHz: 1000, expected: 0.9 },
  { rmsDb: -70, frequencyHz: 1000, expected: 0 },
])(
  'reads $expected for $frequencyHz Hz at $rmsDb dBFS',
  ({ rmsDb, frequencyHz, expected }) => {
    expect(
      Math.abs(playSine(rmsDb, 0.5, frequencyHz).level - expected)
    ).toBeLessThan(0.01)
  }
)

test('follows the mic gain up to 1, and not the master volume or mute', () => {
  mixer.setParameters({ micGain: 100, masterVolume: 10, isMuted: true })
  expect(playSine(-30, 0.3).level).toBeCloseTo(0.8, 2)
  expect(playSine(-10, 0.3)).toMatchObject({ level: 1, isClipping: false })
})

test('attacks in 10 ms and releases to 1/e in 300 ms', () => {
  expect(playSine(-12, 0.01).level).toBeGreaterThan(0.75)
  playSine(-12, 0.2)
  expect(playSilence(0.3).level / 0.8).toBeCloseTo(1 / Math.E, 1)
  expect(playSilence(2).level).toBe(0)
})

test('holds the peak for 1 s', () => {
  playSine(-12, 0.2)
  expect(playSine(-48, 0.95).peakLevel).toBeCloseTo(0.8, 2)
  expect(playSine(-48, 0.4).peakLevel).toBeLessThan(0.5)
})

test('indicates a clipped input for 1 s, whatever the mic gain', () => {
  mixer.setParameters({ micGain: 10 })
  expect(playSine(-4, 0.1).isClipping).toBe(false)
  playSine(-3, 0.01)
  expect(playSilence(0.95).isClipping).toBe(true)
  expect(playSilence(0.1).isClipping).toBe(false)
})

test('times a run of exact zeros, which the faintest input ends', () => {
  expect(playSilence(3).zeroInputMs).toBe(3000)
  expect(playSine(-140, 0.01).zeroInputMs).toBe(0)
})

test('reads zero while the mic is closed, and restarts when it opens', () => {
  playSine(0, 0.1)
  mixer.setParameters({ isMicOpen: false })
  const idleStatus = {
    level: 0,
    peakLevel: 0,
    isClipping: false,
    isHowling: false,
    zeroInputMs: 0,
  }
  expect(playSilence(0.2)).toMatchObject(idleStatus)
  mixer.setParameters({ isMicOpen: true })
  expect(playSilence(0.1)).toMatchObject({
    ...idleStatus,
    zeroInputMs: expect.closeTo(100, -1),
  })
})
