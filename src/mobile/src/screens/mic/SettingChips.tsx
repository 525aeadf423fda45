import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Icon, type IconName } from '@/components/Icon'
import { Column, Row } from '@/components/Layout'
import { useIsLargeText } from '@/components/TextScale'
import { useCardStyles } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { useIsShortScreen } from '../common/useIsShortScreen'

interface ChipProps {
  icon: IconName
  label: string
  value: string
  onPress(): void
}

function Chip({ icon, label, value, onPress }: ChipProps) {
  const cardStyles = useCardStyles()
  const isShortScreen = useIsShortScreen()
  const isStacked = useIsLargeText()
  return (
    <TouchTarget
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[
        cardStyles.card,
        styles.chip,
        !isShortScreen && styles.tall,
        !isStacked && styles.equalWidth,
      ]}
    >
      <Row gap="xs">
        <Icon name={icon} size={16} color="accent" />
        <Typography variant="caption">{label}</Typography>
      </Row>
      <Typography
        variant={isShortScreen ? 'labelSmall' : 'label'}
        numberOfLines={1}
      >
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
  const musicKey = useStore(
    music.playback.store,
    ({ track, isPlaying, isLoading }) => {
      if (!track) return 'mic.musicOff'
      if (isLoading) return 'common.loading'
      return isPlaying ? 'mic.musicPlaying' : 'mic.musicPaused'
    }
  )
  const Container = useIsLargeText() ? Column : Row
  return (
    <Container gap="sm">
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
    </Container>
  )
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
  tall: { minHeight: 56 },
  equalWidth: { flex: 1 },
})
