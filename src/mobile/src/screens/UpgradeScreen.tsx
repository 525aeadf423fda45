import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button, IconButton } from '@/components/Button'
import { LoadingState } from '@/components/EmptyState'
import { IconBadge } from '@/components/Icon'
import { ButtonRow, Column, Row } from '@/components/Layout'
import { Notice } from '@/components/Notice'
import { Screen, ScrollContent } from '@/components/Screen'
import { spacing } from '@/components/tokens'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { LEGAL_DOCUMENTS, type ScreenProps } from '@/navigation/routes'
import { useIsPro } from './common/useIsPro'
import { ProductPicker } from './upgrade/ProductPicker'

const BENEFITS = [
  { key: 'voices', icon: 'bot' },
  { key: 'recording', icon: 'circle-dot' },
  { key: 'vocalRemoval', icon: 'mic-vocal' },
] as const

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>) {
  const { t } = useTranslation()
  const { billing } = useFeatures()
  const { products, operation } = useStore(billing.storefront)
  const isPro = useIsPro()
  const isFocused = useIsFocused()

  useEffect(() => {
    void billing.loadProducts()
  }, [billing])
  useEffect(() => {
    if (isPro && isFocused) navigation.goBack()
  }, [isPro, isFocused, navigation])

  return (
    <Screen>
      <IconButton
        icon="x"
        label={t('common.close')}
        onPress={navigation.goBack}
        style={styles.closeButton}
      />
      <ScrollContent>
        <Column gap="md" style={styles.benefits}>
          <Typography role="heading" variant="display">
            {t('billing.title')}
          </Typography>
          {BENEFITS.map(({ key, icon }) => (
            <Row key={key} gap="md">
              <IconBadge name={icon} size={44} />
              <Column isFlexible>
                <Typography variant="label">
                  {t(`billing.benefits.${key}.title`)}
                </Typography>
                <Typography variant="caption">
                  {t(`billing.benefits.${key}.detail`)}
                </Typography>
              </Column>
            </Row>
          ))}
          <Typography variant="caption">
            {t('billing.streamingNote')}
          </Typography>
        </Column>
        {products === 'loading' && <LoadingState />}
        {products === 'unavailable' && (
          <>
            <Notice isWarning message={t('billing.storeUnavailable')} />
            <Button label={t('common.retry')} onPress={billing.loadProducts} />
          </>
        )}
        {Array.isArray(products) && <ProductPicker products={products} />}
        <ButtonRow>
          <Button
            isCompact
            variant="text"
            label={t('billing.restore')}
            isBusy={operation === 'restore'}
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
  closeButton: { alignSelf: 'flex-end', margin: spacing.sm, marginBottom: 0 },
  benefits: { flexGrow: 1 },
})
