import { ParameterId, PitchModeId } from '../../../src/abi'
import { clampValue } from '../../primitives/math'
import { VoiceAnalyzer } from '../VoiceAnalyzer'
import { TalkerEstimator } from './TalkerEstimator'

/**
 * What the pitch effects share: the mode, and one analysis of the dry voice. It runs under every
 * effect and is never reset, so a pitch effect already fits the talker when it is selected.
 */
export class PitchContext {
  /** A `PitchModeId`. */
  mode: i32 = PitchModeId.Fixed
  /** The latest song of the `in-key` mode. */
  songNumber: f32 = 0
  readonly analyzer: VoiceAnalyzer
  readonly talker: TalkerEstimator
  private requestedSongNumber: f32 = 0

  constructor(sampleRate: f32) {
    this.analyzer = new VoiceAnalyzer(sampleRate)
    this.talker = new TalkerEstimator(sampleRate)
  }

  /** Ignores the `ParameterId`s of other stages. */
  setParameter(id: i32, value: f32): void {
    if (id == ParameterId.PitchMode)
      this.mode = i32(clampValue(value, 0, f32(PitchModeId.InKey)))
    else if (id == ParameterId.SongNumber) this.requestedSongNumber = value
  }

  updateControl(): void {
    if (
      this.mode == PitchModeId.InKey &&
      this.songNumber != this.requestedSongNumber
    ) {
      this.songNumber = this.requestedSongNumber
      this.talker.restartEstimate()
    }
    this.analyzer.updateControl()
    this.talker.updateControl(this.analyzer)
  }
}
