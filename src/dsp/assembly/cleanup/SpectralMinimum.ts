import { LANE_COUNT, loadVector, storeVector } from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'

/** The window's length varies by one subwindow. */
const SUBWINDOW_COUNT: i32 = 5

function lowerMinima(minima: StaticArray<f32>, values: StaticArray<f32>): void {
  for (let bin = 0; bin < minima.length; bin += LANE_COUNT)
    storeVector(
      minima,
      bin,
      f32x4.pmin(loadVector(minima, bin), loadVector(values, bin))
    )
}

/** The minimum of each bin over a sliding window of subwindows (Martin, 2001), which starts with zeros. */
export class SpectralMinimum {
  readonly minima: StaticArray<f32>
  private readonly subwindows: StaticArray<f32>[] = []
  private subwindowIndex: i32 = 0
  private subwindowProgress: f32 = 0

  constructor(grid: SpectralGrid) {
    this.minima = grid.createBinArray()
    for (let index = 0; index < SUBWINDOW_COUNT; index++)
      this.subwindows.push(grid.createBinArray())
  }

  /** @param windowFraction The fraction of the window that `values` take up. */
  pushValues(values: StaticArray<f32>, windowFraction: f32): void {
    this.subwindowProgress += f32(SUBWINDOW_COUNT) * windowFraction
    if (this.subwindowProgress >= 1) this.startSubwindow()
    lowerMinima(this.subwindows[this.subwindowIndex], values)
    lowerMinima(this.minima, values)
  }

  private startSubwindow(): void {
    this.subwindowProgress = 0
    this.subwindowIndex = (this.subwindowIndex + 1) % SUBWINDOW_COUNT
    this.subwindows[this.subwindowIndex].fill(f32.MAX_VALUE)
    this.minima.fill(f32.MAX_VALUE)
    for (let index = 0; index < SUBWINDOW_COUNT; index++)
      lowerMinima(this.minima, this.subwindows[index])
  }
}
