import pLimit from 'p-limit'
import pTimeout from 'p-timeout'
import { z } from 'zod'
import type { CoreContext } from '@/features/core/createCore'
import { openRecordStore } from '@/features/core/records/openRecordStore'
import type { RecordFormat } from '@/features/core/records/recordFormat'
import type { SessionFeature } from '@/features/session/createSession'
import type { Loudness } from '@/services/AudioCodec'
import { computeSongGain } from './computeSongGain'
import type { SongImport } from './createSongImport'
import type { SongLibrary } from './createSongLibrary'
import type { Song } from './song'

/** The longest that a song's start waits for its measurement. */
export const MEASUREMENT_TIMEOUT_MS = 3000
export const BACKGROUND_SCAN_DELAY_MS = 2000

const loudnessSchema = z.object({
  /** The song's id. */
  id: z.string(),
  integratedLufs: z.number().nullable(),
  peak: z.number().min(0),
})

const loudnessFormat: RecordFormat<z.infer<typeof loudnessSchema>> = {
  name: 'loudness',
  schema: loudnessSchema,
  fieldDefaults: {},
}

/** Measures each song once: when it is about to play, or else while the app is open and idle. */
export function createSongLoudness(
  context: CoreContext & { session: SessionFeature },
  library: SongLibrary,
  songImport: SongImport
) {
  const { core, session } = context
  const { audioCodec, appLifecycle } = context.services
  const openRecords = () => openRecordStore(context, loudnessFormat)
  let recordsPromise: ReturnType<typeof openRecords> | undefined
  const loadRecords = () => (recordsPromise ??= openRecords())
  /** The measurements of this launch, so a failed one is not repeated before the next. */
  const measurementsById = new Map<string, Promise<Loudness | null>>()
  const enqueueScan = pLimit(1)
  let scanTimeoutId: ReturnType<typeof setTimeout> | undefined
  let hasReportedFailure = false

  async function measureSong({ id, filePath }: Song) {
    try {
      const loudness = await audioCodec.measureLoudness(filePath)
      const records = await loadRecords()
      if (library.findSong(id)) {
        void records.writeOptionalChange({ put: [{ id, ...loudness }] })
      }
      return loudness
    } catch (error) {
      if (!hasReportedFailure) core.reportError('music', 'read-failed', error)
      hasReportedFailure = true
      return null
    }
  }

  async function getLoudness(song: Song): Promise<Loudness | null> {
    const record = (await loadRecords()).findRecord(song.id)
    if (record) return record
    const measurement = measurementsById.get(song.id) ?? measureSong(song)
    measurementsById.set(song.id, measurement)
    return measurement
  }

  const isIdle = () =>
    appLifecycle.isForeground() &&
    !session.isLive() &&
    !songImport.store.getState().progress

  async function scanLibrary() {
    for (const song of library.store.getState().songs) {
      if (!isIdle()) return
      if (library.findSong(song.id)) await getLoudness(song)
    }
  }

  function scheduleScan() {
    clearTimeout(scanTimeoutId)
    if (!isIdle() || library.store.getState().songs.length === 0) return
    scanTimeoutId = setTimeout(() => {
      if (enqueueScan.pendingCount === 0) void enqueueScan(scanLibrary)
    }, BACKGROUND_SCAN_DELAY_MS)
  }

  scheduleScan()
  appLifecycle.events.on('foregroundChanged', scheduleScan)
  for (const { store } of [library, songImport, session]) {
    store.subscribe(scheduleScan)
  }
  library.events.on('songsDeleted', async (songIds) =>
    (await loadRecords()).writeOptionalChange({ delete: [...songIds] })
  )

  return {
    prepareSong: (song: Song) => void getLoudness(song),

    /** Resolves to the gain for one whole play of `song`, so that its level never changes midway. */
    getGain: (song: Song): Promise<number> =>
      pTimeout(getLoudness(song), {
        milliseconds: MEASUREMENT_TIMEOUT_MS,
        fallback: () => null,
      }).then(computeSongGain),
  }
}

export type SongLoudness = ReturnType<typeof createSongLoudness>
