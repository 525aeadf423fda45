import { memo, useCallback, useEffect, useRef } from 'react'
import { useFeatures } from '@/features/FeaturesContext'
import type { Song } from '@/features/music/song'
import { createSongTrack } from '@/features/music/track'
import { SelectButton } from '../library/SelectButton'
import type { Selection } from '../library/useSelection'
import { MenuButton } from './MenuButton'
import { SongCheckboxRow } from './SongCheckboxRow'
import { SongList } from './SongList'
import type { OpenTrackMenu } from './TrackMenu'
import { TrackRow } from './TrackRow'
import type { SongSearch } from './useSongSearch'

interface SongRowProps {
  song: Song
  onPlay(song: Song): unknown
  onOpenMenu: OpenTrackMenu
}

const SongRow = memo(function SongRow({
  song,
  onPlay,
  onOpenMenu,
}: SongRowProps) {
  const track = createSongTrack(song)
  const playSong = () => onPlay(song)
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
})

interface SongTabProps {
  search: SongSearch
  selection: Selection<Song>
  onOpenMenu: OpenTrackMenu
}

export function SongTab({ search, selection, onOpenMenu }: SongTabProps) {
  const { playback } = useFeatures().music
  // A ref keeps `playFromSong` constant, so that a changed list renders only its new rows.
  const songsRef = useRef(search.matchingSongs)
  useEffect(() => {
    songsRef.current = search.matchingSongs
  })
  const playFromSong = useCallback(
    ({ id }: Song) => {
      const index = songsRef.current.findIndex((song) => song.id === id)
      return playback.playTracks(
        songsRef.current.slice(index).map(createSongTrack)
      )
    },
    [playback]
  )

  return (
    <SongList
      search={search}
      action={<SelectButton selection={selection} />}
      renderSong={(song) =>
        selection.isActive ? (
          <SongCheckboxRow {...selection.getRowProps(song)} />
        ) : (
          <SongRow song={song} onPlay={playFromSong} onOpenMenu={onOpenMenu} />
        )
      }
    />
  )
}
