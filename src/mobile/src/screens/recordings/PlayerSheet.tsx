import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { IconBadge } from '@/components/Icon'
import { ButtonRow } from '@/components/Layout'
import { Scrubber } from '@/components/Scrubber'
import { Sheet } from '@/components/Sheet'
import { spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import type { Recording } from '@/features/recordings/recording'
import { useRecordingDetails } from './useRecordingDetails'

interface PlayerSheetProps {
  recording: Recording
  onRename(recording: Recording): void
  onClose(): void
}

export function PlayerSheet({
  recording,
  onRename,
  onClose,
}: PlayerSheetProps) {
  const { t } = useTranslation()
  const { library, playback } = useFeatures().recordings
  const { isPlaying, positionMs } = useStore(playback.store)
  const details = useRecordingDetails(recording)

  useEffect(() => {
    playback.openRecording(recording)
    return playback.closeRecording
  }, [playback, recording])

  return (
    <Sheet title={recording.name} onClose={onClose}>
      <Typography variant="caption">{details}</Typography>
      <Scrubber
        positionMs={positionMs}
        durationMs={recording.durationMs}
        onSeek={playback.seekTo}
      />
      <TouchTarget
        aria-label={t(isPlaying ? 'common.pause' : 'common.play')}
        onPress={() => playback.setPlaying(!isPlaying)}
        style={styles.playButton}
      >
        <IconBadge
          name={isPlaying ? 'pause' : 'play'}
          size={64}
          color="onFill"
          backgroundColor="accentFill"
        />
      </TouchTarget>
      <ButtonRow>
        <Button
          isCompact
          variant="tonal"
          label={t('common.share')}
          onPress={() => library.shareRecordings([recording])}
        />
        <Button
          isCompact
          variant="tonal"
          label={t('common.rename')}
          onPress={() => {
            onClose()
            onRename(recording)
          }}
        />
        <Button
          isCompact
          variant="destructive"
          label={t('common.delete')}
          onPress={async () => {
            if (await library.deleteRecordings([recording])) onClose()
          }}
        />
      </ButtonRow>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  playButton: { alignSelf: 'center', marginBottom: spacing.md },
})
