import { ListRow } from '@/components/ListRow'
import type { Song } from '@/features/music/song'
import { createSongTrack } from '@/features/music/track'
import { getCheckboxProps, type Selection } from '../library/useSelection'
import { useTrackText } from './useTrackText'

interface SongCheckboxRowProps {
  song: Song
  selection: Selection<Song>
}

export function SongCheckboxRow({ song, selection }: SongCheckboxRowProps) {
  return (
    <ListRow
      {...useTrackText(createSongTrack(song))}
      {...getCheckboxProps(selection, song)}
    />
  )
}
