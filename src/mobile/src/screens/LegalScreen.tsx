import { useTranslation } from 'react-i18next'
import { Header } from '@/components/Header'
import { Card } from '@/components/Layout'
import { Screen, ScrollContent } from '@/components/Screen'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import type { ScreenProps } from '@/navigation/routes'

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation()
  const { document } = route.params
  const contact = useFeatures().services.config.privacyContact
  const { title, sections } = t(`legal.${document}`, {
    returnObjects: true,
  })
  const contactSections =
    document === 'privacy' && contact
      ? [
          {
            heading: t('legal.contact.heading'),
            text: t('legal.contact.text', { contact }),
          },
        ]
      : []
  return (
    <Screen>
      <Header title={title} hasBackButton />
      <ScrollContent tabIndex={0}>
        {[...sections, ...contactSections].map(({ heading, text }) => (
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
