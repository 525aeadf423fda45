import { EFFECTS } from '@belter/dsp'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Grid } from '@/components/Grid'
import { Section } from '@/components/Section'
import { Sheet } from '@/components/Sheet'
import { SwitchRow } from '@/components/SwitchRow'
import { spacing } from '@/components/tokens'
import { LimitedTextScale, Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import type { ScreenProps } from '@/navigation/routes'
import { EffectTile } from './effects/EffectTile'

export function EffectsScreen({ navigation }: ScreenProps<'Effects'>) {
  const { t } = useTranslation()
  const { effects } = useFeatures()
  const effectId = useStore(effects.store, (state) => state.activeEffectId)
  const isStayInTune = useStore(effects.store, (state) => state.isStayInTune)
  const hasNoEffect = effectId === 'none'
  const description = t(`effects.descriptions.${effectId}`)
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
      subheader={
        <LimitedTextScale style={styles.description}>
          <Typography variant="caption" numberOfLines={1} adjustsFontSizeToFit>
            {hasNoEffect
              ? description
              : t('effects.summary', {
                  name: t(`effects.names.${effectId}`),
                  description,
                })}
          </Typography>
        </LimitedTextScale>
      }
    >
      {(['free', 'pro'] as const).map((tier) => (
        <Section key={tier} title={t(`effects.tiers.${tier}`)}>
          <Grid columnCount={3}>
            {EFFECTS.filter((effect) => effect.tier === tier).map(({ id }) => (
              <EffectTile key={id} effectId={id} />
            ))}
          </Grid>
        </Section>
      ))}
      <SwitchRow
        title={t('effects.stayInTune')}
        subtitle={t('effects.stayInTuneNote')}
        isOn={isStayInTune}
        onChange={effects.setStayInTune}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
