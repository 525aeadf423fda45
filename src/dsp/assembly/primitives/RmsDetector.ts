import { OnePole } from './OnePole'

const RUMBLE_CUTOFF_HZ: f32 = 90

/** Short-term RMS of a voice. A high-pass keeps handling noise and wind from counting as speech. */
export class RmsDetector {
  private readonly rumbleFilter: OnePole
  private readonly meanSquare: OnePole

  constructor(sampleRate: f32, timeConstantMs: f32) {
    this.rumbleFilter = new OnePole(sampleRate)
    this.meanSquare = new OnePole(sampleRate)
    this.rumbleFilter.setCutoff(RUMBLE_CUTOFF_HZ)
    this.meanSquare.setTimeConstant(timeConstantMs)
  }

  get rms(): f32 {
    return Mathf.sqrt(this.meanSquare.value)
  }

  reset(): void {
    this.rumbleFilter.reset()
    this.meanSquare.reset()
  }

  analyzeBlock(samples: StaticArray<f32>, frameCount: i32): void {
    for (let index = 0; index < frameCount; index++) {
      this.meanSquare.accumulateSquare(
        this.rumbleFilter.processHighpass(samples[index])
      )
    }
  }
}
