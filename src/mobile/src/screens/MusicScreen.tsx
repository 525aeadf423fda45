import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Header } from '@/components/Header'
import { Screen } from '@/components/Screen'
import { useFeatures } from '@/features/FeaturesContext'
import type { Track } from '@/features/music/track'
import type { ScreenProps } from '@/navigation/routes'
import { ActivityBanners } from './music/ActivityBanners'
import { ImportFailuresDialog } from './music/ImportFailuresDialog'
import { NewPlaylistDialog } from './music/NewPlaylistDialog'
import { PlaylistList } from './music/PlaylistList'
import { PlaylistMenu } from './music/PlaylistMenu'
import { SongList } from './music/SongList'
import { StreamingList } from './music/StreamingList'
import { TabBar } from './music/TabBar'
import { TrackMenu } from './music/TrackMenu'
import { NowPlayingBar } from './common/NowPlayingBar'

export function MusicScreen({ route, navigation }: ScreenProps<'Music'>) {
  const { t } = useTranslation()
  const { songImport } = useFeatures().music
  const isImporting = useStore(
    songImport.store,
    (state) => state.progress !== null
  )
  const hasFailures = useStore(
    songImport.store,
    (state) => state.failures.length > 0
  )
  const [overlay, setOverlay] = useState<ReactNode>(null)
  const { tab } = route.params

  const closeOverlay = () => setOverlay(null)
  const openTrackMenu = (track: Track, onPlay: () => unknown) =>
    setOverlay(
      <TrackMenu track={track} onPlay={onPlay} onClose={closeOverlay} />
    )

  return (
    <Screen
      overlay={overlay ?? (hasFailures && <ImportFailuresDialog />)}
      footer={<NowPlayingBar />}
    >
      <Header title={t('music.title')} hasBackButton>
        <Button
          isCompact
          variant="tonal"
          icon="plus"
          label={t('music.import')}
          isBusy={isImporting}
          onPress={() => {
            navigation.setParams({ tab: 'original' })
            void songImport.importSongs()
          }}
        />
      </Header>
      <TabBar
        selectedTab={tab}
        onSelect={(nextTab) => navigation.setParams({ tab: nextTab })}
      />
      <ActivityBanners />
      {(tab === 'original' || tab === 'karaoke') && (
        <SongList key={tab} kind={tab} onOpenMenu={openTrackMenu} />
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
