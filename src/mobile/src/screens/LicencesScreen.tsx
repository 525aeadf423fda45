import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import licences from '@/assets/licences.json'
import { Header } from '@/components/Header'
import { List } from '@/components/List'
import { LinkRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { Sheet } from '@/components/Sheet'
import { Typography } from '@/components/Typography'

type Licence = (typeof licences)[number]

export function LicencesScreen() {
  const { t } = useTranslation()
  const [openLicence, setOpenLicence] = useState<Licence | null>(null)
  return (
    <Screen
      overlay={
        openLicence && (
          <Sheet title={openLicence.id} onClose={() => setOpenLicence(null)}>
            <Typography variant="caption" selectable>
              {openLicence.text}
            </Typography>
          </Sheet>
        )
      }
    >
      <Header title={t('about.licences')} hasBackButton />
      <List
        data={licences}
        renderItem={({ item }) => (
          <LinkRow
            title={item.id}
            subtitle={item.licence}
            onPress={() => setOpenLicence(item)}
          />
        )}
      />
    </Screen>
  )
}
