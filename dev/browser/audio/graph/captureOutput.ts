import {
  CAPTURE_PROCESSOR_NAME,
  type CaptureRequest,
  type OutputCapture,
} from '../worklet/protocol'
import type { AudioDevice } from './AudioDevice'
import type { AudioGraph } from './createAudioGraph'

const captureNodes = new WeakMap<AudioGraph, AudioWorkletNode>()
let nextRequestId = 0

/** One node serves all captures of a graph: finished nodes keep costing Chromium's audio thread time. */
function getCaptureNode(graph: AudioGraph): AudioWorkletNode {
  let node = captureNodes.get(graph)
  if (!node) {
    node = new AudioWorkletNode(graph.context, CAPTURE_PROCESSOR_NAME, {
      numberOfInputs: 2,
      numberOfOutputs: 0,
    })
    graph.micInput.connect(node, 0, 0)
    graph.output.connect(node, 0, 1)
    node.port.start()
    captureNodes.set(graph, node)
  }
  return node
}

/** Records the raw mic and the final output, sample-aligned, for `durationMs` of audio time. */
export async function captureOutput(
  device: AudioDevice,
  durationMs: number
): Promise<OutputCapture> {
  const client = Symbol('capture')
  const graph = await device.acquireGraph(client)
  const listeners = new AbortController()
  let unsubscribe = () => {}
  try {
    const { port } = getCaptureNode(graph)
    const { sampleRate } = graph.context
    // Allocated here and transferred, to spare the audio thread.
    const [mic, left, right] = Array.from(
      { length: 3 },
      () => new Float32Array(Math.round((sampleRate * durationMs) / 1000))
    )
    const id = nextRequestId++
    const capture = { sampleRate, startFrame: 0, mic, left, right }
    port.postMessage({ id, capture } satisfies CaptureRequest, [
      mic.buffer,
      left.buffer,
      right.buffer,
    ])

    return await new Promise<OutputCapture>((resolve, reject) => {
      port.addEventListener(
        'message',
        ({ data }) => data.id === id && resolve(data.capture),
        { signal: listeners.signal }
      )
      unsubscribe = device.events.on('graphReplaced', () =>
        reject(new Error('The audio graph was replaced during the capture'))
      )
    })
  } finally {
    listeners.abort()
    unsubscribe()
    device.releaseGraph(client)
  }
}
