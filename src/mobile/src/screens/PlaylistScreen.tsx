import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Header } from '@/components/Header'
import { Screen, ScrollContent } from '@/components/Screen'
import { useFeatures } from '@/features/FeaturesContext'
import type { ScreenProps } from '@/navigation/routes'
import { PlaylistItemRow } from './playlist/PlaylistItemRow'
import { NowPlayingBar } from './common/NowPlayingBar'

/** Above the scroll view's touch slop, so that a drag outside the handle scrolls on Android. */
const DRAG_ACTIVATION_DISTANCE = 16

export function PlaylistScreen({ route, navigation }: ScreenProps<'Playlist'>) {
  const { t } = useTranslation()
  const { playlists } = useFeatures()
  const { playlistId } = route.params
  const playlist = useStore(playlists.store, (state) =>
    state.playlists.find(({ id }) => id === playlistId)
  )
  const items = playlist?.items ?? []

  return (
    <Screen footer={<NowPlayingBar />}>
      <Header title={playlist?.name ?? ''} hasBackButton>
        {items.length > 0 && (
          <Button
            isCompact
            icon="play"
            label={t('playlists.playAll')}
            onPress={() => playlists.playPlaylist(playlistId)}
          />
        )}
      </Header>
      {items.length > 0 ? (
        <DraggableFlatList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={(parameters) => (
            <PlaylistItemRow playlistId={playlistId} {...parameters} />
          )}
          onDragEnd={({ from, to }) => playlists.moveItem(playlistId, from, to)}
          activationDistance={DRAG_ACTIVATION_DISTANCE}
          windowSize={5}
          containerStyle={styles.list}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="list-music"
            title={t('playlists.noItemsTitle')}
            message={t('playlists.noItemsMessage')}
          >
            <Button
              label={t('playlists.browse')}
              onPress={() => navigation.popTo('Music', { tab: 'original' })}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ list: { flex: 1 } })
