import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { isWirelessRoute } from '@/features/session/routeRules'
import { ROUTE_ICONS } from '../common/statusIcons'

export function OutputCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { session, speaker } = useFeatures()
  const { currentRoute } = useStore(session.routing.store)
  const mode = useStore(session.store, (state) => state.mode)
  const delayMs = useStore(speaker.store, (state) => state.delayMs)

  function getNote() {
    if (mode === 'repeat') return t('output.repeatNote')
    if (currentRoute.type === 'builtin') return t('output.builtinNote')
    if (!isWirelessRoute(currentRoute)) return t('output.lowDelay')
    return delayMs ? t('output.knownDelay', { delayMs }) : t('output.someDelay')
  }

  const note = getNote()
  return (
    <ListRow
      aria-label={t('output.changeLabel', { name: currentRoute.name, note })}
      icon={ROUTE_ICONS[currentRoute.type]}
      title={currentRoute.name}
      subtitle={note}
      maxLineCount={1}
      trailing={
        <Typography
          variant="labelSmall"
          color="accent"
          allowFontScaling={false}
        >
          {t('output.change')}
        </Typography>
      }
      onPress={() => navigation.navigate('Output')}
    />
  )
}
