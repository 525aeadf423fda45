import uuid from 'react-native-uuid'
import type { BillingFeature } from '@/features/billing/createBilling'
import type { Song } from '@/features/music/song'
import { t } from '@/i18n'
import { createJobRunner, type JobContext } from './createJobRunner'
import { openJobList } from './openJobList'

const MAX_SONG_DURATION_MS = 60 * 60_000

const isTooLong = ({ durationMs }: Song) => durationMs > MAX_SONG_DURATION_MS
const getMessageValues = (songs: Song[]) => ({
  count: songs.length,
  name: songs[0]?.title,
})

export async function createVocalRemoval(
  context: JobContext & { billing: BillingFeature }
) {
  const { core, billing } = context
  const { library } = context.music
  const jobList = await openJobList(context)
  const scheduleJob = createJobRunner(context, jobList)
  jobList.getActiveJobs().forEach(scheduleJob)

  function selectUnqueuedSongs(songs: Song[]): Song[] {
    const queuedIds = new Set(jobList.getActiveJobs().map((job) => job.songId))
    return songs.filter(({ id }) => !queuedIds.has(id) && library.findSong(id))
  }

  /** Asks about songs that already have a karaoke track, and resolves to the songs to process. */
  async function confirmDuplicates(songs: Song[]): Promise<Song[]> {
    const sourceIds = new Set(
      library.store.getState().songs.map((song) => song.sourceSongId)
    )
    const duplicates = songs.filter(({ id }) => sourceIds.has(id))
    if (duplicates.length === 0) return songs
    const otherSongs = songs.filter(({ id }) => !sourceIds.has(id))
    const action = otherSongs.length > 0 ? 'skip' : 'repeat'
    const values = getMessageValues(duplicates)
    const isConfirmed = await core.confirmations.requestConfirmation({
      title: t(`vocalRemoval.duplicates.${action}Title`, values),
      message: t('vocalRemoval.duplicates.message', values),
      confirmLabel: t(`vocalRemoval.duplicates.${action}`),
    })
    if (!isConfirmed) return []
    return action === 'skip' ? otherSongs : songs
  }

  const getAllowedCount = () =>
    billing.store.getState().isPro
      ? Infinity
      : jobList.store.getState().freeRemovalCount

  /** Queues as many songs as the trial allows, and returns whether that was all of them. */
  function addJobs(songs: Song[]): boolean {
    const queuedAt = library.createBatchTimestamp()
    const records = songs.slice(0, getAllowedCount()).map(({ id }) => ({
      id: uuid.v4(),
      songId: id,
      queuedAt,
      isTrial: !billing.store.getState().isPro,
      attemptCount: 0,
    }))
    jobList.addJobs(records).forEach(scheduleJob)
    if (records.length === songs.length) return true
    core.toasts.showToast(
      t('vocalRemoval.trialLimit', {
        startedCount: records.length,
        songCount: songs.length,
      })
    )
    return billing.requirePro()
  }

  library.events.on('songsDeleted', (songIds) =>
    jobList.cancelJobs(({ songId }) => songIds.has(songId))
  )

  return {
    store: jobList.store,
    dismissEndedJobs: jobList.dismissEndedJobs,
    cancelJob: (jobId: string) => jobList.cancelJobs(({ id }) => id === jobId),
    cancelAllJobs: () => jobList.cancelJobs(() => true),

    /** Resolves to false if nothing was accepted, or if the user was asked to upgrade. */
    async enqueueJobs(songs: Song[]): Promise<boolean> {
      const longSongs = songs.filter(isTooLong)
      if (longSongs.length > 0) {
        core.toasts.showToast(
          t('vocalRemoval.tooLong', getMessageValues(longSongs))
        )
      }
      const newSongs = selectUnqueuedSongs(
        songs.filter((song) => !isTooLong(song))
      )
      if (newSongs.length === 0) return longSongs.length < songs.length
      if (getAllowedCount() === 0) return billing.requirePro()
      const confirmedSongs = selectUnqueuedSongs(
        await confirmDuplicates(newSongs)
      )
      return confirmedSongs.length > 0 && addJobs(confirmedSongs)
    },
  }
}
