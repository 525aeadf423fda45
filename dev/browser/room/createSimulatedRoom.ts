import { MAX_ROUND_TRIP_LATENCY_MS } from '@belter/dsp'
import { createStore } from 'zustand'
import type { BrowserAudioControls } from '../audio/createBrowserAudioServices'
import { RENDER_QUANTUM_FRAMES } from '../audio/worklet/protocol'

/** The passband of a small loudspeaker. */
const LOW_CUTOFF_HZ = 120
const HIGH_CUTOFF_HZ = 7000
/** Web Audio takes this filter's Q in decibels. −3 dB has no resonance. */
const BUTTERWORTH_Q_DB = -3

/** Feeds the output back into the mic. At a `gainDb` of 0, an unprotected loop at unity gains howls. */
export function createSimulatedRoom({
  subscribeToGraph,
}: BrowserAudioControls) {
  const store = createStore(() => ({
    isEnabled: false,
    delayMs: 24,
    gainDb: -6,
  }))
  let unsubscribe = () => {}

  subscribeToGraph(({ context, output, micInput }) => {
    const createFilter = (type: BiquadFilterType, frequency: number) =>
      new BiquadFilterNode(context, { type, frequency, Q: BUTTERWORTH_Q_DB })
    let disconnectRoom = () => {}

    function connectRoom() {
      const { isEnabled, delayMs, gainDb } = store.getState()
      disconnectRoom()
      disconnectRoom = () => {}
      if (!isEnabled) return
      const delay = new DelayNode(context, {
        maxDelayTime: MAX_ROUND_TRIP_LATENCY_MS / 1000,
        // Chromium adds a render quantum to each cycle.
        delayTime:
          (Math.round((delayMs * context.sampleRate) / 1000) -
            RENDER_QUANTUM_FRAMES) /
          context.sampleRate,
      })
      const gain = new GainNode(context, { gain: 10 ** (gainDb / 20) })
      output
        .connect(delay)
        .connect(createFilter('highpass', LOW_CUTOFF_HZ))
        .connect(createFilter('lowpass', HIGH_CUTOFF_HZ))
        .connect(gain)
        .connect(micInput)
      disconnectRoom = () => {
        output.disconnect(delay)
        gain.disconnect()
      }
    }

    unsubscribe()
    unsubscribe = store.subscribe(connectRoom)
    connectRoom()
  })
  return store
}
