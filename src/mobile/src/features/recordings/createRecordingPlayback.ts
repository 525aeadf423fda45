import pLimit from 'p-limit'
import { createStore } from 'zustand'
import { t } from '@/i18n'
import {
  isRecorderActive,
  type Recorder,
  type RecorderContext,
} from './createRecorder'
import type { Recording } from './recording'

export function createRecordingPlayback(
  {
    services: { recordingPlayer: player },
    core,
    session,
    music,
  }: RecorderContext,
  recorder: Recorder
) {
  const store = createStore(() => ({ isPlaying: false, positionMs: 0 }))
  const enqueueCall = pLimit(1)
  let recordingName = ''

  function handleFailure(error: unknown) {
    core.reportError('recordings', 'playback-failed', error)
    core.toasts.showToast(t('common.playFailed', { name: recordingName }))
    store.setState({ isPlaying: false })
  }

  const callPlayer = (operation: () => Promise<unknown>) =>
    enqueueCall(() => operation().catch(handleFailure))

  function setPlaying(isPlaying: boolean) {
    if (isPlaying === store.getState().isPlaying) return
    if (isPlaying && isRecorderActive(recorder.store.getState())) {
      return core.toasts.showToast(t('recordings.playWhileRecording'))
    }
    if (isPlaying) music.playback.setPlaying(false)
    store.setState({ isPlaying })
    void callPlayer(async () => {
      if (!store.getState().isPlaying) return player.pause()
      await player.play()
      if (store.getState().isPlaying) await session.unmuteOutput()
    })
  }

  function seekTo(positionMs: number) {
    store.setState({ positionMs })
    void callPlayer(() => player.seek(positionMs))
  }

  player.events.on('progress', (positionMs) => store.setState({ positionMs }))
  player.events.on('failed', handleFailure)
  player.events.on('ended', () => {
    setPlaying(false)
    seekTo(0)
  })
  store.subscribe(({ isPlaying }) => session.setPlaying('recording', isPlaying))
  session.events.on('outputSuspended', () => setPlaying(false))
  music.playback.store.subscribe(({ isPlaying }) => {
    if (isPlaying) setPlaying(false)
  })
  recorder.store.subscribe((state) => {
    if (isRecorderActive(state)) setPlaying(false)
  })

  return {
    store,
    setPlaying,
    seekTo,
    openRecording({ name, filePath }: Pick<Recording, 'name' | 'filePath'>) {
      recordingName = name
      store.setState({ isPlaying: false, positionMs: 0 })
      void callPlayer(() => player.load(filePath))
      setPlaying(true)
    },
    closeRecording() {
      store.setState({ isPlaying: false })
      void callPlayer(() => player.unload())
    },
  }
}
