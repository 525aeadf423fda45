import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { IconBadge } from '@/components/Icon'
import { LevelMeter, type MeterLevels } from '@/components/LevelMeter'
import { radius } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { useFeatures } from '@/features/FeaturesContext'
import { isMicRequested } from '@/features/session/reduceSession'
import { useIsForeground } from './useIsForeground'

const FRAME_INTERVAL_MS = 1000 / 30
const SILENT_LEVELS: MeterLevels = { level: 0, peakLevel: 0 }
const BUTTON_SIZE_RATIO = 0.66

function useMeterLevels(isLive: boolean) {
  const { session } = useFeatures()
  const isForeground = useIsForeground()
  const levels = useSharedValue(SILENT_LEVELS)
  useEffect(() => {
    if (!isLive || !isForeground) return
    const intervalId = setInterval(
      () => levels.set(session.readMeter()),
      FRAME_INTERVAL_MS
    )
    return () => {
      clearInterval(intervalId)
      levels.set(SILENT_LEVELS)
    }
  }, [isLive, isForeground, levels, session])
  return levels
}

/** The level meter around the mic button. Under the lock, the button is only an indicator. */
export function SessionMeter({ size }: { size: number }) {
  const { t } = useTranslation()
  const { session } = useFeatures()
  const sessionState = useStore(session.store)
  const { state, isMuted, isLocked } = sessionState
  const isDenied = useStore(session.micPermission.store).status === 'denied'
  const levels = useMeterLevels(state === 'live')
  const isRequested = isMicRequested(sessionState)
  const isSilenced =
    isMuted || isDenied || state === 'interrupted' || (isLocked && !isRequested)
  const idleColor = isLocked ? 'outline' : 'accentFill'

  const indicator = (
    <IconBadge
      name={isSilenced ? 'mic-off' : 'mic'}
      size={size * BUTTON_SIZE_RATIO}
      color="onFill"
      backgroundColor={state === 'live' ? 'liveFill' : idleColor}
    />
  )
  return (
    <LevelMeter label={t('session.meter')} size={size} levels={levels}>
      {isLocked ? (
        indicator
      ) : (
        <TouchTarget
          aria-label={t(isRequested ? 'session.stop' : 'session.goLive')}
          aria-busy={state === 'starting'}
          disabled={isDenied}
          onPress={session.toggleSession}
          style={styles.button}
        >
          {indicator}
        </TouchTarget>
      )}
    </LevelMeter>
  )
}

const styles = StyleSheet.create({ button: { borderRadius: radius.full } })
