import { createStore } from 'zustand'
import type { AudioEngine } from '@/services/AudioEngine'
import type { SessionMachine } from './createSessionMachine'
import { getInputHint, type InputHint } from './getInputHint'
import { getMicUsage } from './reduceSession'

const STATUS_INTERVAL_MS = 100
/** An input of only zeros also gives one status with a short run each time it opens. */
const MIN_SIGNAL_STATUS_COUNT = 5
/** A working input can begin with about 200 ms of zeros. */
const SHARED_INPUT_THRESHOLD_MS = 1000

/**
 * Derives the input hint. On some Android phones the low-latency input delivers only zeros
 * (google/oboe#1320), so an input that has had no signal yet is first reopened in shared mode.
 */
export function createInputMonitor(
  audioEngine: AudioEngine,
  machine: SessionMachine
) {
  const hintStore = createStore<{ hint: InputHint | null }>(() => ({
    hint: null,
  }))
  let signalStatusCount = 0
  let isShared = false

  const hasSignal = () => signalStatusCount >= MIN_SIGNAL_STATUS_COUNT

  audioEngine.events.on('status', (status) => {
    const session = machine.store.getState()
    if (session.state !== 'live') return
    if (status.zeroInputMs < STATUS_INTERVAL_MS) signalStatusCount++
    const isSilent = status.zeroInputMs >= SHARED_INPUT_THRESHOLD_MS
    if (isSilent && !hasSignal() && !isShared) {
      isShared = true
      machine.setInputSharingMode('shared')
    } else {
      hintStore.setState({ hint: getInputHint(status, getMicUsage(session)) })
    }
  })

  machine.store.subscribe(({ state }, previous) => {
    if (state === 'live' || previous.state !== 'live') return
    hintStore.setState({ hint: null })
    // Shared mode adds latency, so it is kept only if it delivered a signal.
    if (isShared && !hasSignal()) {
      isShared = false
      machine.setInputSharingMode('exclusive')
    }
    signalStatusCount = 0
  })

  return { hintStore }
}
