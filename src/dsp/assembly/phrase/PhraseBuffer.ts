/* eslint-disable @typescript-eslint/no-unused-vars */
/** The stage between cleanup and the effect. `VoiceChannel` calls it only while the mic runs. */
export class PhraseBuffer {
  constructor(sampleRate: f32) {}

  /** False while the stage stores and replays phrases, so that the acoustic loop is open. */
  get isPassingThrough(): bool {
    return true
  }

  /** Called when the mic has closed. */
  reset(): void {}

  /** Receives every `ParameterId` that no other stage takes, also while the mic is closed. */
  setParameter(id: i32, value: f32): void {}

  /** Receives every `MeasurementId` that no other stage answers. */
  getMeasurement(id: i32): f32 {
    return 0
  }

  updateControl(): void {}

  processBlock(samples: StaticArray<f32>, frameCount: i32): void {}
}
