import { CONTROL_BLOCK_FRAMES } from '../constants'

export function getControlRate(sampleRate: f32): f32 {
  return sampleRate / f32(CONTROL_BLOCK_FRAMES)
}

export function createControlBlock(): StaticArray<f32> {
  return new StaticArray<f32>(CONTROL_BLOCK_FRAMES)
}

/** Counts frames, so that control updates fall on the same samples for every host block size. */
export class ControlClock {
  /** Frames until the next control-block boundary. */
  remainingFrames: i32 = CONTROL_BLOCK_FRAMES

  get isAtBoundary(): bool {
    return this.remainingFrames == CONTROL_BLOCK_FRAMES
  }

  reset(): void {
    this.remainingFrames = CONTROL_BLOCK_FRAMES
  }

  /** Returns whether these frames start a control block. They must not cross a boundary. */
  advanceFrames(frameCount: i32): bool {
    const wasAtBoundary = this.isAtBoundary
    this.remainingFrames -= frameCount
    if (this.remainingFrames == 0) this.reset()
    return wasAtBoundary
  }
}
