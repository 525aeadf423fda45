import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import { truncateName } from '@/features/core/names'
import { t } from '@/i18n'
import type { ProbeResult } from '@/services/AudioCodec'
import type { PickedFile } from '@/services/FileSystem'
import type { SongLibrary } from './createSongLibrary'
import { MAX_SONG_TITLE_LENGTH } from './song'

const MAX_FILE_BYTES = 1e9
const MAX_DURATION_MS = 3 * 3_600_000
/** Left free after a copy, so that the song's record can still be written. */
const RESERVED_BYTES = 10e6

type ImportFailureCause =
  | Exclude<ProbeResult['status'], 'ok'>
  | 'empty'
  | 'too-large'
  | 'too-long'
  | 'low-storage'
  | 'unreadable'

interface ImportState {
  progress: { fileNumber: number; fileCount: number } | null
  failures: { fileName: string; cause: ImportFailureCause }[]
}

function checkFileSize(sizeBytes: number | null): ImportFailureCause | null {
  if (sizeBytes === 0) return 'empty'
  return (sizeBytes ?? 0) > MAX_FILE_BYTES ? 'too-large' : null
}

function getTitle(tagTitle: string | null, fileName: string): string {
  // An extension starts with a letter, which keeps "Symphony No. 5" and "Take 1.2" whole.
  const baseName = fileName.replace(/\.[a-z][a-z\d]{1,3}$/i, '')
  const title = tagTitle?.trim() || baseName.trim() || t('music.untitled')
  return truncateName(title.normalize(), MAX_SONG_TITLE_LENGTH)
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
    stagingPath: string
  ): Promise<ImportFailureCause | null> {
    const reportedSizeFailure = checkFileSize(file.sizeBytes)
    if (reportedSizeFailure) return reportedSizeFailure
    const requiredBytes = (file.sizeBytes ?? 0) + RESERVED_BYTES
    if ((await fileSystem.getFreeBytes()) < requiredBytes) return 'low-storage'

    await fileSystem.copyPickedFile(file, stagingPath)
    const sizeFailure = checkFileSize(await fileSystem.getFileSize(stagingPath))
    if (sizeFailure) return sizeFailure
    const result = await audioCodec.probeFile(stagingPath)
    if (result.status !== 'ok') return result.status
    const { extension, durationMs, title, artist } = result.info
    if (durationMs === 0) return 'empty'
    if (durationMs > MAX_DURATION_MS) return 'too-long'

    await library.addSong(stagingPath, extension, {
      title: getTitle(title, file.name),
      artist: truncateName(artist ?? '', MAX_SONG_TITLE_LENGTH) || null,
      durationMs,
      kind: 'original',
      sourceSongId: null,
    })
    return null
  }

  async function importFiles(files: PickedFile[]) {
    const failures: ImportState['failures'] = []
    for (const [index, file] of files.entries()) {
      store.setState({
        progress: { fileNumber: index + 1, fileCount: files.length },
      })
      const cause = await library
        .withStagingFile((stagingPath) => importFile(file, stagingPath))
        .catch((error) => {
          core.reportError('music', 'import-failed', error)
          return 'unreadable' as const
        })
      if (cause) failures.push({ fileName: file.name, cause })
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
