import { MAX_PREVIEW_PHRASE_MS } from '@belter/dsp'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EffectPortrait } from '@/components/EffectPortrait'
import { Card, Column, Row } from '@/components/Layout'
import { spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { Typography } from '@/components/Typography'
import { PAID_EFFECT_IDS } from '@/features/effects/effectRules'
import { useFeatures } from '@/features/FeaturesContext'
import { getPreviewEffectId } from '@/features/repeat/createPreview'
import { useIsMicDenied } from '../common/useIsMicDenied'
import { PermissionCard } from '../mic/PermissionCard'

const STATE_ICONS = {
  start: 'mic',
  idle: 'mic',
  listening: 'ear',
  capturing: 'audio-lines',
  playing: 'volume-2',
} as const

function PreviewButton() {
  const { t } = useTranslation()
  const { preview, repeat } = useFeatures()
  const { phraseState, hasPhrase } = useStore(repeat.store)
  const isMicDenied = useIsMicDenied()
  if (isMicDenied) return <PermissionCard />

  const state = phraseState === 'idle' && !hasPhrase ? 'start' : phraseState
  const isListening = state === 'listening' || state === 'capturing'
  return (
    <Button
      variant={isListening ? 'destructive' : 'tonal'}
      icon={STATE_ICONS[state]}
      label={t(`preview.actions.${state}`, {
        seconds: MAX_PREVIEW_PHRASE_MS / 1000,
      })}
      onPress={isListening ? preview.stopPreview : preview.capturePhrase}
    />
  )
}

export function VoicePreview() {
  const { t } = useTranslation()
  const { effects, preview } = useFeatures()
  const selectedId = useStore(effects.store, getPreviewEffectId)
  useEffect(() => preview.openPreview(), [preview])

  return (
    <Card gap="md">
      <Row gap="md">
        <EffectPortrait effectId={selectedId} size={64} />
        <Column isFlexible>
          <Typography role="heading" variant="label">
            {t('preview.title', { name: t(`effects.names.${selectedId}`) })}
          </Typography>
          <Typography variant="caption">
            {t(`effects.descriptions.${selectedId}`)}
          </Typography>
        </Column>
      </Row>
      <PreviewButton />
      <Row
        role="radiogroup"
        aria-label={t('preview.voices')}
        style={styles.voices}
      >
        {PAID_EFFECT_IDS.map((effectId) => (
          <TouchTarget
            key={effectId}
            role="radio"
            aria-checked={effectId === selectedId}
            onPress={() => preview.selectEffect(effectId)}
            style={styles.voice}
          >
            <EffectPortrait
              effectId={effectId}
              size={40}
              isSelected={effectId === selectedId}
            />
            <Typography variant="caption" style={styles.voiceName}>
              {t(`effects.names.${effectId}`)}
            </Typography>
          </TouchTarget>
        ))}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  voices: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  voice: {
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '19%',
    paddingHorizontal: 2,
  },
  voiceName: { fontSize: 11, lineHeight: 14 },
})
