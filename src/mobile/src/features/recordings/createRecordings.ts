import { createRecorder, type RecorderContext } from './createRecorder'
import { createRecordingLibrary } from './createRecordingLibrary'
import { createRecordingPlayback } from './createRecordingPlayback'

export async function createRecordings(context: RecorderContext) {
  const library = await createRecordingLibrary(context)
  return {
    library,
    recorder: createRecorder(context, library),
    playback: createRecordingPlayback(context),
  }
}
