import type { Loudness } from '@/services/AudioCodec'

const TARGET_LUFS = -16
/** A song may stay this far below the target, so that its peaks need less limiting. */
const MAX_SHORTFALL_DB = 1.5
/** The DSP module clamps its input at +12 dBFS, and its limiter handles peaks below that. */
const MAX_PEAK_DB = 12
/** Keeps the noise of a nearly silent file inaudible. */
const MAX_GAIN_DB = 20
/** Typical of commercial releases, and erring towards too quiet. */
const ASSUMED_LOUDNESS: Loudness = { integratedLufs: -10, peak: 1 }

/** Returns the linear gain that brings a song to the common loudness. Null means unmeasured. */
export function computeSongGain(loudness: Loudness | null): number {
  const { integratedLufs, peak } = loudness ?? ASSUMED_LOUDNESS
  if (integratedLufs === null) return 1
  const targetGainDb = TARGET_LUFS - integratedLufs
  const headroomDb = -20 * Math.log10(peak)
  const gainDb = Math.min(
    targetGainDb,
    Math.max(headroomDb, targetGainDb - MAX_SHORTFALL_DB),
    headroomDb + MAX_PEAK_DB,
    MAX_GAIN_DB
  )
  return 10 ** (gainDb / 20)
}
