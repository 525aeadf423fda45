import {
  EFFECT_IDS,
  MAX_BLOCK_FRAMES,
  MAX_SAMPLE_RATE,
  MIC_USAGES,
  MIN_SAMPLE_RATE,
  PARAMETER_COUNT,
  type DspHostParameters,
} from '@belter/dsp'
import fc from 'fast-check'
import { beforeAll, expect, test } from 'vitest'
import { loadDspModule } from '../../../../dev/offline/loadDspModule'
import { OfflineMixer } from '../../../../dev/offline/OfflineMixer'
import {
  computePeak,
  concatenateSignals,
  convertDbToGain,
  createNoise,
  createSine,
  createSpeech,
} from '../../../../tests/support/signals'
import { compileDsp } from '../../scripts/compileDsp'

const SEED = 20240611
const CEILING = convertDbToGain(-1)
const SOURCE_OPTIONS = { sampleRate: 48000, durationSeconds: 0.25 }
const EXTREME_VALUES = [NaN, Infinity, -Infinity, 3e38, 1e-42]

const speech = createSpeech(SOURCE_OPTIONS)
const SOURCES = {
  speech,
  highSpeech: createSpeech({ ...SOURCE_OPTIONS, f0Hz: 600, rmsDb: -45 }),
  noise: createNoise({ ...SOURCE_OPTIONS, rmsDb: -3 }),
  square: createSine({ ...SOURCE_OPTIONS, frequencyHz: 55 }).map(Math.sign),
  silence: speech.map(() => 0),
  dc: speech.map(() => 1),
  corrupt: speech.map((sample, index) => EXTREME_VALUES[index % 997] ?? sample),
}

interface Step {
  parameters: Partial<DspHostParameters>
  micSource: keyof typeof SOURCES
  musicSource: keyof typeof SOURCES
  frameCount: number
  discontinuityFrames: number
}

const position = fc.integer({ min: 0, max: 100 })
const rarelyFalse = fc.nat(5).map((value) => value !== 3)
const sampleRate = fc.oneof(
  fc.constantFrom(16000, 22050, 44100, 48000, 96000),
  fc.integer({ min: MIN_SAMPLE_RATE, max: MAX_SAMPLE_RATE })
)
const blockFrames = fc.oneof(
  fc.constantFrom(1, 31, 128, 441),
  fc.integer({ min: 1, max: MAX_BLOCK_FRAMES })
)
const sourceName = fc.constantFrom(
  ...(Object.keys(SOURCES) as Step['micSource'][])
)
const step: fc.Arbitrary<Step> = fc.record({
  parameters: fc.record(
    {
      micGain: position,
      musicVolume: position,
      masterVolume: position,
      isMuted: rarelyFalse.map((value) => !value),
      effectId: fc.constantFrom('none' as const, ...EFFECT_IDS),
      effectIntensity: position,
      roundTripLatencyMs: fc.nat(3000),
      isMicOpen: rarelyFalse,
      isFeedbackControlEnabled: rarelyFalse,
      micUsage: fc.oneof(
        fc.constant('live' as const),
        fc.constantFrom(...MIC_USAGES)
      ),
    },
    { requiredKeys: [] }
  ),
  micSource: sourceName,
  musicSource: sourceName,
  frameCount: fc.nat(speech.length),
  discontinuityFrames: fc.oneof(
    fc.constant(0),
    fc.integer({ min: -5000, max: 100_000 })
  ),
})
const steps = fc.array(step, { minLength: 3, maxLength: 6 })

let checkedModule: WebAssembly.Module

beforeAll(async () => {
  checkedModule = await WebAssembly.compile(await compileDsp('checked'))
})

/** Returns every sample of both buses, and the status after each step. */
function runSteps(
  module: WebAssembly.Module,
  rate: number,
  scenario: Step[],
  blockFrames?: number
) {
  const mixer = new OfflineMixer(module, rate)
  const channels: Float32Array[] = []
  const statuses = scenario.map(
    ({
      parameters,
      micSource,
      musicSource,
      frameCount,
      discontinuityFrames,
    }) => {
      mixer.setParameters(parameters)
      mixer.instance.reportMicDiscontinuity(discontinuityFrames)
      const music = [SOURCES[musicSource], speech] as const
      const { output, recording } = mixer.processSignal(
        SOURCES[micSource].subarray(0, frameCount),
        { music, blockFrames }
      )
      channels.push(...output, ...recording)
      return mixer.getStatus()
    }
  )
  return { samples: concatenateSignals(...channels), statuses }
}

test.each(EFFECT_IDS)(
  'from %s, any scenario stays in bounds, under the ceiling and independent of the block size',
  async (effectId) => {
    const releaseModule = await loadDspModule()
    const property = fc.property(
      sampleRate,
      fc.integer({ min: 1, max: 100 }),
      steps,
      blockFrames,
      (rate, effectIntensity, laterSteps, blockFrames) => {
        const firstStep: Step = {
          parameters: { isMicOpen: true, effectId, effectIntensity },
          micSource: 'speech',
          musicSource: 'silence',
          frameCount: speech.length,
          discontinuityFrames: 0,
        }
        const expected = runSteps(checkedModule, rate, [
          firstStep,
          ...laterSteps,
        ])
        const actual = runSteps(
          releaseModule,
          rate,
          [firstStep, ...laterSteps],
          blockFrames
        )
        expect(computePeak(actual.samples)).toBeLessThan(CEILING)
        expect(
          actual.samples.findIndex(
            (sample, index) => sample !== expected.samples[index]
          )
        ).toBe(-1)
        expect(actual.statuses).toEqual(expected.statuses)
        for (const { level, peakLevel } of actual.statuses) {
          expect(level >= 0 && level <= peakLevel && peakLevel <= 1).toBe(true)
        }
      }
    )
    fc.assert(property, {
      endOnFailure: true,
      seed: SEED + EFFECT_IDS.indexOf(effectId),
      numRuns: 2,
    })
  }
)

test('values that bypass the TypeScript validation cannot break the module', () => {
  const rawParameters = fc.array(
    fc.tuple(fc.integer({ min: -1, max: PARAMETER_COUNT }), fc.float()),
    { minLength: 8 }
  )
  const property = fc.property(rawParameters, (parameters) => {
    const mixer = new OfflineMixer(checkedModule, MAX_SAMPLE_RATE)
    mixer.setParameters({ isMicOpen: true, effectIntensity: 50 })
    for (const [id, value] of parameters) {
      mixer.instance.setParameter(id, value)
      const { output } = mixer.processSignal(speech.subarray(2000, 2500), {
        music: [speech, speech],
      })
      expect(computePeak(output[0])).toBeLessThan(CEILING)
    }
  })
  fc.assert(property, { endOnFailure: true, seed: SEED, numRuns: 10 })
})

// The limiter writes 0 for NaN, so only a voice that returns proves that no state became NaN.
test('after any scenario, the voice passes again', async () => {
  const releaseModule = await loadDspModule()
  const lastStep: Step = {
    parameters: {
      isMicOpen: true,
      micUsage: 'live',
      isMuted: false,
      micGain: 70,
      musicVolume: 0,
      roundTripLatencyMs: 0,
    },
    micSource: 'speech',
    musicSource: 'silence',
    frameCount: speech.length,
    discontinuityFrames: 0,
  }
  // Feedback control recovers slowest on a route with 2.4 s of latency.
  const maxRecoverySeconds = 6
  const property = fc.property(sampleRate, steps, (rate, scenario) => {
    const stepCount = Math.ceil((maxRecoverySeconds * rate) / speech.length)
    const { samples } = runSteps(releaseModule, rate, [
      lastStep,
      ...scenario,
      ...Array(stepCount).fill(lastStep),
    ])
    expect(computePeak(samples.subarray(-speech.length))).toBeGreaterThan(0.001)
  })
  fc.assert(property, { endOnFailure: true, seed: SEED, numRuns: 12 })
})

test.each(['repeat', 'speaker-test'] as const)(
  'a whole %s stays in bounds and does not depend on the block size',
  async (micUsage) => {
    const options = { sampleRate: 16000, durationSeconds: 2.1 }
    function runMixer(module, mic, blockSize) {
      const mixer = new OfflineMixer(module, options.sampleRate)
      mixer.setParameters({
        micUsage,
        isMicOpen: true,
        isFeedbackControlEnabled: false,
      })
      const { output } = mixer.processSignal(mic, { blockFrames: blockSize })
      return { output: output[0], status: mixer.getStatus() }
    }
    const releaseModule = await loadDspModule()
    const mic = createNoise({ ...options, rmsDb: -70 })
    mic.set(createSpeech({ ...options, durationSeconds: 0.3 }), 2000)
    const { output } = runMixer(releaseModule, mic, 128)
    const echoedMic = mic.map(
      (sample, index) => sample + (output[index - 800] ?? 0)
    )
    const expected = runMixer(releaseModule, echoedMic, 128)
    const actual = runMixer(checkedModule, echoedMic, 441)
    expect(computePeak(expected.output)).toBeGreaterThan(0.05)
    expect(actual.status).toEqual(expected.status)
    expect(
      actual.output.every((sample, index) => sample === expected.output[index])
    ).toBe(true)
  }
)
