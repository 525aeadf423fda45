import { getControlRate } from '../primitives/ControlClock'
import {
  clampValue,
  computeSmoothingCoefficient,
  convertGainToDb,
  convertMsToFrames,
} from '../primitives/math'
import { OnePole } from '../primitives/OnePole'
import { SlidingMinimum } from '../primitives/SlidingMinimum'

const RANGE_DB: f32 = 60
const ATTACK_MS: f32 = 10
/** Together with the decay of the RMS detector, the level falls to 1/e in about 300 ms. */
const RELEASE_MS: f32 = 260
const PEAK_HOLD_MS: f32 = 1000
/** An exponential release never reaches 0 by itself. */
const MIN_LEVEL: f32 = 0.001

/** RMS meter that maps −60..0 dBFS to 0..1, with the maximum of the last second. */
export class LevelMeter {
  level: f32 = 0
  peakLevel: f32 = 0
  private readonly meanSquare: OnePole
  private readonly negatedPeak: SlidingMinimum
  private readonly releaseCoefficient: f32

  constructor(sampleRate: f32) {
    const controlRate = getControlRate(sampleRate)
    this.meanSquare = new OnePole(sampleRate)
    this.negatedPeak = new SlidingMinimum(
      convertMsToFrames(PEAK_HOLD_MS, controlRate)
    )
    this.releaseCoefficient = computeSmoothingCoefficient(
      RELEASE_MS,
      controlRate
    )
    this.meanSquare.setTimeConstant(ATTACK_MS)
  }

  reset(): void {
    this.level = 0
    this.peakLevel = 0
    this.meanSquare.reset()
    this.negatedPeak.reset()
  }

  analyzeBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.meanSquare.accumulateSquares(samples, frameCount)
  }

  updateControl(micGain: f32): void {
    const rmsDb = convertGainToDb(micGain * Mathf.sqrt(this.meanSquare.value))
    const target = clampValue(1 + rmsDb / RANGE_DB, 0, 1)
    const released =
      this.level + this.releaseCoefficient * (target - this.level)
    this.level = target > this.level || released < MIN_LEVEL ? target : released
    this.peakLevel = -this.negatedPeak.pushValue(-this.level)
  }
}
