import { PitchContext } from '../pitch/modes/PitchContext'
import { ShiftProfile } from '../pitch/modes/ShiftSelector'
import { ShiftedVoice } from './ShiftedVoice'

const PROFILE: ShiftProfile = {
  fixed: { semitones: 8, formantRatio: 1.7 },
  lowTalker: { semitones: 19, formantRatio: 1.56 },
  highTalker: { semitones: 6, formantRatio: 1.4 },
  defaultIntensity: 0.7,
  inKey: { semitones: 12, formantRatio: 1.7 },
  inKeyBaseFormantRatio: 1,
  octaveLimitHz: 350,
}
const DELAY_MS: f32 = 5.5

/** A very small vocal tract: the formants rise far more than those of Girl. */
export class BabyVoice extends ShiftedVoice {
  constructor(sampleRate: f32, context: PitchContext) {
    super(sampleRate, context, PROFILE, DELAY_MS)
  }
}
