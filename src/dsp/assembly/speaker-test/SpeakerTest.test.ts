import { expect, test } from 'vitest'
import { createMixerInRoom } from '../../../../tests/dsp-probes/createMixerInRoom'
import {
  computePeak,
  convertGainToDb,
  createNoise,
  createSilence,
  createSpeech,
  mixSignals,
} from '../../../../tests/support/signals'

const DISTANCE_MS = 5

const createTester = (sampleRate, route?) =>
  createMixerInRoom(
    { sampleRate, effectId: 'none' },
    { micUsage: 'speaker-test', masterVolume: 75, micGain: 100 },
    route
  )

/** About as loud as the probe at the mic. */
function createBackground(sampleRate, durationSeconds) {
  const options = { sampleRate, durationSeconds, rmsDb: -44 }
  return mixSignals(
    createNoise({ ...options, cutoffHz: 300 }),
    createSpeech(options)
  )
}

test.each([
  [24, 48000],
  [200, 44100],
  [2000, 16000],
  [2400, 16000],
])(
  'finds a delay of %i ms and the peak gain in a noisy, reverberant room at %i Hz',
  async (delayMs, sampleRate) => {
    const room = {
      seed: delayMs,
      reverberationSeconds: 0.7,
      directToReverberantDb: -8,
      distanceMs: DISTANCE_MS,
    }
    const { mixer, processSignal } = await createTester(sampleRate, {
      room,
      delayMs: delayMs - DISTANCE_MS,
      gainDb: 6,
    })
    processSignal(createBackground(sampleRate, 2 + delayMs / 1000))
    const status = mixer.getStatus()
    expect(status.speakerTestState).toBe('detected')
    expect(Math.abs(status.speakerTestDelayMs - delayMs)).toBeLessThan(5)
    expect(Math.abs(status.speakerTestGainDb - 6)).toBeLessThan(3)
  }
)

test.each([
  ['silence', createSilence({ sampleRate: 16000, durationSeconds: 5 })],
  [
    'talk and claps',
    createBackground(16000, 5).map((sample, index) =>
      index % 9000 === 0 ? 1 : sample
    ),
  ],
])(
  'detects nothing in %s, and plays only a quiet probe that is not recorded',
  async (_name, sound) => {
    const { mixer, processSignal } = await createTester(16000)
    const { output, recording } = processSignal(sound)
    expect(mixer.getStatus().speakerTestState).toBe('undetected')
    expect(convertGainToDb(computePeak(output))).toBeCloseTo(-31, 0)
    expect(computePeak(output.subarray(1.6 * 16000))).toBe(0)
    expect(computePeak(recording)).toBe(0)
  }
)

test('a second test waits for the unmute and keeps nothing of the first', async () => {
  const sampleRate = 16000
  const route = { delayMs: 100, gainDb: 0 }
  const { mixer, processSignal } = await createTester(sampleRate, route)
  const states = [false, true, false].map((isMuted) => {
    mixer.setParameters({ isMuted })
    processSignal(createSilence({ sampleRate, durationSeconds: 5 }))
    route.gainDb = -Infinity
    return mixer.getStatus().speakerTestState
  })
  expect(states).toEqual(['detected', 'idle', 'undetected'])
})
