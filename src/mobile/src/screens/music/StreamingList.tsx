import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState, LoadingState } from '@/components/EmptyState'
import { List } from '@/components/List'
import { ScrollContent } from '@/components/Screen'
import { TextField } from '@/components/TextField'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import type { StreamingBlocker } from '@/features/music/createStreamingBrowser'
import { createStreamingTrack } from '@/features/music/track'
import { TrackRow } from '../common/TrackRow'
import { MenuButton } from './MenuButton'
import type { OpenTrackMenu } from './TrackMenu'

const SEARCH_DEBOUNCE_MS = 250

function BlockedState({ blocker }: { blocker: StreamingBlocker }) {
  const { t } = useTranslation()
  const { music, session } = useFeatures()
  const { streaming } = music
  const isLoading = useStore(streaming.store, (state) => state.isLoading)
  const remedies = {
    undetermined: ['library', streaming.requestPermission],
    denied: ['lock', session.micPermission.openAppSettings],
    unsubscribed: ['disc-3', streaming.openSubscriptionOffer],
    offline: ['wifi-off', streaming.reloadTracks],
    failed: ['circle-alert', streaming.reloadTracks],
  } as const
  const [icon, onPress] = remedies[blocker]
  return (
    <ScrollContent>
      <EmptyState
        icon={icon}
        title={t(`streaming.${blocker}.title`)}
        message={t(`streaming.${blocker}.message`)}
      >
        <Button
          label={t(`streaming.${blocker}.action`)}
          isBusy={isLoading}
          onPress={onPress}
        />
      </EmptyState>
    </ScrollContent>
  )
}

export function StreamingList({ onOpenMenu }: { onOpenMenu: OpenTrackMenu }) {
  const { t } = useTranslation()
  const { streaming, playback } = useFeatures().music
  const { blocker, isLoading, tracks, query } = useStore(streaming.store)
  const [searchText, setSearchText] = useState(query)

  useEffect(() => {
    const timeoutId = setTimeout(
      () => streaming.searchTracks(searchText),
      searchText ? SEARCH_DEBOUNCE_MS : 0
    )
    return () => clearTimeout(timeoutId)
  }, [searchText, streaming])

  if (blocker) return <BlockedState blocker={blocker} />
  return (
    <>
      <TextField
        role="searchbox"
        aria-label={t('streaming.search')}
        placeholder={t('streaming.search')}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <List
        data={tracks}
        onEndReached={streaming.loadNextPage}
        renderItem={({ item }) => {
          const track = createStreamingTrack(item)
          const playTrack = () => playback.playTracks([track])
          const openMenu = () => {
            Keyboard.dismiss()
            onOpenMenu(track, playTrack)
          }
          return (
            <TrackRow
              track={track}
              onPlay={playTrack}
              actions={<MenuButton name={item.title} onPress={openMenu} />}
            />
          )
        }}
        ListEmptyComponent={
          isLoading ? null : (
            <EmptyState
              icon="search"
              title={t('streaming.noResults.title')}
              message={t('streaming.noResults.message')}
            />
          )
        }
        ListFooterComponent={isLoading ? <LoadingState /> : null}
      />
    </>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
