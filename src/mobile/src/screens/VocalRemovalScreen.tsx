import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Header } from '@/components/Header'
import { Card } from '@/components/Layout'
import { List } from '@/components/List'
import { ListRow } from '@/components/ListRow'
import { ProgressBar } from '@/components/ProgressBar'
import { Screen } from '@/components/Screen'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import {
  isJobActive,
  type VocalRemovalJob,
} from '@/features/vocal-removal/createVocalRemoval'
import type { ScreenProps } from '@/navigation/routes'
import { useRemovalAllowance } from './common/useRemovalAllowance'

function JobCard({
  job,
  onShowTracks,
}: {
  job: VocalRemovalJob
  onShowTracks(): void
}) {
  const { t } = useTranslation()
  const { vocalRemoval } = useFeatures()
  const percent = Math.round(job.progress * 100)
  return (
    <Card gap="sm">
      <Typography variant="label" numberOfLines={2}>
        {job.song.title}
      </Typography>
      <Typography variant="caption" color={job.error ? 'live' : undefined}>
        {job.error
          ? t(`vocalRemoval.errors.${job.error}`)
          : t(`vocalRemoval.states.${job.state}`, { percent })}
      </Typography>
      {isJobActive(job) && (
        <>
          <ProgressBar label={job.song.title} percent={percent} />
          <Button
            isCompact
            variant="tonal"
            label={t('common.cancel')}
            onPress={() => vocalRemoval.cancelJob(job.id)}
          />
        </>
      )}
      {job.state === 'done' && (
        <Button
          isCompact
          label={t('vocalRemoval.showTracks')}
          onPress={onShowTracks}
        />
      )}
    </Card>
  )
}

export function VocalRemovalScreen({
  navigation,
}: ScreenProps<'VocalRemoval'>) {
  const { t } = useTranslation()
  const { jobs } = useStore(useFeatures().vocalRemoval.store)
  const removalAllowance = useRemovalAllowance()
  return (
    <Screen>
      <Header title={t('vocalRemoval.title')} hasBackButton />
      <List
        data={jobs}
        ListHeaderComponent={
          <ListRow
            icon="wand-sparkles"
            title={removalAllowance}
            subtitle={t('vocalRemoval.note')}
          />
        }
        renderItem={({ item }) => (
          <JobCard
            job={item}
            onShowTracks={() => navigation.popTo('Music', { tab: 'karaoke' })}
          />
        )}
      />
    </Screen>
  )
}
