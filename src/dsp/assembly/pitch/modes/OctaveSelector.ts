import { convertHzToPitch } from '../semitones'
import { PitchContext } from './PitchContext'

/**
 * Chooses between an octave and no shift, once per song: from the singer's first note, or from
 * their median so far if the effect is selected later. A choice that was made on a source that may
 * be the accompaniment is made again when a louder one enters.
 */
export class OctaveSelector {
  private readonly limitPitch: f32
  private songNumber: f32 = NaN
  private isShifting: bool = false
  private isLatched: bool = false

  /**
   * @param octaveSemitones 12 or −12.
   * @param limitHz A singer who is already beyond this in the direction of the shift is not shifted.
   */
  constructor(
    private readonly octaveSemitones: f32,
    limitHz: f32
  ) {
    this.limitPitch = convertHzToPitch(limitHz)
  }

  selectSemitones(context: PitchContext): f32 {
    const talker = context.talker
    const isNewSong = context.songNumber != this.songNumber
    this.songNumber = context.songNumber
    if (isNewSong) this.isLatched = false
    if (isNewSong || !(this.isLatched || talker.isReliable))
      this.isShifting =
        this.octaveSemitones * (this.limitPitch - talker.medianPitch) > 0
    if (talker.isReliable && talker.isVoice) this.isLatched = true
    return this.isShifting ? this.octaveSemitones : 0
  }
}
