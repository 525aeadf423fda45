/* eslint-disable @typescript-eslint/no-unused-vars */
/** The calls that the voice channel makes to feedback control. Leaves the signal unchanged. */
export class FeedbackControl {
  isHowling: bool = false
  constructor(sampleRate: f32) {}
  reset(): void {}
  setRoundTripLatencyMs(latencyMs: f32): void {}
  shiftReference(frameCount: i32): void {}
  processMicBlock(samples: StaticArray<f32>, frameCount: i32): void {}
  pushOutputBlock(samples: StaticArray<f32>, frameCount: i32): void {}
}
