import { DENORMAL_OFFSET } from '../primitives/math'
import { BIN_COUNT, computeBinPower, MIN_BIN_POWER } from './dimensions'
import { TonalityTracker } from './TonalityTracker'

// Rates and retentions are per hop.
const MIC_POWER_RETENTION: f32 = 0.85
/** 3 dB per second, too slow to reach a held note. */
const FLOOR_RISE: f32 = 1.011
/** Bin power of a sine at −38 dBFS. */
const MAX_FLOOR_POWER: f32 = 20
const NEIGHBOR_DISTANCE_BINS: i32 = 3
/** 6 dB above the floor on either side. */
const MIN_HUM_PROMINENCE: f32 = 4
/** 10 dB above its floor, a bin holds a voice or a howl and counts again. */
const MASK_POWER_RATIO: f32 = 10
/** A tone rests within 4 dB of its floor for 0.7 s. A voice without pauses only touches its own. */
const RESTING_POWER_RATIO: f32 = 2.5
const MIN_RESTING_HOPS: f32 = 45
const RESTING_RETENTION: f32 = 0.997
const MASK_PENALTY: f32 = 1e6

/**
 * Excludes the bins that hold only a stationary tone, such as mains hum or a fan. Such a tone
 * pulls the filter in one direction for as long as it lasts, until the filter itself oscillates.
 * Tones are the peaks of the mic's minimum statistics, where they remain even if cancelled.
 */
export class HumMask {
  private readonly powers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  private readonly restingHops: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly floors: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)

  reset(): void {
    this.restingHops.fill(0)
    this.powers.fill(MAX_FLOOR_POWER)
    this.floors.fill(MAX_FLOOR_POWER)
  }

  applyMask(micSpectrum: StaticArray<f32>, tonality: TonalityTracker): void {
    const powers = this.powers
    const floors = this.floors
    const restingHops = this.restingHops
    let lastHumBin = -1
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      if (this.isHumPeak(bin + 1)) lastHumBin = bin + 2
      const binPower = computeBinPower(micSpectrum, bin) + MIN_BIN_POWER
      const power = binPower + MIC_POWER_RETENTION * (powers[bin] - binPower)
      const floor = floors[bin]
      const isMasked = bin <= lastHumBin && power < MASK_POWER_RATIO * floor
      powers[bin] = power
      if (isMasked && !tonality.isGrowing(bin))
        tonality.penalties[bin] = MASK_PENALTY
      const retention = power < floor ? power / floor : RESTING_RETENTION
      restingHops[bin] =
        retention * restingHops[bin] +
        (power < RESTING_POWER_RATIO * floor ? 1 : DENORMAL_OFFSET)
      // A floor that rose under the mask would hide a slowly growing howl.
      if (power < floor) floors[bin] = power
      else if (!isMasked && floor < MAX_FLOOR_POWER)
        floors[bin] = FLOOR_RISE * floor
    }
  }

  @inline
  private isHumPeak(bin: i32): bool {
    if (
      bin + NEIGHBOR_DISTANCE_BINS >= BIN_COUNT ||
      this.restingHops[bin] < MIN_RESTING_HOPS
    )
      return false
    const floors = this.floors
    const threshold = floors[bin] / MIN_HUM_PROMINENCE
    return (
      threshold * threshold >
      floors[abs(bin - NEIGHBOR_DISTANCE_BINS)] *
        floors[bin + NEIGHBOR_DISTANCE_BINS]
    )
  }
}
