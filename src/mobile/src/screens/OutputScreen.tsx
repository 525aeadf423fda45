import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Column } from '@/components/Layout'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import {
  isWirelessRoute,
  listUsableRoutes,
} from '@/features/session/routeRules'
import type { ScreenProps } from '@/navigation/routes'
import { ROUTE_ICONS } from './common/routeIcons'

/** Only the system can switch the output, so every row opens its picker. */
export function OutputScreen({ navigation }: ScreenProps<'Output'>) {
  const { t } = useTranslation()
  const { routing } = useFeatures().session
  const routingState = useStore(routing.store)
  return (
    <Sheet title={t('output.title')} onClose={navigation.goBack}>
      <Column gap="sm">
        {listUsableRoutes(routingState).map((route) => {
          const isCurrent = route.id === routingState.currentRoute.id
          const typeName = t(`output.types.${route.type}`)
          return (
            <ListRow
              key={route.id}
              icon={ROUTE_ICONS[route.type]}
              title={route.name}
              subtitle={
                isWirelessRoute(route)
                  ? `${typeName} · ${t('output.someDelay')}`
                  : typeName
              }
              isHighlighted={isCurrent}
              trailing={
                isCurrent && (
                  <Typography variant="labelSmall" color="accent">
                    {t('output.inUse')}
                  </Typography>
                )
              }
              onPress={routing.showRoutePicker}
            />
          )
        })}
      </Column>
      <Typography variant="caption">{t('output.help')}</Typography>
      <Button
        icon="speaker"
        label={t('output.choose')}
        onPress={routing.showRoutePicker}
      />
    </Sheet>
  )
}
