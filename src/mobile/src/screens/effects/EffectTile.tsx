import type { EffectId } from '@belter/dsp'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { EffectPortrait } from '@/components/EffectPortrait'
import { Slider } from '@/components/Slider'
import { useCardStyles } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { LimitedTextScale, Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { useEffectOption } from '../common/useEffectOption'

export const EffectTile = memo(function EffectTile({
  effectId,
}: {
  effectId: EffectId
}) {
  const { t } = useTranslation()
  const cardStyles = useCardStyles()
  const { effects } = useFeatures()
  const { name, isSelected, isLocked, radioProps } = useEffectOption(effectId)
  const intensity = useStore(
    effects.store,
    (state) => state.intensities[effectId]
  )
  const selectEffect = () => effects.selectEffect(effectId)

  return (
    <View style={[cardStyles.card, isSelected && cardStyles.selected]}>
      <TouchTarget
        {...radioProps}
        onPress={selectEffect}
        style={styles.selector}
      >
        <EffectPortrait
          effectId={effectId}
          size={48}
          isSelected={isSelected}
          isLocked={isLocked}
        />
        <Typography variant="labelSmall" numberOfLines={1}>
          {name}
        </Typography>
      </TouchTarget>
      <View style={styles.slider}>
        <LimitedTextScale aria-hidden style={styles.value}>
          <Typography
            variant="footnote"
            color={isSelected ? 'accent' : 'onSurfaceVariant'}
            isCentered
          >
            {intensity}
          </Typography>
        </LimitedTextScale>
        <Slider
          label={t('effects.intensity', { name })}
          value={intensity}
          color={isSelected ? 'accent' : 'outlineStrong'}
          thumbSize={14}
          onValueChange={(value) =>
            !isLocked && effects.setIntensity(effectId, value)
          }
          onSlidingComplete={selectEffect}
        />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  selector: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  // The slider's touch area is taller than its track. The value and the tile's edge overlap it.
  slider: { marginHorizontal: spacing.sm, marginBottom: -spacing.sm },
  value: { marginBottom: -14 },
})
