/**
 * The per-sample work around the separation networks, as ONNX models: Hermes has no JIT compiler,
 * and the same loops in JavaScript would block the user interface for seconds per segment.
 */
import { OnnxGraph } from './OnnxGraph'
import {
  CHANNEL_COUNT,
  FFT_SIZE,
  HOP_LENGTH,
  MODEL_BIN_COUNT,
  OVERLAP_LENGTH,
  SEGMENT_FRAME_COUNT,
  SEGMENT_LENGTH,
} from './tensorContract'

/** Samples are [channel, time]; spectra are [channel, frame, bin, real and imaginary part]. */
const TIME_AXIS = 1
const BIN_AXIS = 2
const COMPLEX_AXIS = 3

const MASK_EPSILON = 1e-10
/** Sum of the squared Hann windows that overlap at each sample. */
const WINDOW_POWER_SUM = 1.5

/**
 * `mixture` (`SEGMENT_LENGTH + OVERLAP_LENGTH` samples) → its complex `spectrum` up to
 * `MODEL_BIN_COUNT`, and `magnitudes` in the layout of the networks' input.
 */
export function buildAnalysisModel(): Uint8Array {
  const graph = new OnnxGraph('analysis')
  const fullSpectrum = graph.addNode('STFT', [
    graph.addNode('Unsqueeze', [graph.addInput('mixture'), [TIME_AXIS + 1]]),
    graph.addConstant('int64', HOP_LENGTH),
    addWindow(graph),
  ])
  const spectrum = graph.addSlice(fullSpectrum, BIN_AXIS, 0, MODEL_BIN_COUNT)
  const magnitudes = graph.addNode('Reshape', [
    graph.addNode('ReduceL2', [spectrum, [COMPLEX_AXIS]]),
    [CHANNEL_COUNT, 1, SEGMENT_FRAME_COUNT, MODEL_BIN_COUNT],
  ])
  graph.addOutput('spectrum', spectrum)
  graph.addOutput('magnitudes', magnitudes)
  return graph.encodeModel()
}

/**
 * `mixture`, `spectrum`, the networks' `vocals` and `accompaniment` magnitudes and the previous
 * segment's `overlap` → `output` (`SEGMENT_LENGTH` samples) and `nextOverlap`.
 *
 * The output is `mixture − removalGain × vocals`, because the accompaniment stem has no treble.
 */
export function buildSynthesisModel(removalGain: number): Uint8Array {
  const graph = new OnnxGraph('synthesis')
  const vocalSpectrum = graph.addNode('Mul', [
    graph.addInput('spectrum'),
    addVocalMask(graph, removalGain),
  ])
  const vocals = graph.addNode('Sum', [
    graph.addZeroPadding(
      graph.addInput('overlap'),
      TIME_AXIS,
      0,
      SEGMENT_LENGTH
    ),
    ...addOverlapTerms(graph, addWindowedFrames(graph, vocalSpectrum)),
  ])
  const output = graph.addNode('Sub', [graph.addInput('mixture'), vocals])
  graph.addOutput(
    'output',
    graph.addSlice(output, TIME_AXIS, 0, SEGMENT_LENGTH)
  )
  graph.addOutput(
    'nextOverlap',
    graph.addSlice(
      vocals,
      TIME_AXIS,
      SEGMENT_LENGTH,
      SEGMENT_LENGTH + OVERLAP_LENGTH
    )
  )
  return graph.encodeModel()
}

function addWindow(graph: OnnxGraph): string {
  return graph.addNode('HannWindow', [graph.addConstant('int64', FFT_SIZE)], {
    periodic: 1,
  })
}

/** Spleeter's power-ratio mask, multiplied by `gain` and by the constants of the inverse STFT. */
function addVocalMask(graph: OnnxGraph, gain: number): string {
  const addPower = (magnitudes: string) =>
    graph.addNode('Add', [
      graph.addNode('Mul', [magnitudes, magnitudes]),
      graph.addConstant('float', MASK_EPSILON / 2),
    ])
  const vocalPower = addPower(graph.addInput('vocals'))
  const accompanimentPower = addPower(graph.addInput('accompaniment'))
  const mask = graph.addNode('Div', [
    vocalPower,
    graph.addNode('Add', [vocalPower, accompanimentPower]),
  ])
  // Every bin except DC also stands for its negative-frequency conjugate.
  const binGains = Array<number>(MODEL_BIN_COUNT).fill(
    (2 * gain) / WINDOW_POWER_SUM
  )
  binGains[0] = gain / WINDOW_POWER_SUM
  return graph.addNode('Reshape', [
    graph.addNode('Mul', [mask, graph.addConstant('float', binGains)]),
    [CHANNEL_COUNT, SEGMENT_FRAME_COUNT, MODEL_BIN_COUNT, 1],
  ])
}

/** Returns [channel, frame, `FFT_SIZE` samples]. */
function addWindowedFrames(graph: OnnxGraph, spectrum: string): string {
  const analyticFrames = graph.addNode(
    'DFT',
    [graph.addZeroPadding(spectrum, BIN_AXIS, 0, FFT_SIZE - MODEL_BIN_COUNT)],
    { axis: BIN_AXIS, inverse: 1 }
  )
  const realFrames = graph.addNode('Squeeze', [
    graph.addSlice(analyticFrames, COMPLEX_AXIS, 0, 1),
    [COMPLEX_AXIS],
  ])
  return graph.addNode('Mul', [realFrames, addWindow(graph)])
}

/**
 * Returns signals whose sum is the overlap-add of `frames`. The same hop-sized part of
 * consecutive frames is contiguous in time, so each part needs only a reshape and a delay.
 */
function addOverlapTerms(graph: OnnxGraph, frames: string): string[] {
  return Array.from({ length: FFT_SIZE / HOP_LENGTH }, (_, partIndex) => {
    const offset = partIndex * HOP_LENGTH
    const signal = graph.addNode('Reshape', [
      graph.addSlice(frames, BIN_AXIS, offset, offset + HOP_LENGTH),
      [CHANNEL_COUNT, SEGMENT_LENGTH],
    ])
    return graph.addZeroPadding(
      signal,
      TIME_AXIS,
      offset,
      OVERLAP_LENGTH - offset
    )
  })
}
