import type { CoreContext } from '@/features/core/createCore'
import type { Settings } from '@/features/settings/createSettings'
import { t } from '@/i18n'
import { connectSpeakerWarning } from './connectSpeakerWarning'
import type { PlaybackSource } from './createAudioFocus'
import { createInputMonitor } from './createInputMonitor'
import { createInterruptions } from './createInterruptions'
import { createMicPermission } from './createMicPermission'
import { createRouting } from './createRouting'
import { createSessionMachine } from './createSessionMachine'
import {
  getMicUsage,
  isMicRequested,
  isVoiceMuted,
  requiresConfirmation,
  type MicMode,
  type MicTask,
  type Session,
  type SessionEvent,
} from './reduceSession'

function isStartPending({ state, pendingEvent }: Session): boolean {
  return state === 'starting' || pendingEvent?.type === 'startRequested'
}

export async function createSession(
  context: CoreContext & { settings: Settings }
) {
  const { services, core, settings } = context
  const { audioEngine, audioRouting, haptics } = services
  const [routing, micPermission] = await Promise.all([
    createRouting(context),
    createMicPermission(context),
  ])
  const machine = createSessionMachine(context, {
    routing,
    requestPermission: micPermission.requestPermission,
    onStreamFailure: handleStreamFailure,
  })
  const { store, dispatchEvent } = machine
  // First, so that no other subscriber acts on a state that the engine does not have yet.
  store.subscribe(applyState)
  connectSpeakerWarning(core, machine)
  const interruptions = createInterruptions(context, machine)
  const { hintStore } = createInputMonitor(audioEngine, machine)
  let startController = new AbortController()

  const isLive = () => store.getState().state === 'live'

  function applyState() {
    const { micGain, musicVolume, masterVolume, keepAwake } =
      settings.getState()
    // Before live the route is unverified, and after it the voice is still fading out.
    const isMuted = !isLive() || isVoiceMuted(store.getState())
    // The audio thread can run between two parameters, so a mute is set first and an unmute last.
    if (isMuted) audioEngine.setParameters({ isMuted })
    audioEngine.setParameters({
      micGain,
      musicVolume,
      masterVolume,
      roundTripLatencyMs: routing.store.getState().roundTripLatencyMs ?? 0,
      micUsage: getMicUsage(store.getState()),
      isMuted,
    })
    core.wakeLock.setHeld('session', keepAwake && isLive())
  }

  function applyOutput() {
    dispatchEvent({
      type: 'outputChanged',
      hasFeedbackRisk:
        settings.getState().feedbackWarning &&
        routing.store.getState().currentRoute.type === 'builtin',
    })
    applyState()
  }

  function abortStarts() {
    const controller = startController
    startController = new AbortController()
    controller.abort()
  }

  function endSession(event: SessionEvent) {
    abortStarts()
    interruptions.discardResume()
    dispatchEvent(event)
  }

  const stopSession = () => endSession({ type: 'stopRequested' })

  function handleStreamFailure(error: unknown) {
    interruptions.suspendOutput()
    machine.failSession('engine-failed', error)
    if (store.getState().state !== 'interrupted') interruptions.discardResume()
  }

  /** Resolves once the start has succeeded, failed or been cancelled. */
  async function requestMic(event: SessionEvent): Promise<Session> {
    if (micPermission.store.getState().status !== 'denied') dispatchEvent(event)
    if (isStartPending(store.getState())) {
      await new Promise<void>((resolve) => {
        const unsubscribe = store.subscribe((session) => {
          if (isStartPending(session)) return
          unsubscribe()
          resolve()
        })
      })
    }
    return store.getState()
  }

  /** Starts, retries or resumes. Resolves to whether the session is live. */
  async function startSession(): Promise<boolean> {
    const { state, task } = await requestMic({ type: 'startRequested' })
    return state === 'live' && task === null
  }

  applyOutput()
  settings.subscribe(applyOutput)
  routing.store.subscribe(({ currentRoute }, previous) => {
    applyOutput()
    if (currentRoute.id === previous.currentRoute.id) return
    machine.restartStreams()
    if (currentRoute.type !== 'builtin') {
      dispatchEvent({ type: 'externalRouteSelected' })
    }
  })
  micPermission.store.subscribe(({ status }) => {
    if (status === 'denied') stopSession()
  })
  interruptions.events.on('outputSuspended', abortStarts)

  // The platform has also muted if the output moved and returned between two events.
  audioRouting.events.on('changed', machine.verifyOutput)
  audioRouting.events.on('streamsInvalidated', machine.restartStreams)
  audioRouting.events.on('routeLost', (lostRoute, routingState) => {
    // The mic and the music stop before the new route restarts the streams.
    interruptions.suspendOutput()
    endSession({ type: 'routeLost', routeName: lostRoute.name })
    routing.store.setState(routingState)
    core.toasts.showToast(t('session.routeLost', { name: lostRoute.name }))
  })
  audioEngine.events.on('streamsRestarted', machine.verifyOutput)
  audioEngine.events.on('failed', handleStreamFailure)

  return {
    store,
    hintStore,
    events: interruptions.events,
    routing,
    micPermission,
    isLive,
    isSpeakerWarningRequired: () =>
      requiresConfirmation(store.getState(), { type: 'startRequested' }),
    startSession,
    /** The next stop or `outputSuspended` aborts it: a start that was requested before is void. */
    getStartSignal: () => startController.signal,
    /** Starts if `checkPrecondition` resolves to true before the start signal is aborted. */
    async startSessionAfter(
      checkPrecondition: (signal: AbortSignal) => Promise<boolean>
    ): Promise<boolean> {
      const { signal } = startController
      const isMet = await checkPrecondition(signal)
      return isMet && !signal.aborted && startSession()
    },
    stopSession,
    toggleSession: () =>
      isMicRequested(store.getState()) ? stopSession() : startSession(),
    setMode: (mode: MicMode) => dispatchEvent({ type: 'modeChanged', mode }),
    /**
     * Opens the mic if it is closed, which ends an interrupted session. Resolves to whether `task`
     * is running.
     */
    async startTask(task: MicTask): Promise<boolean> {
      const session = await requestMic({ type: 'taskStarted', task })
      return session.state === 'live' && session.task === task
    },
    endTask: (task: MicTask) => dispatchEvent({ type: 'taskEnded', task }),
    toggleMute: () => dispatchEvent({ type: 'muteToggled' }),
    setLocked(isLocked: boolean) {
      dispatchEvent({ type: 'lockChanged', isLocked })
      haptics.trigger(isLocked ? 'impact' : 'success')
    },
    /** Call it before the player starts. Idempotent. */
    setPlaying(source: PlaybackSource, isPlaying: boolean) {
      interruptions.setPlaying(source, isPlaying)
      if (source === 'recording') {
        dispatchEvent({ type: 'recordingPlaybackChanged', isPlaying })
      }
    },
    /** For playback that the user starts: the output may still be muted after a lost route. */
    unmuteOutput: machine.unmuteOutput,
    readMeter: () => audioEngine.readMeter(),
  }
}

export type SessionFeature = Awaited<ReturnType<typeof createSession>>
