import { EFFECT_IDS } from '@belter/dsp'
import { expect, test } from 'vitest'
import {
  simulateLoop,
  type SimulationOptions,
} from '../../../../tests/dsp-probes/simulateLoop'
import {
  createSchedule,
  createTestVoice,
  LOOP_SAMPLE_RATE,
  measureFidelity,
} from '../../../../tests/support/room'
import {
  computeEnvelopeDb,
  sliceSeconds,
} from '../../../../tests/support/signals'

/** A howl reaches −3 dBFS, and the voice's loudest syllables −41 dBFS. */
const MAX_LEVEL_DB = -25
const voice = createTestVoice(3, { rmsDb: -45 })

/** At 1 s, the room is replaced and the gain jumps from 6 dB to 30 dB. */
const JUMP = {
  voice,
  loopDelayMs: 24,
  getGainDb: createSchedule([0, -3], [1, 6], [1, 30]),
  getRoomChange: (seconds: number) => Number(seconds >= 1),
}

async function expectHowlToEnd(options: SimulationOptions, endSeconds: number) {
  const result = await simulateLoop(options)
  const levelsDb = computeEnvelopeDb(
    sliceSeconds(result.output, LOOP_SAMPLE_RATE, endSeconds),
    LOOP_SAMPLE_RATE / 10
  )
  expect(Math.max(...levelsDb)).toBeLessThan(MAX_LEVEL_DB)
  return result
}

test.each(['none', ...EFFECT_IDS] as const)(
  'with %s, a howl raises the hint and is 20 dB down within 1 s',
  async (effectId) => {
    const { hintSeconds } = await expectHowlToEnd({ ...JUMP, effectId }, 2)
    expect(hintSeconds[0]).toBeLessThan(2)
  }
)

test.each(['echo', 'reverb'] as const)(
  'the longest tail of %s does not prolong a howl',
  async (effectId) => {
    await expectHowlToEnd({ ...JUMP, effectId, intensity: 100 }, 2)
  }
)

test.each<[string, Partial<SimulationOptions>]>([
  [
    'a loudspeaker that is switched on',
    { getGainDb: createSchedule([1, -100], [1, 24]) },
  ],
  [
    'one with a narrow band',
    {
      getGainDb: createSchedule([1, -100], [1, 24]),
      room: { lowHz: 3000, highHz: 3000, directToReverberantDb: -30 },
    },
  ],
])('a howl from %s is 20 dB down within 1 s', async (_, options) => {
  await expectHowlToEnd({ ...JUMP, ...options }, 2)
})

test.each<[string, Partial<SimulationOptions>]>([
  ['from the start', {}],
  [
    'in a 200 ms loop with no reported latency',
    { loopDelayMs: 200, roundTripLatencyMs: 0 },
  ],
  [
    'at full mic gain',
    {
      getGainDb: () => 12,
      events: [{ atSeconds: 0, parameters: { micGain: 100 } }],
      voice: createTestVoice(3, { rmsDb: -63 }),
    },
  ],
  [
    'that a saturating loudspeaker limits',
    { getGainDb: () => 18, loudspeakerCeiling: 0.1 },
  ],
  [
    'above the cancelled band',
    { getGainDb: () => 6, room: { lowHz: 12000, highHz: 48000 } },
  ],
])('a howl %s is 20 dB down within 1 s', async (_, options) => {
  await expectHowlToEnd(
    { voice, loopDelayMs: 24, getGainDb: () => 30, ...options },
    1
  )
})

test('after a howl at a usable gain, the voice returns and the hint ends', async () => {
  const speech = createTestVoice(9)
  const { output, hintSeconds } = await simulateLoop({
    voice: speech,
    loopDelayMs: 24,
    getGainDb: createSchedule([1, -100], [1, 15]),
  })
  expect(hintSeconds.at(-1)).toBeLessThan(7)
  expect(measureFidelity(output, speech, 7).sdrDb).toBeGreaterThan(9)
})
