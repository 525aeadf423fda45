import uuid from 'react-native-uuid'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import { isStorageLow } from '@/features/core/isStorageLow'
import { t } from '@/i18n'
import type { ImportRefusal } from '@/services/AudioCodec'
import type { PickedFile } from '@/services/FileSystem'
import type { SongLibrary } from './createSongLibrary'
import { describeSongFile } from './song'

const MAX_FILE_BYTES = 1e9
const MAX_DURATION_MS = 3 * 3_600_000
/** Left free after a copy, so that the song's record can still be written. */
const RESERVED_BYTES = 10e6

interface ImportFailure {
  cause:
    | ImportRefusal['status']
    | 'empty'
    | 'too-large'
    | 'too-long'
    | 'low-storage'
    | 'unreadable'
    | 'save-failed'
  formatName?: string
}

interface ImportState {
  progress: { fileNumber: number; fileCount: number } | null
  failures: (ImportFailure & { fileName: string })[]
}

function checkFileSize(sizeBytes: number | null): ImportFailure | null {
  if (sizeBytes === 0) return { cause: 'empty' }
  return (sizeBytes ?? 0) > MAX_FILE_BYTES ? { cause: 'too-large' } : null
}

export function createSongImport(
  { services: { filePicker, fileSystem, audioCodec }, core }: CoreContext,
  library: SongLibrary
) {
  const store = createStore<ImportState>(() => ({
    progress: null,
    failures: [],
  }))

  async function importFile(
    file: PickedFile,
    stagingPath: string,
    importedAt: string
  ): Promise<ImportFailure | null> {
    const isSpaceLow = () =>
      isStorageLow(fileSystem, (file.sizeBytes ?? 0) + RESERVED_BYTES)
    const reportedSizeFailure = checkFileSize(file.sizeBytes)
    if (reportedSizeFailure) return reportedSizeFailure
    if (await isSpaceLow()) return { cause: 'low-storage' }

    let errorCause: ImportFailure['cause'] = 'unreadable'
    try {
      await fileSystem.copyPickedFile(file, stagingPath)
      const sizeFailure = checkFileSize(
        await fileSystem.getFileSize(stagingPath)
      )
      if (sizeFailure) return sizeFailure
      const result = await audioCodec.prepareFile(stagingPath, MAX_DURATION_MS)
      if (result.status !== 'ok') {
        const { status, ...details } = result
        return { cause: status, ...details }
      }
      const { info } = result
      if (info.durationMs === 0) return { cause: 'empty' }
      if (info.durationMs > MAX_DURATION_MS) return { cause: 'too-long' }

      errorCause = 'save-failed'
      await library.addSong(stagingPath, info.extension, {
        id: uuid.v4(),
        ...describeSongFile(info, file.name),
        importedAt,
      })
      return null
    } catch (error) {
      core.reportError('music', 'import-failed', error)
      return { cause: (await isSpaceLow()) ? 'low-storage' : errorCause }
    }
  }

  async function importFiles(files: PickedFile[]) {
    const failures: ImportState['failures'] = []
    const importedAt = library.createBatchTimestamp()
    for (const [index, file] of files.entries()) {
      store.setState({
        progress: { fileNumber: index + 1, fileCount: files.length },
      })
      const failure = await library.withStagingFile((stagingPath) =>
        importFile(file, stagingPath, importedAt)
      )
      if (failure) failures.push({ fileName: file.name, ...failure })
    }
    store.setState({ progress: null, failures })
    const count = files.length - failures.length
    if (count > 0) core.toasts.showToast(t('music.imported', { count }))
  }

  return {
    store,
    async importSongs() {
      if (store.getState().progress) return
      try {
        await importFiles(await filePicker.pickAudioFiles())
      } catch (error) {
        core.reportError('music', 'import-failed', error)
        core.toasts.showToast(t('music.pickerFailed'))
      }
    },
    dismissFailures: () => store.setState({ failures: [] }),
  }
}

export type SongImport = ReturnType<typeof createSongImport>
