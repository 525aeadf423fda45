import { z } from 'zod'
import { createNameSchema } from '@/features/core/names'
import type { StoredFormat } from '@/features/core/storedFormat'

export const MAX_SONG_TITLE_LENGTH = 200
export const songTitleSchema = createNameSchema(MAX_SONG_TITLE_LENGTH)

const songSchema = z.object({
  id: z.uuid(),
  title: songTitleSchema,
  artist: z.string().nullable(),
  filePath: z.string(),
  durationMs: z.int().min(0),
  kind: z.enum(['original', 'karaoke']),
  sourceSongId: z.uuid().nullable(),
  importedAt: z.iso.datetime(),
})

export type Song = z.infer<typeof songSchema>

const songsSchema = z.object({ songs: z.array(songSchema) })

export const songsFormat: StoredFormat<typeof songsSchema> = {
  key: 'songs',
  schema: songsSchema,
  defaults: { songs: [] },
}
