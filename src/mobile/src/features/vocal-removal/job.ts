import { z } from 'zod'
import {
  UNKNOWN_TIMESTAMP,
  type RecordFormat,
} from '@/features/core/records/recordFormat'
import type { Song } from '@/features/music/song'

const jobRecordSchema = z.object({
  /** Also the id of the karaoke track, so the track's existence shows that the job is done. */
  id: z.uuid(),
  songId: z.string(),
  /** Jobs that were queued together share it. */
  queuedAt: z.iso.datetime(),
  /** The job holds a free credit while it is active, and uses it when it is done. */
  isTrial: z.boolean(),
  attemptCount: z.int().min(0),
})

export type JobRecord = z.infer<typeof jobRecordSchema>

/** Only jobs that have not ended are stored. */
export const jobFormat: RecordFormat<JobRecord> = {
  name: 'vocal-removal-jobs',
  schema: jobRecordSchema,
  fieldDefaults: {
    queuedAt: UNKNOWN_TIMESTAMP,
    isTrial: false,
    attemptCount: 0,
  },
}

export type JobError = 'low-storage' | 'job-failed' | 'interrupted'

export interface VocalRemovalJob extends JobRecord {
  song: Song
  state: 'queued' | 'running' | 'done' | 'failed' | 'cancelled'
  /** 0–1. It is 1 once the track is being saved, which cannot be cancelled. */
  progress: number
  error: JobError | null
}

export function isJobActive({ state }: VocalRemovalJob): boolean {
  return state === 'queued' || state === 'running'
}
