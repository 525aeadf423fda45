import type { OfflineProcessorOptions } from '../../dev/offline/createOfflineProcessor'
import { renderVoice } from '../../dev/offline/renderVoice'
import { computeCents, createVowel, estimateF0 } from '../support/signals'
import {
  estimateEnvelopeRatio,
  measureEnvelope,
} from '../support/signals/estimateEnvelopeRatio'

const DURATION_SECONDS = 0.5
const ENVELOPE_TIMES_SECONDS = [0.2, 0.3, 0.4]

/** What an effect does to the pitch and the formants of a sustained synthetic vowel. */
export async function measureVowelShift(
  f0Hz: number,
  options: OfflineProcessorOptions
) {
  const { sampleRate } = options
  const input = createVowel({
    sampleRate,
    durationSeconds: DURATION_SECONDS,
    f0Hz,
    vowel: 'e',
  })
  const [output] = await renderVoice(input, options)
  const outputHz = estimateF0(output, sampleRate, { minHz: 28, maxHz: 2500 })
  return {
    shiftCents: computeCents(outputHz, f0Hz),
    envelopeRatio: estimateEnvelopeRatio(
      ENVELOPE_TIMES_SECONDS.map((seconds) => ({
        input: measureEnvelope(input, sampleRate, seconds, f0Hz),
        output: measureEnvelope(output, sampleRate, seconds, outputHz),
      }))
    ),
  }
}
