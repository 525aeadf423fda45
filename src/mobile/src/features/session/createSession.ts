import { createNanoEvents } from 'nanoevents'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import type { Settings } from '@/features/settings/createSettings'
import { t } from '@/i18n'
import { createMicPermission } from './createMicPermission'
import { createRouting } from './createRouting'
import { createSessionMachine } from './createSessionMachine'
import { getInputHint, type InputHint } from './getInputHint'
import { isMicRequested } from './reduceSession'

interface SessionEvents {
  /** The route was lost, an interruption began or the engine failed; also while the mic is idle. */
  outputSuspended(): void
}

export async function createSession(
  context: CoreContext & { settings: Settings }
) {
  const { services, core, settings } = context
  const { audioEngine, audioRouting, haptics, wakeLock } = services
  const [routing, micPermission] = await Promise.all([
    createRouting(context),
    createMicPermission(context),
  ])
  const machine = createSessionMachine(context, {
    requestPermission: micPermission.requestPermission,
    isRouteCurrent: routing.isRouteCurrent,
  })
  const { store, dispatchEvent } = machine
  const events = createNanoEvents<SessionEvents>()
  const hintStore = createStore<{ hint: InputHint | null }>(() => ({
    hint: null,
  }))

  const isLive = () => store.getState().state === 'live'
  const stopSession = () => dispatchEvent({ type: 'stopRequested' })

  function isSpeakerWarningRequired(): boolean {
    const { state } = store.getState()
    return (
      (state === 'idle' || state === 'error') &&
      settings.getState().feedbackWarning &&
      routing.store.getState().currentRoute.type === 'builtin'
    )
  }

  /** Starts, retries or resumes. Resolves to whether the session is live. */
  async function startSession(): Promise<boolean> {
    if (micPermission.store.getState().status === 'denied') return false
    if (isSpeakerWarningRequired()) {
      const isConfirmed = await core.confirmations.requestConfirmation({
        title: t('session.speakerWarning.title'),
        message: t('session.speakerWarning.message'),
        confirmLabel: t('session.speakerWarning.confirm'),
      })
      if (!isConfirmed) return false
    }
    const isResuming = store.getState().state === 'interrupted'
    await machine.startEngine()
    if (isResuming && isLive()) haptics.trigger('impact')
    return isLive()
  }

  let isWakeLockEnabled = false
  function applyState() {
    const { micGain, musicVolume, masterVolume, keepAwake } =
      settings.getState()
    const { isMuted, isLocked } = store.getState()
    audioEngine.setParameters({
      micGain,
      musicVolume,
      masterVolume,
      // Ending a muted session must not unmute the voice during its fade-out.
      isMuted: isMuted || !isMicRequested(store.getState()),
      roundTripLatencyMs: routing.store.getState().roundTripLatencyMs ?? 0,
    })
    if (isWakeLockEnabled !== (isLocked || (keepAwake && isLive()))) {
      isWakeLockEnabled = !isWakeLockEnabled
      wakeLock.setEnabled(isWakeLockEnabled)
    }
    if (!isLive()) hintStore.setState({ hint: null })
  }

  applyState()
  for (const source of [store, settings, routing.store]) {
    source.subscribe(applyState)
  }
  micPermission.store.subscribe(({ status }) => {
    if (status === 'denied') stopSession()
  })
  routing.store.subscribe(({ currentRoute }, previous) => {
    if (currentRoute.id !== previous.currentRoute.id) machine.restartStreams()
  })

  audioRouting.events.on('streamsInvalidated', machine.restartStreams)
  audioRouting.events.on('routeLost', (lostRoute, routingState) => {
    // The mic and the music stop before the new route restarts the streams.
    events.emit('outputSuspended')
    machine.handleRouteLoss()
    routing.store.setState(routingState)
    core.toasts.showToast(t('session.routeLost', { name: lostRoute.name }))
  })
  audioRouting.events.on('interruptionBegan', () => {
    events.emit('outputSuspended')
    dispatchEvent({ type: 'interruptionBegan' })
  })
  audioRouting.events.on('interruptionEnded', () => {
    if (store.getState().state === 'interrupted') void startSession()
  })
  audioEngine.events.on('streamsRestarted', machine.handlePlatformRestart)
  audioEngine.events.on('failed', (error) => {
    events.emit('outputSuspended')
    machine.failSession('engine-failed', error)
  })
  audioEngine.events.on('status', (status) => {
    if (isLive()) hintStore.setState({ hint: getInputHint(status) })
  })

  return {
    store,
    hintStore,
    events,
    routing,
    micPermission,
    isLive,
    isSpeakerWarningRequired,
    startSession,
    stopSession,
    toggleSession: () =>
      isMicRequested(store.getState()) ? stopSession() : startSession(),
    toggleMute: () => dispatchEvent({ type: 'muteToggled' }),
    setLocked(isLocked: boolean) {
      dispatchEvent({ type: 'lockChanged', isLocked })
      haptics.trigger(isLocked ? 'impact' : 'success')
    },
    /** For playback that the user starts: the output may still be muted after a lost route. */
    unmuteOutput: machine.unmuteOutput,
    readMeter: () => audioEngine.readMeter(),
  }
}

export type SessionFeature = Awaited<ReturnType<typeof createSession>>
