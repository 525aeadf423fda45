import { useTranslation } from 'react-i18next'
import { Switch } from 'react-native'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { palette, spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'

/** react-native-web takes the thumb colour of the on state from a prop of its own. */
const THUMB_COLORS = {
  thumbColor: palette.surface,
  activeThumbColor: palette.surface,
}

export function SettingSwitch({
  settingKey,
}: {
  settingKey: 'keepAwake' | 'feedbackWarning' | 'analyticsOptOut'
}) {
  const { t } = useTranslation()
  const { settings } = useFeatures()
  const isEnabled = useStore(settings, (state) => state[settingKey])
  const title = t(`settings.${settingKey}`)
  const toggleSetting = () => {
    void settings.updateState({ [settingKey]: !isEnabled })
  }
  return (
    <ListRow
      title={title}
      subtitle={t(`settings.${settingKey}Note`)}
      onPress={toggleSetting}
      actions={
        <Switch
          {...THUMB_COLORS}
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
