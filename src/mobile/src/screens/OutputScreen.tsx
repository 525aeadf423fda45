import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { IconBadge } from '@/components/Icon'
import { Card, Column, Row } from '@/components/Layout'
import { LinkRow, ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { Sheet } from '@/components/Sheet'
import { usePalette } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { listUsableRoutes } from '@/features/session/routeRules'
import type { ScreenProps } from '@/navigation/routes'
import type { OutputRoute } from '@/services/AudioRouting'
import { ROUTE_ICONS } from './common/statusIcons'
import { SpeakerTest } from './output/SpeakerTest'

function CurrentRouteCard({ route }: { route: OutputRoute }) {
  const { t } = useTranslation()
  return (
    <Card gap="md" style={{ borderColor: usePalette().accent }}>
      <Row gap="md">
        <IconBadge
          name={ROUTE_ICONS[route.type]}
          color="onFill"
          backgroundColor="accentFill"
        />
        <Column isFlexible>
          <Typography variant="label" numberOfLines={3}>
            {route.name}
          </Typography>
          <Typography variant="caption">
            {t('output.inUse', { type: t(`output.types.${route.type}`) })}
          </Typography>
        </Column>
      </Row>
      <SpeakerTest />
    </Card>
  )
}

/** Only the system can switch the output, so every other route's row opens its picker. */
export function OutputScreen({ navigation }: ScreenProps<'Output'>) {
  const { t } = useTranslation()
  const { routing } = useFeatures().session
  const routingState = useStore(routing.store)
  const { currentRoute, canOpenCastSettings } = routingState
  const otherRoutes = listUsableRoutes(routingState).filter(
    ({ id }) => id !== currentRoute.id
  )
  return (
    <Sheet title={t('output.title')} onClose={navigation.goBack}>
      <CurrentRouteCard route={currentRoute} />
      <Button
        icon="speaker"
        label={t('output.choose')}
        onPress={routing.showRoutePicker}
      />
      {canOpenCastSettings && (
        <LinkRow
          icon="screen-share"
          title={t('session.cast.action')}
          subtitle={t('session.cast.help')}
          aria-label={t('session.cast.action')}
          accessibilityHint={t('session.cast.help')}
          onPress={routing.openCastSettings}
        />
      )}
      {otherRoutes.length > 0 && (
        <Section title={t('output.available')}>
          {otherRoutes.map((route) => (
            <ListRow
              key={route.id}
              icon={ROUTE_ICONS[route.type]}
              title={route.name}
              subtitle={`${t(`output.types.${route.type}`)} · ${t(`output.advice.${route.type}`)}`}
              onPress={routing.showRoutePicker}
            />
          ))}
        </Section>
      )}
      <Typography variant="caption">{t('output.help')}</Typography>
    </Sheet>
  )
}
