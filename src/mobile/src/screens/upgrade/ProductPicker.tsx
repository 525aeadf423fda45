import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Column } from '@/components/Layout'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { Typography } from '@/components/Typography'
import { isProductOffered } from '@/features/billing/entitlement'
import { useFeatures } from '@/features/FeaturesContext'
import { PRODUCT_IDS, type Product } from '@/services/Billing'

/** Why the last purchase failed, or what the outstanding one is waiting for. */
function PurchaseNotice() {
  const { t } = useTranslation()
  const { purchase } = useFeatures().billing
  const { outstanding, failureCause } = useStore(purchase.store)
  useEffect(() => purchase.dismissFailure, [purchase])

  if (failureCause) {
    return <Notice isWarning message={t(`billing.failures.${failureCause}`)} />
  }
  if (!outstanding || outstanding.stage === 'started') return null
  const name = t(`billing.products.${outstanding.productId}.name`)
  return (
    <>
      <Notice message={t(`billing.notices.${outstanding.stage}`, { name })} />
      {outstanding.stage === 'pending' && (
        <Button
          isCompact
          variant="text"
          label={t('billing.abandon.action')}
          onPress={purchase.abandonPendingPurchase}
        />
      )}
    </>
  )
}

export function ProductPicker({ products }: { products: Product[] }) {
  const { t } = useTranslation()
  const { billing } = useFeatures()
  const { outstanding } = useStore(billing.purchase.store)
  const ownedProductId = useStore(billing.store, (state) => state.productId)
  // Stores return products in no fixed order.
  const sortedProducts = PRODUCT_IDS.flatMap((productId) =>
    products.filter(({ id }) => id === productId)
  ).filter(({ id }) => isProductOffered(id, ownedProductId))
  const [selectedId, setSelectedId] = useState(outstanding?.productId)
  const selectedProduct =
    sortedProducts.find(({ id }) => id === selectedId) ?? sortedProducts[0]
  if (!selectedProduct) return null
  const price = selectedProduct.localizedPrice

  return (
    <>
      <Column role="radiogroup" aria-label={t('billing.title')} gap="sm">
        {sortedProducts.map((product) => {
          const isSelected = product.id === selectedProduct.id
          return (
            <ListRow
              key={product.id}
              role="radio"
              aria-checked={isSelected}
              icon={isSelected ? 'check' : 'circle'}
              title={t(`billing.products.${product.id}.name`)}
              subtitle={t(`billing.products.${product.id}.summary`)}
              value={product.localizedPrice}
              isHighlighted={isSelected}
              disabled={outstanding !== null && !isSelected}
              onPress={() => setSelectedId(product.id)}
            />
          )
        })}
      </Column>
      <Typography variant="caption" isCentered style={styles.terms}>
        {t(`billing.products.${selectedProduct.id}.terms`, { price })}
      </Typography>
      <PurchaseNotice />
      <Button
        label={
          outstanding
            ? t(`billing.stages.${outstanding.stage}`)
            : t('billing.buy', { price })
        }
        variant={outstanding ? 'tonal' : 'filled'}
        isBusy={outstanding !== null}
        onPress={() => billing.buyProduct(selectedProduct.id)}
      />
    </>
  )
}

// Two lines, so that the products do not move when the selection changes.
const styles = StyleSheet.create({ terms: { minHeight: 36 } })
