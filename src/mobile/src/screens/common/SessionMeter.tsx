import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { LevelMeter, METER_CONTENT_RATIO } from '@/components/LevelMeter'
import { radius } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { useFeatures } from '@/features/FeaturesContext'
import { isMicRequested } from '@/features/session/reduceSession'
import { SessionIndicator } from './SessionIndicator'
import { useIsMicDenied } from './useIsMicDenied'
import { useSessionMeter } from './useSessionMeter'

/** The level meter around the mic button. Under the lock, the button is only an indicator. */
export function SessionMeter({ size }: { size: number }) {
  const { t } = useTranslation()
  const { session } = useFeatures()
  const sessionState = useStore(session.store)
  const { state, mode, isLocked } = sessionState
  const isDenied = useIsMicDenied()
  const startLabel = t(mode === 'live' ? 'session.goLive' : 'mic.repeat.start')
  const indicator = <SessionIndicator size={size * METER_CONTENT_RATIO} />
  return (
    <LevelMeter {...useSessionMeter()} size={size}>
      {isLocked ? (
        indicator
      ) : (
        <TouchTarget
          aria-label={
            isMicRequested(sessionState) ? t('session.stop') : startLabel
          }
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
