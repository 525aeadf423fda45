import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Column, Row } from '@/components/Layout'
import { LevelBar } from '@/components/LevelBar'
import { createStylesHook } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { LimitedTextScale, Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { SessionIndicator } from './SessionIndicator'
import { SessionTitle } from './SessionTitle'
import { useRecordingLabel } from './useRecordingLabel'
import { useSessionMeter } from './useSessionMeter'

function LiveBarContent() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { session } = useFeatures()
  const { state, task, isMuted } = useStore(session.store)
  const recordingLabel = useRecordingLabel()
  return (
    <Row
      role="region"
      aria-label={t('mic.liveBar')}
      gap="md"
      style={styles.content}
    >
      <SessionIndicator size={36} />
      <Column style={styles.labels}>
        <SessionTitle variant="labelSmall" numberOfLines={2} />
        {recordingLabel && (
          <Typography variant="caption" numberOfLines={1}>
            {recordingLabel}
          </Typography>
        )}
      </Column>
      <LevelBar {...useSessionMeter()} />
      <Button
        isCompact
        variant={isMuted ? 'filled' : 'tonal'}
        label={t(isMuted ? 'mic.unmute' : 'mic.mute')}
        disabled={state !== 'live' || task !== null}
        onPress={session.toggleMute}
        style={styles.muteButton}
      />
    </Row>
  )
}

/** The state, the level and Mute, at the bottom edge of a screen or sheet during a session. */
export function LiveBar() {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const isVisible = useStore(
    useFeatures().session.store,
    ({ startedAtMs, isTaskOnly }) => startedAtMs !== null && !isTaskOnly
  )
  if (!isVisible) return null
  return (
    <LimitedTextScale
      style={[styles.bar, { paddingBottom: bottom, marginBottom: -bottom }]}
    >
      <LiveBarContent />
    </LimitedTextScale>
  )
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  content: { minHeight: 56, paddingHorizontal: spacing.lg },
  labels: { flexShrink: 1 },
  muteButton: { minWidth: 84 },
}))
