import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useStore } from 'zustand'
import { LinkRow, ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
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
  const { hasRedundantSubscription } = useStore(billing.accountStore)
  const { isRestoring } = useStore(billing.storefront)
  const { outstanding } = useStore(billing.purchase.store)
  return (
    <Section title={t('billing.title')}>
      {productId && (
        <ListRow
          icon="crown"
          title={t('settings.proActive', {
            name: t(`billing.products.${productId}.name`),
          })}
        />
      )}
      {productId !== 'lifetime' && (
        <LinkRow
          icon={productId ? undefined : 'crown'}
          title={t(productId ? 'billing.getLifetime' : 'settings.getPro')}
          subtitle={
            outstanding ? t(`billing.stages.${outstanding.stage}`) : undefined
          }
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
      {hasRedundantSubscription && (
        <Notice isWarning message={t('billing.cancelReminder.message')} />
      )}
      {(isSubscription(productId) || hasRedundantSubscription) && (
        <LinkRow
          title={t('billing.manage')}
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
