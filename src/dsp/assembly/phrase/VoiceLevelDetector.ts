import { convertGainToDb } from '../primitives/math'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { EchoPredictor } from './EchoPredictor'
import { SILENCE_DB } from './PhraseSegmenter'
import { WeightedSpectrum } from './WeightedSpectrum'

/** A step is an echo if no more than this fraction of its power is unexplained. */
const MAX_ECHO_RESIDUAL_RATIO: f32 = 0.15
/** Reverberation only decays, so an echo's tail lasts until the level rises by this much. */
const TAIL_END_RISE_DB: f32 = 6

function convertPowerToLevel(power: f32): f32 {
  return Mathf.max(SILENCE_DB, 0.5 * convertGainToDb(power))
}

/** The mic's level at each step, with and without the echo of the output. */
export class VoiceLevelDetector {
  levelDb: f32 = SILENCE_DB
  voiceLevelDb: f32 = SILENCE_DB
  private readonly mic: WeightedSpectrum
  private readonly output: WeightedSpectrum
  private readonly echoPredictor: EchoPredictor
  private tailLevelDb: f32 = SILENCE_DB

  constructor(grid: SpectralGrid) {
    this.mic = new WeightedSpectrum(grid)
    this.output = new WeightedSpectrum(grid)
    this.echoPredictor = new EchoPredictor(grid)
  }

  reset(): void {
    this.mic.reset()
    this.output.reset()
    this.echoPredictor.reset()
    this.tailLevelDb = SILENCE_DB
  }

  pushBlock(
    micSamples: StaticArray<f32>,
    outputSamples: StaticArray<f32>,
    frameCount: i32
  ): void {
    this.mic.pushBlock(micSamples, frameCount)
    this.output.pushBlock(outputSamples, frameCount)
  }

  /**
   * Call at every control-block boundary. Returns whether a step has ended and the levels are new.
   * @param isEchoExpected Takes the whole step for an echo.
   */
  updateLevels(isEchoExpected: bool): bool {
    this.output.updatePowers()
    if (!this.mic.updatePowers()) return false
    const power = this.mic.totalPower
    const residualPower = this.echoPredictor.computeResidualPower(
      this.mic,
      this.output
    )
    const isEcho =
      isEchoExpected || residualPower <= MAX_ECHO_RESIDUAL_RATIO * power
    this.levelDb = convertPowerToLevel(power)
    if (isEcho || this.levelDb < this.tailLevelDb)
      this.tailLevelDb = this.levelDb
    this.voiceLevelDb =
      this.levelDb > this.tailLevelDb + TAIL_END_RISE_DB
        ? convertPowerToLevel(residualPower)
        : SILENCE_DB
    return true
  }
}
