import {
  addProduct,
  LANE_COUNT,
  loadVector,
  roundUpToLanes,
  storeVector,
} from '../primitives/vector'

/** Samples between updates. */
export const HOP_SIZE: i32 = 8

// The window's time constant is BASE_WINDOW_SECONDS + WINDOW_PERIODS × lag.
const BASE_WINDOW_SECONDS: f32 = 0.0055
const WINDOW_PERIODS: f32 = 0.25
/** Keeps the running sums out of the denormal range, and makes silence aperiodic. */
const ENERGY_FLOOR: f32 = 1e-13
const PRODUCT_FLOOR: f32 = 1e-20

/**
 * Normalised cross-correlation of a signal with its own past, at every lag up to `maxLag`.
 * Each lag has an exponential window that grows with the lag, so a high voice locks quickly and
 * a low voice is still averaged over a whole period.
 */
export class RunningCorrelation {
  /** Correlation coefficient at each lag, in [−1, 1]. */
  readonly coefficients: StaticArray<f32>
  /** Index 0 is the newest sample of the last complete hop. */
  private readonly samples: StaticArray<f32>
  /** Energy of the `HOP_SIZE` samples that start at each index of `samples`. */
  private readonly hopEnergies: StaticArray<f32>
  private readonly decays: StaticArray<f32>
  private readonly products: StaticArray<f32>
  private readonly energies: StaticArray<f32>
  private readonly laggedEnergies: StaticArray<f32>
  private pendingCount: i32 = 0

  constructor(sampleRate: f32, maxLag: i32) {
    const lagCount = roundUpToLanes(maxLag + 1)
    this.coefficients = new StaticArray<f32>(lagCount)
    this.samples = new StaticArray<f32>(lagCount + HOP_SIZE)
    this.hopEnergies = new StaticArray<f32>(lagCount).fill(ENERGY_FLOOR)
    this.decays = new StaticArray<f32>(lagCount)
    this.products = new StaticArray<f32>(lagCount)
    this.energies = new StaticArray<f32>(lagCount)
    this.laggedEnergies = new StaticArray<f32>(lagCount)
    for (let lag = 0; lag < lagCount; lag++) {
      const timeConstant =
        BASE_WINDOW_SECONDS * sampleRate + WINDOW_PERIODS * f32(lag)
      this.decays[lag] = Mathf.exp(-f32(HOP_SIZE) / timeConstant)
    }
  }

  /** Returns true when `sample` completes a hop and `coefficients` has been updated. */
  pushSample(sample: f32): bool {
    const index = HOP_SIZE - ++this.pendingCount
    const samples = this.samples
    samples[index] = sample
    let hopEnergy = ENERGY_FLOOR
    for (let offset = index; offset < index + HOP_SIZE; offset++)
      hopEnergy += samples[offset] * samples[offset]
    this.hopEnergies[index] = hopEnergy
    if (this.pendingCount < HOP_SIZE) return false
    this.accumulateHop()
    samples.copyWithin(HOP_SIZE, 0)
    this.hopEnergies.copyWithin(HOP_SIZE, 0)
    this.pendingCount = 0
    return true
  }

  /** Mean square of the signal in the window of `lag`. */
  getPower(lag: i32): f32 {
    return (this.energies[lag] * (1 - this.decays[lag])) / f32(HOP_SIZE)
  }

  /** Energy of the signal divided by its energy `lag` samples earlier. */
  getEnergyRatio(lag: i32): f32 {
    return this.energies[lag] / this.laggedEnergies[lag]
  }

  /** Each lane is one lag. */
  private accumulateHop(): void {
    const samples = this.samples
    const hopEnergies = this.hopEnergies
    const decays = this.decays
    const products = this.products
    const energies = this.energies
    const laggedEnergies = this.laggedEnergies
    const coefficients = this.coefficients
    const hopEnergy = f32x4.splat(hopEnergies[0])
    for (
      let lag = 0, count = coefficients.length;
      lag < count;
      lag += LANE_COUNT
    ) {
      const decay = loadVector(decays, lag)
      let product = addProduct(
        f32x4.splat(PRODUCT_FLOOR),
        decay,
        loadVector(products, lag)
      )
      for (let index = 0; index < HOP_SIZE; index++)
        product = addProduct(
          product,
          f32x4.splat(samples[index]),
          loadVector(samples, lag + index)
        )
      const energy = addProduct(hopEnergy, decay, loadVector(energies, lag))
      const laggedEnergy = addProduct(
        loadVector(hopEnergies, lag),
        decay,
        loadVector(laggedEnergies, lag)
      )
      storeVector(products, lag, product)
      storeVector(energies, lag, energy)
      storeVector(laggedEnergies, lag, laggedEnergy)
      storeVector(
        coefficients,
        lag,
        f32x4.div(product, f32x4.sqrt(f32x4.mul(energy, laggedEnergy)))
      )
    }
  }
}
