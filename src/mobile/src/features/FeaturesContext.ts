import { createContext, use } from 'react'
import type { Features } from './createFeatures'

export const FeaturesContext = createContext<Features | null>(null)

export function useFeatures(): Features {
  const features = use(FeaturesContext)
  if (!features) throw new Error('useFeatures requires a FeaturesContext value')
  return features
}
