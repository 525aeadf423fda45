import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/tokens'
import { LimitedTextScale } from '@/components/Typography'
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
    <LimitedTextScale style={styles.banners}>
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
    </LimitedTextScale>
  )
}

const styles = StyleSheet.create({
  banners: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
})
