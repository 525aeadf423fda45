export class StereoBuffer {
  readonly left: StaticArray<f32>
  readonly right: StaticArray<f32>

  constructor(frameCount: i32) {
    this.left = new StaticArray<f32>(frameCount)
    this.right = new StaticArray<f32>(frameCount)
  }

  clearSamples(): void {
    this.left.fill(0)
    this.right.fill(0)
  }
}
