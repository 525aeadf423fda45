import { memo } from 'react'
import type { Song } from '@/features/music/song'
import { createSongTrack } from '@/features/music/track'
import { CheckboxRow, type SelectableProps } from '../library/CheckboxRow'
import { useTrackText } from './useTrackText'

export const SongCheckboxRow = memo(function SongCheckboxRow(
  props: SelectableProps<Song>
) {
  return (
    <CheckboxRow {...props} {...useTrackText(createSongTrack(props.item))} />
  )
})
