import { CONTROL_BLOCK_FRAMES } from '../constants'
import { getControlRate } from '../primitives/ControlClock'
import { convertMsToFrames, roundUpToPowerOfTwo } from '../primitives/math'
import { LANE_COUNT } from '../primitives/vector'

/** 2048 frames at 48 kHz: resolves the harmonics of most voices. */
const WINDOW_MS: f32 = 42.66
/** Shorter than the attack of a syllable. */
const HOP_MS: f32 = 4

/** The time and frequency grid that the analyser, the gain rules and the filter share. */
export class SpectralGrid {
  readonly windowFrames: i32
  /** A whole number of control blocks. */
  readonly hopFrames: i32
  readonly fftSize: i32

  constructor(readonly sampleRate: f32) {
    const controlRate = getControlRate(sampleRate)
    const windowFrames =
      CONTROL_BLOCK_FRAMES * convertMsToFrames(WINDOW_MS, controlRate)
    this.windowFrames = windowFrames
    this.hopFrames =
      CONTROL_BLOCK_FRAMES * convertMsToFrames(HOP_MS, controlRate)
    this.fftSize = roundUpToPowerOfTwo(windowFrames)
  }

  get hopsPerSecond(): f32 {
    return this.sampleRate / f32(this.hopFrames)
  }

  get binHz(): f32 {
    return this.sampleRate / f32(this.fftSize)
  }

  /** One value per bin from 0 Hz to half the sample rate, padded to whole vectors. */
  createBinArray(): StaticArray<f32> {
    return new StaticArray<f32>(this.fftSize / 2 + LANE_COUNT)
  }
}
