import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { List } from '@/components/List'
import { useFeatures } from '@/features/FeaturesContext'
import type { Playlist } from '@/features/playlists/playlist'
import { MenuButton } from './MenuButton'
import { PlaylistRow } from './PlaylistRow'

interface PlaylistListProps {
  onCreate(): void
  onOpenMenu(playlist: Playlist): void
}

export function PlaylistList({ onCreate, onOpenMenu }: PlaylistListProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { playlists } = useStore(useFeatures().playlists.store)
  const isEmpty = playlists.length === 0
  const createButton = (
    <Button
      variant={isEmpty ? 'filled' : 'tonal'}
      icon="plus"
      label={t('playlists.new')}
      onPress={onCreate}
    />
  )
  return (
    <List
      data={playlists}
      renderItem={({ item: playlist }) => (
        <PlaylistRow
          playlist={playlist}
          onPress={() =>
            navigation.navigate('Playlist', { playlistId: playlist.id })
          }
          actions={
            <MenuButton
              name={playlist.name}
              onPress={() => onOpenMenu(playlist)}
            />
          }
        />
      )}
      ListHeaderComponent={isEmpty ? null : createButton}
      ListEmptyComponent={
        <EmptyState
          icon="list-music"
          title={t('playlists.emptyTitle')}
          message={t('playlists.emptyMessage')}
        >
          {createButton}
        </EmptyState>
      }
    />
  )
}
