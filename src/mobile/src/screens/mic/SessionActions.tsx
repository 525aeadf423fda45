import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { IconBadge, LockBadge, type IconName } from '@/components/Icon'
import { Row } from '@/components/Layout'
import { createStylesHook } from '@/components/theme'
import { spacing, type ColorName } from '@/components/tokens'
import { TouchTarget, type TouchTargetProps } from '@/components/TouchTarget'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { useIsPro } from '../common/useIsPro'

interface ActionProps extends TouchTargetProps {
  icon: IconName
  label: string
  /** The fill while the action is on. */
  activeColor?: ColorName | false
  isPaywalled?: boolean
}

function Action({
  icon,
  label,
  activeColor,
  isPaywalled,
  ...props
}: ActionProps) {
  const styles = useStyles()
  return (
    <TouchTarget aria-label={label} {...props} style={styles.action}>
      <View>
        <IconBadge
          name={icon}
          size={52}
          color={activeColor ? 'onFill' : 'onSurface'}
          backgroundColor={activeColor || 'surface'}
          style={styles.badge}
        />
        {isPaywalled && <LockBadge inset={-spacing.xs} />}
      </View>
      <Typography variant="caption" isCentered>
        {label}
      </Typography>
    </TouchTarget>
  )
}

function RecordAction() {
  const { t } = useTranslation()
  const { recordings, session } = useFeatures()
  const { recorder } = recordings
  const { state } = useStore(recorder.store)
  const isDenied = useStore(session.micPermission.store).status === 'denied'
  const isPro = useIsPro()

  if (state === 'recording') {
    return (
      <Action
        icon="square"
        label={t('mic.stopRecording')}
        activeColor="liveFill"
        onPress={recorder.stopRecording}
      />
    )
  }
  const label = t(state === 'saving' ? 'mic.saving' : 'mic.record')
  return (
    <Action
      icon="circle-dot"
      label={label}
      aria-label={isPro ? label : t('common.lockedLabel', { name: label })}
      isPaywalled={!isPro}
      disabled={state !== 'idle' || (isPro && isDenied)}
      onPress={recorder.startRecording}
    />
  )
}

export function SessionActions() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { session } = useFeatures()
  const { state, isMuted } = useStore(session.store)
  return (
    <Row style={styles.actions}>
      <Action
        icon="mic-off"
        label={t(isMuted ? 'mic.unmute' : 'mic.mute')}
        activeColor={isMuted && 'accentFill'}
        disabled={state !== 'live'}
        onPress={session.toggleMute}
      />
      <RecordAction />
      <Action
        icon="lock"
        label={t('mic.lock')}
        disabled={state !== 'live'}
        onPress={() => session.setLocked(true)}
      />
    </Row>
  )
}

const useStyles = createStylesHook((palette) => ({
  actions: { alignItems: 'flex-start', paddingTop: spacing.xs },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  badge: { borderWidth: 1, borderColor: palette.outline },
}))
