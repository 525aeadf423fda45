import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSharedValue } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { useIsInert } from '@/components/InertView'
import type { MeterLevels, MeterProps } from '@/components/LevelMeter'
import { useFeatures } from '@/features/FeaturesContext'
import { TARGET_ZONE } from '@/features/meter/levelAdvice'
import { isVoiceMuted } from '@/features/session/reduceSession'
import { useIsForeground } from './useIsForeground'

const FRAME_INTERVAL_MS = 1000 / 30
const SILENT_LEVELS: MeterLevels = { level: 0, peakLevel: 0 }

/** Returns the props of a meter that follows the voice while it is visible. */
export function useSessionMeter(): MeterProps {
  const { t } = useTranslation()
  const { session } = useFeatures()
  const isLive = useStore(session.store, ({ state }) => state === 'live')
  const isMuted = useStore(session.store, isVoiceMuted)
  const isForeground = useIsForeground()
  const isActive = !useIsInert() && isLive && isForeground
  const levels = useSharedValue(SILENT_LEVELS)
  useEffect(() => {
    if (!isActive) return
    const intervalId = setInterval(
      () => levels.set(session.readMeter()),
      FRAME_INTERVAL_MS
    )
    return () => {
      clearInterval(intervalId)
      levels.set(SILENT_LEVELS)
    }
  }, [isActive, levels, session])
  return { label: t('session.meter'), levels, targetZone: TARGET_ZONE, isMuted }
}
