import { createNanoEvents } from 'nanoevents'
import NativeAudioEngine from '@/native/specs/NativeAudioEngine'
import { resolveStoragePath } from '@/native/storagePath'
import type { MixRecorder, MixRecorderEvents } from '@/services/MixRecorder'

export function createMixRecorder(): MixRecorder {
  const events = createNanoEvents<MixRecorderEvents>()
  NativeAudioEngine.onRecordingAborted((isStorageFull) =>
    events.emit('aborted', isStorageFull ? 'storage-full' : 'write-failed')
  )

  return {
    start: (path) => NativeAudioEngine.startRecording(resolveStoragePath(path)),
    stop: () => NativeAudioEngine.stopRecording(),
    recover: (path) =>
      NativeAudioEngine.recoverRecording(resolveStoragePath(path)),
    events,
  }
}
