import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { SwitchRow } from '@/components/SwitchRow'
import { useFeatures } from '@/features/FeaturesContext'

export function SettingSwitch({
  settingKey,
}: {
  settingKey:
    'keepAwake' | 'feedbackWarning' | 'analyticsOptOut' | 'voiceCleanup'
}) {
  const { t } = useTranslation()
  const { settings } = useFeatures()
  return (
    <SwitchRow
      title={t(`settings.${settingKey}`)}
      subtitle={t(`settings.${settingKey}Note`)}
      isOn={useStore(settings, (state) => state[settingKey])}
      onChange={(isOn) => settings.updateState({ [settingKey]: isOn })}
    />
  )
}
