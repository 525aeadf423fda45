import type { EffectId } from '@belter/dsp'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { isPaidEffect } from '@/features/effects/effectRules'
import { useFeatures } from '@/features/FeaturesContext'
import { useIsPro } from './useIsPro'

/** Returns the state and the accessibility props of a control that selects `effectId`. */
export function useEffectOption(effectId: EffectId) {
  const { t } = useTranslation()
  const isSelected = useStore(
    useFeatures().effects.store,
    (state) => state.activeEffectId === effectId
  )
  const isLocked = !useIsPro() && isPaidEffect(effectId)
  const name = t(`effects.names.${effectId}`)
  const radioProps = {
    role: 'radio',
    'aria-checked': isSelected,
    'aria-label': isLocked ? t('common.lockedLabel', { name }) : name,
    accessibilityHint: t(`effects.descriptions.${effectId}`),
  } as const
  return { name, isSelected, isLocked, radioProps }
}
