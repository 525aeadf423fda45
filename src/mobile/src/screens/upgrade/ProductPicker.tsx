import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Grid } from '@/components/Grid'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Layout'
import { Notice } from '@/components/Notice'
import { useCardStyles } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { TouchTarget, type TouchTargetProps } from '@/components/TouchTarget'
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

function ProductCard({
  product,
  isSelected,
  ...props
}: TouchTargetProps & { product: Product; isSelected: boolean }) {
  const { t } = useTranslation()
  const cardStyles = useCardStyles()
  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      {...props}
      style={[
        cardStyles.card,
        isSelected && cardStyles.selected,
        styles.product,
      ]}
    >
      <Row gap="xs">
        <Icon
          name={isSelected ? 'circle-check' : 'circle'}
          size={14}
          color="accent"
        />
        <Typography variant="labelSmall">
          {t(`billing.products.${product.id}.name`)}
        </Typography>
      </Row>
      <Typography variant="label">{product.localizedPrice}</Typography>
      <Typography variant="caption">
        {t(`billing.products.${product.id}.summary`)}
      </Typography>
    </TouchTarget>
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
      <Grid
        role="radiogroup"
        aria-label={t('billing.title')}
        columnCount={sortedProducts.length}
      >
        {sortedProducts.map((product) => (
          <ProductCard
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            disabled={outstanding !== null && product !== selectedProduct}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </Grid>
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

const styles = StyleSheet.create({
  product: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  // Two lines, so that the products do not move when the selection changes.
  terms: { minHeight: 36 },
})
