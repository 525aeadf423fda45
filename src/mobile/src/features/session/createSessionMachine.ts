import pLimit from 'p-limit'
import pTimeout from 'p-timeout'
import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { CoreContext } from '@/features/core/createCore'
import type { InputSharingMode } from '@/services/AudioEngine'
import type { Routing } from './createRouting'
import {
  IDLE_SESSION,
  isMicRequested,
  reduceSession,
  type SessionErrorCause,
  type SessionEvent,
} from './reduceSession'

export const ENGINE_CALL_TIMEOUT_MS = 10_000

interface MachineDependencies {
  routing: Routing
  requestPermission(): Promise<boolean>
  /** Called when the streams cannot be restarted or their route cannot be read. */
  onStreamFailure(error: unknown): void
}

/**
 * Keeps the audio engine in step with the session state. Engine calls run one at a time, and every
 * exit from starting or live queues a `closeMic`, so no order of events leaves the mic open.
 */
export function createSessionMachine(
  { services: { audioEngine, appLifecycle }, core }: CoreContext,
  { routing, requestPermission, onStreamFailure }: MachineDependencies
) {
  const store = createStore(() => IDLE_SESSION)
  const enqueueCall = pLimit(1)
  /** Incremented to invalidate queued and running starts. */
  let startGeneration = 0
  /** After a lost route, the output stays muted until the user starts the mic or playback. */
  let isRouteLost = false
  let isRestartQueued = false

  const callEngine = (name: string, call: () => Promise<void>) =>
    enqueueCall(() =>
      pTimeout(call(), {
        milliseconds: ENGINE_CALL_TIMEOUT_MS,
        message: `${name} did not settle within ${ENGINE_CALL_TIMEOUT_MS} ms`,
      })
    )

  function dispatchEvent(event: SessionEvent) {
    if (event.type === 'routeLost') isRouteLost = true
    const previous = store.getState()
    const session = reduceSession(previous, event)
    if (shallow(session, previous)) return
    if (isMicRequested(session) !== isMicRequested(previous)) {
      startGeneration++
      if (isMicRequested(session)) void startMic()
      else closeMic()
    }
    store.setState(session, true)
  }

  function failSession(cause: SessionErrorCause, error: unknown) {
    core.reportError('session', cause, error)
    const isForeground = appLifecycle.isForeground()
    dispatchEvent({ type: 'engineFailed', cause, isForeground })
  }

  /**
   * The platform mutes before it reports a new route. The mute is cleared only if `verifyRoute`
   * finds that the session knows the route, so that it has applied its rules to it.
   */
  async function clearRouteMute(verifyRoute = routing.isRouteCurrent) {
    const generation = audioEngine.getRouteMuteGeneration()
    const isVerified = await verifyRoute()
    if (isVerified && !isRouteLost) audioEngine.clearRouteMute(generation)
  }

  function closeMic() {
    callEngine('closeMic', () => audioEngine.closeMic()).catch((error) =>
      core.reportError('session', 'engine-failed', error)
    )
  }

  async function startMic() {
    const generation = startGeneration
    const isCurrent = () => generation === startGeneration
    isRouteLost = false
    const isPermitted = await requestPermission()
    if (!isCurrent()) return
    if (!isPermitted) return dispatchEvent({ type: 'stopRequested' })
    await callEngine('openMic', async () => {
      if (!isCurrent()) return
      await audioEngine.openMic()
      // After a timeout, this call can outlast the `closeMic` that was queued behind it.
      if (!isMicRequested(store.getState())) closeMic()
      if (!isCurrent()) return
      // Activating the audio session can itself change the route.
      await clearRouteMute(() => routing.refreshState().then(isCurrent))
      if (isCurrent())
        dispatchEvent({ type: 'engineStarted', nowMs: Date.now() })
    }).catch((error) => isCurrent() && failSession('start-failed', error))
  }

  const verifyOutput = () =>
    callEngine('clearRouteMute', () => clearRouteMute()).catch(onStreamFailure)

  return {
    store,
    dispatchEvent,
    failSession,
    verifyOutput,

    /** Queued, so that a `closeMic` caused by the lost route completes first. */
    unmuteOutput(): Promise<void> {
      isRouteLost = false
      return verifyOutput()
    },

    setInputSharingMode(mode: InputSharingMode) {
      callEngine('setInputSharingMode', () =>
        audioEngine.setInputSharingMode(mode)
      ).catch(onStreamFailure)
    },

    restartStreams() {
      if (isRestartQueued) return
      isRestartQueued = true
      callEngine('restartStreams', async () => {
        isRestartQueued = false
        await audioEngine.restartStreams()
        await clearRouteMute()
      }).catch(onStreamFailure)
    },
  }
}

export type SessionMachine = ReturnType<typeof createSessionMachine>
