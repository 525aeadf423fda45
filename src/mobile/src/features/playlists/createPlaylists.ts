import uuid from 'react-native-uuid'
import type { CoreContext } from '@/features/core/createCore'
import { updateRecord } from '@/features/core/records'
import type { MusicFeature } from '@/features/music/createMusic'
import type { Track } from '@/features/music/track'
import { t } from '@/i18n'
import { playlistNameSchema, playlistsFormat, type Playlist } from './playlist'

export async function createPlaylists({
  core,
  music: { library, playback },
}: CoreContext & { music: MusicFeature }) {
  const store = await core.openStore(playlistsFormat)
  const getPlaylists = () => store.getState().playlists
  const getItems = (playlistId: string) =>
    getPlaylists().find(({ id }) => id === playlistId)?.items ?? []

  const updatePlaylist = (playlistId: string, changes: Partial<Playlist>) =>
    store.updateState({
      playlists: updateRecord(getPlaylists(), playlistId, changes),
    })

  function setItems(playlistId: string, items: Track[]) {
    playback.updateList(playlistId, items)
    return updatePlaylist(playlistId, { items })
  }

  library.events.on('songDeleted', (songId) => {
    void store.updateState({
      playlists: getPlaylists().map((playlist) => ({
        ...playlist,
        items: playlist.items.filter((item) => item.songId !== songId),
      })),
    })
  })

  return {
    store,

    createPlaylist(name: string): Playlist {
      const playlist = {
        id: uuid.v4(),
        name: playlistNameSchema.parse(name),
        createdAt: new Date().toISOString(),
        items: [],
      }
      void store.updateState({ playlists: [playlist, ...getPlaylists()] })
      return playlist
    },

    renamePlaylist: (playlistId: string, name: string) =>
      updatePlaylist(playlistId, { name: playlistNameSchema.parse(name) }),

    async deletePlaylist(playlist: Playlist) {
      const isConfirmed = await core.confirmations.confirmDeletion({
        title: t('playlists.deleteTitle'),
        message: t('playlists.deleteMessage', { name: playlist.name }),
      })
      if (!isConfirmed) return
      await store.updateState({
        playlists: getPlaylists().filter(({ id }) => id !== playlist.id),
      })
    },

    async addItem({ id, name }: Playlist, track: Track) {
      if (await setItems(id, [...getItems(id), { ...track, id: uuid.v4() }])) {
        core.toasts.showToast(t('playlists.added', { name }))
      }
    },

    removeItem: (playlistId: string, itemId: string) =>
      setItems(
        playlistId,
        getItems(playlistId).filter(({ id }) => id !== itemId)
      ),

    moveItem(playlistId: string, fromIndex: number, toIndex: number) {
      const items = [...getItems(playlistId)]
      items.splice(Math.max(0, toIndex), 0, ...items.splice(fromIndex, 1))
      return setItems(playlistId, items)
    },

    playPlaylist: (playlistId: string, startIndex = 0) =>
      playback.playTracks(getItems(playlistId).slice(startIndex), playlistId),
  }
}
