import type { EffectId } from '@belter/dsp'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { Button } from '@/components/Button'
import { EffectPortrait } from '@/components/EffectPortrait'
import { Row } from '@/components/Layout'
import { useCardStyles } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { LimitedTextScale, Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { useEffectOption } from '../common/useEffectOption'
import { useIsMicDenied } from '../common/useIsMicDenied'
import { useIsShortScreen } from '../common/useIsShortScreen'

/** A tap on the active voice turns it off. In Repeat after me, it replays the phrase instead. */
function VoiceButton({ effectId, size }: { effectId: EffectId; size: number }) {
  const { effects, session } = useFeatures()
  const { isSelected, isLocked, radioProps } = useEffectOption(effectId)
  const mode = useStore(session.store, (state) => state.mode)
  return (
    <TouchTarget
      {...radioProps}
      onPress={() =>
        effects.selectEffect(isSelected && mode === 'live' ? 'none' : effectId)
      }
      style={styles.voice}
    >
      <EffectPortrait
        effectId={effectId}
        size={size}
        isSelected={isSelected}
        isLocked={isLocked}
      />
    </TouchTarget>
  )
}

function RecentVoices({ size }: { size: number }) {
  const { t } = useTranslation()
  const effectIds = useStore(
    useFeatures().effects.store,
    useShallow((state) => state.recentEffectIds)
  )
  return (
    <Row
      role="radiogroup"
      aria-label={t('mic.recentVoices')}
      style={styles.spread}
    >
      {effectIds.map((effectId) => (
        <VoiceButton key={effectId} effectId={effectId} size={size} />
      ))}
    </Row>
  )
}

function InterruptionActions() {
  const { t } = useTranslation()
  const { session } = useFeatures()
  return (
    <Row gap="sm">
      <Button
        isCompact
        label={t('session.resume')}
        onPress={session.startSession}
        style={styles.action}
      />
      <Button
        isCompact
        variant="tonal"
        label={t('session.end')}
        onPress={session.stopSession}
        style={styles.action}
      />
    </Row>
  )
}

function PermissionAction() {
  const { t } = useTranslation()
  const cardStyles = useCardStyles()
  const { micPermission } = useFeatures().session
  return (
    <Row
      role="alert"
      gap="sm"
      isFlexible
      style={[cardStyles.card, styles.spread, styles.permission]}
    >
      <Typography variant="labelSmall">{t('mic.accessOff')}</Typography>
      <Button
        isCompact
        label={t('common.openSettings')}
        onPress={micPermission.openAppSettings}
      />
    </Row>
  )
}

/** The recent voices or, while the mic is unavailable, the way to recover it. The height is fixed. */
export function QuickControls() {
  const isInterrupted = useStore(
    useFeatures().session.store,
    ({ state }) => state === 'interrupted'
  )
  const isDenied = useIsMicDenied()
  const voiceSize = useIsShortScreen() ? 44 : 52

  function renderControls() {
    if (isDenied) return <PermissionAction />
    return isInterrupted ? (
      <InterruptionActions />
    ) : (
      <RecentVoices size={voiceSize} />
    )
  }

  return (
    <LimitedTextScale
      style={[styles.slot, { height: voiceSize + 2 * spacing.xs }]}
    >
      {renderControls()}
    </LimitedTextScale>
  )
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
  voice: { padding: spacing.xs },
  action: { flex: 1 },
  permission: { paddingLeft: spacing.md, paddingRight: spacing.sm },
})
