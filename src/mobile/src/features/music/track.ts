import { z } from 'zod'
import type { StreamingTrack } from '@/services/StreamingLibrary'
import type { Song } from './song'

const streamingRefSchema = z.object({
  id: z.string(),
  title: z.string(),
  artist: z.string(),
})

/** A song or a streaming reference. `id` is unique within its list; the same song can repeat. */
export const trackSchema = z.union([
  z.object({ id: z.string(), songId: z.uuid(), streamingRef: z.null() }),
  z.object({
    id: z.string(),
    songId: z.null(),
    streamingRef: streamingRefSchema,
  }),
])

export type Track = z.infer<typeof trackSchema>

export function createSongTrack({ id }: Song): Track {
  return { id, songId: id, streamingRef: null }
}

export function createStreamingTrack(streamingRef: StreamingTrack): Track {
  return { id: streamingRef.id, songId: null, streamingRef }
}
