import { createSinging } from '../../support/signals'
import { encodeWav } from '../../support/wav'

const SAMPLE_RATE = 16_000

export function createSongFiles(titles: string[], durationSeconds = 1) {
  const samples = createSinging({ sampleRate: SAMPLE_RATE, durationSeconds })
  const buffer = encodeWav([samples], SAMPLE_RATE)
  return titles.map((title) => ({ name: `${title}.wav`, buffer }))
}
