import { useTranslation } from 'react-i18next'
import { Header } from '@/components/Header'
import { Card } from '@/components/Layout'
import { Screen, ScrollContent } from '@/components/Screen'
import { Typography } from '@/components/Typography'
import type { ScreenProps } from '@/navigation/routes'

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation()
  const { title, sections } = t(`legal.${route.params.document}`, {
    returnObjects: true,
  })
  return (
    <Screen>
      <Header title={title} hasBackButton />
      <ScrollContent tabIndex={0}>
        {sections.map(({ heading, text }) => (
          <Card key={heading} gap="xs">
            <Typography role="heading" variant="label">
              {heading}
            </Typography>
            <Typography color="onSurfaceVariant">{text}</Typography>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  )
}
