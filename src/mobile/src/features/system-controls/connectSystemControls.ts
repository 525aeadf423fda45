import pLimit from 'p-limit'
import type { CoreContext } from '@/features/core/createCore'
import type { SessionFeature } from '@/features/session/createSession'
import { isVoiceMuted, type Session } from '@/features/session/reduceSession'
import type { Settings } from '@/features/settings/createSettings'
import type {
  SystemCommand,
  SystemControlsState,
} from '@/services/SystemControls'

const START_COMMAND_TTL_MS = 10_000

function getSurfaceState(session: Session): SystemControlsState {
  const { state, startedAtMs } = session
  if (state === 'live') {
    return { state: isVoiceMuted(session) ? 'muted' : state, startedAtMs }
  }
  // A session that is resuming keeps its surface: a new one cannot be created in the background.
  const isInterrupted = state === 'interrupted' || startedAtMs !== null
  return { state: isInterrupted ? 'interrupted' : 'idle', startedAtMs }
}

/** The absolute value also rejects a command from a watch whose clock runs ahead. */
function isExpired(command: SystemCommand, nowMs: number): boolean {
  return Math.abs(nowMs - command.issuedAtMs) > START_COMMAND_TTL_MS
}

export function connectSystemControls({
  services: { systemControls, appLifecycle, audioEngine },
  core,
  settings,
  session,
}: CoreContext & { settings: Settings; session: SessionFeature }) {
  // Two queues, so that a slow surface does not delay a stop.
  const enqueuePublish = pLimit(1)
  const enqueueCommandRead = pLimit(1)
  const handledCommandIds = new Set<string>()
  let lastCommand: SystemCommand | null = null
  /** Set while `lastCommand` is a start that waits for the foreground. */
  let deferredStartSignal: AbortSignal | null = null

  const reportError = (error: unknown) =>
    core.reportError('system-controls', 'publish-failed', error)
  const getState = () => getSurfaceState(session.store.getState())
  const publishState = () =>
    enqueuePublish(() => systemControls.publishState(getState())).catch(
      reportError
    )

  function deferStart() {
    deferredStartSignal = session.getStartSignal()
    enqueuePublish(() => systemControls.requestForeground()).catch(reportError)
  }

  async function handleStart(command: SystemCommand) {
    if (isExpired(command, Date.now())) return
    const { onboardingDone } = settings.getState()
    if (appLifecycle.isForeground()) {
      if (onboardingDone) await session.startSession()
      return
    }
    const isInteractionRequired =
      !onboardingDone ||
      session.micPermission.store.getState().status !== 'granted' ||
      session.isSpeakerWarningRequired()
    if (isInteractionRequired) return deferStart()

    await session.startSession()
    const { state, errorCause } = session.store.getState()
    if (!errorCause || command !== lastCommand) return
    if (state === 'error') session.stopSession()
    if (appLifecycle.isForeground()) await handleStart(command)
    else deferStart()
  }

  async function handleCommand(command: SystemCommand) {
    lastCommand = command
    deferredStartSignal = null
    if (command.action === 'stop') session.stopSession()
    else await handleStart(command)
    // A toggle changes optimistically, so it needs the state also when nothing happened.
    await publishState()
  }

  async function readCommands(startSignal: AbortSignal) {
    const commands = await systemControls.takeCommands()
    const areStartsVoid = startSignal.aborted
    for (const command of commands) {
      // A repeated stop is applied again, because the platform has closed the mic again.
      if (handledCommandIds.has(command.id)) continue
      if (command.action === 'start') handledCommandIds.add(command.id)
      if (command.action === 'start' && areStartsVoid) void publishState()
      else void handleCommand(command)
    }
  }

  const processCommands = () =>
    enqueueCommandRead(readCommands, session.getStartSignal()).catch(
      reportError
    )

  session.store.subscribe((_session, previous) => {
    if (getState().state !== getSurfaceState(previous).state)
      void publishState()
  })
  audioEngine.events.on('status', ({ level }) => {
    if (getState().state === 'live' && systemControls.isWatchReachable()) {
      systemControls.publishLevel(level)
    }
  })
  appLifecycle.events.on('foregroundChanged', (isForeground) => {
    const isStartDeferred = deferredStartSignal?.aborted === false
    if (isForeground && isStartDeferred && lastCommand) {
      void handleCommand(lastCommand)
    }
  })
  systemControls.events.on('commandQueued', processCommands)
  // Clears surfaces that a crash left showing live.
  void publishState()
  void processCommands()
}
