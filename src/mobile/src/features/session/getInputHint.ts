import type { MicUsage } from '@belter/dsp'
import type { EngineStatus } from '@/services/AudioEngine'

/** Both systems deliver exact zeros, not an error, while another app holds the microphone. */
const ZERO_INPUT_THRESHOLD_MS = 3000

export type InputHint = 'zero-input' | 'howling' | 'clipping'

export function getInputHint(
  status: EngineStatus,
  micUsage: MicUsage
): InputHint | null {
  if (status.zeroInputMs >= ZERO_INPUT_THRESHOLD_MS) return 'zero-input'
  if (status.isHowling && micUsage === 'live') return 'howling'
  return status.isClipping ? 'clipping' : null
}
