import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Icon, type IconName } from '@/components/Icon'
import { Row } from '@/components/Layout'
import { useCardStyles } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'

interface ChipProps {
  icon: IconName
  label: string
  value: string
  onPress(): void
}

function Chip({ icon, label, value, onPress }: ChipProps) {
  const cardStyles = useCardStyles()
  return (
    <TouchTarget
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[cardStyles.card, styles.chip]}
    >
      <Row gap="xs">
        <Icon name={icon} size={16} color="accent" />
        <Typography variant="caption">{label}</Typography>
      </Row>
      <Typography variant="label" numberOfLines={1}>
        {value}
      </Typography>
    </TouchTarget>
  )
}

export function SettingChips() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { effects, music, settings } = useFeatures()
  const effectId = useStore(effects.store, (state) => state.activeEffectId)
  const masterVolume = useStore(settings, (state) => state.masterVolume)
  const musicKey = useStore(music.playback.store, ({ track, isPlaying }) => {
    if (!track) return 'mic.musicOff'
    return isPlaying ? 'mic.musicPlaying' : 'mic.musicPaused'
  })
  return (
    <Row gap="sm" style={styles.chips}>
      <Chip
        icon="sparkles"
        label={t('mic.effect')}
        value={t(`effects.names.${effectId}`)}
        onPress={() => navigation.navigate('Effects')}
      />
      <Chip
        icon="music"
        label={t('mic.music')}
        value={t(musicKey)}
        onPress={() => navigation.navigate('Music', { tab: 'original' })}
      />
      <Chip
        icon="sliders-horizontal"
        label={t('mic.volume')}
        value={String(masterVolume)}
        onPress={() => navigation.navigate('Volume')}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap' },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '28%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
})
