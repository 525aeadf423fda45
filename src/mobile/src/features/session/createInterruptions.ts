import { createNanoEvents } from 'nanoevents'
import type { CoreContext } from '@/features/core/createCore'
import { t } from '@/i18n'
import { createAudioFocus } from './createAudioFocus'
import type { SessionMachine } from './createSessionMachine'

export interface SessionEvents {
  /**
   * The route was lost, an interruption began or the engine failed; also while the mic is idle. It
   * precedes the change of the session state.
   * @param deferResume Registers a callback that runs once, when the interruption is over and a mic
   * that was open is live again. The callback is discarded if the session ends instead.
   */
  outputSuspended(deferResume: (resume: () => void) => void): void
}

/** Suspends the mic and the other users of the output for an interruption, and resumes them. */
export function createInterruptions(
  { services: { audioRouting, appLifecycle, haptics }, core }: CoreContext,
  { store, dispatchEvent }: SessionMachine
) {
  const events = createNanoEvents<SessionEvents>()
  const resumeCallbacks: (() => void)[] = []
  const audioFocus = createAudioFocus(audioRouting, (error, isExclusive) => {
    core.reportError('session', 'routing-failed', error)
    if (!isExclusive) return
    suspendOutput()
    discardResume()
    core.toasts.showToast(t('session.playbackRefused'))
  })
  let isResuming = false

  function suspendOutput() {
    events.emit('outputSuspended', (resume) => resumeCallbacks.push(resume))
  }

  function discardResume() {
    resumeCallbacks.length = 0
    audioFocus.endInterruption()
  }

  function resumeOutput() {
    for (const resume of resumeCallbacks.splice(0)) resume()
    audioFocus.endInterruption()
  }

  store.subscribe(({ state, isTaskOnly }, previous) => {
    if (state === previous.state) return
    if (state === 'starting') {
      isResuming = previous.state === 'interrupted' && !isTaskOnly
    }
    if (state === 'error' || (state === 'starting' && !isResuming)) {
      discardResume()
    } else if (state === 'live' && isResuming) {
      haptics.trigger('impact')
      resumeOutput()
    }
  })
  audioRouting.events.on('interruptionBegan', () => {
    audioFocus.beginInterruption()
    suspendOutput()
    dispatchEvent({ type: 'interruptionBegan' })
  })
  audioRouting.events.on('interruptionEnded', () => {
    dispatchEvent({ type: 'interruptionEnded' })
    if (store.getState().state !== 'starting') resumeOutput()
  })
  appLifecycle.events.on('foregroundChanged', (isForeground) => {
    if (isForeground && store.getState().isForegroundRequired) {
      dispatchEvent({ type: 'interruptionEnded' })
    }
  })

  return {
    events,
    suspendOutput,
    discardResume,
    setPlaying: audioFocus.setPlaying,
  }
}
