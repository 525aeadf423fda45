import type { MeterReading } from '@/services/AudioEngine'

/** The meter maps 60 dB to 0..1. */
const LEVEL_PER_DB = 1 / 60

/** −27 to −9 dBFS after the mic gain: nominal speech is inside, and above it the limiter works. */
export const TARGET_ZONE = { minLevel: 0.55, maxLevel: 0.85 }

const HYSTERESIS = 2 * LEVEL_PER_DB
/** A crowd's level swings by less than this, and a pause lets the meter fall by more. */
const MIN_RISE_ABOVE_FLOOR = 10 * LEVEL_PER_DB
/** A faster fall between readings is the meter's release, and not a quieter sound. */
const MAX_FALL = 0.5 * LEVEL_PER_DB

// Counts of readings, which arrive at 10 Hz.
const FLOOR_READING_COUNT = 30
const SPEECH_READING_COUNT = 15
const MIN_SPEECH_READING_COUNT = 4
const PAUSE_READING_COUNT = 12
const MIN_HOLD_READING_COUNT = 15

export type LevelAdvice = 'too-quiet' | 'good' | 'too-loud'

export interface LevelHistory {
  advice: LevelAdvice | null
  recentLevels: number[]
  speechLevels: number[]
  readingsSinceSpeech: number
  readingsSinceChange: number
}

export const EMPTY_LEVEL_HISTORY: LevelHistory = {
  advice: null,
  recentLevels: [],
  speechLevels: [],
  readingsSinceSpeech: 0,
  readingsSinceChange: 0,
}

/** Rates the upper quartile, because the soft syllables of a well-spoken phrase are under the zone. */
function rateSpeechLevels(
  speechLevels: number[],
  advice: LevelAdvice | null
): LevelAdvice {
  const sortedLevels = [...speechLevels].sort((a, b) => b - a)
  const level = sortedLevels[Math.floor(sortedLevels.length / 4)] ?? 0
  const margin = advice === 'good' ? HYSTERESIS : 0
  if (level < TARGET_ZONE.minLevel - margin) return 'too-quiet'
  return level > TARGET_ZONE.maxLevel + margin ? 'too-loud' : 'good'
}

/** Only a reading of speech can change the advice, and a pause withdraws it. */
export function reduceLevelHistory(
  history: LevelHistory,
  { level, isClipping }: Pick<MeterReading, 'level' | 'isClipping'>
): LevelHistory {
  const recentLevels = [...history.recentLevels, level].slice(
    -FLOOR_READING_COUNT
  )
  const minSpeechLevel = Math.min(
    TARGET_ZONE.minLevel,
    Math.min(...recentLevels) + MIN_RISE_ABOVE_FLOOR
  )
  const isSpeech =
    level >= minSpeechLevel && level >= (recentLevels.at(-2) ?? 0) - MAX_FALL
  const next = {
    ...history,
    recentLevels,
    readingsSinceSpeech: isSpeech ? 0 : history.readingsSinceSpeech + 1,
    readingsSinceChange: history.readingsSinceChange + 1,
  }
  if (next.readingsSinceSpeech >= PAUSE_READING_COUNT) {
    return { ...next, advice: null, speechLevels: [] }
  }
  if (!isSpeech) return next

  // A clipped mic is too loud whatever the mic gain makes of it.
  next.speechLevels = [...next.speechLevels, isClipping ? 1 : level].slice(
    -SPEECH_READING_COUNT
  )
  const isHeld =
    next.advice !== null && next.readingsSinceChange < MIN_HOLD_READING_COUNT
  if (isHeld || next.speechLevels.length < MIN_SPEECH_READING_COUNT) return next
  const advice = rateSpeechLevels(next.speechLevels, next.advice)
  return advice === next.advice
    ? next
    : { ...next, advice, readingsSinceChange: 0 }
}
