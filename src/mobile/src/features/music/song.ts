import { z } from 'zod'
import {
  createNameSchema,
  hasVisibleText,
  storedNameSchema,
  truncateName,
} from '@/features/core/names'
import { fileRecordSchema } from '@/features/core/records/openFileCollection'
import {
  listObjects,
  UNKNOWN_TIMESTAMP,
  type RecordFormat,
} from '@/features/core/records/recordFormat'
import { t } from '@/i18n'
import type { AudioFileInfo } from '@/services/AudioCodec'

const MAX_SONG_TITLE_LENGTH = 200
export const songTitleSchema = createNameSchema(MAX_SONG_TITLE_LENGTH)

export const SONG_KINDS = ['original', 'karaoke'] as const

const songSchema = fileRecordSchema.extend({
  title: storedNameSchema,
  artist: z.string().nullable(),
  durationMs: z.int().min(0),
  kind: z.enum(SONG_KINDS),
  sourceSongId: z.string().nullable(),
  /** Songs that were added together share it. */
  importedAt: z.iso.datetime(),
})

export type Song = z.infer<typeof songSchema>

export const songFormat: RecordFormat<Song> = {
  name: 'songs',
  schema: songSchema,
  fieldDefaults: {
    title: t('music.untitled'),
    artist: null,
    durationMs: 0,
    kind: 'original',
    sourceSongId: null,
    importedAt: UNKNOWN_TIMESTAMP,
  },
  version1: { key: 'songs', convertData: ({ songs }) => listObjects(songs) },
}

/** Returns the fields of an original song that come from its file. */
export function describeSongFile(info: AudioFileInfo, fileName: string) {
  // An extension starts with a letter, which keeps "Symphony No. 5" and "Take 1.2" whole.
  const baseName = fileName.replace(/\.[a-z][a-z\d]{1,3}$/i, '')
  const selectName = (...names: (string | null)[]) =>
    names
      .map((name) =>
        truncateName((name ?? '').trim().normalize(), MAX_SONG_TITLE_LENGTH)
      )
      .find(hasVisibleText)
  return {
    title: selectName(info.title, baseName) ?? t('music.untitled'),
    artist: selectName(info.artist) ?? null,
    durationMs: Math.round(info.durationMs),
    kind: 'original',
    sourceSongId: null,
  } satisfies Partial<Song>
}
