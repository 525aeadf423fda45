import { expect, test } from 'vitest'
import {
  renderOpenLoop,
  simulateLoop,
} from '../../../../tests/dsp-probes/simulateLoop'
import {
  LOOP_SAMPLE_RATE,
  type LoopOptions,
} from '../../../../tests/support/room'
import { computeRmsDb, createNoise } from '../../../../tests/support/signals'

const sampleRate = LOOP_SAMPLE_RATE
const clip = { sampleRate, durationSeconds: 6 }
/** The first null of a moving average of this length is at 8 kHz, above the cancelled band. */
const AVERAGE_FRAMES = 6

const averageSamples = (samples: Float32Array) =>
  samples.map(
    (_, index) =>
      samples
        .subarray(Math.max(0, index + 1 - AVERAGE_FRAMES), index + 1)
        .reduce((sum, sample) => sum + sample) / AVERAGE_FRAMES
  )
const [left, right] = [7, 8].map((seed) =>
  averageSamples(
    averageSamples(createNoise({ ...clip, seed, rmsDb: -30, cutoffHz: 2000 }))
  )
)
const pulses = left.map(
  (sample, index) =>
    sample * (1 + 0.9 * Math.sin((6 * Math.PI * index) / sampleRate))
)

// Each minimum lies between the results with and without the mechanism that the case names.
test.each<[string, number, Partial<LoopOptions>]>([
  ['spectral subtraction', 34, {}],
  ['the side filter', 30, { music: [left, right], loudspeakerCount: 2 }],
  ['the limiter model', 31, { music: [pulses, pulses], limiterThreshold: 0.1 }],
  ['the drift term', 21, { clockDriftPpm: 200 }],
  [
    'the motion axes',
    31,
    {
      swayMetres: 0.03,
      room: { directToReverberantDb: -10, reverberationSeconds: 0.2 },
    },
  ],
  [
    "the direct sound's delay and velocity",
    19.5,
    { swayMetres: 0.1, room: { directToReverberantDb: 20 } },
  ],
  [
    'the tail model',
    20.5,
    { room: { directToReverberantDb: -6, reverberationSeconds: 2.5 } },
  ],
])(
  "with %s, the app's music is %d dB weaker in the voice than in the mic",
  async (_, minAttenuationDb, { music = [left, left], ...options }) => {
    const voice = createNoise({ ...clip, rmsDb: -75 })
    const { mic, output } = await simulateLoop({
      voice,
      music,
      loopDelayMs: 200,
      getGainDb: () => 0,
      ...options,
    })
    const musicOutput = await renderOpenLoop({
      voice: new Float32Array(voice.length),
      music,
      loopDelayMs: 200,
    })
    const residual = output.map((sample, index) => sample - musicOutput[index])
    const [micDb, residualDb] = [mic, residual].map((samples) =>
      computeRmsDb(samples.subarray(-2 * sampleRate))
    )
    expect(micDb - residualDb).toBeGreaterThan(minAttenuationDb)
  }
)
