import { separateMix } from '../support/drivers/analyzeMix'
import { computeRms, createSine } from '../support/signals'
import { encodeWav } from '../support/wav'

const RMS_DB = -26
const SONG_SAMPLE_RATE = 8000

export const MIC_SAMPLE_RATE = 48_000
export const MIC_SAMPLES = createSine({
  sampleRate: MIC_SAMPLE_RATE,
  durationSeconds: 0.1,
  frequencyHz: 500,
  rmsDb: RMS_DB,
})

/** The channels are in antiphase, so that `measureGains` tells the song from the voice. */
function createSongWav(durationMs: number) {
  const left = createSine({
    sampleRate: SONG_SAMPLE_RATE,
    durationSeconds: durationMs / 1000,
    frequencyHz: 800,
    rmsDb: RMS_DB,
  })
  return encodeWav([left, left.map((sample) => -sample)], SONG_SAMPLE_RATE)
}

const songsByDuration: Record<number, Buffer> = {}

export const getSongWav = (durationMs: number) =>
  (songsByDuration[durationMs] ??= createSongWav(durationMs))

/** The linear gains of the mic signal and of the song in `mix`. */
export function measureGains(mix: { left: Float32Array; right: Float32Array }) {
  const { voice, music } = separateMix(mix)
  const sourceRms = 10 ** (RMS_DB / 20)
  return {
    voice: computeRms(voice) / sourceRms,
    music: computeRms(music) / sourceRms,
  }
}
