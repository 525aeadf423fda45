import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Typography, type TypographyProps } from '@/components/Typography'
import { useElapsedTime } from '@/components/useElapsedTime'
import { useFeatures } from '@/features/FeaturesContext'
import { isVoiceMuted } from '@/features/session/reduceSession'
import { useIsMicDenied } from './useIsMicDenied'

/** The session state in a few words. */
export function SessionTitle(props: TypographyProps) {
  const { t } = useTranslation()
  const { session, repeat } = useFeatures()
  const sessionState = useStore(session.store)
  const { state, mode, task, errorCause, isLocked } = sessionState
  const { phraseState } = useStore(repeat.store)
  const duration = useElapsedTime(sessionState.startedAtMs)
  const isDenied = useIsMicDenied()
  const isMuted = isVoiceMuted(sessionState)

  function getTitle(): string {
    switch (state) {
      case 'idle':
        if (isDenied) return t('session.permissionTitle')
        if (isLocked) return t('session.off')
        return t(mode === 'live' ? 'session.idle' : 'mic.repeat.off')
      case 'starting':
      case 'interrupted':
        return t(`session.${state}`)
      case 'error':
        return t(`session.errors.${errorCause ?? 'engine-failed'}`)
      case 'live':
        if (task) return t(`mic.tasks.${task}`)
        if (isMuted) return t('session.muted', { duration })
        if (mode === 'live') return t('session.live', { duration })
        return t(
          `mic.repeat.${phraseState === 'idle' ? 'listening' : phraseState}`
        )
    }
  }

  return (
    <Typography
      {...props}
      color={state === 'live' && !isMuted ? 'live' : 'onSurface'}
    >
      {getTitle()}
    </Typography>
  )
}
