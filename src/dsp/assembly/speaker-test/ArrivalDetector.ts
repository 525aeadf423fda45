import { CONTROL_BLOCK_FRAMES } from '../constants'
import { getControlRate } from '../primitives/ControlClock'
import { convertMsToFrames } from '../primitives/math'

const NOISE_WINDOW_MS: f32 = 25
/** Excludes the pre-ringing of the band-limited impulse from the noise. */
const GUARD_MS: f32 = 2
/** 18 dB, which Gaussian noise never reaches. */
const MIN_PEAK_TO_NOISE_RATIO: f32 = 64
/** A reflection within this time can be stronger than the direct sound, by at most 13 dB. */
const REFLECTION_WINDOW_MS: f32 = 80
const MAX_REFLECTION_RATIO: f32 = 20
/** −120 dB: rounding errors are no arrival. */
const MIN_PEAK_POWER: f32 = 1e-12

/**
 * Finds the direct sound in an impulse response: the abrupt start of its strongest part. Other
 * sounds in the room are never abrupt there, because the inverse filter spreads them over 1 s.
 */
export class ArrivalDetector {
  /** The start of its control block, or −1 while there is none. A stronger arrival replaces it. */
  arrivalFrame: i32 = -1
  private readonly peakPowers: StaticArray<f32>
  private readonly meanPowers: StaticArray<f32>
  private readonly noiseBlockCount: i32
  private readonly guardBlockCount: i32
  private readonly reflectionBlockCount: i32
  private strongestPower: f32 = MIN_PEAK_POWER

  constructor(
    sampleRate: f32,
    private readonly response: StaticArray<f32>
  ) {
    const controlRate = getControlRate(sampleRate)
    const blockCount = response.length / CONTROL_BLOCK_FRAMES
    this.peakPowers = new StaticArray<f32>(blockCount)
    this.meanPowers = new StaticArray<f32>(blockCount)
    this.noiseBlockCount = convertMsToFrames(NOISE_WINDOW_MS, controlRate)
    this.guardBlockCount = convertMsToFrames(GUARD_MS, controlRate)
    this.reflectionBlockCount = convertMsToFrames(
      REFLECTION_WINDOW_MS,
      controlRate
    )
  }

  reset(): void {
    this.arrivalFrame = -1
    this.strongestPower = MIN_PEAK_POWER
  }

  /** Call for each control block of the response, in order. */
  analyzeBlock(block: i32): void {
    let peakPower: f32 = 0
    let powerSum: f32 = 0
    for (let index = 0; index < CONTROL_BLOCK_FRAMES; index++) {
      const sample = this.response[block * CONTROL_BLOCK_FRAMES + index]
      peakPower = Mathf.max(peakPower, sample * sample)
      powerSum += sample * sample
    }
    this.peakPowers[block] = peakPower
    this.meanPowers[block] = powerSum / f32(CONTROL_BLOCK_FRAMES)
    this.testCandidate(block - this.reflectionBlockCount)
  }

  private testCandidate(block: i32): void {
    const noiseStart = block - this.guardBlockCount - this.noiseBlockCount
    if (noiseStart < 0) return
    const peakPower = this.peakPowers[block]
    let noiseSum: f32 = 0
    for (let index = 0; index < this.noiseBlockCount; index++)
      noiseSum += this.meanPowers[noiseStart + index]
    if (
      peakPower * f32(this.noiseBlockCount) <=
      MIN_PEAK_TO_NOISE_RATIO * noiseSum
    )
      return
    let reflectionPower: f32 = 0
    for (let index = 0; index <= this.reflectionBlockCount; index++)
      reflectionPower = Mathf.max(
        reflectionPower,
        this.peakPowers[block + index]
      )
    if (
      reflectionPower <= this.strongestPower ||
      reflectionPower > MAX_REFLECTION_RATIO * peakPower
    )
      return
    this.strongestPower = reflectionPower
    this.arrivalFrame = block * CONTROL_BLOCK_FRAMES
  }
}
