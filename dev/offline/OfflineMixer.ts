import {
  decodeMeasurements,
  encodeParameters,
  MAX_BLOCK_FRAMES,
  type DspHostParameters,
} from '@belter/dsp'
import {
  createDspInstance,
  type DspInstance,
  type StereoChannels,
} from '@belter/dsp/loader'

export interface MixerBuses {
  output: StereoChannels
  recording: StereoChannels
}

/** Runs signals of any length through a DSP instance, with every parameter and both buses. */
export class OfflineMixer {
  readonly instance: DspInstance

  constructor(module: WebAssembly.Module, sampleRate: number) {
    this.instance = createDspInstance(module, sampleRate)
  }

  setParameters(parameters: Partial<DspHostParameters>): void {
    for (const [id, value] of encodeParameters(parameters)) {
      this.instance.setParameter(id, value)
    }
  }

  getStatus() {
    return decodeMeasurements(this.instance.getMeasurement)
  }

  /** Each returned channel is as long as `micSamples`. Missing music is silence. */
  processSignal(
    micSamples: Float32Array,
    {
      music,
      blockFrames = MAX_BLOCK_FRAMES,
    }: { music?: StereoChannels; blockFrames?: number } = {}
  ): MixerBuses {
    const { instance } = this
    const views = [...instance.outputChannels, ...instance.recordingChannels]
    const channels = views.map(() => new Float32Array(micSamples.length))
    for (let start = 0; start < micSamples.length; start += blockFrames) {
      const frameCount = Math.min(blockFrames, micSamples.length - start)
      instance.micSamples.set(micSamples.subarray(start, start + frameCount))
      instance.musicChannels.forEach((view, index) => {
        view.fill(0, 0, frameCount)
        if (music) view.set(music[index].subarray(start, start + frameCount))
      })
      instance.processBlock(frameCount)
      views.forEach((view, index) =>
        channels[index].set(view.subarray(0, frameCount), start)
      )
    }
    return {
      output: [channels[0], channels[1]],
      recording: [channels[2], channels[3]],
    }
  }
}
