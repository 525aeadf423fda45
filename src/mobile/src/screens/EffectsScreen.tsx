import { EFFECTS } from '@belter/dsp'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Section } from '@/components/Section'
import { Sheet } from '@/components/Sheet'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import type { ScreenProps } from '@/navigation/routes'
import { EffectTile } from './effects/EffectTile'

export function EffectsScreen({ navigation }: ScreenProps<'Effects'>) {
  const { t } = useTranslation()
  const { effects, music } = useFeatures()
  const isMusicPlaying = useStore(
    music.playback.store,
    (state) => state.isPlaying
  )
  const hasNoEffect = useStore(
    effects.store,
    (state) => state.activeEffectId === 'none'
  )
  return (
    <Sheet
      title={t('effects.title')}
      onClose={navigation.goBack}
      headerAction={
        <Button
          role="radio"
          aria-checked={hasNoEffect}
          isCompact
          variant="tonal"
          icon={hasNoEffect ? 'check' : undefined}
          label={t('effects.noEffect')}
          onPress={() => effects.selectEffect('none')}
        />
      }
    >
      {(['free', 'pro'] as const).map((tier) => (
        <Section key={tier} title={t(`effects.tiers.${tier}`)}>
          {tier === 'pro' && isMusicPlaying && (
            <Notice message={t('effects.octaveNote')} />
          )}
          <View style={styles.grid}>
            {EFFECTS.filter((effect) => effect.tier === tier).map((effect) => (
              <View key={effect.id} style={styles.cell}>
                <EffectTile effect={effect} />
              </View>
            ))}
          </View>
        </Section>
      ))}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Large text widens a cell, and the row wraps.
  cell: { flexGrow: 1, minWidth: '33.3%', padding: spacing.xs },
})
