/** Samples between updates. `accumulateHop` is unrolled for this value. */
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
    this.coefficients = new StaticArray<f32>(maxLag + 1)
    this.samples = new StaticArray<f32>(maxLag + HOP_SIZE + 1)
    this.hopEnergies = new StaticArray<f32>(maxLag + 1)
    this.decays = new StaticArray<f32>(maxLag + 1)
    this.products = new StaticArray<f32>(maxLag + 1)
    this.energies = new StaticArray<f32>(maxLag + 1)
    this.laggedEnergies = new StaticArray<f32>(maxLag + 1)
    for (let lag = 0; lag <= maxLag; lag++) {
      const timeConstant =
        BASE_WINDOW_SECONDS * sampleRate + WINDOW_PERIODS * f32(lag)
      this.decays[lag] = Mathf.exp(-f32(HOP_SIZE) / timeConstant)
    }
  }

  reset(): void {
    this.samples.fill(0)
    this.hopEnergies.fill(ENERGY_FLOOR)
    this.products.fill(0)
    this.energies.fill(0)
    this.laggedEnergies.fill(0)
    this.pendingCount = 0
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

  /** The lagged samples slide through locals, so each lag costs one bounds-checked sample load. */
  private accumulateHop(): void {
    const samples = this.samples
    const hopEnergies = this.hopEnergies
    const decays = this.decays
    const products = this.products
    const energies = this.energies
    const laggedEnergies = this.laggedEnergies
    const coefficients = this.coefficients
    const x0 = samples[0],
      x1 = samples[1],
      x2 = samples[2],
      x3 = samples[3]
    const x4 = samples[4],
      x5 = samples[5],
      x6 = samples[6],
      x7 = samples[7]
    let y0 = x0,
      y1 = x1,
      y2 = x2,
      y3 = x3,
      y4 = x4,
      y5 = x5,
      y6 = x6,
      y7 = x7
    const hopEnergy = hopEnergies[0]
    for (let lag = 0, count = coefficients.length; lag < count; lag++) {
      const decay = decays[lag]
      const product =
        decay * products[lag] +
        (x0 * y0 + x1 * y1 + x2 * y2 + x3 * y3) +
        (x4 * y4 + x5 * y5 + x6 * y6 + x7 * y7) +
        PRODUCT_FLOOR
      const laggedEnergy = decay * laggedEnergies[lag] + hopEnergies[lag]
      const energy = decay * energies[lag] + hopEnergy
      products[lag] = product
      energies[lag] = energy
      laggedEnergies[lag] = laggedEnergy
      coefficients[lag] = product / Mathf.sqrt(energy * laggedEnergy)
      y0 = y1
      y1 = y2
      y2 = y3
      y3 = y4
      y4 = y5
      y5 = y6
      y6 = y7
      y7 = samples[lag + HOP_SIZE]
    }
  }
}
