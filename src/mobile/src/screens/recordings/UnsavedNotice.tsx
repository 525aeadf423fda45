import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Column } from '@/components/Layout'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'

export function UnsavedNotice() {
  const { t } = useTranslation()
  const { store, retrySaving } = useFeatures().recordings.library
  const count = useStore(store, (state) => state.unsavedRecords.length)
  if (count === 0) return null
  return (
    <Column gap="sm" style={styles.notice}>
      <Notice isWarning message={t('recordings.unsaved', { count })} />
      <Button
        isCompact
        variant="tonal"
        label={t('common.retry')}
        onPress={retrySaving}
      />
    </Column>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
