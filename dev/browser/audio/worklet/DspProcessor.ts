import { ParameterId } from '@belter/dsp'
import { createDspInstance, type DspInstance } from '@belter/dsp/loader'
import { RingBuffer } from 'ringbuf.js'
import { interleaveStereo } from '../codec/interleaveStereo'
import {
  type DspProcessorOptions,
  MIC_CHANNEL_INDEX,
  RENDER_QUANTUM_FRAMES,
  type SharedDspState,
} from './protocol'

const STATUS_RATE_HZ = 10

/**
 * Hosts the DSP module. `process` creates no object or view.
 *
 * Its port receives the storage of the ring buffer to record into, or null. It sends an empty
 * message at `STATUS_RATE_HZ` while the mic is open. A trap raises the node's `processorerror`.
 */
export class DspProcessor extends AudioWorkletProcessor {
  private readonly dsp: DspInstance
  private readonly sharedState: SharedDspState
  private readonly appliedParameters: Float32Array
  private readonly outputBlocks: Float32Array[]
  private readonly silentBlock = new Float32Array(RENDER_QUANTUM_FRAMES)
  private readonly recordingBlock = new Float32Array(RENDER_QUANTUM_FRAMES * 2)
  private recordingRing: RingBuffer | null = null
  private framesSinceStatus = 0

  constructor({ processorOptions }: { processorOptions: DspProcessorOptions }) {
    super()
    this.sharedState = processorOptions
    this.appliedParameters = processorOptions.parameters.map(() => NaN)
    this.dsp = createDspInstance(processorOptions.module, sampleRate)
    this.outputBlocks = this.dsp.outputChannels.map((channel) =>
      channel.subarray(0, RENDER_QUANTUM_FRAMES)
    )
    this.port.onmessage = (event: MessageEvent<SharedArrayBuffer | null>) => {
      this.recordingRing =
        event.data && new RingBuffer(event.data, Float32Array)
    }
  }

  process(inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    const { dsp, silentBlock } = this
    // The input has no channels while no source is active.
    const input = inputs[0]
    dsp.musicChannels[0].set(input[0] ?? silentBlock)
    dsp.musicChannels[1].set(input[1] ?? silentBlock)
    dsp.micSamples.set(input[MIC_CHANNEL_INDEX] ?? silentBlock)

    this.applyParameters()
    dsp.processBlock(RENDER_QUANTUM_FRAMES)

    outputs[0][0].set(this.outputBlocks[0])
    outputs[0][1].set(this.outputBlocks[1])
    this.recordingRing?.push(
      interleaveStereo(
        dsp.recordingChannels[0],
        dsp.recordingChannels[1],
        this.recordingBlock
      )
    )
    this.publishStatus()
    return true
  }

  private applyParameters() {
    const { parameters } = this.sharedState
    for (let id = 0; id < parameters.length; id++) {
      const value = parameters[id]
      if (Object.is(value, this.appliedParameters[id])) continue
      this.appliedParameters[id] = value
      this.dsp.setParameter(id, value)
    }
  }

  private publishStatus() {
    const { measurements } = this.sharedState
    for (let id = 0; id < measurements.length; id++) {
      measurements[id] = this.dsp.getMeasurement(id)
    }
    if (this.appliedParameters[ParameterId.IsMicOpen] !== 1) return
    this.framesSinceStatus += RENDER_QUANTUM_FRAMES
    const intervalFrames = Math.round(sampleRate / STATUS_RATE_HZ)
    if (this.framesSinceStatus >= intervalFrames) {
      this.framesSinceStatus -= intervalFrames
      this.port.postMessage(null)
    }
  }
}
