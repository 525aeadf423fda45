import { BiquadCascade } from './BiquadCascade'

/** Q of one section of a Butterworth filter of order 2 × `sectionCount`. */
function computeButterworthQ(sectionIndex: i32, sectionCount: i32): f32 {
  return (
    0.5 /
    Mathf.cos(
      (Mathf.PI * (2 * f32(sectionIndex) + 1)) / (4 * f32(sectionCount))
    )
  )
}

/** A Butterworth high-pass and a Butterworth low-pass, each of an even order. */
export class BandLimitFilter extends BiquadCascade {
  private readonly highpassCount: i32

  constructor(sampleRate: f32, highpassOrder: i32, lowpassOrder: i32) {
    super(sampleRate, (highpassOrder + lowpassOrder) / 2)
    this.highpassCount = highpassOrder / 2
  }

  /** The response is 3 dB down at `lowHz` and at `highHz`. */
  setBand(lowHz: f32, highHz: f32): void {
    const highpassCount = this.highpassCount
    const lowpassCount = this.sections.length - highpassCount
    for (let index = 0; index < highpassCount; index++) {
      this.sections[index].setHighpass(
        lowHz,
        computeButterworthQ(index, highpassCount)
      )
    }
    for (let index = 0; index < lowpassCount; index++) {
      this.sections[highpassCount + index].setLowpass(
        highHz,
        computeButterworthQ(index, lowpassCount)
      )
    }
  }
}
