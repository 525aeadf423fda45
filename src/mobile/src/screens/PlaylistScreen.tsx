import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Header } from '@/components/Header'
import { Screen, ScrollContent } from '@/components/Screen'
import { spacing } from '@/components/tokens'
import { LimitedTextScale } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import type { ScreenProps } from '@/navigation/routes'
import { NowPlayingBar } from './common/NowPlayingBar'
import { PlaylistItemList } from './playlist/PlaylistItemList'

export function PlaylistScreen({ route, navigation }: ScreenProps<'Playlist'>) {
  const { t } = useTranslation()
  const { playlists } = useFeatures()
  const { playlistId } = route.params
  const playlist = useStore(playlists.store, (state) =>
    state.playlists.find(({ id }) => id === playlistId)
  )
  const addSongsProps = {
    icon: 'plus',
    label: t('playlists.addSongs'),
    onPress: () => navigation.navigate('AddSongs', { playlistId }),
  } as const

  return (
    <Screen footer={<NowPlayingBar />}>
      <Header title={playlist?.name ?? ''} hasBackButton />
      {playlist?.items.length ? (
        <>
          <LimitedTextScale style={styles.actions}>
            <Button
              isCompact
              icon="play"
              label={t('playlists.playAll')}
              onPress={() => playlists.playPlaylist(playlistId)}
              style={styles.action}
            />
            <Button
              isCompact
              variant="tonal"
              {...addSongsProps}
              style={styles.action}
            />
          </LimitedTextScale>
          <PlaylistItemList playlist={playlist} />
        </>
      ) : (
        <ScrollContent>
          <EmptyState
            icon="list-music"
            title={t('playlists.noItemsTitle')}
            message={t('playlists.noItemsMessage')}
          >
            <Button {...addSongsProps} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  action: { flexGrow: 1, flexShrink: 1 },
})
