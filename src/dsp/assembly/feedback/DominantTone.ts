import { BIN_COUNT } from './dimensions'
import { CRESCENDO_PER_HOP } from './TonalityTracker'

/** A lone sinusoid has 0.48 to 0.67 of its power in one bin. */
const MIN_DOMINANT_BIN_SHARE: f32 = 0.15
/** The analysis takes this long (0.16 s) to settle after a note's attack. */
const ATTACK_HOPS: i32 = 10
/** A syllable or a second howling frequency can dominate for this long. */
const MAX_ABSENT_HOPS: i32 = 6
/** 5 and 17 dB beyond a crescendo. */
const MIN_GROWTH: f32 = 3
const MIN_HOWL_GROWTH: f32 = 50
/** A voice in the mic keeps the trend correlation below this value, however wrong the filter is. */
const MIN_HOWL_CORRELATION: f32 = 0.48

/** Follows the strongest tone of the cancelled signal, and judges by its history whether it howls. */
export class DominantTone {
  /** 0 if no tone dominates. */
  ageHops: i32 = 0
  isGrowing: bool = false
  /** Stays set while the tone lasts, because a howl stops growing when the loudspeaker saturates. */
  isSelfExcited: bool = false
  private absentHops: i32 = 0
  private bin: i32 = 0
  private baselinePower: f32 = 0

  reset(): void {
    this.ageHops = 0
    this.isGrowing = false
    this.isSelfExcited = false
  }

  analyzeHop(powers: StaticArray<f32>, trendCorrelation: f32): void {
    let totalPower: f32 = 0
    let peakPower: f32 = 0
    let peakBin = 0
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const power = powers[bin]
      totalPower += power
      if (power <= peakPower) continue
      peakPower = power
      peakBin = bin
    }
    if (
      abs(peakBin - this.bin) <= 1 &&
      peakPower > MIN_DOMINANT_BIN_SHARE * totalPower
    ) {
      this.ageHops++
      this.absentHops = 0
    } else if (this.isSelfExcited && ++this.absentHops <= MAX_ABSENT_HOPS) {
      return
    } else {
      this.reset()
      this.bin = peakBin
    }
    if (this.ageHops < ATTACK_HOPS) {
      this.baselinePower = peakPower
      return
    }
    this.baselinePower = Mathf.min(
      peakPower,
      CRESCENDO_PER_HOP * this.baselinePower
    )
    this.isGrowing = peakPower > MIN_GROWTH * this.baselinePower
    if (
      peakPower > MIN_HOWL_GROWTH * this.baselinePower ||
      trendCorrelation > MIN_HOWL_CORRELATION
    )
      this.isSelfExcited = true
  }
}
