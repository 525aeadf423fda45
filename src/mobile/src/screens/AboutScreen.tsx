import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Header } from '@/components/Header'
import { IconBadge } from '@/components/Icon'
import { Column } from '@/components/Layout'
import { LinkRow } from '@/components/ListRow'
import { Screen, ScrollContent } from '@/components/Screen'
import { spacing } from '@/components/tokens'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { LEGAL_DOCUMENTS, type ScreenProps } from '@/navigation/routes'

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation()
  const { appVersion } = useFeatures().services.config
  return (
    <Screen>
      <Header title={t('about.title')} hasBackButton />
      <ScrollContent>
        <Column gap="xs" style={styles.identity}>
          <IconBadge
            name="mic"
            size={96}
            color="onFill"
            backgroundColor="accentFill"
          />
          <Typography variant="display">{t('common.appName')}</Typography>
          <Typography isCentered>{t('about.tagline')}</Typography>
          <Typography variant="caption">
            {t('about.version', { version: appVersion })}
          </Typography>
        </Column>
        <Column gap="sm">
          {LEGAL_DOCUMENTS.map((document) => (
            <LinkRow
              key={document}
              title={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
          <LinkRow
            title={t('about.licences')}
            onPress={() => navigation.navigate('Licences')}
          />
        </Column>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.xl },
})
