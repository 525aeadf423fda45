import { useStore } from 'zustand'
import { useFeatures } from '@/features/FeaturesContext'

export function useIsPro(): boolean {
  return useStore(useFeatures().billing.store, (state) => state.isPro)
}
