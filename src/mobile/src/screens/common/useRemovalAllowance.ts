import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useFeatures } from '@/features/FeaturesContext'
import { useIsPro } from './useIsPro'

/** Returns the text that states how many vocal removals the user has left. */
export function useRemovalAllowance(): string {
  const { t } = useTranslation()
  const { store } = useFeatures().vocalRemoval
  const count = useStore(store, (state) => state.freeRemovalCount)
  return useIsPro()
    ? t('vocalRemoval.unlimited')
    : t('vocalRemoval.freeCount', { count })
}
