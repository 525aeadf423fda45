import {
  decodeMeasurements,
  DEFAULT_INTENSITIES,
  EFFECT_IDS,
  MEASUREMENT_COUNT,
  type EffectId,
  type PitchMode,
} from '@belter/dsp'
import { expect, test } from 'vitest'
import { loadDspModule } from '../../dev/offline/loadDspModule'
import { OfflineMixer } from '../../dev/offline/OfflineMixer'
import {
  FEEDBACK_DELAY_MS,
  processWithFeedback,
} from '../dsp-probes/processWithFeedback'
import {
  computeRms,
  concatenateSignals,
  createNoise,
  createSine,
  createSpeech,
  mixSignals,
} from '../support/signals'
import {
  createMicCommand,
  createParameterCommands,
  createWavFile,
  renderOutput,
  runHarness,
  setUpHarness,
  type Command,
  type Stereo,
} from './testHarness'

setUpHarness()

/** Covers the fade-in that the engine applies to the mic and to a player. */
const LEADING_SILENCE = new Float32Array(512)
const QUANTUM_FRAMES = 128
/** Ends inside a quantum at each rate, so that rounding cannot change the quantum count. */
const DURATION_MS = 3001

type Case = [
  effectId: EffectId | 'none',
  sampleRate: number,
  pitchMode: PitchMode,
  isVoiceCleanupEnabled: boolean,
]

const CASES: Case[] = [
  ['none', 48_000, 'fixed', false],
  ['none', 48_000, 'fixed', true],
  ...EFFECT_IDS.map((effectId): Case => [effectId, 48_000, 'adaptive', true]),
  ...(
    ['robot', 'chipmunk', 'deep', 'girl', 'monster', 'baby-voice'] as const
  ).flatMap((effectId): Case[] => [
    [effectId, 48_000, 'fixed', false],
    [effectId, 48_000, 'in-key', true],
  ]),
  ['girl', 16_000, 'adaptive', true],
  ['reverb', 44_100, 'adaptive', true],
  ['robot', 96_000, 'in-key', true],
]

test.each(CASES)(
  '%s at %i Hz (%s, cleanup %s), with music and feedback, has the samples of the WebAssembly build',
  async (effectId, sampleRate, pitchMode, isVoiceCleanupEnabled) => {
    const signal = { sampleRate, durationSeconds: 3.5 }
    const voice = concatenateSignals(
      LEADING_SILENCE,
      mixSignals(
        createSpeech({ ...signal, f0Hz: 140, rmsDb: -30 }),
        createNoise({ ...signal, seed: 2, rmsDb: -55 })
      )
    )
    const musicChannels = [
      createSine({ ...signal, frequencyHz: 330 }),
      createNoise(signal),
    ].map((channel) => concatenateSignals(LEADING_SILENCE, channel)) as Stereo
    const parameters = {
      effectId,
      effectIntensity: effectId === 'none' ? 0 : DEFAULT_INTENSITIES[effectId],
      pitchMode,
      isVoiceCleanupEnabled,
      micGain: 75,
      musicVolume: 80,
      masterVolume: 90,
      roundTripLatencyMs: FEEDBACK_DELAY_MS,
    }
    const startCommands: Command[] = [
      ...createParameterCommands(parameters),
      ['open-output', sampleRate],
      ['load', 0, await createWavFile(sampleRate, ...musicChannels)],
      ['play', 0],
      ['open-mic', sampleRate],
      ['read-device'],
    ]
    const [{ frame: micOpenFrame }] =
      runHarness(startCommands).getEvents('device')
    const endFrame =
      micOpenFrame +
      QUANTUM_FRAMES *
        Math.ceil((DURATION_MS * sampleRate) / 1000 / QUANTUM_FRAMES)

    const mixer = new OfflineMixer(await loadDspModule(), sampleRate)
    mixer.setParameters(parameters)
    const beforeMic = mixer.processSignal(voice.subarray(0, micOpenFrame), {
      music: musicChannels,
    })
    mixer.setParameters({ isMicOpen: true })
    const withMic = processWithFeedback(
      mixer,
      sampleRate,
      voice.subarray(micOpenFrame, endFrame),
      musicChannels.map((channel) => channel.subarray(micOpenFrame)) as Stereo
    )
    // The canceller runs only after it has found the loop's delay.
    expect(mixer.getStatus().measuredRoundTripMs).toBeCloseTo(
      FEEDBACK_DELAY_MS,
      -1
    )

    const { output, getEvents } = renderOutput([
      createMicCommand(
        concatenateSignals(voice.subarray(0, micOpenFrame), withMic.micSamples)
      ),
      ...startCommands,
      ['advance', DURATION_MS],
      ...Array.from({ length: MEASUREMENT_COUNT }, (_, id): Command => [
        'read-measurement',
        id,
      ]),
    ])

    output.forEach((samples, channel) => {
      const expected = concatenateSignals(
        beforeMic.output[channel],
        withMic.output[channel]
      )
      expect(computeRms(expected)).toBeGreaterThan(0.02)
      expect(samples.length).toBe(endFrame)
      expect(
        samples.findIndex((sample, index) => sample !== expected[index])
      ).toBe(-1)
    })
    expect(
      decodeMeasurements((id) =>
        Math.fround(getEvents('measurement')[id].value)
      )
    ).toEqual(mixer.getStatus())
  }
)
