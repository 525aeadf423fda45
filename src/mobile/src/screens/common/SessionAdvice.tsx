import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { IconLabel } from '@/components/IconLabel'
import { Row } from '@/components/Layout'
import { Notice } from '@/components/Notice'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { isVoiceBlocked, isVoiceMuted } from '@/features/session/reduceSession'
import { FEEDBACK_MARGIN_ICONS, LEVEL_ICONS } from './statusIcons'
import { useIsMicDenied } from './useIsMicDenied'

function useWarning(): string | null {
  const { t } = useTranslation()
  const { session } = useFeatures()
  const sessionState = useStore(session.store)
  const { state, errorCause, isLocked, lostRouteName } = sessionState
  const hint = useStore(session.hintStore, (hintState) => hintState.hint)
  if (useIsMicDenied()) return null
  if (lostRouteName) return t('mic.routeLost', { name: lostRouteName })
  if (isLocked && isVoiceBlocked(sessionState))
    return t('session.speakerBlocked')
  if (state === 'interrupted' && errorCause) return t('session.resumeFailed')
  return hint && t(`session.hints.${hint}`)
}

function useCaption(): string | null {
  const { t } = useTranslation()
  const { session, repeat } = useFeatures()
  const sessionState = useStore(session.store)
  const { state, mode, isLocked } = sessionState
  const { hasPhrase } = useStore(repeat.store)
  if (useIsMicDenied()) return t('session.permissionMessage')
  if (state === 'interrupted') return t('mic.interruptedNote')
  if (isVoiceMuted(sessionState)) return t('mic.mutedNote')
  if (isLocked) return null
  if (state === 'error') return t('session.errorHint')
  if (mode === 'repeat')
    return t(hasPhrase ? 'mic.repeat.replayNote' : 'mic.repeat.note')
  return state === 'idle' ? t('session.off') : null
}

/** What follows the session's title: a warning, or else the meter's advice and the next step. */
export function SessionAdvice({ isNarrow }: { isNarrow: boolean }) {
  const { t } = useTranslation()
  const { levelAdvice, feedbackMargin } = useStore(useFeatures().meter.store)
  const warning = useWarning()
  const caption = useCaption()
  if (warning) return <Notice isWarning isNarrow={isNarrow} message={warning} />
  return (
    <>
      {caption && (
        <Typography variant="caption" isCentered>
          {caption}
        </Typography>
      )}
      <Row style={styles.advice}>
        {levelAdvice && (
          <IconLabel
            {...LEVEL_ICONS[levelAdvice]}
            text={t(`mic.levelAdvice.${levelAdvice}`)}
          />
        )}
      </Row>
      {feedbackMargin && (
        <IconLabel
          {...FEEDBACK_MARGIN_ICONS[feedbackMargin]}
          text={t(`mic.feedbackMargin.${feedbackMargin}`)}
        />
      )}
    </>
  )
}

// The level's line stays in pauses, so that the line below it does not move.
const styles = StyleSheet.create({ advice: { minHeight: 20 } })
