import { z } from 'zod'
import { createNameSchema, storedNameSchema } from '@/features/core/names'
import {
  listObjects,
  UNKNOWN_TIMESTAMP,
  type RecordFormat,
} from '@/features/core/records/recordFormat'
import { trackSchema } from '@/features/music/track'
import { t } from '@/i18n'

export const playlistNameSchema = createNameSchema(60)

const playlistSchema = z.object({
  id: z.string(),
  name: storedNameSchema,
  createdAt: z.iso.datetime(),
})

/** Items are records of their own, so that an edit does not rewrite the whole playlist. */
const playlistItemSchema = trackSchema.and(
  z.object({ playlistId: z.string(), position: z.int() })
)

export type PlaylistItem = z.infer<typeof playlistItemSchema>
export type Playlist = z.infer<typeof playlistSchema> & {
  items: PlaylistItem[]
}

export const playlistFormat: RecordFormat<Omit<Playlist, 'items'>> = {
  name: 'playlists',
  schema: playlistSchema,
  fieldDefaults: { name: t('music.untitled'), createdAt: UNKNOWN_TIMESTAMP },
  version1: {
    key: 'playlists',
    convertData: ({ playlists }) => listObjects(playlists).reverse(),
  },
}

export const playlistItemFormat: RecordFormat<PlaylistItem> = {
  name: 'playlist-items',
  schema: playlistItemSchema,
  fieldDefaults: { position: -1 },
  version1: {
    key: 'playlists',
    convertData: ({ playlists }) =>
      listObjects(playlists).flatMap(({ id, items }) =>
        listObjects(items).map((item, position) => ({
          ...item,
          playlistId: id,
          position,
        }))
      ),
  },
}
