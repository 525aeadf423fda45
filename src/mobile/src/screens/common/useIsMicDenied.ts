import { useStore } from 'zustand'
import { useFeatures } from '@/features/FeaturesContext'

export function useIsMicDenied(): boolean {
  const { store } = useFeatures().session.micPermission
  return useStore(store, ({ status }) => status === 'denied')
}
