import {
  createControlBlock,
  getControlRate,
} from '../../primitives/ControlClock'
import { ControlSignal } from '../../primitives/ControlSignal'
import { DelayLine } from '../../primitives/DelayLine'
import { convertDbToGain } from '../../primitives/math'
import { OnePole } from '../../primitives/OnePole'
import { SineOscillator } from '../../primitives/SineOscillator'

/** Enough to keep a held note from ringing on one mode, and under 4 cents of pitch deviation. */
const MODULATION_DEPTH_MS: f32 = 0.25
/** For a line of 50 ms. A shorter line is passed more often, so it damps less per pass. */
const DAMPING_HZ: f32 = 7500

/**
 * One slowly modulated, damped delay of a feedback delay network. It is longer than a control
 * block, so a whole block is read before any of it is written.
 */
export class ReverbLine {
  /** `readBlock` fills it, the network mixes it in place, and `writeBlock` consumes it. */
  readonly samples: StaticArray<f32> = createControlBlock()
  private readonly delayFrames: ControlSignal = new ControlSignal()
  private readonly delayLine: DelayLine
  private readonly damping: OnePole
  private readonly modulator: SineOscillator
  private readonly framesPerMs: f32
  private decayGain: f32 = 0

  constructor(
    sampleRate: f32,
    private readonly delayMs: f32,
    modulationHz: f32
  ) {
    const framesPerMs = sampleRate / 1000
    this.framesPerMs = framesPerMs
    this.delayLine = new DelayLine(
      i32((delayMs + MODULATION_DEPTH_MS) * framesPerMs) + 1
    )
    this.damping = new OnePole(sampleRate)
    this.modulator = new SineOscillator(
      getControlRate(sampleRate),
      modulationHz
    )
    this.damping.setCutoff(DAMPING_HZ * Mathf.sqrt(50 / delayMs))
  }

  reset(): void {
    this.delayFrames.jumpToValue(this.delayMs * this.framesPerMs)
    this.delayLine.reset()
    this.damping.reset()
    this.modulator.reset()
  }

  /** @param decaySeconds Time for low frequencies to fall by 60 dB. */
  setDecayTime(decaySeconds: f32): void {
    this.decayGain = convertDbToGain(
      (-60 * this.delayMs) / (1000 * decaySeconds)
    )
  }

  updateControl(): void {
    this.delayFrames.setTarget(
      (this.delayMs + MODULATION_DEPTH_MS * this.modulator.generateSample()) *
        this.framesPerMs
    )
  }

  readBlock(frameCount: i32): void {
    for (let index = 0; index < frameCount; index++) {
      const delayed = this.delayLine.readCubic(
        this.delayFrames.advanceValue() - f32(index)
      )
      this.samples[index] =
        this.decayGain * this.damping.processLowpass(delayed)
    }
  }

  writeBlock(input: StaticArray<f32>, inputGain: f32, frameCount: i32): void {
    for (let index = 0; index < frameCount; index++) {
      this.delayLine.writeSample(this.samples[index] + inputGain * input[index])
    }
  }
}
