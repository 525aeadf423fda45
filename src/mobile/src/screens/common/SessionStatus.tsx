import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { ButtonRow, Column, Row } from '@/components/Layout'
import { Notice } from '@/components/Notice'
import { Typography } from '@/components/Typography'
import { useElapsedTime } from '@/components/useElapsedTime'
import { useFeatures } from '@/features/FeaturesContext'

function RecordingTimer() {
  const { t } = useTranslation()
  const { startedAtMs } = useStore(useFeatures().recordings.recorder.store)
  const duration = useElapsedTime(startedAtMs)
  if (startedAtMs === null) return null
  return (
    <Row gap="xs">
      <Icon name="circle-dot" size={16} />
      <Typography variant="labelSmall">
        {t('recorder.elapsed', { duration })}
      </Typography>
    </Row>
  )
}

/** The session state in words, with what the user can do about it. */
export function SessionStatus() {
  const { t } = useTranslation()
  const { session } = useFeatures()
  const { state, startedAtMs, errorCause, isMuted, isLocked } = useStore(
    session.store
  )
  const hint = useStore(session.hintStore, (hintState) => hintState.hint)
  const duration = useElapsedTime(startedAtMs)

  const title = {
    idle: t(isLocked ? 'session.off' : 'session.idle'),
    starting: t('session.starting'),
    live: t(isMuted ? 'session.muted' : 'session.live', { duration }),
    interrupted: t('session.interrupted'),
    error: t(`session.errors.${errorCause ?? 'engine-failed'}`),
  }[state]
  const unlockedState = isLocked ? null : state

  return (
    <Column gap="xs" style={styles.status}>
      <Typography
        variant="title"
        color={state === 'live' ? 'live' : 'onSurface'}
        isCentered
      >
        {title}
      </Typography>
      <RecordingTimer />
      {hint && <Notice isWarning message={t(`session.hints.${hint}`)} />}
      {(unlockedState === 'idle' || unlockedState === 'error') && (
        <Typography variant="caption" isCentered>
          {t(state === 'idle' ? 'session.off' : 'session.errorHint')}
        </Typography>
      )}
      {state === 'interrupted' && errorCause && (
        <Notice isWarning message={t('session.resumeFailed')} />
      )}
      {unlockedState === 'interrupted' && (
        <ButtonRow>
          <Button
            isCompact
            label={t('session.resume')}
            onPress={session.startSession}
          />
          <Button
            isCompact
            variant="tonal"
            label={t('session.end')}
            onPress={session.stopSession}
          />
        </ButtonRow>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', minHeight: 52 },
})
