import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Column } from '@/components/Layout'
import { Sheet } from '@/components/Sheet'
import { useFeatures } from '@/features/FeaturesContext'
import type { Track } from '@/features/music/track'
import { NewPlaylistDialog } from './NewPlaylistDialog'
import { PlaylistRow } from './PlaylistRow'

export function PlaylistPicker({
  track,
  onClose,
}: {
  track: Track
  onClose(): void
}) {
  const { t } = useTranslation()
  const { store, addItem } = useFeatures().playlists
  const { playlists } = useStore(store)
  const [isCreating, setIsCreating] = useState(playlists.length === 0)
  if (isCreating)
    return <NewPlaylistDialog firstTrack={track} onClose={onClose} />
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
              void addItem(playlist, track)
            }}
          />
        ))}
      </Column>
    </Sheet>
  )
}
