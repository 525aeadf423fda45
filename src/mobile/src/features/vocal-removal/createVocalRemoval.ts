import pLimit from 'p-limit'
import uuid from 'react-native-uuid'
import { createStore } from 'zustand'
import type { BillingFeature } from '@/features/billing/createBilling'
import type { CoreContext } from '@/features/core/createCore'
import { updateRecord } from '@/features/core/records'
import type { MusicFeature } from '@/features/music/createMusic'
import type { Song } from '@/features/music/song'
import type { Settings } from '@/features/settings/createSettings'
import { t } from '@/i18n'
import { removeVocals } from './pipeline/removeVocals'
import { FREE_REMOVAL_LIMIT, trialFormat } from './trial'

const MIN_FREE_BYTES = 200e6
const MAX_SONG_DURATION_MS = 60 * 60_000

export interface VocalRemovalJob {
  id: string
  song: Song
  state: 'queued' | 'running' | 'done' | 'failed' | 'cancelled'
  /** 0–1. */
  progress: number
  error: 'low-storage' | 'job-failed' | null
  /** The job holds a free credit while it is active, and uses it when it is done. */
  isTrial: boolean
}

export function isJobActive({ state }: VocalRemovalJob): boolean {
  return state === 'queued' || state === 'running'
}

export async function createVocalRemoval({
  services,
  core,
  settings,
  billing,
  music: { library },
}: CoreContext & {
  settings: Settings
  billing: BillingFeature
  music: MusicFeature
}) {
  const { appLifecycle, fileSystem } = services
  const trial = await core.openStore(trialFormat)
  const store = createStore(() => evaluateJobs([]))
  const enqueueRun = pLimit(1)
  let resumeJob: (() => void) | undefined

  function evaluateJobs(jobs: VocalRemovalJob[]) {
    const reservedCount = jobs.filter(
      (job) => job.isTrial && isJobActive(job)
    ).length
    const usedCount = trial.getState().vocalRemovalsUsed + reservedCount
    return {
      jobs,
      freeRemovalCount: Math.max(0, FREE_REMOVAL_LIMIT - usedCount),
    }
  }

  const getActiveJobs = () => store.getState().jobs.filter(isJobActive)
  const isActive = (jobId: string) =>
    getActiveJobs().some(({ id }) => id === jobId)

  function updateJob(jobId: string, changes: Partial<VocalRemovalJob>) {
    const { jobs } = store.getState()
    store.setState(evaluateJobs(updateRecord(jobs, jobId, changes)))
  }

  function failJob(jobId: string, error: 'low-storage' | 'job-failed') {
    updateJob(jobId, { state: 'failed', error })
    core.toasts.showToast(t(`vocalRemoval.errors.${error}`))
  }

  function cancelJob(jobId: string) {
    if (isActive(jobId)) updateJob(jobId, { state: 'cancelled' })
    resumeJob?.()
  }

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
        updateJob(id, { progress: Math.min(1, processedMs / song.durationMs) })
      },
    })
    await waitUntilRunnable(id)
    const { title, artist } = library.findSong(song.id) ?? song
    await library.addSong(outputPath, 'm4a', {
      title,
      artist,
      durationMs,
      kind: 'karaoke',
      sourceSongId: song.id,
    })
    if (job.isTrial) {
      const { vocalRemovalsUsed } = trial.getState()
      void trial.updateState({ vocalRemovalsUsed: vocalRemovalsUsed + 1 })
    }
    updateJob(id, { state: 'done', progress: 1 })
    core.toasts.showToast(t('vocalRemoval.ready', { name: title }))
  }

  async function runJob(job: VocalRemovalJob) {
    try {
      await waitUntilRunnable(job.id)
      const freeBytes = await fileSystem.getFreeBytes()
      if (!isActive(job.id)) return
      if (freeBytes < MIN_FREE_BYTES) return failJob(job.id, 'low-storage')
      updateJob(job.id, { state: 'running' })
      await library.withStagingFile(
        (outputPath) => createKaraokeTrack(job, outputPath),
        '.m4a'
      )
    } catch (error) {
      if (!isActive(job.id)) return
      core.reportError('vocal-removal', 'job-failed', error)
      failJob(job.id, 'job-failed')
    }
  }

  appLifecycle.events.on('foregroundChanged', () => resumeJob?.())
  library.events.on('songDeleted', (songId) => {
    for (const job of getActiveJobs()) {
      if (job.song.id === songId) cancelJob(job.id)
    }
  })

  return {
    store,
    cancelJob,
    /** Returns whether a job for `song` is now queued or running. */
    enqueueJob(song: Song): boolean {
      if (getActiveJobs().some((job) => job.song.id === song.id)) return true
      if (song.durationMs > MAX_SONG_DURATION_MS) {
        core.toasts.showToast(t('vocalRemoval.tooLong', { name: song.title }))
        return false
      }
      const { jobs, freeRemovalCount } = store.getState()
      if (freeRemovalCount === 0 && !billing.requirePro()) return false
      const job: VocalRemovalJob = {
        id: uuid.v4(),
        song,
        state: 'queued',
        progress: 0,
        error: null,
        isTrial: !billing.store.getState().isPro,
      }
      store.setState(evaluateJobs([job, ...jobs]))
      void enqueueRun(runJob, job)
      return true
    },
  }
}
