import { createRecorder, type RecorderContext } from './createRecorder'
import { createRecordingLibrary } from './createRecordingLibrary'
import { createRecordingPlayback } from './createRecordingPlayback'

export async function createRecordings(context: RecorderContext) {
  const library = await createRecordingLibrary(context)
  const recorder = createRecorder(context, library)
  return {
    library,
    recorder,
    playback: createRecordingPlayback(context, recorder),
  }
}
