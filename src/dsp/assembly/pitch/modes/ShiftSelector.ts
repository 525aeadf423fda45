import { PitchModeId } from '../../../src/abi'
import { clampValue, interpolateLinear } from '../../primitives/math'
import { convertHzToPitch } from '../semitones'
import { OctaveSelector } from './OctaveSelector'
import { PitchContext } from './PitchContext'

/** Talkers beyond these get the same shift, and so stay a little lower or higher than the rest. */
const LOW_TALKER_PITCH = convertHzToPitch(97)
const HIGH_TALKER_PITCH = convertHzToPitch(220)
/** A ratio of 3. */
const MAX_SEMITONES: f32 = 19

export class Shift {
  semitones: f32 = 0
  formantRatio: f32 = 1
}

/** The shifts of one effect in each pitch mode. */
export class ShiftProfile {
  /** `fixed`, at intensity 1. */
  fixed: Shift = new Shift()
  /** `adaptive`, at `defaultIntensity`, for talkers of 97 and 220 Hz. */
  lowTalker: Shift = new Shift()
  highTalker: Shift = new Shift()
  /** As in `EFFECTS`, but in [0, 1]. */
  defaultIntensity: f32 = 1
  /** `in-key`: the octave, and the formant ratio at intensity 1. */
  inKey: Shift = new Shift()
  /** `in-key`, at intensity 0. */
  inKeyBaseFormantRatio: f32 = 1
  /** See `OctaveSelector`. */
  octaveLimitHz: f32 = Infinity
}

function interpolateShift(
  start: Shift,
  end: Shift,
  fraction: f32,
  result: Shift
): void {
  result.semitones = interpolateLinear(start.semitones, end.semitones, fraction)
  result.formantRatio = interpolateLinear(
    start.formantRatio,
    end.formantRatio,
    fraction
  )
}

const NO_SHIFT = new Shift()

/** Applies a `ShiftProfile` to the current mode, talker and intensity. */
export class ShiftSelector {
  private readonly shift: Shift = new Shift()
  private readonly octaveSelector: OctaveSelector

  constructor(
    private readonly context: PitchContext,
    private readonly profile: ShiftProfile
  ) {
    this.octaveSelector = new OctaveSelector(
      profile.inKey.semitones,
      profile.octaveLimitHz
    )
  }

  /** The result is valid until the next call. */
  selectShift(intensity: f32): Shift {
    const mode = this.context.mode
    if (mode == PitchModeId.Adaptive) this.selectAdaptiveShift(intensity)
    else if (mode == PitchModeId.InKey) this.selectInKeyShift(intensity)
    else interpolateShift(NO_SHIFT, this.profile.fixed, intensity, this.shift)
    return this.shift
  }

  /** Up to the default, intensity scales the talker's shift. Above it, it adds what it adds in `fixed`. */
  private selectAdaptiveShift(intensity: f32): void {
    const profile = this.profile
    const shift = this.shift
    const talkerFraction = clampValue(
      (this.context.talker.heldPitch - LOW_TALKER_PITCH) /
        (HIGH_TALKER_PITCH - LOW_TALKER_PITCH),
      0,
      1
    )
    interpolateShift(
      profile.lowTalker,
      profile.highTalker,
      talkerFraction,
      shift
    )
    const excessIntensity = intensity - profile.defaultIntensity
    if (excessIntensity < 0) {
      interpolateShift(
        NO_SHIFT,
        shift,
        intensity / profile.defaultIntensity,
        shift
      )
      return
    }
    shift.semitones = clampValue(
      shift.semitones + excessIntensity * profile.fixed.semitones,
      -MAX_SEMITONES,
      MAX_SEMITONES
    )
    shift.formantRatio += excessIntensity * (profile.fixed.formantRatio - 1)
  }

  private selectInKeyShift(intensity: f32): void {
    this.shift.semitones = this.octaveSelector.selectSemitones(this.context)
    this.shift.formantRatio = interpolateLinear(
      this.profile.inKeyBaseFormantRatio,
      this.profile.inKey.formantRatio,
      intensity
    )
  }
}
