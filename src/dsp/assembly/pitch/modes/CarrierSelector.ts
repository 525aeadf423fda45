import { PitchModeId } from '../../../src/abi'
import { interpolateLinear } from '../../primitives/math'
import { convertHzToPitch } from '../semitones'
import { OctaveSelector } from './OctaveSelector'
import { PitchContext } from './PitchContext'

/** Small, because the carrier must stay within 60 cents of the singer. */
const HYSTERESIS_SEMITONES: f32 = 0.04
/** At the singer's own pitch the carrier resembles Auto-Tune, so only a bass keeps it. */
const OCTAVE_LIMIT_HZ: f32 = 120

/** Chooses a vocoder's pitch: one note for talking, and the nearest note of the melody for singing. */
export class CarrierSelector {
  /** Outside `in-key`, 0 follows the input's pitch, and 1 holds `monotoneHz`. */
  monotoneDepth: f32 = 1
  private readonly monotonePitch: f32
  private readonly octaveSelector: OctaveSelector
  private note: f32 = 0

  constructor(
    private readonly sampleRate: f32,
    private readonly context: PitchContext,
    monotoneHz: f32
  ) {
    this.monotonePitch = convertHzToPitch(monotoneHz)
    this.octaveSelector = new OctaveSelector(-12, OCTAVE_LIMIT_HZ)
  }

  selectPitch(): f32 {
    const context = this.context
    const analyzer = context.analyzer
    if (context.mode != PitchModeId.InKey)
      return interpolateLinear(
        convertHzToPitch(this.sampleRate / analyzer.periodFrames),
        this.monotonePitch,
        this.monotoneDepth
      )
    const periodFrames = analyzer.isVoiced
      ? analyzer.measurePeriod(0)
      : analyzer.periodFrames
    const pitch = convertHzToPitch(this.sampleRate / periodFrames)
    if (abs(pitch - this.note) > 0.5 + HYSTERESIS_SEMITONES)
      this.note = nearest<f32>(pitch)
    return this.note + this.octaveSelector.selectSemitones(context)
  }
}
