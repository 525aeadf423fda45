import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Column } from '@/components/Layout'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import { isJobActive } from '@/features/vocal-removal/job'

/** Imports and vocal-removal jobs that are in progress, and jobs that failed. */
export function ActivityBanners() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { music, vocalRemoval } = useFeatures()
  const { progress } = useStore(music.songImport.store)
  const jobCount = useStore(
    vocalRemoval.store,
    ({ jobs }) => jobs.filter(isJobActive).length
  )
  const failureCount = useStore(
    vocalRemoval.store,
    ({ jobs }) => jobs.filter(({ error }) => error).length
  )
  const hasJobs = jobCount + failureCount > 0
  if (!progress && !hasJobs) return null
  return (
    <Column gap="sm" style={styles.banners}>
      {progress && <Notice message={t('music.importing', progress)} />}
      {hasJobs && (
        <Button
          isCompact
          variant="tonal"
          icon={jobCount > 0 ? 'wand-sparkles' : 'triangle-alert'}
          label={
            jobCount > 0
              ? t('vocalRemoval.banner', { count: jobCount })
              : t('vocalRemoval.failureBanner', { count: failureCount })
          }
          onPress={() => navigation.navigate('VocalRemoval')}
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  banners: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
