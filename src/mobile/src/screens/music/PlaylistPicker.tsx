import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Column } from '@/components/Layout'
import { Sheet } from '@/components/Sheet'
import { useFeatures } from '@/features/FeaturesContext'
import type { Track } from '@/features/music/track'
import type { Playlist } from '@/features/playlists/playlist'
import { NewPlaylistDialog } from './NewPlaylistDialog'
import { PlaylistRow } from './PlaylistRow'

export function PlaylistPicker({
  tracks,
  onAdded,
  onClose,
}: {
  tracks: Track[]
  onAdded?(): void
  onClose(): void
}) {
  const { t } = useTranslation()
  const { store, addItems } = useFeatures().playlists
  const { playlists } = useStore(store)
  const [isCreating, setIsCreating] = useState(playlists.length === 0)

  async function addTracks({ id }: Playlist) {
    if (await addItems(id, tracks)) onAdded?.()
  }

  if (isCreating)
    return <NewPlaylistDialog onCreated={addTracks} onClose={onClose} />
  return (
    <Sheet title={t('music.addToPlaylist')} onClose={onClose}>
      <Column gap="sm">
        <Button
          variant="tonal"
          icon="plus"
          label={t('playlists.new')}
          onPress={() => setIsCreating(true)}
        />
        {playlists.map((playlist) => (
          <PlaylistRow
            key={playlist.id}
            playlist={playlist}
            onPress={() => {
              onClose()
              void addTracks(playlist)
            }}
          />
        ))}
      </Column>
    </Sheet>
  )
}
