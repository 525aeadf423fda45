import { EFFECT_IDS } from '@belter/dsp'
import { expect, test } from 'vitest'
import {
  prepareScenario,
  prepareTrial,
} from '../../../../tests/dsp-probes/simulateLoop'
import {
  createSchedule,
  createStereoMusic,
  createTestVoice,
  isUsable,
  LOOP_SAMPLE_RATE,
  SCENARIOS,
} from '../../../../tests/support/room'
import {
  concatenateSignals,
  createNoise,
} from '../../../../tests/support/signals'

const VOLUME_STEP = createSchedule([4, 6], [4, 24])

// Regression limits. Synthetic singing never pauses, so it is harder than recorded singing.
test.each([
  ['stand', 25],
  ['talk', 17],
  ['walk', 10],
  ['practice', 12],
  ['party', 12],
  ['tv', 9],
  ['hall', 12],
] as const)(
  'in %s at %i dB, the voice is usable 4 s after a cold start',
  async (name, gainDb) => {
    const runTrial = await prepareScenario(name, 8)
    expect((await runTrial(gainDb, 4)).fidelity).toSatisfy(isUsable)
  }
)

test('in a quiet hall at a low gain, the first words are clear', async () => {
  const voice = concatenateSignals(
    createNoise({
      sampleRate: LOOP_SAMPLE_RATE,
      durationSeconds: 2,
      rmsDb: -70,
    }),
    createTestVoice(2)
  )
  const runTrial = await prepareTrial({ ...SCENARIOS.hall, voice })
  expect((await runTrial(3, 2)).fidelity.sdrDb).toBeGreaterThan(11)
})

test.each(EFFECT_IDS)('in talk at 12 dB, %s is usable', async (effectId) => {
  const runTrial = await prepareScenario('talk', 8, { effectId })
  expect((await runTrial(12, 4)).fidelity).toSatisfy(isUsable)
})

test.each(['walk', 'party', 'hall'] as const)(
  'in %s at 24 dB, the voice neither howls nor vanishes',
  async (name) => {
    const runTrial = await prepareScenario(name, 6)
    const { fidelity } = await runTrial(24)
    expect(fidelity.howlSeconds).toBeLessThanOrEqual(0.2)
    expect(fidelity.levelErrorDb).toBeLessThan(15)
  }
)

test.each(['talk', 'practice'] as const)(
  'in %s, a jump from 6 to 24 dB howls for at most 0.5 s',
  async (name) => {
    const runTrial = await prepareScenario(name, 8)
    const { fidelity } = await runTrial(VOLUME_STEP, 4)
    expect(fidelity.howlSeconds).toBeLessThanOrEqual(0.5)
    expect(fidelity.levelErrorDb).toBeLessThan(15)
  }
)

test('the filter follows a volume step, so the voice stays clear of its echo', async () => {
  const runTrial = await prepareScenario('talk', 8)
  expect((await runTrial(VOLUME_STEP, 4)).fidelity.sdrDb).toBeGreaterThan(3)
})

test('a short loop that opens at 24 dB neither howls nor rings', async () => {
  const { fidelity } = await (await prepareScenario('practice', 4))(24)
  expect(fidelity.howlSeconds).toBeLessThanOrEqual(0.2)
  expect(fidelity.octaveErrorDb).toBeLessThan(9)
})

test("an effect's resonance counts toward the loop gain", async () => {
  const runTrial = await prepareScenario('stand', 6, {
    effectId: 'underwater',
    intensity: 100,
  })
  expect((await runTrial(30, 2)).fidelity.octaveErrorDb).toBeLessThan(9)
})

test.each(['talk', 'practice'] as const)(
  'in %s, reopening the mic gives no burst and no dip',
  async (name) => {
    const runTrial = await prepareScenario(name, 8, {
      events: [
        { atSeconds: 4, parameters: { isMicOpen: false } },
        { atSeconds: 6, parameters: { isMicOpen: true } },
      ],
    })
    const { fidelity } = await runTrial(14, 6)
    expect(fidelity.howlSeconds).toBe(0)
    expect(fidelity.levelErrorDb).toBeLessThan(3)
  }
)

test("another app's music on the same loudspeaker causes no howl", async () => {
  const [otherAppMusic] = createStereoMusic(8)
  const runTrial = await prepareScenario('talk', 8, { otherAppMusic })
  const { fidelity, hintSeconds } = await runTrial(6)
  expect(fidelity.howlSeconds).toBe(0)
  expect(hintSeconds).toEqual([])
})
