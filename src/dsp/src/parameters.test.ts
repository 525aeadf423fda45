import { expect, test } from 'vitest'
import {
  convertMicGainToGain,
  convertVolumeToGain,
  encodeParameters,
  MEASUREMENT_COUNT,
  MeasurementId,
  PARAMETER_COUNT,
  ParameterId,
} from './index'

test('encodes each defined parameter', () => {
  expect(
    encodeParameters({
      effectId: 'reverb',
      isMuted: true,
      micGain: undefined,
      masterVolume: 42.5,
      roundTripLatencyMs: 9000,
    })
  ).toEqual([
    [ParameterId.EffectNumber, 2],
    [ParameterId.IsMuted, 1],
    [ParameterId.MasterVolume, 42.5],
    [ParameterId.RoundTripLatencyMs, 2400],
  ])
})

test.each([
  [{ effectIntensity: 140 }, 'effectIntensity must be in [0, 100], got 140'],
  [{ micGain: NaN }, 'micGain must be in [0, 100], got NaN'],
  [{ musicVolume: '50' }, 'musicVolume must be in [0, 100], got "50"'],
  [
    { roundTripLatencyMs: -1 },
    'roundTripLatencyMs must be in [0, Infinity], got -1',
  ],
  [{ isMuted: 1 }, 'isMuted must be a boolean, got 1'],
  [
    { effectId: 'Robot' },
    /effectId must be one of none, echo, .*, got "Robot"/,
  ],
  [{ toString: 1 }, 'unknown DSP parameter "toString"'],
])('refuses invalid parameters, case %#', (parameters, expectedMessage) => {
  expect(() => encodeParameters(parameters as any)).toThrow(expectedMessage)
})

test('the counts that size the native hosts match the ids', () => {
  expect(Object.values(ParameterId).filter(Number.isInteger)).toHaveLength(
    PARAMETER_COUNT
  )
  expect(Object.values(MeasurementId).filter(Number.isInteger)).toHaveLength(
    MEASUREMENT_COUNT
  )
})

test.each([convertVolumeToGain, convertMicGainToGain])(
  '%o rises from silence in equal decibel steps',
  (convertToGain) => {
    expect(convertToGain(0)).toBe(0)
    for (let position = 1; position <= 100; position++) {
      expect(convertToGain(position)).toBeGreaterThan(
        convertToGain(position - 1)
      )
    }
    expect(convertToGain(100) / convertToGain(80)).toBeCloseTo(
      convertToGain(40) / convertToGain(20)
    )
  }
)
