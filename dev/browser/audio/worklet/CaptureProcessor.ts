import { type CaptureRequest, RENDER_QUANTUM_FRAMES } from './protocol'

/** `source` is undefined while its input has no active connection. */
function copyBlock(
  source: Float32Array | undefined,
  target: Float32Array,
  offset: number
) {
  if (!source) return
  const frameCount = Math.min(source.length, target.length - offset)
  for (let frame = 0; frame < frameCount; frame++)
    target[offset + frame] = source[frame]
}

/** Fills each request from input 0 (mic) and input 1 (output). Requests can overlap. */
export class CaptureProcessor extends AudioWorkletProcessor {
  private readonly requests: (CaptureRequest & { offset: number })[] = []

  constructor() {
    super()
    this.port.onmessage = ({ data }) =>
      this.requests.push({ ...data, offset: 0 })
  }

  process(inputs: Float32Array[][]): boolean {
    for (let index = this.requests.length - 1; index >= 0; index--) {
      const request = this.requests[index]
      const { mic, left, right } = request.capture
      if (request.offset === 0) request.capture.startFrame = currentFrame
      copyBlock(inputs[0][0], mic, request.offset)
      copyBlock(inputs[1][0], left, request.offset)
      copyBlock(inputs[1][1], right, request.offset)
      request.offset += RENDER_QUANTUM_FRAMES
      if (request.offset >= mic.length) {
        this.requests.splice(index, 1)
        this.port.postMessage(request, [mic.buffer, left.buffer, right.buffer])
      }
    }
    return true
  }
}
