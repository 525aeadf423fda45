import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { formatDuration } from '@/components/formatDuration'
import { useFeatures } from '@/features/FeaturesContext'
import type { Track } from '@/features/music/track'

/** Returns the text props of a track's `ListRow`. */
export function useTrackText(track: Track, status?: string) {
  const { t } = useTranslation()
  const { library, playback } = useFeatures().music
  const song = useStore(library.store, () =>
    track.songId === null ? undefined : library.findSong(track.songId)
  )
  const { title, artist } = playback.describeTrack(track)
  const details = [
    status,
    song?.kind === 'karaoke' && t('music.karaokeLabel'),
    artist,
    song ? formatDuration(song.durationMs) : t('music.tabs.streaming'),
  ]
  return {
    title,
    subtitle: details.filter(Boolean).join(' · '),
    maxLineCount: 1,
  }
}
