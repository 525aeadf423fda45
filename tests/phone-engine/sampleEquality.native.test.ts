import {
  DEFAULT_INTENSITIES,
  EFFECT_IDS,
  MeasurementId,
  type EffectId,
} from '@belter/dsp'
import { expect, test } from 'vitest'
import { loadDspModule } from '../../dev/offline/loadDspModule'
import { OfflineMixer } from '../../dev/offline/OfflineMixer'
import {
  computeRms,
  concatenateSignals,
  createNoise,
  createSine,
  createSpeech,
} from '../support/signals'
import {
  createMicCommand,
  createParameterCommands,
  createWavFile,
  renderOutput,
  setUpHarness,
} from './testHarness'

setUpHarness()

/** Covers the fade-in that the engine applies to the mic and to a player. */
const LEADING_SILENCE = new Float32Array(512)

const CASES: [EffectId | 'none', number][] = [
  ['none', 48_000],
  ...EFFECT_IDS.map((effectId): [EffectId, number] => [effectId, 48_000]),
  ['girl', 16_000],
  ['reverb', 44_100],
  ['robot', 96_000],
]

test.each(CASES)(
  '%s at %i Hz, with music, has the samples of the WebAssembly build',
  async (effectId, sampleRate) => {
    const signal = { sampleRate, durationSeconds: 2.5 }
    const micSamples = concatenateSignals(
      LEADING_SILENCE,
      createSpeech({ ...signal, f0Hz: 140 })
    )
    const musicChannels = [
      createSine({ ...signal, frequencyHz: 330 }),
      createNoise(signal),
    ].map((channel) => concatenateSignals(LEADING_SILENCE, channel))
    const parameters = {
      effectId,
      effectIntensity: effectId === 'none' ? 0 : DEFAULT_INTENSITIES[effectId],
      micGain: 75,
      musicVolume: 60,
      masterVolume: 90,
      roundTripLatencyMs: 30,
    }

    const { output, getEvents } = renderOutput([
      createMicCommand(micSamples),
      ...createParameterCommands(parameters),
      ['open-output', sampleRate],
      ['load', 0, await createWavFile(sampleRate, ...musicChannels)],
      ['play', 0],
      ['open-mic', sampleRate],
      ['read-device'],
      ['advance', 2000],
      ['read-measurement', MeasurementId.Level],
    ])

    const mixer = new OfflineMixer(await loadDspModule(), sampleRate)
    const processRange = (start: number, end: number) =>
      mixer.processSignal(micSamples.subarray(start, end), {
        music: [
          musicChannels[0].subarray(start, end),
          musicChannels[1].subarray(start, end),
        ],
      }).output
    const micOpenFrame = getEvents('device')[0].frame
    mixer.setParameters(parameters)
    const beforeMic = processRange(0, micOpenFrame)
    mixer.setParameters({ isMicOpen: true })
    const withMic = processRange(micOpenFrame, output[0].length)

    output.forEach((samples, channel) => {
      const expected = concatenateSignals(beforeMic[channel], withMic[channel])
      expect(computeRms(expected)).toBeGreaterThan(0.02)
      expect(
        samples.findIndex((sample, index) => sample !== expected[index])
      ).toBe(-1)
    })
    expect(Math.fround(getEvents('measurement')[0].value)).toBe(
      mixer.getStatus().level
    )
  }
)
