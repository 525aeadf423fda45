import { format } from 'date-fns'
import uuid from 'react-native-uuid'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import { createNameAllocator } from '@/features/core/names'
import {
  openFileCollection,
  type FileRecord,
} from '@/features/core/records/openFileCollection'
import { processFiles } from '@/features/core/records/processFiles'
import { sortNewestFirst } from '@/features/core/records/sortNewestFirst'
import { t } from '@/i18n'
import {
  DEFAULT_LABELS,
  isFinished,
  MAX_RECORDING_NAME_LENGTH,
  recordingFormat,
  recordingNameSchema,
  type Recording,
  type RecordingLabels,
  type RecordingRecord,
} from './recording'
import { shareRecordings } from './shareRecordings'

const RECORDING_DIRECTORY = 'recordings'

export async function createRecordingLibrary(context: CoreContext) {
  const { services, core } = context
  const { fileSystem, audioCodec, mixRecorder } = services
  const collection = await openFileCollection(
    context,
    recordingFormat,
    RECORDING_DIRECTORY
  )
  const readState = () => ({
    recordings: sortNewestFirst(
      collection.listItems().filter(isFinished).reverse(),
      ({ createdAt }) => createdAt
    ),
  })
  const store = createStore(() => ({
    ...readState(),
    /** Stopped recordings of this launch that could not be listed yet. */
    unsavedRecords: [] as RecordingRecord[],
  }))
  collection.events.on('changed', () => store.setState(readState()))

  function createUniqueName(recordingId: string, name: string): string {
    const otherNames = store
      .getState()
      .recordings.filter(({ id }) => id !== recordingId)
      .map((recording) => recording.name)
    return createNameAllocator(otherNames, MAX_RECORDING_NAME_LENGTH)(name)
  }

  /** Returns `record` with the fields that come from its complete file. */
  async function completeRecord(record: RecordingRecord): Promise<Recording> {
    const { id, filePath, createdAt } = record
    const result = await audioCodec.probeFile(filePath)
    if (result.status !== 'ok') {
      throw new Error(`probing a recording gave status=${result.status}`)
    }
    const sizeBytes = await fileSystem.getFileSize(filePath)
    const name =
      record.name ??
      t('recordings.defaultName', { date: format(createdAt, 'MMM d') })
    return {
      ...record,
      name: createUniqueName(id, name),
      durationMs: Math.round(result.info.durationMs),
      sizeBytes,
    }
  }

  const finishRecording = async (record: RecordingRecord) =>
    collection.writeFields(await completeRecord(record))

  /** Resolves to false if the file held no audio. After a rejection, the next launch retries. */
  async function recoverRecording(record: RecordingRecord): Promise<boolean> {
    const hasAudio = await mixRecorder.recover(record.filePath)
    if (hasAudio) await finishRecording(record)
    return hasAudio
  }

  async function restoreRecording(file: FileRecord) {
    // Recovery can rewrite the file, so its date is read first.
    const date = await fileSystem.getModificationDate(file.filePath)
    if (!(await mixRecorder.recover(file.filePath))) return
    const record = { ...file, ...DEFAULT_LABELS, createdAt: date.toISOString() }
    await collection.adoptItem(await completeRecord(record))
  }

  const reportWriteError = (error: unknown) =>
    core.reportError('recordings', 'write-failed', error)

  /** Lists a stopped recording. Resolves to false if it holds no audio. */
  async function saveRecording(record: RecordingRecord): Promise<boolean> {
    try {
      await finishRecording(record)
      return true
    } catch (error) {
      reportWriteError(error)
    }
    return recoverRecording(record).catch((error) => {
      store.setState(({ unsavedRecords }) => ({
        unsavedRecords: [...unsavedRecords, record],
      }))
      throw error
    })
  }

  const unfinishedRecords = collection
    .listItems()
    .filter((record) => !isFinished(record))
  processFiles(unfinishedRecords, async (record) => {
    if (await recoverRecording(record)) {
      core.toasts.showToast(t('recorder.recovered'))
    }
  })
    .finally(() => processFiles(collection.unrecordedFiles, restoreRecording))
    .catch(reportWriteError)

  return {
    store,
    saveRecording,

    async retrySaving() {
      const { unsavedRecords } = store.getState()
      store.setState({ unsavedRecords: [] })
      await processFiles(unsavedRecords, saveRecording).catch(() =>
        core.toasts.showToast(t('storage.write-failed'))
      )
    },

    async beginRecording(): Promise<RecordingRecord> {
      const id = uuid.v4()
      const filePath = `${RECORDING_DIRECTORY}/${id}.m4a`
      const createdAt = new Date().toISOString()
      const record = { ...DEFAULT_LABELS, id, filePath, createdAt }
      await collection.addItem(record, () => mixRecorder.start(filePath))
      return record
    },

    /** Keeps the labels of a running recording for a recovery after a kill. */
    saveLabels: (id: string, labels: RecordingLabels) =>
      collection.writeFields({ id, ...labels }),

    renameRecording: (id: string, name: string) =>
      collection.saveFields({
        id,
        name: createUniqueName(id, recordingNameSchema.parse(name)),
      }),

    /** Resolves to whether the user confirmed. */
    async deleteRecordings(recordings: Recording[]): Promise<boolean> {
      const isConfirmed = await core.confirmations.confirmDeletion({
        title: t('recordings.deleteTitle', { count: recordings.length }),
        message: t('recordings.deleteMessage'),
      })
      if (isConfirmed) await collection.deleteItems(recordings)
      return isConfirmed
    },

    shareRecordings: (recordings: Recording[]) =>
      shareRecordings(context, recordings),
  }
}

export type RecordingLibrary = Awaited<
  ReturnType<typeof createRecordingLibrary>
>
