// Vite's configuration loads this file, and does not resolve the `@/` alias.
import { OnnxGraph } from '../../../src/mobile/src/features/vocal-removal/pipeline/OnnxGraph'
import {
  FFT_SIZE,
  MODEL_BIN_COUNT,
} from '../../../src/mobile/src/features/vocal-removal/pipeline/tensorContract'
import { CODEC_SAMPLE_RATE } from '../../../src/mobile/src/services/AudioCodec'
import type { Stem } from '../../../src/mobile/src/services/InferenceRuntime'

const VOCAL_BAND_HZ = { low: 150, high: 5000 }
const CHANNEL_AXIS = 0

/**
 * An untrained network with Spleeter's tensor contract. Its vocals are the magnitude that both
 * channels share within `VOCAL_BAND_HZ`, and its accompaniment is the remainder.
 */
export function buildGeneratedModel(stem: Stem): Uint8Array {
  const bandGains = Array.from({ length: MODEL_BIN_COUNT }, (_, binIndex) => {
    const frequencyHz = (binIndex * CODEC_SAMPLE_RATE) / FFT_SIZE
    return Number(
      frequencyHz >= VOCAL_BAND_HZ.low && frequencyHz <= VOCAL_BAND_HZ.high
    )
  })
  const graph = new OnnxGraph(stem)
  const mixture = graph.addInput('x')
  const centre = graph.addNode('Mul', [
    graph.addNode('ReduceMin', [mixture, [CHANNEL_AXIS]]),
    graph.addConstant('float', bandGains),
  ])
  graph.addOutput(
    'y',
    stem === 'vocals'
      ? graph.addNode('Concat', [centre, centre], { axis: CHANNEL_AXIS })
      : graph.addNode('Sub', [mixture, centre])
  )
  return graph.encodeModel()
}
