import { EFFECT_IDS } from '@belter/dsp'
import { expect, test } from 'vitest'
import {
  createHowlingLoop,
  createTestVoice,
  measureFidelity,
  measureHowl,
  type LoopOptions,
} from '../../../../tests/support/room'
import { simulateLoop } from '../../../../tests/dsp-probes/simulateLoop'

/** Quiet enough to stay 20 dB below a howl. */
const voice = createTestVoice(3, { rmsDb: -45 })

async function expectHowlToEnd(options: LoopOptions) {
  const { reductionDb, hintDelaySeconds } = measureHowl(
    await simulateLoop(options)
  )
  expect(reductionDb).toBeGreaterThan(20)
  expect(hintDelaySeconds).toBeLessThan(1)
}

test.each(['none', ...EFFECT_IDS] as const)(
  'with %s, a howl raises the hint and is 20 dB down within 1 s',
  async (effectId) => {
    await expectHowlToEnd({
      ...createHowlingLoop(1),
      voice,
      loopDelayMs: 24,
      effectId,
    })
  }
)

test.each(['echo', 'reverb'] as const)(
  'the longest tail of %s does not prolong a howl',
  async (effectId) => {
    const loop = createHowlingLoop(1)
    await expectHowlToEnd({
      ...loop,
      voice,
      loopDelayMs: 24,
      effectId,
      events: [
        { atSeconds: 0, parameters: { effectIntensity: 100 } },
        ...(loop.events ?? []),
      ],
    })
  }
)

test.each<[string, Partial<LoopOptions>]>([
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
])(
  'a howl %s raises the hint and is 20 dB down within 1 s',
  async (_, options) => {
    await expectHowlToEnd({
      voice,
      loopDelayMs: 24,
      getGainDb: () => 30,
      ...options,
    })
  }
)

test('after a howl at a usable gain, the voice returns and the hint ends', async () => {
  const speech = createTestVoice(8)
  const { output, hintSeconds } = await simulateLoop({
    voice: speech,
    loopDelayMs: 24,
    getGainDb: () => 15,
  })
  expect(hintSeconds.at(-1)).toBeLessThan(6)
  expect(measureFidelity(output, speech, 6).sdrDb).toBeGreaterThan(9)
})
