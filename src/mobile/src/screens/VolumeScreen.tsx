import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Card, Row } from '@/components/Layout'
import { Section } from '@/components/Section'
import { Sheet } from '@/components/Sheet'
import { LabelledSlider } from '@/components/Slider'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import type { ScreenProps } from '@/navigation/routes'

const VOLUME_KEYS = ['micGain', 'musicVolume', 'masterVolume'] as const

export function VolumeScreen({ navigation }: ScreenProps<'Volume'>) {
  const { t } = useTranslation()
  const { settings, session, music } = useFeatures()
  const settingsState = useStore(settings)
  const { micPatterns } = useStore(session.routing.store)
  const selectedPattern = session.routing.getMicPattern()
  const isMusicVolumeFixed = useStore(
    music.playback.store,
    ({ track }) => Boolean(track?.streamingRef) && !music.canSetStreamingVolume
  )

  return (
    <Sheet title={t('volume.title')} onClose={navigation.goBack}>
      <Card gap="sm">
        {VOLUME_KEYS.map((key) => {
          const isDisabled = key === 'musicVolume' && isMusicVolumeFixed
          return (
            <LabelledSlider
              key={key}
              label={t(`volume.${key}`)}
              note={isDisabled ? t('volume.streamingFixed') : undefined}
              value={settingsState[key]}
              disabled={isDisabled}
              onValueChange={(value) => settings.updateState({ [key]: value })}
            />
          )
        })}
      </Card>
      <Section title={t('volume.pattern')}>
        {micPatterns.length === 0 ? (
          <Typography color="onSurfaceVariant">
            {t('volume.patternUnsupported')}
          </Typography>
        ) : (
          <Row
            role="radiogroup"
            aria-label={t('volume.pattern')}
            gap="sm"
            style={styles.patterns}
          >
            {[null, ...micPatterns].map((micPattern) => {
              const isSelected = micPattern === selectedPattern
              return (
                <Button
                  key={micPattern}
                  role="radio"
                  aria-checked={isSelected}
                  isCompact
                  variant={isSelected ? 'filled' : 'tonal'}
                  icon={isSelected ? 'check' : undefined}
                  label={t(`volume.patterns.${micPattern ?? 'automatic'}`)}
                  onPress={() => settings.updateState({ micPattern })}
                />
              )
            })}
          </Row>
        )}
      </Section>
    </Sheet>
  )
}

const styles = StyleSheet.create({ patterns: { flexWrap: 'wrap' } })
