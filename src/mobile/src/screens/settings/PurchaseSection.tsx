import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useStore } from 'zustand'
import { LinkRow, ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { usePalette } from '@/components/theme'
import { isSubscription } from '@/features/billing/entitlement'
import { useFeatures } from '@/features/FeaturesContext'

export function PurchaseSection() {
  const { t } = useTranslation()
  const palette = usePalette()
  const navigation = useNavigation()
  const { billing } = useFeatures()
  const { productId } = useStore(billing.store)
  const isRestoring = useStore(billing.storefront).operation === 'restore'
  return (
    <Section title={t('billing.title')}>
      {productId ? (
        <ListRow
          icon="crown"
          title={t('settings.proActive', {
            name: t(`billing.products.${productId}.name`),
          })}
        />
      ) : (
        <LinkRow
          icon="crown"
          title={t('settings.getPro')}
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
      {isSubscription(productId) && (
        <LinkRow
          title={t('settings.manage')}
          onPress={billing.openSubscriptionManagement}
        />
      )}
      <ListRow
        title={t('settings.restore')}
        aria-busy={isRestoring}
        trailing={
          isRestoring && (
            <ActivityIndicator aria-hidden color={palette.accent} />
          )
        }
        onPress={billing.restorePurchases}
      />
    </Section>
  )
}
