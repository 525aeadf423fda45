import { format } from 'date-fns'
import type { CoreContext } from '@/features/core/createCore'
import { createNameAllocator } from '@/features/core/names'
import { updateRecord } from '@/features/core/records'
import { t } from '@/i18n'
import { createFileNameAllocator } from './createFileNameAllocator'
import {
  MAX_RECORDING_NAME_LENGTH,
  recordingNameSchema,
  recordingsFormat,
  type Recording,
  type UnfinishedRecording,
} from './recording'

export async function createRecordingLibrary({
  services: { fileSystem, audioCodec, mixRecorder, sharing },
  core,
}: CoreContext) {
  const store = await core.openStore(recordingsFormat)
  const getRecordings = () => store.getState().recordings
  const getOtherUnfinished = (recordingId: string) =>
    store.getState().unfinishedRecordings.filter(({ id }) => id !== recordingId)

  function createUniqueName(recordingId: string, name: string): string {
    const otherNames = getRecordings()
      .filter(({ id }) => id !== recordingId)
      .map((recording) => recording.name)
    return createNameAllocator(otherNames, MAX_RECORDING_NAME_LENGTH)(name)
  }

  /** Adds a recording whose file is complete. */
  async function finishRecording(unfinished: UnfinishedRecording) {
    const { id, filePath, createdAt } = unfinished
    const result = await audioCodec.probeFile(filePath)
    if (result.status !== 'ok') {
      throw new Error(`probing a recording gave status=${result.status}`)
    }
    const sizeBytes = await fileSystem.getFileSize(filePath)
    const name = createUniqueName(
      id,
      t('recordings.defaultName', { date: format(createdAt, 'MMM d') })
    )
    const durationMs = Math.round(result.info.durationMs)
    await store.updateState({
      recordings: [
        { ...unfinished, name, durationMs, sizeBytes },
        ...getRecordings(),
      ],
      unfinishedRecordings: getOtherUnfinished(id),
    })
  }

  /** A path stays in `deletedFilePaths` until its file is gone, so the next launch retries it. */
  async function deleteFiles(filePaths: string[]) {
    const removedPaths = new Set<string>()
    for (const filePath of filePaths) {
      await fileSystem.deleteFile(filePath).then(
        () => removedPaths.add(filePath),
        (error) => core.reportError('recordings', 'delete-failed', error)
      )
    }
    if (removedPaths.size === 0) return
    const { deletedFilePaths } = store.getState()
    await store.updateState({
      deletedFilePaths: deletedFilePaths.filter(
        (path) => !removedPaths.has(path)
      ),
    })
  }

  void deleteFiles(store.getState().deletedFilePaths)

  return {
    store,
    finishRecording,

    saveUnfinished: (unfinished: UnfinishedRecording) =>
      store.updateState({
        unfinishedRecordings: [
          ...getOtherUnfinished(unfinished.id),
          unfinished,
        ],
      }),

    /** Resolves to false if the file held no audio. After a rejection, the next launch retries. */
    async recoverRecording(unfinished: UnfinishedRecording): Promise<boolean> {
      if (await mixRecorder.recover(unfinished.filePath)) {
        await finishRecording(unfinished)
        return true
      }
      await store.updateState({
        unfinishedRecordings: getOtherUnfinished(unfinished.id),
      })
      return false
    },

    renameRecording: (recordingId: string, name: string) =>
      store.updateState({
        recordings: updateRecord(getRecordings(), recordingId, {
          name: createUniqueName(recordingId, recordingNameSchema.parse(name)),
        }),
      }),

    /** Resolves to whether the user confirmed. The list changes at once, and the files are deleted afterwards. */
    async deleteRecordings(recordings: Recording[]): Promise<boolean> {
      const isConfirmed = await core.confirmations.confirmDeletion({
        title: t('recordings.deleteTitle', { count: recordings.length }),
        message: t('recordings.deleteMessage'),
      })
      if (!isConfirmed) return false
      const deletedIds = new Set(recordings.map(({ id }) => id))
      const filePaths = recordings.map(({ filePath }) => filePath)
      await store.updateState({
        recordings: getRecordings().filter(({ id }) => !deletedIds.has(id)),
        deletedFilePaths: [...store.getState().deletedFilePaths, ...filePaths],
      })
      void deleteFiles(filePaths)
      return true
    },

    async shareRecordings(recordings: Recording[]) {
      const allocateFileName = createFileNameAllocator()
      try {
        await sharing.shareFiles(
          recordings.map(({ filePath, name }) => ({
            path: filePath,
            fileName: allocateFileName(name),
          }))
        )
      } catch (error) {
        core.reportError('recordings', 'share-failed', error)
        core.toasts.showToast(t('recordings.shareFailed'))
      }
    },
  }
}

export type RecordingLibrary = Awaited<
  ReturnType<typeof createRecordingLibrary>
>
