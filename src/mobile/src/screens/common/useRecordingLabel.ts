import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useElapsedTime } from '@/components/useElapsedTime'
import { useFeatures } from '@/features/FeaturesContext'

/** Returns the text with the running recording's duration, or null if there is none. */
export function useRecordingLabel(): string | null {
  const { t } = useTranslation()
  const { startedAtMs } = useStore(useFeatures().recordings.recorder.store)
  const duration = useElapsedTime(startedAtMs)
  return startedAtMs === null ? null : t('recorder.elapsed', { duration })
}
