import {
  decodeMeasurements,
  type DspHostParameters,
  encodeParameters,
  MEASUREMENT_COUNT,
  PARAMETER_COUNT,
} from '@belter/dsp'
import { createNanoEvents } from 'nanoevents'
import type { EngineStatus } from '@/services/AudioEngine'
import type { SharedDspState } from '../worklet/protocol'
import { type AudioGraph, createAudioGraph } from './createAudioGraph'

/** Lets fades finish, and keeps the device open between two songs. */
const SUSPEND_DELAY_MS = 1000

type GraphClient = 'mic' | 'recorder' | symbol

interface AudioDeviceEvents {
  /** The previous graph is closing. Its clients acquire the new one and reconnect. */
  graphReplaced(): void
  /** The worklet has processed another tenth of a second with the mic open. */
  statusUpdated(): void
  failed(error: Error): void
}

function createSharedArray(length: number): Float32Array {
  return new Float32Array(
    new SharedArrayBuffer(length * Float32Array.BYTES_PER_ELEMENT)
  )
}

/**
 * Owns the current audio graph and the state that outlives it. The graph is built ahead of its
 * first use, and runs only while a client has acquired it.
 */
export class AudioDevice {
  readonly events = createNanoEvents<AudioDeviceEvents>()
  /** The simulated phone's rate, for the next graph. The browser converts to its devices' rates. */
  hardwareSampleRate = 48_000
  /** Counts the calls of `setRouteMuted(true)`. */
  routeMuteGeneration = 0

  private readonly clients = new Set<GraphClient>()
  private readonly sharedState: SharedDspState = {
    parameters: createSharedArray(PARAMETER_COUNT).fill(NaN),
    measurements: createSharedArray(MEASUREMENT_COUNT),
  }
  private isRouteMuted = false
  private hasFailed = false
  private suspendTimer: ReturnType<typeof setTimeout> | undefined
  private graph = this.buildGraph()

  /** A failed graph is replaced first. */
  getGraph(): Promise<AudioGraph> {
    if (this.hasFailed) this.replaceGraph()
    return this.graph
  }

  /** Returns the graph, running until `releaseGraph(client)`. */
  async acquireGraph(client: GraphClient): Promise<AudioGraph> {
    this.clients.add(client)
    const pendingGraph = this.getGraph()
    try {
      await (await pendingGraph).context.resume()
    } catch (error) {
      if (pendingGraph === this.graph) {
        this.releaseGraph(client)
        throw error
      }
    }
    return pendingGraph === this.graph
      ? pendingGraph
      : this.acquireGraph(client)
  }

  releaseGraph(client: GraphClient): void {
    this.clients.delete(client)
    this.scheduleSuspend()
  }

  /** Calls `listener` with the current graph and with each replacement. */
  subscribeToGraph(listener: (graph: AudioGraph) => void): void {
    this.applyToGraph(listener)
    this.events.on('graphReplaced', () => this.applyToGraph(listener))
  }

  setParameters(parameters: Partial<DspHostParameters>): void {
    for (const [id, value] of encodeParameters(parameters)) {
      this.sharedState.parameters[id] = value
    }
  }

  readStatus(): EngineStatus {
    return decodeMeasurements((id) => this.sharedState.measurements[id])
  }

  /** Makes the current graph write its recording bus to the ring buffer in `storage`. */
  setRecordingStorage(storage: SharedArrayBuffer | null): void {
    this.applyToGraph((graph) => graph.dspNode.port.postMessage(storage))
  }

  setRouteMuted(isMuted: boolean): void {
    this.isRouteMuted = isMuted
    if (isMuted) this.routeMuteGeneration++
    this.applyToGraph((graph) => graph.setMuted(isMuted))
  }

  /** Resolves to whether the graph was replaced. */
  async applyHardwareSampleRate(): Promise<boolean> {
    const previousGraph = this.graph
    const { sampleRate } = (await this.getGraph()).context
    if (sampleRate !== this.hardwareSampleRate) this.replaceGraph()
    await this.graph
    return this.graph !== previousGraph
  }

  /** Silences the graph for good, as a trap in the DSP module does. */
  failGraph(error: Error): void {
    this.hasFailed = true
    this.applyToGraph((graph) => graph.dspNode.disconnect())
    this.events.emit('failed', error)
  }

  private applyToGraph(apply: (graph: AudioGraph) => unknown) {
    // `acquireGraph` reports a graph that failed to build.
    void this.graph.then(apply, () => {})
  }

  private scheduleSuspend() {
    clearTimeout(this.suspendTimer)
    this.suspendTimer = setTimeout(() => {
      this.applyToGraph(
        ({ context }) => this.clients.size === 0 && context.suspend()
      )
    }, SUSPEND_DELAY_MS)
  }

  private async buildGraph(): Promise<AudioGraph> {
    try {
      const graph = await createAudioGraph(
        this.hardwareSampleRate,
        this.sharedState
      )
      graph.dspNode.port.onmessage = () => this.events.emit('statusUpdated')
      graph.dspNode.onprocessorerror = ({ message }) =>
        this.failGraph(new Error(`The DSP processor stopped: ${message}`))
      graph.context.addEventListener('error', () =>
        this.failGraph(new Error('The audio output device failed'))
      )
      graph.setMuted(this.isRouteMuted)
      this.scheduleSuspend()
      return graph
    } catch (error) {
      this.hasFailed = true
      throw error
    }
  }

  private replaceGraph() {
    this.applyToGraph(({ context, dspNode }) => {
      dspNode.port.close()
      return context.close()
    })
    this.hasFailed = false
    this.graph = this.buildGraph()
    this.events.emit('graphReplaced')
  }
}
