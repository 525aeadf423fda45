import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import { openRecordStore } from '@/features/core/records/openRecordStore'
import type { MusicFeature } from '@/features/music/createMusic'
import {
  isJobActive,
  jobFormat,
  type JobError,
  type JobRecord,
  type VocalRemovalJob,
} from './job'
import { openTrial } from './trial'

/** The jobs and the free credits, in memory and in storage. It runs nothing. */
export async function openJobList(
  context: CoreContext & { music: MusicFeature }
) {
  const { library } = context.music
  const [trial, records] = await Promise.all([
    openTrial(context.core),
    openRecordStore(context, jobFormat),
  ])
  const store = createStore(() => evaluateJobs([]))
  const getActiveJobs = () => store.getState().jobs.filter(isJobActive)

  function evaluateJobs(jobs: VocalRemovalJob[]) {
    const reservedCount = jobs.filter(
      (job) => job.isTrial && isJobActive(job)
    ).length
    return {
      jobs,
      freeRemovalCount: Math.max(0, trial.getRemainingCount() - reservedCount),
    }
  }

  function updateJobs(jobIds: string[], changes: Partial<VocalRemovalJob>) {
    const ids = new Set(jobIds)
    const jobs = store
      .getState()
      .jobs.map((job) => (ids.has(job.id) ? { ...job, ...changes } : job))
    store.setState(evaluateJobs(jobs))
  }

  function listJobs(jobRecords: JobRecord[]): VocalRemovalJob[] {
    const jobs = jobRecords.flatMap((record): VocalRemovalJob[] => {
      const song = library.findSong(record.songId)
      return song
        ? [{ ...record, song, state: 'queued', progress: 0, error: null }]
        : []
    })
    // A new job replaces its song's ended one.
    const songIds = new Set(jobs.map(({ songId }) => songId))
    const otherJobs = store
      .getState()
      .jobs.filter(({ songId }) => !songIds.has(songId))
    store.setState(evaluateJobs([...jobs, ...otherJobs]))
    return jobs
  }

  /** The record stays until the credit is written, so that the next launch can complete it. */
  async function completeJob({ id, isTrial }: JobRecord) {
    const charge = !isTrial || trial.chargeJob(id)
    updateJobs([id], { state: 'done' })
    if (await charge) await records.writeOptionalChange({ delete: [id] })
  }

  const isDone = ({ id }: JobRecord) =>
    library.findSong(id) || trial.isCharged(id)
  const storedJobs = records.listRecords()
  storedJobs.filter(isDone).forEach(completeJob)
  listJobs(storedJobs.filter((record) => !isDone(record)))
  // Without its track, a done job whose record is still stored would run again.
  library.events.on('songsDeleted', (songIds) =>
    records
      .listRecords()
      .filter(({ id }) => songIds.has(id))
      .forEach(completeJob)
  )

  return {
    store,
    getActiveJobs,
    completeJob,
    dismissEndedJobs: () => store.setState(evaluateJobs(getActiveJobs())),

    addJobs(jobRecords: JobRecord[]): VocalRemovalJob[] {
      void records.saveChange({ put: jobRecords })
      return listJobs(jobRecords)
    },

    startJob({ id, attemptCount }: JobRecord) {
      updateJobs([id], { state: 'running' })
      return records.writeOptionalChange({
        update: [{ id, attemptCount: attemptCount + 1 }],
      })
    },

    setProgress: (id: string, progress: number) =>
      updateJobs([id], { progress }),

    failJob(id: string, error: JobError) {
      updateJobs([id], { state: 'failed', error })
      void records.writeOptionalChange({ delete: [id] })
    },

    cancelJobs(isCancelled: (job: VocalRemovalJob) => boolean) {
      const ids = getActiveJobs()
        .filter((job) => job.progress < 1 && isCancelled(job))
        .map(({ id }) => id)
      if (ids.length === 0) return
      updateJobs(ids, { state: 'cancelled' })
      void records.saveChange({ delete: ids })
    },
  }
}

export type JobList = Awaited<ReturnType<typeof openJobList>>
