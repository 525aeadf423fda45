import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { IconButton } from '@/components/Button'

export function MenuButton({
  name,
  onPress,
}: {
  name: string
  onPress(): void
}) {
  const { t } = useTranslation()
  return (
    <IconButton
      icon="ellipsis-vertical"
      color="onSurfaceVariant"
      label={t('common.moreOptions', { name })}
      onPress={() => {
        Keyboard.dismiss()
        onPress()
      }}
    />
  )
}
