import dspModuleUrl from '@belter/dsp/dsp.wasm?url'
import {
  DSP_PROCESSOR_NAME,
  type DspProcessorOptions,
  INPUT_CHANNEL_COUNT,
  MIC_CHANNEL_INDEX,
  type SharedDspState,
} from '../worklet/protocol'
import workletUrl from '../worklet/registerProcessors.ts?worker&url'

const MUTE_TIME_CONSTANT_SECONDS = 0.002

/**
 *     musicInput → splitter ═ 0, 1 ═╗
 *                                   merger → dspNode → output (route mute) → destination
 *     micInput ─────────────── 2 ───╜
 */
export async function createAudioGraph(
  sampleRate: number,
  sharedState: SharedDspState
) {
  const context = new AudioContext({ latencyHint: 'interactive', sampleRate })
  const [module] = await Promise.all([
    WebAssembly.compileStreaming(fetch(dspModuleUrl)),
    context.audioWorklet.addModule(workletUrl),
  ]).catch((error) => {
    void context.close()
    throw error
  })

  const createBus = (channelCount: number) =>
    new GainNode(context, { channelCount, channelCountMode: 'explicit' })
  const micInput = createBus(1)
  const musicInput = createBus(2)
  const output = createBus(2)
  const splitter = context.createChannelSplitter(2)
  const merger = context.createChannelMerger(INPUT_CHANNEL_COUNT)
  const dspNode = new AudioWorkletNode(context, DSP_PROCESSOR_NAME, {
    channelCount: INPUT_CHANNEL_COUNT,
    channelCountMode: 'explicit',
    channelInterpretation: 'discrete',
    outputChannelCount: [2],
    processorOptions: { module, ...sharedState } satisfies DspProcessorOptions,
  })

  musicInput.connect(splitter)
  splitter.connect(merger, 0, 0)
  splitter.connect(merger, 1, 1)
  micInput.connect(merger, 0, MIC_CHANNEL_INDEX)
  merger.connect(dspNode).connect(output).connect(context.destination)

  return {
    context,
    micInput,
    musicInput,
    dspNode,
    output,
    setMuted(isMuted: boolean) {
      output.gain.setTargetAtTime(
        isMuted ? 0 : 1,
        context.currentTime,
        MUTE_TIME_CONSTANT_SECONDS
      )
    },
  }
}

export type AudioGraph = Awaited<ReturnType<typeof createAudioGraph>>
