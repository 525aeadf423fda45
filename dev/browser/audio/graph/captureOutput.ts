import { CAPTURE_PROCESSOR_NAME, type OutputCapture } from '../worklet/protocol'
import type { AudioDevice } from './AudioDevice'

/** Records the raw mic and the final output, sample-aligned, for `durationMs` of audio time. */
export async function captureOutput(
  device: AudioDevice,
  durationMs: number
): Promise<OutputCapture> {
  const client = Symbol('capture')
  const { context, micInput, output } = await device.acquireGraph(client)
  const frameCount = Math.round((context.sampleRate * durationMs) / 1000)
  const node = new AudioWorkletNode(context, CAPTURE_PROCESSOR_NAME, {
    numberOfInputs: 2,
    numberOfOutputs: 0,
  })
  micInput.connect(node, 0, 0)
  output.connect(node, 0, 1)

  // Allocated here and transferred, so that the audio thread allocates nothing.
  const channels = Array.from({ length: 3 }, () => new Float32Array(frameCount))
  node.port.postMessage(
    channels,
    channels.map(({ buffer }) => buffer)
  )

  let unsubscribe = () => {}
  try {
    return await new Promise<OutputCapture>((resolve, reject) => {
      node.port.onmessage = ({ data }) => resolve(data)
      unsubscribe = device.events.on('graphReplaced', () =>
        reject(new Error('The audio graph was replaced during the capture'))
      )
    })
  } finally {
    unsubscribe()
    node.port.onmessage = null
    node.port.close()
    micInput.disconnect(node)
    output.disconnect(node)
    device.releaseGraph(client)
  }
}
