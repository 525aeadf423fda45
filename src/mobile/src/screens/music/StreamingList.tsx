import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState, LoadingState } from '@/components/EmptyState'
import { List } from '@/components/List'
import { ScrollContent } from '@/components/Screen'
import { useFeatures } from '@/features/FeaturesContext'
import type { StreamingBlocker } from '@/features/music/createStreamingBrowser'
import { createStreamingTrack } from '@/features/music/track'
import type { StreamingTrack } from '@/services/StreamingLibrary'
import { MenuButton } from './MenuButton'
import { NoSearchResults } from './NoSearchResults'
import { SearchField } from './SearchField'
import type { OpenTrackMenu } from './TrackMenu'
import { TrackRow } from './TrackRow'

const SEARCH_DEBOUNCE_MS = 250

function BlockedState({ blocker }: { blocker: StreamingBlocker }) {
  const { t } = useTranslation()
  const { music, session } = useFeatures()
  const { streaming } = music
  const isLoading = useStore(streaming.store, (state) => state.isLoading)
  const actionsByBlocker = {
    undetermined: ['library', streaming.requestPermission],
    denied: ['lock', session.micPermission.openAppSettings],
    unsubscribed: ['disc-3', streaming.openSubscriptionOffer],
    offline: ['wifi-off', streaming.reloadTracks],
    failed: ['circle-alert', streaming.reloadTracks],
  } as const
  const [icon, onPress] = actionsByBlocker[blocker]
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

  function renderTrack(streamingTrack: StreamingTrack) {
    const track = createStreamingTrack(streamingTrack)
    const playTrack = () => playback.playTracks([track])
    return (
      <TrackRow
        track={track}
        onPlay={playTrack}
        actions={
          <MenuButton
            name={streamingTrack.title}
            onPress={() => onOpenMenu(track, playTrack)}
          />
        }
      />
    )
  }

  const canSearch = !blocker || blocker === 'offline' || blocker === 'failed'
  return (
    <>
      {canSearch && <SearchField query={searchText} onChange={setSearchText} />}
      {blocker ? (
        <BlockedState blocker={blocker} />
      ) : (
        <List
          data={tracks}
          onEndReached={streaming.loadNextPage}
          renderItem={({ item }) => renderTrack(item)}
          ListEmptyComponent={isLoading ? null : <NoSearchResults />}
          ListFooterComponent={isLoading ? <LoadingState /> : null}
        />
      )}
    </>
  )
}
