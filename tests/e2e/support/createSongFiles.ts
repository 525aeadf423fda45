import { createSinging } from '../../support/signals'
import { encodeWav } from '../../support/wav'

export function createSongFiles(titles: string[], durationSeconds = 1) {
  // Starting a resampler is most of the cost of a short song, and synthesis that of a long one.
  const sampleRate = durationSeconds <= 3 ? 44_100 : 16_000
  const samples = createSinging({ sampleRate, durationSeconds })
  const buffer = encodeWav([samples], sampleRate)
  return titles.map((title) => ({ name: `${title}.wav`, buffer }))
}
