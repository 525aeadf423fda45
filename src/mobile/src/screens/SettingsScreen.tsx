import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Header } from '@/components/Header'
import { Card } from '@/components/Layout'
import { LinkRow } from '@/components/ListRow'
import { Screen, ScrollContent } from '@/components/Screen'
import { Section } from '@/components/Section'
import { LabelledSlider } from '@/components/Slider'
import { useFeatures } from '@/features/FeaturesContext'
import { MAX_GUIDE_VOCAL_LEVEL } from '@/features/settings/settingsFormat'
import type { ScreenProps } from '@/navigation/routes'
import { SettingSwitch } from './common/SettingSwitch'
import { PurchaseSection } from './settings/PurchaseSection'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation()
  const { settings } = useFeatures()
  const guideVocalLevel = useStore(settings, (state) => state.guideVocalLevel)
  return (
    <Screen>
      <Header title={t('settings.title')} hasBackButton />
      <ScrollContent>
        <Section title={t('settings.performing')}>
          <SettingSwitch settingKey="keepAwake" />
          <SettingSwitch settingKey="feedbackWarning" />
          <Card>
            <LabelledSlider
              label={t('settings.guideVocalLevel')}
              note={t('settings.guideVocalNote')}
              value={guideVocalLevel}
              valueText={`${guideVocalLevel}%`}
              maximumValue={MAX_GUIDE_VOCAL_LEVEL}
              onValueChange={(value) =>
                settings.updateState({ guideVocalLevel: value })
              }
            />
          </Card>
        </Section>
        <PurchaseSection />
        <Section title={t('settings.general')}>
          <SettingSwitch settingKey="analyticsOptOut" />
          <LinkRow
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
