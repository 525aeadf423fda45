import pLimit from 'p-limit'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import {
  IDLE_SESSION,
  isMicRequested,
  reduceSession,
  type SessionErrorCause,
  type SessionEvent,
} from './reduceSession'

/**
 * Keeps the audio engine in step with the session state. Engine calls run one at a time, and every
 * exit from starting or live queues a `closeMic`, so no order of events leaves the mic open.
 */
export function createSessionMachine(
  { services: { audioEngine }, core }: CoreContext,
  {
    requestPermission,
    isRouteCurrent,
  }: {
    requestPermission(): Promise<boolean>
    isRouteCurrent(): Promise<boolean>
  }
) {
  const store = createStore(() => IDLE_SESSION)
  const enqueueEngineCall = pLimit(1)
  /** Incremented to invalidate queued and running starts. */
  let startGeneration = 0
  /** After a lost route, the output stays muted until the user starts the mic or playback. */
  let isRouteLost = false
  let lastStart = Promise.resolve()
  let isRestartQueued = false

  function clearRouteMute() {
    if (!isRouteLost) audioEngine.clearRouteMute()
  }

  function dispatchEvent(event: SessionEvent) {
    const previous = store.getState()
    const session = reduceSession(previous, event)
    if (isMicRequested(previous) && !isMicRequested(session)) {
      startGeneration++
      enqueueEngineCall(() => audioEngine.closeMic()).catch((error) =>
        core.reportError('session', 'engine-failed', error)
      )
    }
    store.setState(session, true)
  }

  function failSession(cause: SessionErrorCause, error: unknown) {
    core.reportError('session', cause, error)
    dispatchEvent({ type: 'engineFailed', cause })
  }

  /** A restart can precede the event that reports a lost route, so the route is read again. */
  async function unmuteAfterRestart() {
    if (await isRouteCurrent()) clearRouteMute()
  }

  function enqueueStreamCall(call: () => Promise<void>) {
    enqueueEngineCall(call).catch((error) =>
      failSession('engine-failed', error)
    )
  }

  async function openMic(generation: number) {
    const isCurrent = () => generation === startGeneration
    const isPermitted = isCurrent() && (await requestPermission())
    if (!isCurrent()) return
    if (!isPermitted) return dispatchEvent({ type: 'stopRequested' })
    try {
      await audioEngine.openMic()
      if (!isCurrent()) return
      clearRouteMute()
      dispatchEvent({ type: 'engineStarted', nowMs: Date.now() })
    } catch (error) {
      if (isCurrent()) failSession('start-failed', error)
    }
  }

  return {
    store,
    dispatchEvent,
    failSession,

    /** Resolves when the start has succeeded, failed or been cancelled. */
    startEngine(): Promise<void> {
      if (!isMicRequested(store.getState())) {
        isRouteLost = false
        lastStart = enqueueEngineCall(openMic, startGeneration)
        dispatchEvent({ type: 'startRequested' })
      }
      return lastStart
    },

    handleRouteLoss() {
      isRouteLost = true
      dispatchEvent({ type: 'stopRequested' })
    },

    /** Queued, so that a `closeMic` caused by the lost route completes first. */
    unmuteOutput(): Promise<void> {
      isRouteLost = false
      return enqueueEngineCall(clearRouteMute)
    },

    handlePlatformRestart: () => enqueueStreamCall(unmuteAfterRestart),

    restartStreams() {
      if (isRestartQueued) return
      isRestartQueued = true
      enqueueStreamCall(async () => {
        isRestartQueued = false
        await audioEngine.restartStreams()
        await unmuteAfterRestart()
      })
    },
  }
}
