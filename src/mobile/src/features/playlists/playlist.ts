import { z } from 'zod'
import { createNameSchema } from '@/features/core/names'
import type { StoredFormat } from '@/features/core/storedFormat'
import { trackSchema } from '@/features/music/track'

export const playlistNameSchema = createNameSchema(60)

const playlistSchema = z.object({
  id: z.uuid(),
  name: playlistNameSchema,
  createdAt: z.iso.datetime(),
  /** An item's position is its index. */
  items: z.array(trackSchema),
})

export type Playlist = z.infer<typeof playlistSchema>

const playlistsSchema = z.object({ playlists: z.array(playlistSchema) })

export const playlistsFormat: StoredFormat<typeof playlistsSchema> = {
  key: 'playlists',
  schema: playlistsSchema,
  defaults: { playlists: [] },
}
