import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/Button'
import { Column, Row } from '@/components/Layout'
import { Scrubber } from '@/components/Scrubber'
import { useCardStyles } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'

export function NowPlayingBar() {
  const { t } = useTranslation()
  const cardStyles = useCardStyles()
  const { library, playback } = useFeatures().music
  const { track, isPlaying, positionMs, durationMs } = useStore(playback.store)
  const title = useStore(
    library.store,
    () => track && playback.describeTrack(track).title
  )
  if (!track) return null
  return (
    <Column
      role="region"
      aria-label={t('music.nowPlaying')}
      style={[cardStyles.card, styles.bar]}
    >
      <Row style={styles.controls}>
        <Column isFlexible>
          <Typography variant="label" numberOfLines={1}>
            {title}
          </Typography>
        </Column>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'common.pause' : 'common.play')}
          onPress={() => playback.setPlaying(!isPlaying)}
        />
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
      <Scrubber
        positionMs={positionMs}
        durationMs={durationMs}
        onSeek={playback.seekTo}
      />
    </Column>
  )
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  controls: { marginRight: -spacing.md },
})
