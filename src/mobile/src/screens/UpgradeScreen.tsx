import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button, IconButton } from '@/components/Button'
import { EmptyState, LoadingState } from '@/components/EmptyState'
import { Header } from '@/components/Header'
import { Icon } from '@/components/Icon'
import { ButtonRow, Column, Row } from '@/components/Layout'
import { Notice } from '@/components/Notice'
import { Screen, ScrollContent } from '@/components/Screen'
import { spacing } from '@/components/tokens'
import { Typography } from '@/components/Typography'
import { isSubscription } from '@/features/billing/entitlement'
import { useFeatures } from '@/features/FeaturesContext'
import { LEGAL_DOCUMENTS, type ScreenProps } from '@/navigation/routes'
import { ProductPicker } from './upgrade/ProductPicker'
import { VoicePreview } from './upgrade/VoicePreview'

const BENEFITS = [
  { key: 'voices', icon: 'sparkles' },
  { key: 'recording', icon: 'circle-dot' },
  { key: 'vocalRemoval', icon: 'mic-vocal' },
] as const

function Benefits() {
  const { t } = useTranslation()
  return (
    <Column gap="xs" style={styles.benefits}>
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key} gap="md">
          <Icon name={icon} size={18} color="accent" />
          <Typography variant="labelSmall">
            {t(`billing.benefits.${key}`)}
          </Typography>
        </Row>
      ))}
      <Typography variant="caption">{t('billing.streamingNote')}</Typography>
    </Column>
  )
}

function Storefront() {
  const { t } = useTranslation()
  const { billing } = useFeatures()
  const { products } = useStore(billing.storefront)
  useEffect(() => {
    void billing.loadProducts()
  }, [billing])

  if (products === 'loading') return <LoadingState />
  if (Array.isArray(products)) return <ProductPicker products={products} />
  return (
    <>
      <Notice isWarning message={t(`billing.failures.${products}`)} />
      <Button label={t('common.retry')} onPress={billing.loadProducts} />
    </>
  )
}

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>) {
  const { t } = useTranslation()
  const { billing } = useFeatures()
  const { isRestoring } = useStore(billing.storefront)
  const { productId } = useStore(billing.store)
  const [initialProductId] = useState(productId)
  const hasUpgraded = productId !== null && productId !== initialProductId
  const isFocused = useIsFocused()

  useEffect(() => {
    if (hasUpgraded && isFocused) navigation.goBack()
  }, [hasUpgraded, isFocused, navigation])

  return (
    <Screen>
      <Header title={t('billing.title')}>
        <IconButton
          icon="x"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </Header>
      <ScrollContent>
        {isSubscription(initialProductId) ? (
          <EmptyState
            icon="crown"
            title={t('billing.getLifetime')}
            message={t('billing.lifetimeNote')}
          />
        ) : (
          <>
            <VoicePreview />
            <Benefits />
          </>
        )}
        <Storefront />
        <ButtonRow>
          <Button
            isCompact
            variant="text"
            label={t('billing.restore')}
            isBusy={isRestoring}
            onPress={billing.restorePurchases}
          />
          {LEGAL_DOCUMENTS.map((document) => (
            <Button
              key={document}
              isCompact
              variant="text"
              label={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </ButtonRow>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  benefits: { flexGrow: 1, paddingHorizontal: spacing.xs },
})
