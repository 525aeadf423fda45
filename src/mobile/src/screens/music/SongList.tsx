import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { List } from '@/components/List'
import { useFeatures } from '@/features/FeaturesContext'
import type { Song } from '@/features/music/song'
import { createSongTrack } from '@/features/music/track'
import { TrackRow } from '../common/TrackRow'
import { MenuButton } from './MenuButton'
import type { OpenTrackMenu } from './TrackMenu'

interface SongListProps {
  kind: Song['kind']
  onOpenMenu: OpenTrackMenu
}

export function SongList({ kind, onOpenMenu }: SongListProps) {
  const { t } = useTranslation()
  const { library, playback, songImport } = useFeatures().music
  const allSongs = useStore(library.store, (state) => state.songs)
  const songs = useMemo(
    () => allSongs.filter((song) => song.kind === kind),
    [allSongs, kind]
  )
  return (
    <List
      data={songs}
      renderItem={({ item: song, index }) => {
        const track = createSongTrack(song)
        const playSong = () =>
          playback.playTracks(songs.slice(index).map(createSongTrack))
        return (
          <TrackRow
            track={track}
            onPlay={playSong}
            actions={
              <MenuButton
                name={song.title}
                onPress={() => onOpenMenu(track, playSong)}
              />
            }
          />
        )
      }}
      ListEmptyComponent={
        <EmptyState
          icon={kind === 'original' ? 'music' : 'mic-vocal'}
          title={t(`music.empty.${kind}.title`)}
          message={t(`music.empty.${kind}.message`)}
        >
          {kind === 'original' && (
            <Button
              label={t('music.importSongs')}
              onPress={songImport.importSongs}
            />
          )}
        </EmptyState>
      }
    />
  )
}
