import { useTranslation } from 'react-i18next'
import { Switch } from 'react-native'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { usePalette } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'

export function SettingSwitch({
  settingKey,
}: {
  settingKey: 'keepAwake' | 'feedbackWarning' | 'analyticsOptOut'
}) {
  const { t } = useTranslation()
  const palette = usePalette()
  const { settings } = useFeatures()
  const isEnabled = useStore(settings, (state) => state[settingKey])
  const title = t(`settings.${settingKey}`)
  const toggleSetting = () => {
    void settings.updateState({ [settingKey]: !isEnabled })
  }
  // react-native-web takes the thumb colour of the on state from a prop of its own.
  const thumbColors = {
    thumbColor: palette.onFill,
    activeThumbColor: palette.onFill,
  }
  return (
    <ListRow
      title={title}
      subtitle={t(`settings.${settingKey}Note`)}
      onPress={toggleSetting}
      actions={
        <Switch
          {...thumbColors}
          accessibilityLabel={title}
          value={isEnabled}
          onValueChange={toggleSetting}
          trackColor={{ false: palette.outlineStrong, true: palette.accent }}
          style={{ alignSelf: 'center', marginRight: spacing.md }}
        />
      }
    />
  )
}
