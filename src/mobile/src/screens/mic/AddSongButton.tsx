import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { IconLabel } from '@/components/IconLabel'
import { createStylesHook } from '@/components/theme'
import { radius } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'

export function AddSongButton() {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  return (
    <TouchTarget
      onPress={() => navigation.navigate('Music', { tab: 'original' })}
      style={styles.button}
    >
      <IconLabel icon="plus" color="onSurfaceVariant" text={t('mic.addSong')} />
    </TouchTarget>
  )
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: palette.track,
  },
}))
