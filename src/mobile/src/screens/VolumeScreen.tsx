import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Card } from '@/components/Layout'
import { Section } from '@/components/Section'
import { Sheet } from '@/components/Sheet'
import { LabelledSlider } from '@/components/Slider'
import { useFeatures } from '@/features/FeaturesContext'
import type { ScreenProps } from '@/navigation/routes'
import { SettingSwitch } from './common/SettingSwitch'
import { PatternPicker } from './volume/PatternPicker'

const VOLUME_KEYS = ['micGain', 'musicVolume', 'masterVolume'] as const

function VolumeSlider({
  settingKey,
}: {
  settingKey: (typeof VOLUME_KEYS)[number]
}) {
  const { t } = useTranslation()
  const { settings, music } = useFeatures()
  const isFixed = useStore(
    music.playback.store,
    ({ track }) =>
      settingKey === 'musicVolume' &&
      Boolean(track?.streamingRef) &&
      !music.canSetStreamingVolume
  )
  return (
    <LabelledSlider
      label={t(`volume.${settingKey}`)}
      note={t(isFixed ? 'volume.streamingFixed' : `volume.${settingKey}Note`)}
      value={useStore(settings, (state) => state[settingKey])}
      disabled={isFixed}
      onValueChange={(value) => settings.updateState({ [settingKey]: value })}
    />
  )
}

export function VolumeScreen({ navigation }: ScreenProps<'Volume'>) {
  const { t } = useTranslation()
  return (
    <Sheet title={t('volume.title')} onClose={navigation.goBack}>
      <Card style={styles.sliders}>
        {VOLUME_KEYS.map((key) => (
          <VolumeSlider key={key} settingKey={key} />
        ))}
      </Card>
      <SettingSwitch settingKey="voiceCleanup" />
      <Section title={t('volume.pattern')}>
        <PatternPicker />
      </Section>
    </Sheet>
  )
}

const styles = StyleSheet.create({ sliders: { paddingBottom: 0 } })
