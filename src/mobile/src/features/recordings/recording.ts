import { z } from 'zod'
import { createNameSchema } from '@/features/core/names'
import type { StoredFormat } from '@/features/core/storedFormat'
import { activeEffectIdSchema } from '@/features/settings/settingsFormat'

export const MAX_RECORDING_NAME_LENGTH = 80
export const recordingNameSchema = createNameSchema(MAX_RECORDING_NAME_LENGTH)

const unfinishedRecordingSchema = z.object({
  id: z.uuid(),
  filePath: z.string(),
  createdAt: z.iso.datetime(),
  effectId: activeEffectIdSchema,
  hadMusic: z.boolean(),
})

const recordingSchema = unfinishedRecordingSchema.extend({
  name: recordingNameSchema,
  durationMs: z.int().min(0),
  sizeBytes: z.int().min(0),
})

export type UnfinishedRecording = z.infer<typeof unfinishedRecordingSchema>
export type Recording = z.infer<typeof recordingSchema>

const recordingsSchema = z.object({
  recordings: z.array(recordingSchema),
  /** Stored before the first sample, so that a launch after a crash can recover the file. */
  unfinishedRecordings: z.array(unfinishedRecordingSchema),
  /** Files of deleted recordings that may still exist. */
  deletedFilePaths: z.array(z.string()),
})

export const recordingsFormat: StoredFormat<typeof recordingsSchema> = {
  key: 'recordings',
  schema: recordingsSchema,
  defaults: { recordings: [], unfinishedRecordings: [], deletedFilePaths: [] },
}
