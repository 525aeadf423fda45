import { createNanoEvents } from 'nanoevents'
import uuid from 'react-native-uuid'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import {
  openFileCollection,
  type FileRecord,
} from '@/features/core/records/openFileCollection'
import { processFiles } from '@/features/core/records/processFiles'
import { sortNewestFirst } from '@/features/core/records/sortNewestFirst'
import { t } from '@/i18n'
import {
  describeSongFile,
  songFormat,
  songTitleSchema,
  type Song,
} from './song'

const SONG_DIRECTORY = 'songs'
/** Holds files that are still being written. It is emptied at launch. */
const STAGING_DIRECTORY = 'staging'

/** Returns the sorted `songs` with `song` at the end of its batch. */
function insertSong(songs: Song[], song: Song): Song[] {
  const index = songs.findIndex(
    ({ importedAt }) => importedAt < song.importedAt
  )
  const result = songs.slice()
  result.splice(index < 0 ? songs.length : index, 0, song)
  return result
}

export async function createSongLibrary(context: CoreContext) {
  const { services, core } = context
  const { fileSystem, audioCodec } = services
  const events = createNanoEvents<{
    songsDeleted(songIds: ReadonlySet<string>): void
  }>()

  async function clearStagingDirectory() {
    await fileSystem.createDirectory(STAGING_DIRECTORY)
    for (const path of await fileSystem.listFiles(STAGING_DIRECTORY)) {
      await fileSystem.deleteFile(path)
    }
  }

  const [collection] = await Promise.all([
    openFileCollection(context, songFormat, SONG_DIRECTORY),
    clearStagingDirectory().catch((error) =>
      core.reportError('music', 'write-failed', error)
    ),
  ])
  const readState = () => ({
    songs: sortNewestFirst(collection.listItems(), (song) => song.importedAt),
  })
  const store = createStore(readState)
  collection.events.on('changed', (addedSong) =>
    store.setState(({ songs }) =>
      addedSong ? { songs: insertSong(songs, addedSong) } : readState()
    )
  )
  let lastBatchMs = new Date(
    store.getState().songs[0]?.importedAt ?? 0
  ).getTime()

  async function restoreSong(file: FileRecord) {
    const result = await audioCodec.probeFile(file.filePath)
    if (result.status !== 'ok') return
    const fileName = file.filePath
      .slice(SONG_DIRECTORY.length + 1)
      .replace(file.id, '')
    const date = await fileSystem.getModificationDate(file.filePath)
    const fields = describeSongFile(result.info, fileName)
    await collection.adoptItem({
      ...file,
      ...fields,
      importedAt: date.toISOString(),
    })
  }

  void processFiles(collection.unrecordedFiles, restoreSong).catch((error) =>
    core.reportError('music', 'import-failed', error)
  )

  return {
    store,
    events,
    findSong: collection.findItem,

    /** Returns the `importedAt` that puts a batch of songs first, whatever the clock says. */
    createBatchTimestamp(): string {
      lastBatchMs = Math.max(Date.now(), lastBatchMs + 1)
      return new Date(lastBatchMs).toISOString()
    },

    /** Calls `writeFile` with a new path, and deletes whatever it leaves there. */
    async withStagingFile<Result>(
      writeFile: (stagingPath: string) => Promise<Result>,
      suffix = ''
    ): Promise<Result> {
      const stagingPath = `${STAGING_DIRECTORY}/${uuid.v4()}${suffix}`
      try {
        return await writeFile(stagingPath)
      } finally {
        await fileSystem
          .deleteFile(stagingPath)
          .catch((error) => core.reportError('music', 'delete-failed', error))
      }
    },

    /** Moves a finished file into the library. The decoder is chosen by `extension`. */
    addSong(
      stagingPath: string,
      extension: string,
      fields: Omit<Song, 'filePath'>
    ) {
      const filePath = `${SONG_DIRECTORY}/${fields.id}.${extension}`
      return collection.addItem({ ...fields, filePath }, () =>
        fileSystem.moveFile(stagingPath, filePath)
      )
    },

    renameSong: (id: string, title: string) =>
      collection.saveFields({ id, title: songTitleSchema.parse(title) }),

    /** Resolves to whether the user confirmed. */
    async deleteSongs(songs: Song[]): Promise<boolean> {
      const count = songs.length
      const isConfirmed = await core.confirmations.confirmDeletion({
        title: t('music.deleteTitle', { count }),
        message: t('music.deleteMessage', { count, name: songs[0]?.title }),
      })
      if (!isConfirmed) return false
      await collection.deleteItems(songs)
      const deletedIds = songs
        .map(({ id }) => id)
        .filter((id) => !collection.findItem(id))
      events.emit('songsDeleted', new Set(deletedIds))
      return true
    },
  }
}

export type SongLibrary = Awaited<ReturnType<typeof createSongLibrary>>
