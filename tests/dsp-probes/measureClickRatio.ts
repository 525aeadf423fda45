import type { DspParameters, EffectId } from '@belter/dsp'
import { createOfflineMixer } from '../../dev/offline/createOfflineProcessor'
import {
  computePeak,
  concatenateSignals,
  createSine,
  sliceSeconds,
} from '../support/signals'
import { sampleRate } from './probeEffect'

const SETTLING_SECONDS = 0.4
const STEP_SECONDS = 0.1

/**
 * Applies each of `steps` in turn while a sine passes through the effect. Returns the peak of the
 * output's second difference, from the second step on, relative to the output's peak.
 */
export async function measureClickRatio(
  effectId: EffectId,
  frequencyHz: number,
  steps: Partial<DspParameters>[]
): Promise<number> {
  const mixer = await createOfflineMixer({ sampleRate, effectId })
  const getEndSeconds = (index: number) =>
    index < 0 ? 0 : SETTLING_SECONDS + index * STEP_SECONDS
  const input = createSine({
    sampleRate,
    durationSeconds: getEndSeconds(steps.length),
    frequencyHz,
  })
  const segments = steps.map((parameters, index) => {
    mixer.setParameters(parameters)
    return mixer.processSignal(
      sliceSeconds(
        input,
        sampleRate,
        getEndSeconds(index - 1),
        getEndSeconds(index)
      )
    ).output[0]
  })
  const output = concatenateSignals(...segments.slice(1))
  const secondDifference = output
    .subarray(2)
    .map((sample, index) => sample - 2 * output[index + 1] + output[index])
  return computePeak(secondDifference) / computePeak(output)
}
