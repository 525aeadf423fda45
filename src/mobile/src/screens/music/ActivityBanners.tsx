import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Column } from '@/components/Layout'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import { isJobActive } from '@/features/vocal-removal/createVocalRemoval'

/** Imports and vocal-removal jobs in progress. */
export function ActivityBanners() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { music, vocalRemoval } = useFeatures()
  const { progress } = useStore(music.songImport.store)
  const jobCount = useStore(
    vocalRemoval.store,
    ({ jobs }) => jobs.filter(isJobActive).length
  )
  if (!progress && jobCount === 0) return null
  return (
    <Column gap="sm" style={styles.banners}>
      {progress && <Notice message={t('music.importing', progress)} />}
      {jobCount > 0 && (
        <Button
          isCompact
          variant="tonal"
          icon="wand-sparkles"
          label={t('vocalRemoval.banner', { count: jobCount })}
          onPress={() => navigation.navigate('VocalRemoval')}
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  banners: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
