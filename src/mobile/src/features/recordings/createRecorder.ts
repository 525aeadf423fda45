import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { BillingFeature } from '@/features/billing/createBilling'
import type { CoreContext } from '@/features/core/createCore'
import { isStorageLow } from '@/features/core/isStorageLow'
import type { EffectsFeature } from '@/features/effects/createEffects'
import type { MusicFeature } from '@/features/music/createMusic'
import type { SessionFeature } from '@/features/session/createSession'
import { t } from '@/i18n'
import type { MixRecorderEvents } from '@/services/MixRecorder'
import { confirmVoiceOnly } from './confirmVoiceOnly'
import type { RecordingLibrary } from './createRecordingLibrary'
import type { RecordingRecord } from './recording'

const MIN_FREE_BYTES = 20e6

export interface RecorderContext extends CoreContext {
  billing: BillingFeature
  session: SessionFeature
  effects: EffectsFeature
  music: MusicFeature
}

interface RecorderState {
  state: 'idle' | 'starting' | 'recording' | 'saving'
  startedAtMs: number | null
}

type AbortCause = Parameters<MixRecorderEvents['aborted']>[0]

export function createRecorder(
  { services, core, billing, session, effects, music }: RecorderContext,
  library: RecordingLibrary
) {
  const { mixRecorder, fileSystem } = services
  const { showToast } = core.toasts
  const store = createStore<RecorderState>(() => ({
    state: 'idle',
    startedAtMs: null,
  }))
  let activeRecord: RecordingRecord | null = null
  /** It can also be set during `stop`, which writes the last samples. */
  let abortCause: AbortCause | null = null
  /** Whether the live session is to be recorded. It is set before `activeRecord`. */
  let isRequested = false

  const reportWriteError = (error: unknown) =>
    core.reportError('recordings', 'write-failed', error)
  const isSpaceLow = () => isStorageLow(fileSystem, MIN_FREE_BYTES)

  /** A recording is labelled with the last effect used in it, and with music if any played. */
  function updateLabels() {
    if (!activeRecord) return
    const { activeEffectId } = effects.store.getState()
    const { track, isPlaying } = music.playback.store.getState()
    const { effectId, hadMusic } = activeRecord
    const labels = {
      effectId: activeEffectId === 'none' ? effectId : activeEffectId,
      hadMusic: hadMusic || (isPlaying && Boolean(track?.songId)),
    }
    if (shallow(labels, { effectId, hadMusic })) return
    activeRecord = { ...activeRecord, ...labels }
    library.saveLabels(activeRecord.id, labels).catch(reportWriteError)
  }

  async function checkFreeSpace(): Promise<boolean> {
    const isLow = await isSpaceLow()
    if (isLow) showToast(t('recorder.lowStorage'))
    return !isLow
  }

  const checkPreconditions = async (signal: AbortSignal) =>
    (await checkFreeSpace()) && confirmVoiceOnly(core, music.playback, signal)

  async function openRecording(checkConditions: typeof checkPreconditions) {
    store.setState({ state: 'starting' })
    abortCause = null
    try {
      if (await session.startSessionAfter(checkConditions)) {
        isRequested = true
        activeRecord = await library.beginRecording()
      }
    } catch (error) {
      reportWriteError(error)
      showToast(t('recorder.startFailed'))
    }
    if (!activeRecord) {
      isRequested = false
      return store.setState({ state: 'idle' })
    }
    updateLabels()
    store.setState({ state: 'recording', startedAtMs: Date.now() })
    // The session can end, or writing can fail, while the file opens.
    if (!session.isLive() || abortCause) await stopRecording()
  }

  /** Resolves to false if the recording holds no audio. */
  async function saveRecording(record: RecordingRecord) {
    try {
      await mixRecorder.stop()
    } catch (error) {
      reportWriteError(error)
      abortCause ??= (await isSpaceLow()) ? 'storage-full' : 'write-failed'
    }
    return library.saveRecording(record)
  }

  async function stopRecording() {
    const record = activeRecord
    if (!record) return
    activeRecord = null
    isRequested = false
    store.setState({ state: 'saving', startedAtMs: null })
    try {
      const hasAudio = await saveRecording(record)
      showToast(t(`recorder.${hasAudio ? (abortCause ?? 'saved') : 'noAudio'}`))
    } catch (error) {
      reportWriteError(error)
      const isLow = await isSpaceLow()
      showToast(t(isLow ? 'recorder.saveNeedsSpace' : 'recorder.saveFailed'))
    }
    store.setState({ state: 'idle' })
  }

  /** After a call, the recording continues in a new file once the previous one is saved. */
  function continueRecording() {
    if (isRequested && store.getState().state === 'idle') {
      void openRecording(checkFreeSpace)
    }
  }

  store.subscribe(continueRecording)
  mixRecorder.events.on('aborted', (cause) => {
    abortCause = cause
    void stopRecording()
  })
  session.events.on('outputSuspended', (deferResume) => {
    if (!isRequested) return
    deferResume(() => {
      isRequested = true
      continueRecording()
    })
  })
  session.store.subscribe(({ state }) => {
    if (state === 'live') return
    isRequested = false
    void stopRecording()
  })
  effects.store.subscribe(updateLabels)
  music.playback.store.subscribe(({ track }, previous) => {
    updateLabels()
    if (activeRecord && track?.streamingRef && !previous.track?.streamingRef) {
      showToast(t('recorder.streamingMessage'))
    }
  })

  return {
    store,
    stopRecording,
    async startRecording() {
      if (store.getState().state !== 'idle' || !billing.requirePro()) return
      await openRecording(checkPreconditions)
    },
  }
}

export function isRecorderActive({ state }: RecorderState): boolean {
  return state === 'starting' || state === 'recording'
}

export type Recorder = ReturnType<typeof createRecorder>
