import { createSine } from '../support/signals'
import { encodeWav } from '../support/wav'
import { SOURCE_RMS_DB } from './testSignals'

const SONG_SAMPLE_RATE = 8000

/** The channels are in antiphase, so that `measureGains` tells the song from the voice. */
function createSongWav(durationMs: number) {
  const left = createSine({
    sampleRate: SONG_SAMPLE_RATE,
    durationSeconds: durationMs / 1000,
    frequencyHz: 800,
    rmsDb: SOURCE_RMS_DB,
  })
  return encodeWav([left, left.map((sample) => -sample)], SONG_SAMPLE_RATE)
}

const songsByDuration: Record<number, Buffer> = {}

export const getSongWav = (durationMs: number) =>
  (songsByDuration[durationMs] ??= createSongWav(durationMs))
