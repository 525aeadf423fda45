import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Column } from '@/components/Layout'
import { ListRow } from '@/components/ListRow'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { PRODUCT_IDS, type Product } from '@/services/Billing'

export function ProductPicker({ products }: { products: Product[] }) {
  const { t } = useTranslation()
  const { billing } = useFeatures()
  const operation = useStore(billing.storefront, (state) => state.operation)
  // Stores return products in no fixed order.
  const sortedProducts = PRODUCT_IDS.flatMap((productId) =>
    products.filter(({ id }) => id === productId)
  )
  const [selectedProduct, setSelectedProduct] = useState(sortedProducts[0])
  if (!selectedProduct) return null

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
              onPress={() => setSelectedProduct(product)}
            />
          )
        })}
      </Column>
      <Typography variant="caption" isCentered style={styles.terms}>
        {t(`billing.products.${selectedProduct.id}.terms`, {
          price: selectedProduct.localizedPrice,
        })}
      </Typography>
      <Button
        label={t('billing.buy')}
        isBusy={operation === 'buy'}
        onPress={() => billing.buyProduct(selectedProduct.id)}
      />
    </>
  )
}

// Two lines, so that the products do not move when the selection changes.
const styles = StyleSheet.create({ terms: { minHeight: 36 } })
