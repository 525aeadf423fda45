import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Header } from '@/components/Header'
import { Column } from '@/components/Layout'
import { List } from '@/components/List'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/tokens'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { isJobActive } from '@/features/vocal-removal/job'
import type { ScreenProps } from '@/navigation/routes'
import { useRemovalAllowance } from './common/useRemovalAllowance'
import { JobCard } from './music/JobCard'

export function VocalRemovalScreen({
  navigation,
}: ScreenProps<'VocalRemoval'>) {
  const { t } = useTranslation()
  const { vocalRemoval } = useFeatures()
  const { jobs } = useStore(vocalRemoval.store)
  const removalAllowance = useRemovalAllowance()
  useEffect(() => vocalRemoval.dismissEndedJobs, [vocalRemoval])
  const activeCount = jobs.filter(isJobActive).length
  const showTracksButton = jobs.some(({ state }) => state === 'done') && (
    <Button
      label={t('vocalRemoval.showTracks')}
      onPress={() => navigation.popTo('Music', { tab: 'karaoke' })}
      style={styles.showTracksButton}
    />
  )
  return (
    <Screen footer={showTracksButton}>
      <Header title={t('vocalRemoval.title')} hasBackButton />
      <List
        data={jobs}
        ListHeaderComponent={
          <Column gap="sm">
            <ListRow icon="wand-sparkles" title={removalAllowance} />
            {activeCount > 1 && (
              <Button
                isCompact
                variant="text"
                label={t('vocalRemoval.cancelAll', { count: activeCount })}
                onPress={vocalRemoval.cancelAllJobs}
              />
            )}
          </Column>
        }
        ListFooterComponent={
          <Typography variant="caption" isCentered>
            {t('vocalRemoval.note')}
          </Typography>
        }
        renderItem={({ item }) => <JobCard job={item} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  showTracksButton: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
  },
})
