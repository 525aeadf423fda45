import fixture from '@/features/fixtures/storedDataVersion1.json'
import { createAudioFile } from './createFakeFiles'
import { createFakeServices } from './createFakeServices'

/** Returns a device as release 1.0.0 left it, with a file for each song and recording. */
export function createVersion1Services(values = fixture) {
  const services = createFakeServices(
    new Map(
      Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])
    )
  )
  const { recordings, unfinishedRecordings, deletedFilePaths } =
    values.recordings.data
  const filePaths = [
    ...values.songs.data.songs,
    ...recordings,
    ...unfinishedRecordings,
  ].map(({ filePath }) => filePath)
  for (const path of [...filePaths, ...deletedFilePaths]) {
    services.disk.files.set(path, createAudioFile())
  }
  return services
}
