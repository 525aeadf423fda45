import type { EffectDefinition } from '@belter/dsp'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { EffectPortrait } from '@/components/EffectPortrait'
import { Slider } from '@/components/Slider'
import { useCardStyles } from '@/components/theme'
import { MIN_TOUCH_SIZE, spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { useIsPro } from '../common/useIsPro'

export function EffectTile({
  effect: { id, tier },
}: {
  effect: EffectDefinition
}) {
  const { t } = useTranslation()
  const cardStyles = useCardStyles()
  const { effects } = useFeatures()
  const isLocked = !useIsPro() && tier === 'pro'
  const isSelected = useStore(
    effects.store,
    (state) => state.activeEffectId === id
  )
  const intensity = useStore(effects.store, (state) => state.intensities[id])
  const name = t(`effects.names.${id}`)

  return (
    <View
      style={[cardStyles.card, styles.tile, isSelected && cardStyles.selected]}
    >
      <TouchTarget
        role="radio"
        aria-checked={isSelected}
        aria-label={isLocked ? t('common.lockedLabel', { name }) : name}
        onPress={() => effects.selectEffect(id)}
        style={styles.selector}
      >
        <EffectPortrait effectId={id} size={48} isLocked={isLocked} />
        <Typography variant="labelSmall" numberOfLines={1}>
          {name}
        </Typography>
      </TouchTarget>
      <View style={styles.slider}>
        <Slider
          label={t('effects.intensity', { name })}
          value={intensity}
          color={isSelected ? 'accent' : 'outlineStrong'}
          onValueChange={(value) =>
            !isLocked && effects.setIntensity(id, value)
          }
          onSlidingComplete={() => effects.selectEffect(id)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { paddingBottom: MIN_TOUCH_SIZE - spacing.xs },
  selector: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  // Out of the flow, because the slider's measured width would keep the tile from shrinking.
  slider: {
    position: 'absolute',
    bottom: 0,
    left: spacing.sm,
    right: spacing.sm,
  },
})
