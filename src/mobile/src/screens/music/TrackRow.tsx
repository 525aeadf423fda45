import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ListRow, type ListRowProps } from '@/components/ListRow'
import { useFeatures } from '@/features/FeaturesContext'
import type { Track } from '@/features/music/track'
import { useTrackText } from './useTrackText'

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
  const { playback } = useFeatures().music
  const status = useStore(playback.store, (state) => {
    if (state.track?.id !== track.id) return null
    if (!state.isPlaying) return 'paused'
    return state.isLoading ? 'loading' : 'playing'
  })
  const isPlaying = status === 'loading' || status === 'playing'
  return (
    <ListRow
      {...props}
      {...useTrackText(track, isPlaying ? t(`music.${status}`) : undefined)}
      icon={isPlaying ? 'pause' : 'play'}
      isHighlighted={status !== null || isHighlighted}
      onPress={() => (status ? playback.setPlaying(!isPlaying) : onPlay())}
    />
  )
}
