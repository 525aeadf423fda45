import { type OutputCapture, RENDER_QUANTUM_FRAMES } from './protocol'

/** Fills the three arrays that it receives from input 0 (mic) and input 1 (output), and returns them. */
export class CaptureProcessor extends AudioWorkletProcessor {
  private channels: Float32Array[] | null = null
  private frameOffset = 0

  constructor() {
    super()
    this.port.onmessage = ({ data }) => {
      this.channels = data
    }
  }

  process(inputs: Float32Array[][]): boolean {
    const { channels } = this
    if (!channels) return true
    this.copyBlock(inputs[0][0], channels[0])
    this.copyBlock(inputs[1][0], channels[1])
    this.copyBlock(inputs[1][1], channels[2])
    if (this.frameOffset + RENDER_QUANTUM_FRAMES < channels[0].length) {
      this.frameOffset += RENDER_QUANTUM_FRAMES
      return true
    }

    const [mic, left, right] = channels
    const capture: OutputCapture = {
      sampleRate,
      startFrame: currentFrame - this.frameOffset,
      mic,
      left,
      right,
    }
    this.port.postMessage(capture, [mic.buffer, left.buffer, right.buffer])
    this.channels = null
    return false
  }

  /** `source` is undefined while its input has no active connection. */
  private copyBlock(source: Float32Array | undefined, target: Float32Array) {
    if (!source) return
    const frameCount = Math.min(source.length, target.length - this.frameOffset)
    for (let frame = 0; frame < frameCount; frame++) {
      target[this.frameOffset + frame] = source[frame]
    }
  }
}
