import { Spectrum } from '../primitives/Spectrum'
import { WINDOW_SAMPLES } from './dimensions'
import { Observation } from './Observation'

/** One broadband parameter of the path, with what is known about its change before a hop's data. */
export class Regressor {
  /** How the predicted feedback changes per unit of the parameter. */
  readonly spectrum: Spectrum = new Spectrum(WINDOW_SAMPLES)

  /**
   * @param deviation Prior standard deviation of the change.
   * @param damping A fit takes at most 1 / (1 + damping) of the change that the data suggest.
   * @param jumpScore Beyond this standard score, the data override `deviation`.
   */
  constructor(
    private readonly deviation: f32,
    private readonly damping: f32 = 0,
    private readonly jumpScore: f32 = Infinity
  ) {}

  computePriorPrecision(correlation: f32, information: f32): f32 {
    const variance =
      this.deviation * this.deviation +
      computeExcessSquare(correlation, information, this.jumpScore)
    return 1 / variance + this.damping * information
  }
}

/** The square of a least-squares estimate, less what `minScore` standard deviations of chance explain. */
export function computeExcessSquare(
  correlation: f32,
  information: f32,
  minScore: f32
): f32 {
  const squaredScore = (correlation * correlation) / (information + 1e-9)
  return Mathf.max(0, squaredScore - minScore * minScore) / (information + 1)
}

/** The priors keep the normal equations well conditioned, so Gauss-Seidel converges in few sweeps. */
const SWEEP_COUNT: i32 = 12

/** Fits several regressors jointly to the error, by regularised weighted least squares. */
export class Regression {
  private readonly matrix: StaticArray<f32>
  private readonly correlations: StaticArray<f32>
  private readonly estimates: StaticArray<f32>

  constructor(private readonly regressors: Regressor[]) {
    this.matrix = new StaticArray<f32>(regressors.length * regressors.length)
    this.correlations = new StaticArray<f32>(regressors.length)
    this.estimates = new StaticArray<f32>(regressors.length)
  }

  getEstimate(regressor: Regressor): f32 {
    return this.estimates[this.regressors.indexOf(regressor)]
  }

  /** Fits the first `count` regressors, and removes what they explain from the observation's error. */
  fitError(
    observation: Observation,
    count: i32 = this.regressors.length
  ): void {
    const matrix = this.matrix
    const estimates = this.estimates.fill(0)
    for (let row = 0; row < count; row++) {
      const regressor = this.regressors[row]
      for (let column = 0; column <= row; column++) {
        const product = observation.computeInnerProduct(
          regressor.spectrum,
          this.regressors[column].spectrum
        )
        matrix[row * count + column] = product
        matrix[column * count + row] = product
      }
      this.correlations[row] = observation.computeInnerProduct(
        regressor.spectrum,
        observation.error
      )
      matrix[row * count + row] += regressor.computePriorPrecision(
        this.correlations[row],
        matrix[row * count + row]
      )
    }
    for (let step = 0; step < SWEEP_COUNT * count; step++) {
      const row = step % count
      let residual = this.correlations[row]
      for (let column = 0; column < count; column++)
        residual -= matrix[row * count + column] * estimates[column]
      estimates[row] += residual / matrix[row * count + row]
    }
    for (let row = 0; row < count; row++)
      observation.error.addScaled(
        this.regressors[row].spectrum,
        -estimates[row]
      )
  }
}
