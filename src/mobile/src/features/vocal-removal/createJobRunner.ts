import pLimit from 'p-limit'
import type { CoreContext } from '@/features/core/createCore'
import { isStorageLow } from '@/features/core/isStorageLow'
import type { MusicFeature } from '@/features/music/createMusic'
import type { Settings } from '@/features/settings/createSettings'
import { t } from '@/i18n'
import type { JobError, VocalRemovalJob } from './job'
import type { JobList } from './openJobList'
import { removeVocals } from './pipeline/removeVocals'

const MIN_FREE_BYTES = 200e6
/** A job that exhausts memory gets the app killed, and must not do so at every launch. */
const MAX_ATTEMPT_COUNT = 3
const MAX_SEPARATION_PROGRESS = 0.99

export interface JobContext extends CoreContext {
  settings: Settings
  music: MusicFeature
}

/** Returns the function that queues a job. Jobs run one at a time, in the foreground. */
export function createJobRunner(
  { services, core, settings, music: { library } }: JobContext,
  jobList: JobList
) {
  const { appLifecycle, fileSystem } = services
  const enqueueRun = pLimit(1)
  let resumeJob: (() => void) | undefined

  const isActive = (jobId: string) =>
    jobList.getActiveJobs().some(({ id }) => id === jobId)

  /** Waits while the app is in the background, and throws once the job is cancelled. */
  async function waitUntilRunnable(jobId: string) {
    while (isActive(jobId) && !appLifecycle.isForeground()) {
      await new Promise<void>((resolve) => (resumeJob = resolve))
    }
    if (!isActive(jobId)) throw new Error(`jobId=${jobId} was cancelled`)
  }

  async function createKaraokeTrack(job: VocalRemovalJob, outputPath: string) {
    const { id, song } = job
    const { durationMs } = await removeVocals(services, {
      inputPath: song.filePath,
      outputPath,
      guideVocalLevel: settings.getState().guideVocalLevel,
      async beforeSegment(processedMs) {
        await waitUntilRunnable(id)
        const progress = processedMs / Math.max(1, song.durationMs)
        jobList.setProgress(id, Math.min(MAX_SEPARATION_PROGRESS, progress))
      },
    })
    await waitUntilRunnable(id)
    jobList.setProgress(id, 1)
    const { title, artist } = library.findSong(song.id) ?? song
    await library.addSong(outputPath, 'm4a', {
      id,
      title,
      artist,
      durationMs,
      kind: 'karaoke',
      sourceSongId: song.id,
      importedAt: job.queuedAt,
    })
    core.toasts.showToast(t('vocalRemoval.ready', { name: title }))
    await jobList.completeJob(job)
  }

  function failJob(jobId: string, error: JobError) {
    if (!isActive(jobId)) return
    jobList.failJob(jobId, error)
    core.toasts.showToast(t(`vocalRemoval.errors.${error}`))
  }

  async function runJob(job: VocalRemovalJob) {
    const { id } = job
    const isSpaceLow = () => isStorageLow(fileSystem, MIN_FREE_BYTES)
    try {
      await waitUntilRunnable(id)
      if (job.attemptCount >= MAX_ATTEMPT_COUNT) {
        return failJob(id, 'interrupted')
      }
      if (await isSpaceLow()) return failJob(id, 'low-storage')
      if (!isActive(id)) return
      await jobList.startJob(job)
      await library.withStagingFile(
        (outputPath) => createKaraokeTrack(job, outputPath),
        '.m4a'
      )
    } catch (error) {
      if (!isActive(id)) return
      core.reportError('vocal-removal', 'job-failed', error)
      failJob(id, (await isSpaceLow()) ? 'low-storage' : 'job-failed')
    }
  }

  appLifecycle.events.on('foregroundChanged', () => resumeJob?.())
  jobList.store.subscribe(() => {
    resumeJob?.()
    // Auto-lock would send the app to the background, which pauses the job.
    core.wakeLock.setHeld('vocal-removal', jobList.getActiveJobs().length > 0)
  })

  return (job: VocalRemovalJob) => void enqueueRun(runJob, job)
}
