import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Card, Column, Row } from '@/components/Layout'
import { ProgressBar } from '@/components/ProgressBar'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { isJobActive, type VocalRemovalJob } from '@/features/vocal-removal/job'

export const JobCard = memo(function JobCard({
  job,
}: {
  job: VocalRemovalJob
}) {
  const { t } = useTranslation()
  const { vocalRemoval } = useFeatures()
  const percent = Math.round(job.progress * 100)
  return (
    <Card role="group" aria-label={job.song.title} gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <Typography variant="label" numberOfLines={2}>
            {job.song.title}
          </Typography>
          <Typography variant="caption" color={job.error ? 'live' : undefined}>
            {job.error
              ? t(`vocalRemoval.errors.${job.error}`)
              : t(`vocalRemoval.states.${job.state}`, { percent })}
          </Typography>
        </Column>
        {job.state === 'done' && <Icon name="circle-check" color="success" />}
        {isJobActive(job) && (
          <Button
            isCompact
            variant="tonal"
            label={t('common.cancel')}
            onPress={() => vocalRemoval.cancelJob(job.id)}
          />
        )}
      </Row>
      {job.state === 'running' && (
        <ProgressBar label={job.song.title} percent={percent} />
      )}
      {job.state === 'failed' && (
        <Button
          isCompact
          variant="tonal"
          label={t('common.retry')}
          onPress={() => vocalRemoval.enqueueJobs([job.song])}
        />
      )}
    </Card>
  )
})
