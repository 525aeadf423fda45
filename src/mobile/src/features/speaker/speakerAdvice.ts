import { convertMicGainToGain, convertVolumeToGain } from '@belter/dsp'
import { isWirelessRoute } from '@/features/session/routeRules'
import type { SettingsState } from '@/features/settings/settingsFormat'
import type { OutputRoute } from '@/services/AudioRouting'

/** The latency target for a wired route. */
const MAX_LOW_DELAY_MS = 50
/** Above the slowest Bluetooth codecs. A later voice is a separate echo, and stops the talker. */
const MAX_LIVE_DELAY_MS = 500
/** Loop gain that feedback control holds with the phone in the hand. Unprotected, 0 dB howls. */
const MAX_STABLE_LOOP_GAIN_DB = 16
/** Halving the distance to the speaker adds this much. */
const AMPLE_HEADROOM_DB = 6

export interface SpeakerMeasurement {
  delayMs: number
  /** Peak over frequency of the gain from the output to the mic. */
  pathGainDb: number
}

function getDelayAdvice(delayMs: number, route: OutputRoute) {
  if (delayMs <= MAX_LOW_DELAY_MS) return 'low'
  if (delayMs > MAX_LIVE_DELAY_MS) return 'use-repeat'
  return isWirelessRoute(route) ? 'use-cable' : 'noticeable'
}

function getFeedbackMargin(headroomDb: number) {
  if (headroomDb < 0) return 'exceeded'
  return headroomDb < AMPLE_HEADROOM_DB ? 'low' : 'ample'
}

export function getSpeakerAdvice(
  { delayMs, pathGainDb }: SpeakerMeasurement,
  route: OutputRoute,
  { micGain, masterVolume }: Pick<SettingsState, 'micGain' | 'masterVolume'>
) {
  const forwardGain =
    convertMicGainToGain(micGain) * convertVolumeToGain(masterVolume)
  const loopGainDb = pathGainDb + 20 * Math.log10(forwardGain)
  const headroomDb = Math.floor(MAX_STABLE_LOOP_GAIN_DB - loopGainDb)
  return {
    delayMs,
    /** Infinite while a slider is at 0. */
    headroomDb,
    delayAdvice: getDelayAdvice(delayMs, route),
    feedbackMargin: getFeedbackMargin(headroomDb),
  } as const
}

export type SpeakerAdvice = ReturnType<typeof getSpeakerAdvice>
