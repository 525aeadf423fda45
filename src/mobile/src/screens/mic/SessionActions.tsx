import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { IconBadge, LockBadge, type IconName } from '@/components/Icon'
import { createStylesHook } from '@/components/theme'
import { spacing, type ColorName } from '@/components/tokens'
import { TouchTarget, type TouchTargetProps } from '@/components/TouchTarget'
import { LimitedTextScale, Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { useIsMicDenied } from '../common/useIsMicDenied'
import { useIsPro } from '../common/useIsPro'
import { useIsShortScreen } from '../common/useIsShortScreen'
import { useRecordingLabel } from '../common/useRecordingLabel'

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
  style,
  ...props
}: ActionProps) {
  const styles = useStyles()
  return (
    <TouchTarget aria-label={label} {...props} style={[styles.action, style]}>
      <View>
        <IconBadge
          name={icon}
          size={useIsShortScreen() ? 44 : 52}
          color={activeColor ? 'onFill' : 'onSurface'}
          backgroundColor={activeColor || 'surface'}
          style={styles.badge}
        />
        {isPaywalled && <LockBadge inset={-spacing.xs} />}
      </View>
      <Typography
        variant="caption"
        color={activeColor ? 'onSurface' : undefined}
        numberOfLines={1}
      >
        {label}
      </Typography>
    </TouchTarget>
  )
}

function RecordAction() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { recorder } = useFeatures().recordings
  const { state } = useStore(recorder.store)
  const recordingLabel = useRecordingLabel()
  const isDenied = useIsMicDenied()
  const isPro = useIsPro()

  if (state === 'recording') {
    return (
      <Action
        icon="square"
        label={recordingLabel ?? t('mic.stopRecording')}
        aria-label={t('mic.stopRecording')}
        activeColor="liveFill"
        onPress={recorder.stopRecording}
        style={styles.wideAction}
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
      style={styles.wideAction}
    />
  )
}

export function SessionActions() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { session } = useFeatures()
  const { state, isMuted } = useStore(session.store)
  return (
    <LimitedTextScale style={styles.actions}>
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
    </LimitedTextScale>
  )
}

const useStyles = createStylesHook((palette) => ({
  actions: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  wideAction: { minWidth: 144 },
  badge: { borderWidth: 1, borderColor: palette.outline },
}))
