import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '@belter/dsp'
import pLimit from 'p-limit'
import type { Spec } from '@/native/specs/NativeAudioEngine'

export interface DeviceStreamDependencies {
  engine: Pick<
    Spec,
    | 'openOutput'
    | 'openMic'
    | 'closeMic'
    | 'setInputShared'
    | 'restartStreams'
    | 'closeIdleOutput'
    | 'startPlayer'
  >
  activateAudioSession(options: {
    isMicNeeded: boolean
  }): Promise<{ sampleRate: number }>
  deactivateAudioSession(): Promise<void>
  findInputDeviceId(): Promise<number>
}

/**
 * Keeps the audio session active exactly while the engine's streams are open. The mic and both
 * players share them, so their calls run one at a time.
 */
export function createDeviceStreams({
  engine,
  activateAudioSession,
  deactivateAudioSession,
  findInputDeviceId,
}: DeviceStreamDependencies) {
  const enqueueCall = pLimit(1)
  let sessionUsage: 'none' | 'playback' | 'mic' = 'none'

  /** Resolves to the hardware sample rate, which is known only once the session is active. */
  async function activateSession(isMicNeeded: boolean) {
    const { sampleRate } = await activateAudioSession({ isMicNeeded })
    sessionUsage = isMicNeeded ? 'mic' : 'playback'
    // A USB interface can run at 192 kHz; the system then resamples.
    return Math.min(Math.max(sampleRate, MIN_SAMPLE_RATE), MAX_SAMPLE_RATE)
  }

  async function releaseIfIdle() {
    if (sessionUsage === 'none' || !(await engine.closeIdleOutput())) return
    sessionUsage = 'none'
    await deactivateAudioSession()
  }

  async function closeMic() {
    await engine.closeMic()
    await releaseIfIdle()
    if (sessionUsage === 'mic') await activateSession(false)
  }

  /** iOS stops the output to start the input, and leaves it stopped if the input is refused. */
  async function rollBackMicStart() {
    await closeMic()
    if (sessionUsage === 'playback') await openOutput()
  }

  async function openOutput() {
    await engine.openOutput(await activateSession(sessionUsage === 'mic'))
  }

  async function openMic() {
    const sampleRate = await activateSession(true)
    await engine.openMic(sampleRate, await findInputDeviceId())
  }

  async function startPlayer(playerIndex: number) {
    await openOutput()
    await engine.startPlayer(playerIndex)
  }

  async function restartStreams() {
    await releaseIfIdle()
    if (sessionUsage === 'none') return
    const sampleRate = await activateSession(sessionUsage === 'mic')
    await engine.restartStreams(sampleRate, await findInputDeviceId())
  }

  function enqueueWithRollback(
    call: () => Promise<void>,
    rollBack: () => Promise<void>
  ) {
    return enqueueCall(() =>
      call().catch(async (error) => {
        // The first error names the cause, so one from the rollback must not replace it.
        await Promise.allSettled([rollBack()])
        throw error
      })
    )
  }

  return {
    openMic: () => enqueueWithRollback(openMic, rollBackMicStart),
    setInputShared: (isShared: boolean) =>
      enqueueWithRollback(
        () => engine.setInputShared(isShared),
        rollBackMicStart
      ),
    closeMic: () => enqueueCall(closeMic),
    restartStreams: () => enqueueWithRollback(restartStreams, releaseIfIdle),
    startPlayer: (playerIndex: number) =>
      enqueueWithRollback(() => startPlayer(playerIndex), releaseIfIdle),
    releaseIfIdle: () => enqueueCall(releaseIfIdle),
  }
}

export type DeviceStreams = ReturnType<typeof createDeviceStreams>
