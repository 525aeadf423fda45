import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/Button'
import { Column, Row } from '@/components/Layout'
import { Scrubber } from '@/components/Scrubber'
import { useCardStyles } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { LimitedTextScale } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import type { Track } from '@/features/music/track'

function TrackControls({ track }: { track: Track }) {
  const { t } = useTranslation()
  const cardStyles = useCardStyles()
  const { library, playback } = useFeatures().music
  const { isPlaying, positionMs, durationMs } = useStore(playback.store)
  const title = useStore(
    library.store,
    () => playback.describeTrack(track).title
  )
  return (
    <Row
      role="region"
      aria-label={t('music.nowPlaying')}
      isFlexible
      style={cardStyles.card}
    >
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color="accent"
        label={t(isPlaying ? 'common.pause' : 'common.play')}
        onPress={() => playback.setPlaying(!isPlaying)}
        style={styles.playButton}
      />
      <Column isFlexible style={styles.scrubber}>
        {/* The key drops a drag that outlasts its track. */}
        <Scrubber
          key={track.id}
          title={title}
          positionMs={positionMs}
          durationMs={durationMs}
          onSeek={playback.seekTo}
        />
      </Column>
      <IconButton
        icon="skip-forward"
        label={t('music.skip')}
        onPress={playback.skipTrack}
      />
      <IconButton
        icon="x"
        label={t('music.stop')}
        onPress={playback.stopPlayback}
      />
    </Row>
  )
}

/** Without music, `emptyContent` keeps the bar's space. If it is omitted, the bar takes none. */
export function NowPlayingBar({ emptyContent }: { emptyContent?: ReactNode }) {
  const { playback } = useFeatures().music
  const track = useStore(playback.store, (state) => state.track)
  if (!track && !emptyContent) return null
  return (
    <LimitedTextScale style={styles.bar}>
      {track ? <TrackControls track={track} /> : emptyContent}
    </LimitedTextScale>
  )
}

const styles = StyleSheet.create({
  bar: { height: 60, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  playButton: { marginHorizontal: spacing.xs },
  scrubber: { paddingTop: spacing.sm, paddingRight: spacing.xs },
})
