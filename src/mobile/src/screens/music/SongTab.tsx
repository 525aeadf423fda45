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

interface SongTabProps {
  search: SongSearch
  selection: Selection<Song>
  onOpenMenu: OpenTrackMenu
}

export function SongTab({ search, selection, onOpenMenu }: SongTabProps) {
  const { playback } = useFeatures().music

  function renderSong(song: Song, index: number) {
    if (selection.isActive) {
      return <SongCheckboxRow song={song} selection={selection} />
    }
    const track = createSongTrack(song)
    const playSong = () =>
      playback.playTracks(
        search.matchingSongs.slice(index).map(createSongTrack)
      )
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
  }

  return (
    <SongList
      search={search}
      action={<SelectButton selection={selection} />}
      renderSong={renderSong}
    />
  )
}
