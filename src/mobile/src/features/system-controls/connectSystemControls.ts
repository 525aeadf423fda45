import pLimit from 'p-limit'
import type { CoreContext } from '@/features/core/createCore'
import type { SessionFeature } from '@/features/session/createSession'
import type { Session } from '@/features/session/reduceSession'
import type { Settings } from '@/features/settings/createSettings'
import type {
  SystemCommand,
  SystemControlsState,
} from '@/services/SystemControls'

const START_COMMAND_TTL_MS = 10_000

function getSurfaceState({ state, startedAtMs }: Session): SystemControlsState {
  if (state === 'live') return { state, startedAtMs }
  // A session that is resuming keeps its surface: a new one cannot be created in the background.
  return { state: startedAtMs === null ? 'idle' : 'interrupted', startedAtMs }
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
  const enqueueCall = pLimit(1)
  const handledCommandIds = new Set<string>()
  let lastCommand: SystemCommand | null = null
  let isStartDeferred = false

  const callPlatform = (operation: () => Promise<unknown>) =>
    enqueueCall(operation).catch((error) =>
      core.reportError('system-controls', 'publish-failed', error)
    )

  const publishState = () =>
    callPlatform(() =>
      systemControls.publishState(getSurfaceState(session.store.getState()))
    )

  function deferStart() {
    isStartDeferred = true
    void callPlatform(() => systemControls.requestForeground())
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
    isStartDeferred = false
    if (command.action === 'stop') session.stopSession()
    else await handleStart(command)
    // A toggle changes optimistically, so it needs the state also when nothing happened.
    await publishState()
  }

  const processCommands = () =>
    callPlatform(async () => {
      for (const command of await systemControls.takeCommands()) {
        // A repeated stop is applied again, because the platform has closed the mic again.
        if (handledCommandIds.has(command.id)) continue
        if (command.action === 'start') handledCommandIds.add(command.id)
        void handleCommand(command)
      }
    })

  session.store.subscribe(({ state }, previous) => {
    if (state !== previous.state) void publishState()
  })
  audioEngine.events.on('status', ({ level }) => {
    if (session.isLive() && systemControls.isWatchReachable()) {
      systemControls.publishLevel(level)
    }
  })
  appLifecycle.events.on('foregroundChanged', (isForeground) => {
    if (isForeground && isStartDeferred && lastCommand) {
      void handleCommand(lastCommand)
    }
  })
  systemControls.events.on('commandQueued', processCommands)
  // Clears surfaces that a crash left showing live.
  void publishState()
  void processCommands()
}
