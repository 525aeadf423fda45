import { useCallback, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Header } from '@/components/Header'
import { Screen } from '@/components/Screen'
import { useFeatures } from '@/features/FeaturesContext'
import { createSongTrack, type Track } from '@/features/music/track'
import {
  MUSIC_TABS,
  type MusicTab,
  type ScreenProps,
} from '@/navigation/routes'
import { NowPlayingBar } from './common/NowPlayingBar'
import { useSelection } from './library/useSelection'
import { ActivityBanners } from './music/ActivityBanners'
import { NewPlaylistDialog } from './music/NewPlaylistDialog'
import { PlaylistList } from './music/PlaylistList'
import { PlaylistMenu } from './music/PlaylistMenu'
import { PlaylistPicker } from './music/PlaylistPicker'
import { SongSelectionBar } from './music/SongSelectionBar'
import { SongTab } from './music/SongTab'
import { StreamingList } from './music/StreamingList'
import { TabBar } from './music/TabBar'
import { TrackMenu } from './music/TrackMenu'
import { useImportFailuresDialog } from './music/useImportFailuresDialog'
import { useSongSearch } from './music/useSongSearch'

export function MusicScreen({ route, navigation }: ScreenProps<'Music'>) {
  const { t } = useTranslation()
  const { songImport } = useFeatures().music
  const isImporting = useStore(
    songImport.store,
    (state) => state.progress !== null
  )
  const failuresDialog = useImportFailuresDialog()
  const [overlay, setOverlay] = useState<ReactNode>(null)
  const { tab } = route.params
  const search = useSongSearch(tab === 'karaoke' ? 'karaoke' : 'original')
  const selection = useSelection(search.songs)
  // Other screens also change the tab, through the route.
  const [previousTab, setPreviousTab] = useState(tab)
  if (tab !== previousTab) {
    setPreviousTab(tab)
    search.setQuery('')
    selection.endSelection()
  }

  const selectTab = (nextTab: MusicTab) =>
    navigation.setParams({ tab: nextTab })
  const closeOverlay = useCallback(() => setOverlay(null), [])
  const openTrackMenu = useCallback(
    (track: Track, onPlay: () => unknown) =>
      setOverlay(
        <TrackMenu track={track} onPlay={onPlay} onClose={closeOverlay} />
      ),
    [closeOverlay]
  )
  const openPlaylistPicker = () =>
    setOverlay(
      <PlaylistPicker
        tracks={selection.selectedItems.map(createSongTrack)}
        onAdded={selection.endSelection}
        onClose={closeOverlay}
      />
    )

  return (
    <Screen
      overlay={overlay ?? failuresDialog}
      footer={
        selection.isActive ? (
          <SongSelectionBar
            search={search}
            selection={selection}
            onAddToPlaylist={openPlaylistPicker}
          />
        ) : (
          <NowPlayingBar />
        )
      }
    >
      <Header
        hasBackButton
        title={
          selection.isActive
            ? t('selection.count', { count: selection.selectedItems.length })
            : t('music.title')
        }
      >
        {!selection.isActive && (
          <Button
            isCompact
            variant="tonal"
            icon="plus"
            label={t('music.import')}
            isBusy={isImporting}
            onPress={() => {
              selectTab('original')
              search.setQuery('')
              void songImport.importSongs()
            }}
          />
        )}
      </Header>
      <TabBar tabs={MUSIC_TABS} selectedTab={tab} onSelect={selectTab} />
      <ActivityBanners />
      {tab === search.kind && (
        <SongTab
          key={tab}
          search={search}
          selection={selection}
          onOpenMenu={openTrackMenu}
        />
      )}
      {tab === 'playlists' && (
        <PlaylistList
          onCreate={() =>
            setOverlay(<NewPlaylistDialog onClose={closeOverlay} />)
          }
          onOpenMenu={(playlist) =>
            setOverlay(
              <PlaylistMenu playlist={playlist} onClose={closeOverlay} />
            )
          }
        />
      )}
      {tab === 'streaming' && <StreamingList onOpenMenu={openTrackMenu} />}
    </Screen>
  )
}
