import {
  convertVolumeToGain,
  EFFECT_IDS,
  MIC_FADE_MS,
  type DspHostParameters,
} from '@belter/dsp'
import { describe, expect, test } from 'vitest'
import { createOfflineMixer } from '../../../../dev/offline/createOfflineProcessor'
import {
  measureSegmentDb,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computeEnvelopeDb,
  computePeak,
  computePowerSpectrum,
  concatenateSignals,
  convertDbToGain,
  convertGainToDb,
  createNoise,
  createSilence,
  createSine,
  measureThd,
  measureToneDb,
  sliceSeconds,
} from '../../../../tests/support/signals'

type Parameters = Partial<DspHostParameters>

const CEILING = convertDbToGain(-1)
const MAX_INAUDIBLE_STEP = convertDbToGain(-75)
/** A whole number of periods, so that repeating it gives a continuous tone. */
const tone = createSine({
  sampleRate,
  durationSeconds: 0.5,
  frequencyHz: 200,
  rmsDb: -30,
})
const silence = createSilence({ sampleRate, durationSeconds: 0.5 })

async function createMixer(parameters: Parameters = {}, rate = sampleRate) {
  const mixer = await createOfflineMixer({ sampleRate: rate, effectId: 'none' })
  mixer.setParameters(parameters)
  return mixer
}

function createImpulse(frameCount: number, impulseIndex: number) {
  return new Float32Array(frameCount).fill(0.25, impulseIndex, impulseIndex + 1)
}

const findPeakIndex = (samples: Float32Array) =>
  samples.map(Math.abs).indexOf(computePeak(samples))

/** Peak of the second difference, which a step or a corner in the waveform raises sharply. */
const measureCurvature = (samples: Float32Array) =>
  computePeak(
    samples
      .subarray(2)
      .map((sample, index) => sample - 2 * samples[index + 1] + samples[index])
  )

test.each([16000, 44100, 48000, 96000])(
  'delays the voice by at most 1.5 ms at %i Hz, with feedback control',
  async (rate) => {
    const mixer = await createMixer({ isFeedbackControlEnabled: true }, rate)
    const [output] = mixer.processSignal(
      createImpulse(rate / 5, rate / 10)
    ).output
    expect(computePeak(output)).toBeCloseTo(0.25, 2)
    expect((1000 * (findPeakIndex(output) - rate / 10)) / rate).toBeLessThan(
      1.5
    )
  }
)

describe('gains', () => {
  test.each([
    [{}, 0],
    [{ micGain: 100 }, 18],
    [{ micGain: 50 }, -12],
    [{ masterVolume: 50, musicVolume: 0 }, -20],
    [{ micGain: 0 }, -Infinity],
    [{ masterVolume: 0 }, -Infinity],
    [{ isMuted: true }, -Infinity],
    [{ isMicOpen: false }, -Infinity],
  ])('%o changes the voice by %d dB', async (parameters, expectedDb) => {
    const { output } = (await createMixer(parameters)).processSignal(tone)
    for (const channel of output)
      expect(measureSegmentDb(channel, 0.1) + 30).toBeCloseTo(expectedDb, 1)
  })

  test.each([{ isMicOpen: false }, { isMuted: true }])(
    'stereo music plays at its volume from the first frame with %o',
    async (parameters) => {
      const mixer = await createMixer({ ...parameters, musicVolume: 60 })
      const [left, right] = mixer.processSignal(tone, {
        music: [tone, silence],
      }).output
      expect(computePeak(left) / computePeak(tone)).toBeCloseTo(
        convertVolumeToGain(60),
        5
      )
      expect(computePeak(right)).toBe(0)
    }
  )
})

describe('limiter', () => {
  test('holds both buses at −1 dBFS', async () => {
    const noise = createNoise({ sampleRate, durationSeconds: 0.5, rmsDb: 0 })
    const { output, recording } = (
      await createMixer({ micGain: 100 })
    ).processSignal(noise, { music: [noise, tone] })
    for (const channel of [...output, ...recording]) {
      expect(computePeak(channel)).toBeLessThan(CEILING)
      expect(computePeak(channel)).toBeGreaterThan(0.8 * CEILING)
    }
  })

  test('reduces a low voice by 12 dB without distortion, and then releases', async () => {
    const mixer = await createMixer({ micGain: 100 })
    const [limited] = mixer.processSignal(
      createSine({
        sampleRate,
        durationSeconds: 0.5,
        frequencyHz: 80,
        rmsDb: -10,
      })
    ).output
    expect(
      measureThd(
        computePowerSpectrum(
          sliceSeconds(limited, sampleRate, 0.25),
          sampleRate
        ),
        80
      )
    ).toBeLessThan(0.001)
    expect(
      measureSegmentDb(mixer.processSignal(tone).output[0], 0.45)
    ).toBeCloseTo(-12, 1)
  })

  test('scales a sudden peak and does not clip it', async () => {
    const peak = new Float32Array(1000)
    peak.set([1, 2, 4, 2, 1], 500)
    const [output] = (await createMixer()).processSignal(silence, {
      music: [peak, peak],
    }).output
    const peakIndex = findPeakIndex(output)
    expect(output[peakIndex + 1] / output[peakIndex]).toBeCloseTo(0.5, 4)
  })
})

describe('transitions', () => {
  const transitions: [Parameters, Parameters][] = [
    [{ isMicOpen: false }, { isMicOpen: true }],
    [{ isMuted: false }, { isMuted: true }],
    [{ micGain: 0 }, { micGain: 100 }],
    [{ masterVolume: 100 }, { masterVolume: 0 }],
    [{ musicVolume: 0 }, { musicVolume: 100 }],
    [
      { musicVolume: 100, roundTripLatencyMs: 0 },
      { roundTripLatencyMs: 102.5 },
    ],
    ...EFFECT_IDS.flatMap((effectId): [Parameters, Parameters][] => [
      [{ effectId: 'none', effectIntensity: 70 }, { effectId }],
      [{ effectId, effectIntensity: 20 }, { effectIntensity: 100 }],
    ]),
  ]

  test.each(transitions)(
    '%o to %o and back makes no click',
    async (first, second) => {
      const mixer = await createMixer({ musicVolume: 0 })
      // The changes fall on crests of the tone, where a gain step is largest.
      const input = concatenateSignals(tone.subarray(60), tone.subarray(0, 60))
      const buses = [first, second, first].map((parameters) => {
        mixer.setParameters(parameters)
        return mixer.processSignal(input, { music: [input, input] })
      })
      for (const bus of ['output', 'recording'] as const) {
        const samples = concatenateSignals(
          ...buses.map((result) => result[bus][0])
        )
        const measureSegment = (start: number, end: number) =>
          measureCurvature(sliceSeconds(samples, sampleRate, start, end))
        const steadyCurvature = Math.max(
          measureSegment(0.3, 0.49),
          measureSegment(0.8, 0.99)
        )
        expect(measureSegment(0.49, 1.5)).toBeLessThanOrEqual(
          3 * steadyCurvature + MAX_INAUDIBLE_STEP
        )
      }
    }
  )

  test('the voice fades in gradually and is complete after MIC_FADE_MS', async () => {
    const envelopeDb = computeEnvelopeDb(
      (await createMixer()).processSignal(tone).output[0],
      sampleRate / 200
    )
    expect(envelopeDb[0]).toBeLessThan(-40)
    expect(envelopeDb[MIC_FADE_MS / 5]).toBeCloseTo(-30, 1)
  })

  test('closing the mic ends a tail within MIC_FADE_MS, and reopening does not resume it', async () => {
    const mixer = await createMixer({
      effectId: 'reverb',
      effectIntensity: 100,
    })
    mixer.processSignal(tone.subarray(0, 20001))
    mixer.setParameters({ isMicOpen: false })
    expect(
      measureSegmentDb(mixer.processSignal(tone).output[0], MIC_FADE_MS / 1000)
    ).toBe(-Infinity)
    mixer.setParameters({ isMicOpen: true })
    expect(computePeak(mixer.processSignal(silence).output[0])).toBe(0)
  })

  test('an effect change is complete within 50 ms, also during another crossfade', async () => {
    const [mixer, reference] = [
      await createMixer({ effectId: 'echo', effectIntensity: 80 }),
      await createMixer(),
    ]
    mixer.processSignal(tone)
    mixer.setParameters({ effectId: 'megaphone' })
    mixer.processSignal(tone.subarray(0, 1))
    mixer.setParameters({ effectId: 'none' })
    const [actual] = mixer.processSignal(tone.subarray(1)).output
    const expected = reference
      .processSignal(concatenateSignals(tone, tone))
      .output[0].subarray(tone.length + 1)
    const lastDifferentIndex = actual.findLastIndex(
      (sample, index) => sample !== expected[index]
    )
    expect(lastDifferentIndex).toBeGreaterThan(0)
    expect(lastDifferentIndex).toBeLessThan(0.05 * sampleRate)
  })
})

describe('recording bus', () => {
  test('has the balance of the output, and ignores the master volume', async () => {
    const music = createSine({
      sampleRate,
      durationSeconds: 0.5,
      frequencyHz: 1000,
    })
    const mixer = await createMixer({
      micGain: 80,
      musicVolume: 70,
      masterVolume: 30,
    })
    const buses = mixer.processSignal(tone, { music: [music, music] })
    const [output, recording] = [buses.output, buses.recording].map(([left]) =>
      computePowerSpectrum(left, sampleRate)
    )
    for (const frequencyHz of [200, 1000]) {
      expect(
        measureToneDb(output, frequencyHz) -
          measureToneDb(recording, frequencyHz)
      ).toBeCloseTo(convertGainToDb(convertVolumeToGain(30)), 2)
    }
  })

  test.each([
    { roundTripLatencyMs: 200, rate: 44100 },
    { roundTripLatencyMs: 2400, rate: 96000 },
  ])(
    'aligns a voice that follows the music by $roundTripLatencyMs ms at $rate Hz',
    async ({ roundTripLatencyMs, rate }) => {
      const music = createImpulse(3 * rate, rate / 10)
      const voice = createImpulse(
        3 * rate,
        rate / 10 + (roundTripLatencyMs * rate) / 1000
      )
      const { output, recording } = (
        await createMixer({ roundTripLatencyMs }, rate)
      ).processSignal(voice, { music: [music, music] })
      expect(computePeak(output[0])).toBeCloseTo(0.25, 2)
      for (const channel of recording)
        expect(computePeak(channel)).toBeCloseTo(0.5, 2)
    }
  )
})
