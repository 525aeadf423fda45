import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { useTextScale } from '@/components/TextScale'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { isWirelessRoute } from '@/features/session/routeRules'
import { ROUTE_ICONS } from '../common/statusIcons'

/** At 100% text. On a narrower screen the label would truncate the note. */
const MIN_WIDTH_FOR_LABEL = 360

export function OutputCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { session, speaker } = useFeatures()
  const { currentRoute } = useStore(session.routing.store)
  const mode = useStore(session.store, (state) => state.mode)
  const delayMs = useStore(speaker.store, (state) => state.delayMs)
  const hasRoomForLabel =
    useSafeAreaFrame().width >= MIN_WIDTH_FOR_LABEL * useTextScale()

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
        hasRoomForLabel ? (
          <Typography variant="labelSmall" color="accent">
            {t('output.change')}
          </Typography>
        ) : (
          <Icon name="chevron-right" size={18} color="accent" />
        )
      }
      onPress={() => navigation.navigate('Output')}
    />
  )
}
