import uuid from 'react-native-uuid'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import { openRecordStore } from '@/features/core/records/openRecordStore'
import type { MusicFeature } from '@/features/music/createMusic'
import type { Track } from '@/features/music/track'
import { t } from '@/i18n'
import {
  playlistFormat,
  playlistItemFormat,
  playlistNameSchema,
  type Playlist,
  type PlaylistItem,
} from './playlist'

export async function createPlaylists(
  context: CoreContext & { music: MusicFeature }
) {
  const { core, music } = context
  const { library, playback } = music
  const [playlistRecords, itemRecords] = await Promise.all([
    openRecordStore(context, playlistFormat),
    openRecordStore(context, playlistItemFormat),
  ])
  /** Positions are never reused, so an undone removal gets its own back. */
  let lastPosition = itemRecords
    .listRecords()
    .reduce((maximum, { position }) => Math.max(maximum, position), 0)

  /** An item shows only while its song exists, so deleting a song needs no second write to hold. */
  const isPlayable = ({ songId }: Track) =>
    songId === null || library.findSong(songId) !== undefined
  let hiddenItems: PlaylistItem[] = []

  function readState() {
    const items = itemRecords.listRecords()
    hiddenItems = items.filter((item) => !isPlayable(item))
    const playlistsById = new Map<string, Playlist>()
    for (const record of playlistRecords.listRecords().reverse()) {
      playlistsById.set(record.id, { ...record, items: [] })
    }
    items
      .filter(isPlayable)
      .sort((first, second) => first.position - second.position)
      .forEach((item) => playlistsById.get(item.playlistId)?.items.push(item))
    return { playlists: [...playlistsById.values()] }
  }

  const store = createStore(readState)
  const getItems = (playlistId: string) =>
    store.getState().playlists.find(({ id }) => id === playlistId)?.items ?? []

  function updateState() {
    store.setState(readState())
    const { listId } = playback.store.getState()
    if (listId) playback.updateList(getItems(listId))
  }

  async function purgeItems(isObsolete: (item: PlaylistItem) => boolean) {
    const items = itemRecords.listRecords().filter(isObsolete)
    if (items.length === 0) return
    await itemRecords.writeOptionalChange({ delete: items.map(({ id }) => id) })
  }

  playlistRecords.events.on('changed', updateState)
  itemRecords.events.on('changed', updateState)
  library.store.subscribe(({ songs }, previous) => {
    const hasLostSong = songs.length < previous.songs.length
    if (hasLostSong || hiddenItems.some(isPlayable)) updateState()
  })
  library.events.on('songsDeleted', (songIds) =>
    purgeItems(({ songId }) => songId !== null && songIds.has(songId))
  )

  return {
    store,

    /** Resolves to null if the playlist could not be saved. */
    async createPlaylist(name: string): Promise<Playlist | null> {
      const record = {
        id: uuid.v4(),
        name: playlistNameSchema.parse(name),
        createdAt: new Date().toISOString(),
      }
      const isSaved = await playlistRecords.saveChange({ put: [record] })
      return isSaved ? { ...record, items: [] } : null
    },

    renamePlaylist: (id: string, name: string) =>
      playlistRecords.saveChange({
        update: [{ id, name: playlistNameSchema.parse(name) }],
      }),

    async deletePlaylist({ id, name }: Playlist) {
      const isConfirmed = await core.confirmations.confirmDeletion({
        title: t('playlists.deleteTitle'),
        message: t('playlists.deleteMessage', { name }),
      })
      if (isConfirmed && (await playlistRecords.saveChange({ delete: [id] }))) {
        await purgeItems(({ playlistId }) => playlistId === id)
      }
    },

    /** Resolves to whether the items were saved. */
    async addItems(playlistId: string, tracks: Track[]): Promise<boolean> {
      const items = tracks.map((track) => ({
        ...track,
        id: uuid.v4(),
        playlistId,
        position: ++lastPosition,
      }))
      const isSaved = await itemRecords.saveChange({ put: items })
      if (isSaved) {
        const name = playlistRecords.findRecord(playlistId)?.name
        core.toasts.showToast(
          t('playlists.added', { name, count: items.length })
        )
      }
      return isSaved
    },

    async removeItem(item: PlaylistItem) {
      if (!(await itemRecords.saveChange({ delete: [item.id] }))) return
      const name = playback.describeTrack(item).title
      core.toasts.showToast(t('playlists.removed', { name }), {
        label: t('common.undo'),
        onPress: () => itemRecords.saveChange({ put: [item] }),
      })
    },

    moveItem(playlistId: string, fromIndex: number, toIndex: number) {
      const items = getItems(playlistId)
      const ids = items.map(({ id }) => id)
      ids.splice(Math.max(0, toIndex), 0, ...ids.splice(fromIndex, 1))
      const update = items.flatMap((item, index) => {
        const id = ids[index] ?? item.id
        return id === item.id ? [] : [{ id, position: item.position }]
      })
      if (update.length > 0) return itemRecords.saveChange({ update })
    },

    playPlaylist: (playlistId: string, startIndex = 0) =>
      playback.playTracks(getItems(playlistId).slice(startIndex), playlistId),
  }
}
