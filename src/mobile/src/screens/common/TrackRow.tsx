import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { formatDuration } from '@/components/formatDuration'
import { ListRow, type ListRowProps } from '@/components/ListRow'
import { useFeatures } from '@/features/FeaturesContext'
import type { Track } from '@/features/music/track'

interface TrackRowProps extends Omit<ListRowProps, 'title'> {
  track: Track
  onPlay(): unknown
}

/** A tap plays the track, or pauses and resumes it if it is the current one. */
export function TrackRow({
  track,
  onPlay,
  isHighlighted,
  ...props
}: TrackRowProps) {
  const { t } = useTranslation()
  const { library, playback } = useFeatures().music
  const isCurrent = useStore(
    playback.store,
    (state) => state.track?.id === track.id
  )
  const isPlaying = useStore(
    playback.store,
    (state) => isCurrent && state.isPlaying
  )
  const song = useStore(library.store, () =>
    track.songId === null ? undefined : library.findSong(track.songId)
  )
  const { title, artist } = playback.describeTrack(track)
  const details = [
    isPlaying && t('mic.musicPlaying'),
    song?.kind === 'karaoke' && t('music.karaokeLabel'),
    artist,
    song ? formatDuration(song.durationMs) : t('music.tabs.streaming'),
  ]
  return (
    <ListRow
      {...props}
      icon={isPlaying ? 'pause' : 'play'}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      maxLineCount={1}
      isHighlighted={isCurrent || isHighlighted}
      onPress={() => (isCurrent ? playback.setPlaying(!isPlaying) : onPlay())}
    />
  )
}
