import { createNanoEvents } from 'nanoevents'
import type { MixRecorder, MixRecorderEvents } from '@/services/MixRecorder'
import { createAudioFile, UNFINISHED_FILE, type FakeFile } from './fakeFile'

export function createFakeMixRecorder(files: Map<string, FakeFile>) {
  let recordingPath: string | null = null

  async function finalizeFile(path: string) {
    if (files.get(path) === UNFINISHED_FILE) {
      files.set(path, createAudioFile({ extension: 'm4a' }))
    }
    const hasAudio = files.get(path)?.probeResult.status === 'ok'
    if (!hasAudio) files.delete(path)
    return hasAudio
  }

  return {
    events: createNanoEvents<MixRecorderEvents>(),
    async start(path) {
      if (recordingPath)
        throw new Error("start was called before the previous recording's stop")
      recordingPath = path
      files.set(path, UNFINISHED_FILE)
    },
    async stop() {
      const path = recordingPath
      recordingPath = null
      if (path) await finalizeFile(path)
    },
    recover: finalizeFile,
  } satisfies MixRecorder
}
