import { createNanoEvents } from 'nanoevents'
import uuid from 'react-native-uuid'
import type { CoreContext } from '@/features/core/createCore'
import { updateRecord } from '@/features/core/records'
import { t } from '@/i18n'
import { songsFormat, songTitleSchema, type Song } from './song'

const SONG_DIRECTORY = 'songs'
/** Holds files that are still being written. It is emptied at launch. */
const STAGING_DIRECTORY = 'staging'

export async function createSongLibrary({
  services: { fileSystem },
  core,
}: CoreContext) {
  const events = createNanoEvents<{ songDeleted(songId: string): void }>()

  async function prepareDirectories() {
    await fileSystem.createDirectory(SONG_DIRECTORY)
    await fileSystem.createDirectory(STAGING_DIRECTORY)
    for (const path of await fileSystem.listFiles(STAGING_DIRECTORY)) {
      await fileSystem.deleteFile(path)
    }
  }

  const [store] = await Promise.all([
    core.openStore(songsFormat),
    prepareDirectories().catch((error) =>
      core.reportError('music', 'write-failed', error)
    ),
  ])
  const getSongs = () => store.getState().songs
  const indexSongs = () => new Map(getSongs().map((song) => [song.id, song]))
  let songsById = indexSongs()
  store.subscribe(() => (songsById = indexSongs()))

  return {
    store,
    events,
    findSong: (songId: string) => songsById.get(songId),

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
    async addSong(
      stagingPath: string,
      extension: string,
      fields: Omit<Song, 'id' | 'filePath' | 'importedAt'>
    ) {
      const id = uuid.v4()
      const song: Song = {
        ...fields,
        id,
        filePath: `${SONG_DIRECTORY}/${id}.${extension}`,
        durationMs: Math.round(fields.durationMs),
        importedAt: new Date().toISOString(),
      }
      await fileSystem.moveFile(stagingPath, song.filePath)
      await store.updateState({ songs: [song, ...getSongs()] })
    },

    renameSong(songId: string, title: string) {
      return store.updateState({
        songs: updateRecord(getSongs(), songId, {
          title: songTitleSchema.parse(title),
        }),
      })
    },

    async deleteSong(song: Song) {
      const isConfirmed = await core.confirmations.confirmDeletion({
        title: t('music.deleteTitle'),
        message: t('music.deleteMessage', { name: song.title }),
      })
      if (!isConfirmed) return
      try {
        await fileSystem.deleteFile(song.filePath)
      } catch (error) {
        core.reportError('music', 'delete-failed', error)
        core.toasts.showToast(t('common.deleteFailed', { name: song.title }))
        return
      }
      events.emit('songDeleted', song.id)
      await store.updateState({
        songs: getSongs().filter(({ id }) => id !== song.id),
      })
    },
  }
}

export type SongLibrary = Awaited<ReturnType<typeof createSongLibrary>>
